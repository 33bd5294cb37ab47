import {useMemo} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {
  groupDives,
  suggest,
  type Facet,
  type Group,
} from '../../../models/logbook/facets';
import {Chip} from '../../generic';
import {useDives} from '../useDives';

interface Props {
  facet: Facet;
  typed: string;
  taken: string[];
  onPick(group: Group): void;
}

/** Names from the diver's own dives that fit what is typed. */
export function Suggestions({facet, typed, taken, onPick}: Props) {
  const {dives} = useDives();
  const groups = useMemo(() => groupDives(dives, facet), [dives, facet]);
  const offered = suggest(groups, typed, taken);
  if (offered.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.line}>
      {offered.map(group => (
        <Chip
          key={group.key}
          icon="add"
          label={group.value}
          onPress={() => onPick(group)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({line: {gap: 8}});

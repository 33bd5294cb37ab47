import {memo, useCallback, type ReactElement} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import type {Totals} from '../../../models/logbook/totals';
import type {DiveSummary} from '../../../services/logbook/snapshot';
import {CommentMark} from '../../comments/dives/CommentMark';
import {SyncPill} from '../../generic';
import {useAppNavigation} from '../../navigation';
import {TotalsBand} from '../Figures';
import type {DiveFilter} from '../useDives';
import {DiveRow} from './DiveRow';

interface Props extends DiveFilter {
  dives: readonly DiveSummary[];
  totals: Totals;
  empty: ReactElement;
}

const OwnDiveRow = memo(
  ({dive, onOpen}: {dive: DiveSummary; onOpen(id: string): void}) => (
    <DiveRow dive={dive} onPress={() => onOpen(dive.id)}>
      <CommentMark diveId={dive.id} />
      <SyncPill type="dive" id={dive.id} />
    </DiveRow>
  ),
);

const idOf = (dive: DiveSummary) => dive.id;

/** The diver's own dives below their totals. */
export function DiveList({dives, totals, empty, facet, value, search}: Props) {
  const navigation = useAppNavigation();
  const open = useCallback(
    (id: string) =>
      navigation.push('Dive', {
        id,
        ...(facet && {facet, value}),
        ...(search && {search}),
      }),
    [navigation, facet, value, search],
  );
  return (
    <FlatList
      data={dives}
      keyExtractor={idOf}
      renderItem={({item}) => <OwnDiveRow dive={item} onOpen={open} />}
      ListHeaderComponent={<TotalsBand totals={totals} />}
      ListEmptyComponent={empty}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      windowSize={7}
    />
  );
}

const styles = StyleSheet.create({content: {flexGrow: 1}});

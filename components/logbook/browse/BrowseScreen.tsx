import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {
  FACETS,
  browseGroups,
  isNameFacet,
  type Facet,
} from '../../../models/logbook/facets';
import {foldText} from '../../../models/text';
import {themedStyles} from '../../../stylesheets';
import {
  Chip,
  ChipRow,
  EmptyState,
  ListRow,
  Pill,
  RecordsGate,
  Screen,
  SearchBox,
  useFormat,
} from '../../generic';
import {useAppNavigation} from '../../navigation';
import {NoMatch} from '../list/NoMatch';
import {useDives} from '../useDives';
import {useGroupName} from './useGroupName';

function Groups({facet}: {facet: Facet}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const format = useFormat();
  const nameOf = useGroupName();
  const {dives} = useDives();
  const [typed, setTyped] = useState('');
  const groups = useMemo(
    () => browseGroups(dives, facet, format.system),
    [dives, facet, format.system],
  );
  const wanted = foldText(typed.trim());
  if (groups.length === 0) {
    return (
      <EmptyState
        icon="filter"
        title={t('logbook.browse.empty')}
        message={t('logbook.browse.emptyMessage')}
      />
    );
  }
  return (
    <>
      {isNameFacet(facet) && (
        <SearchBox
          label={t('common.search')}
          value={typed}
          onChangeText={setTyped}
        />
      )}
      <FlatList
        data={groups.filter(({key}) => key.includes(wanted))}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={NoMatch}
        renderItem={({item: {value, dives: members}}) => (
          <ListRow
            title={nameOf(facet, value)}
            trailing={
              <Pill tone="brand" label={format.number(members.length)} />
            }
            onPress={() => navigation.push('DiveGroup', {facet, value})}
          />
        )}
      />
    </>
  );
}

export function BrowseScreen() {
  const {t} = useTranslation();
  const styles = useStyles();
  const [facet, setFacet] = useState<Facet>('year');
  return (
    <Screen title={t('logbook.browse.title')}>
      <ChipRow
        role="tablist"
        aria-label={t('logbook.browse.by')}
        style={styles.facets}>
        {FACETS.map(each => (
          <Chip
            key={each}
            role="tab"
            label={t(`logbook.browse.${each}`)}
            selected={each === facet}
            onPress={() => setFacet(each)}
          />
        ))}
      </ChipRow>
      <RecordsGate>
        <Groups key={facet} facet={facet} />
      </RecordsGate>
    </Screen>
  );
}

const useStyles = themedStyles(({space}) => ({
  facets: {paddingHorizontal: space.lg, paddingTop: space.sm},
}));

import {useTranslation} from 'react-i18next';
import {totalsOf} from '../../../models/logbook/totals';
import {RecordsGate, Screen} from '../../generic';
import type {ScreenProps} from '../../navigation';
import {exportListAction} from '../../transfer/exportListAction';
import {DiveList} from '../list/DiveList';
import {NoMatch} from '../list/NoMatch';
import {useFilteredDives} from '../useDives';
import {useGroupName} from './useGroupName';

export function GroupScreen({route}: ScreenProps<'DiveGroup'>) {
  const {facet, value} = route.params;
  const {t} = useTranslation();
  const nameOf = useGroupName();
  const dives = useFilteredDives({facet, value});
  return (
    <Screen
      actions={dives.length > 0 ? [exportListAction(dives)] : []}
      title={
        dives.length > 0 ? nameOf(facet, value) : t('logbook.browse.title')
      }>
      <RecordsGate>
        <DiveList
          dives={dives}
          totals={totalsOf(dives)}
          facet={facet}
          value={value}
          empty={<NoMatch />}
        />
      </RecordsGate>
    </Screen>
  );
}

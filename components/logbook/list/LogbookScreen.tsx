import {useDeferredValue, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {totalsOf} from '../../../models/logbook/totals';
import {UnsentCommentsNotice} from '../../comments/UnsentComments';
import {
  HeaderButton,
  RecordsGate,
  Screen,
  SearchBox,
  showActions,
  useWorkspace,
} from '../../generic';
import {useAppNavigation} from '../../navigation';
import {exportListAction} from '../../transfer/exportListAction';
import {useDives, useFilteredDives} from '../useDives';
import {DiveList} from './DiveList';
import {LogbookEmpty} from './LogbookEmpty';
import {DraftNotice, SyncNotice} from './LogbookNotices';
import {NoMatch} from './NoMatch';
import {RenumberSheet} from './RenumberSheet';

export function LogbookScreen() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {dives, totals, snapshot, loaded} = useDives();
  const failed = useStore(
    useWorkspace().records.status,
    ({phase}) => phase === 'failed',
  );
  const [typed, setTyped] = useState('');
  const [renumbering, setRenumbering] = useState(false);
  const search = useDeferredValue(typed.trim());
  const shown = useFilteredDives({search});
  const shownTotals = useMemo(
    () => (shown === dives ? totals : totalsOf(shown)),
    [shown, dives, totals],
  );
  const preview = search || failed ? undefined : snapshot;
  const hasDives = dives.length > 0 || snapshot !== undefined;

  const showMenu = () =>
    showActions([
      {
        icon: 'statistics',
        label: t('logbook.statistics.title'),
        onPress: () => navigation.navigate('Statistics'),
      },
      hasDives && {
        icon: 'hash',
        label: t('logbook.renumber.title'),
        onPress: () => setRenumbering(true),
      },
      {
        icon: 'download',
        label: t('transfer.import.title'),
        onPress: () => navigation.navigate('Import'),
      },
      search
        ? shown.length > 0 && exportListAction(shown)
        : {
            icon: 'share',
            label: t('transfer.export.title'),
            onPress: () => navigation.push('Export'),
          },
    ]);

  return (
    <Screen
      title={t('logbook.title')}
      leading={
        <>
          <HeaderButton
            icon="more"
            label={t('common.more')}
            onPress={showMenu}
          />
          <HeaderButton
            icon="filter"
            label={t('logbook.browse.title')}
            onPress={() => navigation.navigate('Browse')}
          />
        </>
      }
      actions={[
        {
          icon: 'add',
          label: t('logbook.add'),
          onPress: () => navigation.navigate('DiveEditor'),
        },
      ]}>
      <SyncNotice />
      <DraftNotice />
      <UnsentCommentsNotice />
      {(hasDives || typed !== '') && (
        <SearchBox
          label={t('logbook.search')}
          placeholder={t('logbook.searchHint')}
          value={typed}
          onChangeText={setTyped}
        />
      )}
      {loaded || preview ? (
        <DiveList
          dives={preview?.rows ?? shown}
          totals={preview?.totals ?? shownTotals}
          search={search}
          empty={search ? <NoMatch /> : <LogbookEmpty />}
        />
      ) : (
        <RecordsGate />
      )}
      {renumbering && <RenumberSheet onClose={() => setRenumbering(false)} />}
    </Screen>
  );
}

import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {Button, EmptyState, LoadingState, useWorkspace} from '../../generic';
import {useAppNavigation} from '../../navigation';

export function LogbookEmpty() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {caughtUp, error} = useStore(useWorkspace().sync.status);
  // On a new device the dives may be on their way.
  if (!caughtUp && !error) {
    return <LoadingState />;
  }
  return (
    <EmptyState
      icon="logbook"
      title={t(caughtUp ? 'logbook.empty.title' : 'logbook.empty.notHere')}
      message={t(
        caughtUp ? 'logbook.empty.message' : 'logbook.empty.notHereMessage',
      )}>
      <Button
        icon="add"
        label={t('logbook.empty.first')}
        onPress={() => navigation.navigate('DiveEditor')}
      />
      <Button
        kind="secondary"
        icon="download"
        label={t('logbook.empty.import')}
        onPress={() => navigation.navigate('Import')}
      />
    </EmptyState>
  );
}

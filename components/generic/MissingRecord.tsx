import {useTranslation} from 'react-i18next';
import {RecordsGate} from './RecordsGate';
import {Screen} from './Screen';
import {EmptyState} from './States';

/** The screen for a record that is still loading, or is gone. */
export function MissingRecord({title}: {title: string}) {
  const {t} = useTranslation();
  return (
    <Screen title={title}>
      <RecordsGate>
        <EmptyState icon="search" title={t('common.problems.notFound')} />
      </RecordsGate>
    </Screen>
  );
}

import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../generic';

export function NoMatch() {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="search"
      title={t('logbook.noMatch.title')}
      message={t('logbook.noMatch.message')}
    />
  );
}

import {useTranslation} from 'react-i18next';
import {Notice} from './Notice';
import {useOnline} from './workspace';

/** Shows only while the server cannot be reached. */
export function OfflineBanner({message}: {message?: string}) {
  const {t} = useTranslation();
  return useOnline() ? null : (
    <Notice
      banner
      tone="warning"
      icon="offline"
      title={t('common.offline')}
      message={message ?? t('common.offlineDetail')}
    />
  );
}

import {useTranslation} from 'react-i18next';
import {OfferRows} from '../buddies/OfferRows';
import {Badge, ListRow} from '../generic';
import {useAppNavigation} from '../navigation';
import {useUnreadNotifications} from './useNoticeCount';

/** The rows above the Inbox's conversations. */
export function InboxNotices() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const unread = useUnreadNotifications();
  return (
    <>
      <ListRow
        icon="bell"
        title={t('notifications.title')}
        trailing={<Badge count={unread} />}
        onPress={() => navigation.push('Notifications')}
      />
      <OfferRows />
    </>
  );
}

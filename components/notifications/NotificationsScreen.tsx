import {useInfiniteQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  listNotifications,
  type Notification,
} from '../../models/api/notifications';
import {markRead} from '../../services/people';
import {pagedQuery} from '../../services/queries';
import {hairline, themedStyles} from '../../stylesheets';
import {
  EmptyState,
  OfflineBanner,
  PagedList,
  Screen,
  Tappable,
  attempt,
  useFormat,
  useWorkspace,
} from '../generic';
import {openPath} from '../navigation/openPath';
import {describeNotification} from './describe';
import {NoticeBody} from './NoticeBody';
import {useUnreadNotifications} from './useNoticeCount';

function NotificationRow({notification}: {notification: Notification}) {
  const {t} = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const workspace = useWorkspace();
  const {id, at, path, actor, excerpt, isRead} = notification;
  const open = () => {
    openPath(path);
    // Offline it simply stays unread.
    markRead(workspace, at, id).catch(() => undefined);
  };
  return (
    <Tappable onPress={open} style={styles.row}>
      <NoticeBody
        from={actor}
        title={describeNotification(t, notification)}
        excerpt={excerpt}
        time={format.relative(at)}
        isNew={!isRead}
      />
      {!isRead && (
        <View
          role="img"
          aria-label={t('notifications.unread')}
          style={styles.dot}
        />
      )}
    </Tappable>
  );
}

export function NotificationsScreen() {
  const {t} = useTranslation();
  const workspace = useWorkspace();
  const query = useInfiniteQuery(
    pagedQuery(workspace.api, listNotifications, {}),
  );
  const newest = query.data?.pages[0]?.items[0];
  const hasUnread = useUnreadNotifications() > 0;
  return (
    <Screen
      title={t('notifications.title')}
      top={<OfflineBanner />}
      actions={
        newest && hasUnread
          ? [
              {
                icon: 'checkDouble',
                label: t('notifications.markAll'),
                onPress: () => attempt(() => markRead(workspace, newest.at)),
              },
            ]
          : []
      }>
      <PagedList
        query={query}
        itemsOf={page => page.items}
        renderItem={({item}) => <NotificationRow notification={item} />}
        empty={
          <EmptyState
            icon="bell"
            title={t('notifications.none')}
            message={t('notifications.noneHint')}
          />
        }
      />
    </Screen>
  );
}

const useStyles = themedStyles(({colors, space}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: hairline,
    borderColor: colors.divider,
  },
  dot: {width: 10, height: 10, borderRadius: 5, backgroundColor: colors.accent},
}));

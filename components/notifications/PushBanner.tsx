import type {TFunction} from 'i18next';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SECOND} from '../../models/time';
import {markRead} from '../../services/people';
import {localPushGateway, type PushMessage} from '../../services/push';
import {themedStyles} from '../../stylesheets';
import {IconButton, Tappable, useWorkspace} from '../generic';
import {navigationRef} from '../navigation/navigationRef';
import {openPath} from '../navigation/openPath';
import {describeNotification} from './describe';
import {NoticeBody} from './NoticeBody';

const SHOWN_FOR = 5 * SECOND;

function titleOf(t: TFunction, message: PushMessage) {
  const name = message.from.displayName;
  switch (message.type) {
    case 'notification':
      return describeNotification(t, message.notification);
    case 'message':
      return [name, message.source].filter(Boolean).join(' · ');
    case 'share':
      return t('notifications.share', {name});
  }
}

/** The screen in front already shows the news: it is its subject, or lists it. */
function isInView({path, type}: PushMessage) {
  const route = navigationRef.isReady()
    ? navigationRef.getCurrentRoute()
    : undefined;
  const {id} = (route?.params ?? {}) as {id?: string};
  return (
    route?.name === (type === 'notification' ? 'Notifications' : 'Inbox') ||
    (id !== undefined && path.includes(id))
  );
}

export function PushBanner() {
  const {t} = useTranslation();
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  const workspace = useWorkspace();
  const [message, setMessage] = useState<PushMessage>();
  const hide = () => setMessage(undefined);

  useEffect(() => {
    const gateway = localPushGateway(workspace);
    gateway.onMessage(next => isInView(next) || setMessage(next));
    void gateway.register();
    return () => void gateway.unregister();
  }, [workspace]);

  useEffect(() => {
    if (!message) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(titleOf(t, message));
    const timer = setTimeout(() => setMessage(undefined), SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [message, t]);

  if (!message) {
    return null;
  }
  const open = () => {
    hide();
    openPath(message.path);
    if (message.type === 'notification') {
      const {at, id} = message.notification;
      markRead(workspace, at, id).catch(() => undefined);
    }
  };
  return (
    <View role="status" style={[styles.banner, {top}]}>
      <Tappable onPress={open} style={styles.body}>
        <NoticeBody
          from={message.from}
          title={titleOf(t, message)}
          excerpt={message.excerpt}
        />
      </Tappable>
      <IconButton
        icon="close"
        size={18}
        color="muted"
        label={t('notifications.dismiss')}
        onPress={hide}
      />
    </View>
  );
}

const useStyles = themedStyles(({colors, space, radius}) => ({
  banner: {
    position: 'absolute',
    left: 0,
    right: 0,
    margin: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius,
    backgroundColor: colors.raised,
    boxShadow: `0 2px 10px ${colors.scrim}`,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
  },
}));

import type {ScreenTable} from '../navigation/screenTable';
import {NotificationsScreen} from './NotificationsScreen';

export type NotificationsParams = {Notifications: undefined};

export const notificationsScreens: ScreenTable<NotificationsParams> = {
  Notifications: {path: 'notifications', screen: () => NotificationsScreen},
};

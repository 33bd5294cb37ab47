import type {ScreenTable} from '../navigation/screenTable';

export type NotificationsParams = {};

export const notificationsScreens: ScreenTable<NotificationsParams> = {};

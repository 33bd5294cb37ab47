import {z} from 'zod';
import {diverSchema} from '../account';
import {TARGET_TYPES} from '../target';
import {instantSchema} from '../time';
import {endpoint, nothing, serverEvent} from './contract';
import {pageCursor, pageOf} from './paging';

export const NOTIFICATION_KINDS = [
  'reaction',
  'comment',
  'reply',
  'mention',
  'follow',
  'buddy',
  'pageManager',
  'pageOwner',
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

export const MAX_UNREAD_COUNTED = 100;

export const notificationSchema = z.object({
  id: z.uuid(),
  kind: z.enum(NOTIFICATION_KINDS),
  about: z.enum(TARGET_TYPES),
  /** Who did it last, and how many others did before. */
  actor: diverSchema,
  otherCount: z.int(),
  emoji: z.string().nullable(),
  excerpt: z.string(),
  /** The address in the app that it opens. */
  path: z.string(),
  at: instantSchema,
  isRead: z.boolean(),
});
export type Notification = z.infer<typeof notificationSchema>;

export const listNotifications = endpoint({
  method: 'GET',
  path: '/notifications',
  summary: 'List notifications, newest first',
  input: z.object(pageCursor),
  output: pageOf(notificationSchema),
});

export const countUnreadNotifications = endpoint({
  method: 'GET',
  path: '/notifications/unread',
  summary: `Count unread notifications, up to ${MAX_UNREAD_COUNTED}`,
  input: nothing,
  output: z.object({count: z.int()}),
});

export const markNotificationsRead = endpoint({
  method: 'POST',
  path: '/notifications/read',
  summary: 'Mark notifications as read, unless they changed after `upTo`',
  input: z.object({id: z.uuid().optional(), upTo: instantSchema}),
  output: nothing,
});

/** `isQuiet` updates a list without drawing attention a second time. */
export const notificationNew = serverEvent(
  'notification:new',
  z.object({notification: notificationSchema, isQuiet: z.boolean()}),
);

export const notificationsRead = serverEvent('notification:read', nothing);

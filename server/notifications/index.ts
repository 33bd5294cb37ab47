import {
  and,
  desc,
  eq,
  inArray,
  lt,
  lte,
  ne,
  notExists,
  sql,
  type SQL,
} from 'drizzle-orm';
import {z} from 'zod';
import * as api from '../../models/api/notifications';
import {DAY, instantSchema} from '../../models/time';
import type {Feature} from '../context';
import type {Db} from '../db';
import {readCursor, toPage} from '../http/paging';
import {diverRoom} from '../realtime';
import {present} from './present';
import {notificationActs, notifications} from './tables';

const PAGE_SIZE = 30;
const LIFETIME = 90 * DAY;
const position = z.tuple([instantSchema, z.uuid()]);

const {id, recipientId, updatedAt, isRead} = notifications;

const newest = (db: Db, diverId: string, limit: number, which?: SQL) =>
  db
    .select()
    .from(notifications)
    .where(and(eq(recipientId, diverId), which))
    .orderBy(desc(updatedAt), desc(id))
    .limit(limit);

export const notificationsFeature: Feature = {
  serve(context, router) {
    const {db} = context;

    router.diver(api.listNotifications, async ({input, diverId}) => {
      const after = readCursor(input.cursor, position);
      const isOlder =
        after && sql`(${updatedAt}, ${id}) < (${after[0]}, ${after[1]})`;
      const rows = await newest(db, diverId, PAGE_SIZE + 1, isOlder);
      const {items, next} = toPage(rows, PAGE_SIZE, row => [
        row.updatedAt,
        row.id,
      ]);
      return {items: await present(context, diverId, items), next};
    });

    router.diver(api.countUnreadNotifications, async ({diverId}) => {
      const rows = await newest(
        db,
        diverId,
        api.MAX_UNREAD_COUNTED,
        eq(isRead, false),
      );
      return {count: (await present(context, diverId, rows)).length};
    });

    router.diver(api.markNotificationsRead, async ({input, diverId}) => {
      await db
        .update(notifications)
        .set({isRead: true})
        .where(
          and(
            eq(recipientId, diverId),
            eq(isRead, false),
            lte(updatedAt, new Date(input.upTo)),
            input.id ? eq(id, input.id) : undefined,
          ),
        );
      context.realtime.emit(diverRoom(diverId), api.notificationsRead, {});
      return {};
    });
  },
  /** Removes the groups that would be left with no one in them. */
  async beforeAccountDeleted(_, tx, accountId) {
    const {notificationId, actorId} = notificationActs;
    const acts = (which?: SQL) =>
      tx.select({notificationId}).from(notificationActs).where(which);
    await tx
      .delete(notifications)
      .where(
        and(
          inArray(id, acts(eq(actorId, accountId))),
          notExists(acts(and(eq(notificationId, id), ne(actorId, accountId)))),
        ),
      );
  },
  jobs: [
    {
      name: 'forget old notifications',
      everyMs: DAY,
      async run({db, now}) {
        await db
          .delete(notifications)
          .where(lt(updatedAt, new Date(now() - LIFETIME)));
      },
    },
  ],
};

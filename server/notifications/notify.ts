import {eq} from 'drizzle-orm';
import {
  notificationNew,
  type NotificationKind,
} from '../../models/api/notifications';
import {targetKey, type Target} from '../../models/target';
import {MINUTE} from '../../models/time';
import type {Context} from '../context';
import type {Db} from '../db';
import {databaseCause} from '../db/errors';
import {blockedIds} from '../people/blocks';
import {diverRoom} from '../realtime';
import {findTargets} from '../targets';
import {present} from './present';
import {notificationActs as acts, notifications} from './tables';

const QUIET_PERIOD = 10 * MINUTE;
/** These can be undone and done again, which must not notify again. */
const ONCE_A_DIVER: NotificationKind[] = ['reaction', 'follow', 'buddy'];

export interface Occasion {
  kind: NotificationKind;
  to: string[];
  actorId: string;
  /** Occasions of one kind about one target share a notification. */
  about: Target;
  /** What it quotes and opens, if that is not `about` itself. */
  at?: Target;
  /** Groups by this instead of by `about`. */
  group?: string;
  emoji?: string;
}

async function record(
  tx: Db,
  recipientId: string,
  occasion: Occasion,
  now: Date,
) {
  const {kind, about, actorId, emoji} = occasion;
  const groupKey = `${kind}:${occasion.group ?? targetKey(about)}`;
  const [group] = await tx
    .insert(notifications)
    .values({recipientId, groupKey, kind, about, updatedAt: now})
    .onConflictDoUpdate({
      target: [notifications.recipientId, notifications.groupKey],
      set: {about},
    })
    .returning();
  const {id, isRead, alertedAt} = group!;
  const act = {target: occasion.at ?? about, emoji, actedAt: now};
  const insert = tx.insert(acts).values({...act, notificationId: id, actorId});
  const written = await (
    ONCE_A_DIVER.includes(kind)
      ? insert.onConflictDoNothing()
      : insert.onConflictDoUpdate({
          target: [acts.notificationId, acts.actorId],
          set: act,
        })
  ).returning();
  if (!written.length) {
    return undefined;
  }
  const isQuiet =
    !isRead &&
    !!alertedAt &&
    now.getTime() - alertedAt.getTime() < QUIET_PERIOD;
  const rows = await tx
    .update(notifications)
    .set({isRead: false, updatedAt: now, alertedAt: isQuiet ? alertedAt : now})
    .where(eq(notifications.id, id))
    .returning();
  return {rows, isQuiet};
}

async function notifyOne(
  context: Context,
  diverId: string,
  occasion: Occasion,
) {
  const {type, id} = occasion.at ?? occasion.about;
  if (!(await findTargets(context, diverId, type, [id])).length) {
    return;
  }
  const now = new Date(context.now());
  const news = await context.db.transaction(tx =>
    record(tx, diverId, occasion, now),
  );
  const [notification] = news ? await present(context, diverId, news.rows) : [];
  if (news && notification) {
    context.realtime.emit(diverRoom(diverId), notificationNew, {
      notification,
      isQuiet: news.isQuiet,
    });
  }
}

/**
 * Call after the commit. It skips the actor and whoever may not see it, and
 * never fails the action that it tells of.
 */
export async function notify(context: Context, occasion: Occasion) {
  const recipients = new Set(occasion.to);
  recipients.delete(occasion.actorId);
  try {
    if (recipients.size) {
      const blocked = await blockedIds(context.db, occasion.actorId);
      blocked.forEach(id => recipients.delete(id));
    }
    for (const recipientId of recipients) {
      await notifyOne(context, recipientId, occasion);
    }
  } catch (error) {
    context.log.error({err: databaseCause(error)}, 'notification failed');
  }
}

import {and, desc, eq, inArray, sql} from 'drizzle-orm';
import type {Notification} from '../../models/api/notifications';
import {TARGET_TYPES, targetKey, type Target} from '../../models/target';
import {diverColumns, profiles} from '../accounts/tables';
import type {Context} from '../context';
import {notBlocked} from '../people/blocks';
import {findTargets, type Found} from '../targets';
import {notificationActs as acts, notifications} from './tables';

const EXCERPT_LENGTH = 140;

type Row = typeof notifications.$inferSelect;

async function findAll(context: Context, viewerId: string, wanted: Target[]) {
  const found = new Map<string, Found>();
  for (const type of TARGET_TYPES) {
    const ids = wanted.filter(each => each.type === type).map(({id}) => id);
    if (ids.length) {
      for (const each of await findTargets(context, viewerId, type, ids)) {
        found.set(targetKey({type, id: each.id}), each);
      }
    }
  }
  return found;
}

const latestActs = ({db}: Context, viewerId: string, rows: Row[]) =>
  db
    .selectDistinctOn([acts.notificationId], {
      act: acts,
      actor: diverColumns,
      actorCount:
        sql`count(*) over (partition by ${acts.notificationId})`.mapWith(
          Number,
        ),
    })
    .from(acts)
    .innerJoin(profiles, eq(profiles.id, acts.actorId))
    .where(
      and(
        inArray(
          acts.notificationId,
          rows.map(({id}) => id),
        ),
        notBlocked(viewerId, acts.actorId),
      ),
    )
    .orderBy(acts.notificationId, desc(acts.actedAt));

function excerptOf(text: string) {
  const characters = [...text.replace(/\s+/g, ' ')];
  const start = characters.slice(0, EXCERPT_LENGTH).join('');
  return characters.length > EXCERPT_LENGTH ? `${start}…` : start;
}

/** Leaves out whatever the recipient may no longer see. */
export async function present(context: Context, viewerId: string, rows: Row[]) {
  const latest = await latestActs(context, viewerId, rows);
  const found = await findAll(context, viewerId, [
    ...rows.map(({about}) => about),
    ...latest.map(({act}) => act.target),
  ]);
  return rows.flatMap((row): Notification[] => {
    const last = latest.find(({act}) => act.notificationId === row.id);
    const subject = found.get(targetKey(row.about));
    if (!last || !subject) {
      return [];
    }
    const {act, actor, actorCount} = last;
    // When the latest comment is gone, the group still stands for the others.
    const shown =
      found.get(targetKey(act.target)) ?? (actorCount > 1 && subject);
    if (!shown) {
      return [];
    }
    return [
      {
        id: row.id,
        kind: row.kind,
        about: row.about.type,
        actor,
        otherCount: actorCount - 1,
        emoji: act.emoji,
        excerpt: excerptOf(shown.text),
        path: shown.path,
        at: row.updatedAt.toISOString(),
        isRead: row.isRead,
      },
    ];
  });
}

import {eq, sql} from 'drizzle-orm';
import * as api from '../../models/api/comments';
import {Refusal} from '../../models/api/refusal';
import {threadIdOf, type ThreadTarget} from '../../models/comments';
import type {Context} from '../context';
import type {Db} from '../db';
import {blockedRooms} from '../people/blocks';
import {diverRoom} from '../realtime';
import {
  EVERY_DIVER,
  THREAD_ROOM_PREFIX,
  diversIn,
  threadRoom,
  watchersIn,
} from './audience';
import {readActivity} from './counts';
import {HOSTS, openThread} from './hosts';
import {threads} from './tables';

const MAX_WATCHED_THREADS = 100;

/** The rooms to tell now of something in a thread, and those to leave out. */
export async function watchersOf(
  db: Db,
  target: ThreadTarget,
  authorId?: string | null,
) {
  const audience = await HOSTS[target.targetType]?.audience(
    db,
    target.targetId,
  );
  const except = audience ? (await diversIn(db, audience)).except : [];
  // What someone in a block with the owner wrote is hidden from everyone.
  if (!audience || (authorId && except.includes(diverRoom(authorId)))) {
    return {rooms: [], except};
  }
  return {
    rooms: watchersIn(audience, target),
    except: authorId
      ? [...except, ...(await blockedRooms(db, authorId))]
      : except,
  };
}

/** For a reaction in a thread: moves its counter, so that a late watcher notices. */
export async function reachWatchers(
  tx: Db,
  target: ThreadTarget,
  authorId?: string | null,
) {
  await tx
    .update(threads)
    .set({seq: sql`${threads.seq} + 1`})
    .where(eq(threads.id, threadIdOf(target)));
  return watchersOf(tx, target, authorId);
}

export async function announceActivity(
  {db, realtime}: Context,
  ownerId: string,
  target: ThreadTarget,
) {
  const [activity] = await readActivity(
    db,
    ownerId,
    eq(threads.id, threadIdOf(target)),
  );
  if (activity) {
    realtime.emit(diverRoom(ownerId), api.threadActivity, activity);
  }
}

export function serveWatching({db, realtime}: Context) {
  realtime.io.on('connection', socket => void socket.join(EVERY_DIVER));

  realtime.handle(api.watchThread, async ({input, diverId, socket}) => {
    const {id} = await openThread(db, diverId, input);
    const joined = [...socket.rooms].filter(room =>
      room.startsWith(THREAD_ROOM_PREFIX),
    );
    if (joined.length >= 2 * MAX_WATCHED_THREADS) {
      throw new Refusal(
        400,
        'tooMany',
        `Watch at most ${MAX_WATCHED_THREADS} threads at once.`,
        {
          limit: MAX_WATCHED_THREADS,
        },
      );
    }
    await socket.join([threadRoom(input), threadRoom(input, diverId)]);
    const [thread] = await db
      .select({seq: threads.seq})
      .from(threads)
      .where(eq(threads.id, id));
    return thread ?? {seq: 0};
  });

  realtime.handle(api.unwatchThread, async ({input, diverId, socket}) => {
    await socket.leave(threadRoom(input));
    await socket.leave(threadRoom(input, diverId));
    return {};
  });
}

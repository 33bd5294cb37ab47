import {threadIdOf, type ThreadTarget} from '../../models/comments';
import type {Db} from '../db';
import {blockedRooms} from '../people/blocks';
import {diverRoom} from '../realtime';

/** Who may see something at this moment, before its owner's blocks. */
export interface Audience {
  ownerId: string | null;
  divers: 'all' | string[];
}

export const EVERY_DIVER = 'divers';
export const THREAD_ROOM_PREFIX = 'thread:';

/**
 * A watcher is in the thread's room and in a room of their own within it.
 * Being there grants nothing: each broadcast picks its rooms from the database,
 * so no process has to find and evict a socket when access ends.
 */
export const threadRoom = (target: ThreadTarget, diverId?: string) =>
  THREAD_ROOM_PREFIX + threadIdOf(target) + (diverId ? `:${diverId}` : '');

export const watchersIn = ({divers}: Audience, target: ThreadTarget) =>
  divers === 'all'
    ? [threadRoom(target)]
    : divers.map(id => threadRoom(target, id));

/** The rooms of a whole audience, whatever they have open. */
export const diversIn = async (db: Db, {ownerId, divers}: Audience) => ({
  rooms: divers === 'all' ? [EVERY_DIVER] : divers.map(diverRoom),
  except: ownerId ? await blockedRooms(db, ownerId) : [],
});

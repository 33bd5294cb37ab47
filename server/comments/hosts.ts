import {notFound} from '../../models/api/refusal';
import {threadIdOf, type ThreadTarget} from '../../models/comments';
import type {Db} from '../db';
import {diveHost} from '../dives/host';
import {postHost} from '../posts/host';
import type {Audience} from './audience';

/** A dive or a post, as one viewer meets it. */
export interface Hosted {
  id: string;
  /** The diver to notify. Null when it belongs to a page. */
  ownerId: string | null;
  /** The address in the app that opens it. */
  path: string;
  /** Whether the viewer may delete others' comments. */
  mayModerate: boolean;
  closed: boolean;
}

/** What a kind of thing must tell for comments to be written under it. */
export interface ThreadHost {
  /** Only those that the viewer may see now. */
  find(db: Db, viewerId: string, ids: string[]): Promise<Hosted[]>;
  /** Undefined once it is gone. */
  audience(db: Db, id: string): Promise<Audience | undefined>;
  /** The last moment that a comment can be pinned to, if it has any. */
  lastMomentSec?(
    db: Db,
    viewerId: string,
    id: string,
  ): Promise<number | undefined>;
}

export const HOSTS: Partial<Record<ThreadTarget['targetType'], ThreadHost>> = {
  dive: diveHost,
  post: postHost,
};

export async function findThread(
  db: Db,
  viewerId: string,
  {targetType, targetId}: ThreadTarget,
) {
  const [hosted] =
    (await HOSTS[targetType]?.find(db, viewerId, [targetId])) ?? [];
  const target = {targetType, targetId};
  return hosted && {...hosted, id: threadIdOf(target), target, viewerId};
}

/** A thread that its viewer was just found to be allowed to see. */
export type OpenThread = NonNullable<Awaited<ReturnType<typeof findThread>>>;

export async function openThread(
  db: Db,
  viewerId: string,
  target: ThreadTarget,
) {
  const thread = await findThread(db, viewerId, target);
  if (!thread) {
    throw notFound(target.targetType);
  }
  return thread;
}

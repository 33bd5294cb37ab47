import {notFound} from '../models/api/refusal';
import type {ReactionEvent} from '../models/reaction';
import type {Target, TargetType} from '../models/target';
import type {Context} from './context';
import type {Db} from './db';

export interface Found {
  id: string;
  /** Who is told of reactions, and who answers for a report. */
  authorId: string | null;
  text: string;
  /** The address in the app that opens it. */
  path: string;
  /** What a report keeps besides the text. */
  snapshot?: unknown;
}

export interface ReactionAudience {
  rooms: string | string[];
  except?: string[];
  position?: ReactionEvent['position'];
}

/** What a feature tells reactions, notifications and moderation of its content. */
export interface TargetKind {
  /** Only those that the viewer may see now, blocks included. */
  find(db: Db, viewerId: string, ids: string[]): Promise<Found[]>;
  /** For the operator. */
  remove?(context: Context, id: string): Promise<void>;
  /** Inside the transaction that changes its reactions, before the write. */
  onReaction?(context: Context, tx: Db, id: string): Promise<ReactionAudience>;
}

export const kindOf = ({features}: Context, type: TargetType) =>
  features.find(({targets}) => targets?.[type])?.targets?.[type];

export const findTargets = async (
  context: Context,
  viewerId: string,
  type: TargetType,
  ids: string[],
) => (await kindOf(context, type)?.find(context.db, viewerId, ids)) ?? [];

export async function requireTarget(
  context: Context,
  viewerId: string,
  {type, id}: Target,
) {
  const [found] = await findTargets(context, viewerId, type, [id]);
  if (!found) {
    throw notFound(type);
  }
  return found;
}

import {and, eq} from 'drizzle-orm';
import {reactionNew, type ReactionChange} from '../../models/api/reactions';
import {Refusal} from '../../models/api/refusal';
import {
  MAX_EMOJI_PER_TARGET,
  MAX_OWN_EMOJI_PER_TARGET,
  recount,
  type ReactionEvent,
} from '../../models/reaction';
import type {Context} from '../context';
import type {Db} from '../db';
import {blockedRooms} from '../people/blocks';
import {kindOf} from '../targets';
import {isOn} from './queries';
import {reactionTallies as tallies, reactions} from './tables';

export interface Write extends ReactionChange {
  diverId: string;
  authorId: string | null;
}

const tooManyReactions = (limit: number) =>
  new Refusal(
    409,
    'tooManyReactions',
    `At most ${limit} different reactions.`,
    {limit},
  );

/** Locks the tally, which puts all changes to one target in one order. */
export async function storeReaction(
  tx: Db,
  write: Write,
): Promise<ReactionEvent> {
  const {target, diverId, authorId, emoji, on} = write;
  const key = {targetType: target.type, targetId: target.id};
  const [tally] = await tx
    .insert(tallies)
    .values({...key, version: 0, counts: []})
    .onConflictDoUpdate({
      target: [tallies.targetType, tallies.targetId],
      set: key,
    })
    .returning();
  const version = tally!.version + 1;
  const isOwn = and(
    isOn(reactions, target.type, [target.id]),
    eq(reactions.diverId, diverId),
  );
  const changed = on
    ? await tx
        .insert(reactions)
        .values({...key, diverId, authorId, emoji, version})
        .onConflictDoNothing()
        .returning()
    : await tx
        .delete(reactions)
        .where(and(isOwn, eq(reactions.emoji, emoji)))
        .returning();
  const counts = changed.length
    ? recount(tally!.counts, emoji, on)
    : tally!.counts;
  if (counts.length > MAX_EMOJI_PER_TARGET) {
    throw tooManyReactions(MAX_EMOJI_PER_TARGET);
  }
  if (
    counts.length > MAX_OWN_EMOJI_PER_TARGET &&
    (await tx.$count(reactions, isOwn)) > MAX_OWN_EMOJI_PER_TARGET
  ) {
    throw tooManyReactions(MAX_OWN_EMOJI_PER_TARGET);
  }
  await tx
    .update(tallies)
    .set({version, counts})
    .where(isOn(tallies, target.type, [target.id]));
  return {target, diverId, emoji, on, version, counts};
}

/** Commits a change and shows it to those who are looking at the target. */
export async function publishReaction(context: Context, write: Write) {
  const {target, diverId} = write;
  const blocked = await blockedRooms(context.db, diverId);
  const {audience, event} = await context.db.transaction(async tx => ({
    audience: await kindOf(context, target.type)?.onReaction?.(
      context,
      tx,
      target.id,
    ),
    event: await storeReaction(tx, write),
  }));
  const {rooms = [], except = [], position} = audience ?? {};
  context.realtime.emit(rooms, reactionNew, {...event, position}, [
    ...except,
    ...blocked,
  ]);
  return event;
}

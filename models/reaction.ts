import {z} from 'zod';
import {sameEmoji} from './emoji';
import {reactableSchema} from './target';

export const MAX_EMOJI_PER_TARGET = 50;
export const MAX_OWN_EMOJI_PER_TARGET = 20;

const countSchema = z.object({emoji: z.string(), count: z.int()});
export type EmojiCount = z.infer<typeof countSchema>;

/** A target's reactions as one diver sees them. `version` counts the changes. */
export const reactionSummarySchema = z.object({
  version: z.int(),
  chips: z.array(countSchema.extend({mine: z.boolean()})),
});
export type ReactionSummary = z.infer<typeof reactionSummarySchema>;
export type ReactionChip = ReactionSummary['chips'][number];

export const NO_REACTIONS: ReactionSummary = {version: 0, chips: []};

/** One change, with every count after it: a repeat or a gap does no harm. */
export const reactionEventSchema = z.object({
  target: reactableSchema,
  diverId: z.uuid(),
  emoji: z.string(),
  on: z.boolean(),
  version: z.int(),
  counts: z.array(countSchema),
  /** Its place in a conversation's counter. */
  position: z.object({streamId: z.string(), seq: z.int()}).optional(),
});
export type ReactionEvent = z.infer<typeof reactionEventSchema>;

export const isMine = (chips: ReactionChip[], emoji: string) =>
  chips.some(chip => chip.mine && sameEmoji(chip.emoji, emoji));

/** Counts with one more or one fewer of an emoji, in the order of first use. */
export function recount(counts: EmojiCount[], emoji: string, on: boolean) {
  const isKnown = counts.some(each => sameEmoji(each.emoji, emoji));
  return (isKnown ? counts : [...counts, {emoji, count: 0}])
    .map(each => ({
      emoji: each.emoji,
      count: each.count + (sameEmoji(each.emoji, emoji) ? (on ? 1 : -1) : 0),
    }))
    .filter(({count}) => count > 0);
}

const markMine = (
  counts: EmojiCount[],
  before: ReactionChip[],
  own?: {emoji: string; on: boolean},
) =>
  counts.map(({emoji, count}) => ({
    emoji,
    count,
    mine: own && sameEmoji(own.emoji, emoji) ? own.on : isMine(before, emoji),
  }));

export function applyReaction(
  summary: ReactionSummary,
  event: ReactionEvent,
  viewerId: string,
): ReactionSummary {
  const own = event.diverId === viewerId ? event : undefined;
  return event.version > summary.version
    ? {
        version: event.version,
        chips: markMine(event.counts, summary.chips, own),
      }
    : summary;
}

/** The chips as they will be once the viewer's own change has been sent. */
export const withOwnChange = (
  chips: ReactionChip[],
  own: {emoji: string; on: boolean},
) =>
  isMine(chips, own.emoji) === own.on
    ? chips
    : markMine(recount(chips, own.emoji, own.on), chips, own);

import {and, desc, eq, lt} from 'drizzle-orm';
import {z} from 'zod';
import * as api from '../../models/api/reactions';
import {Refusal} from '../../models/api/refusal';
import {applyReaction, isMine} from '../../models/reaction';
import {MINUTE} from '../../models/time';
import {diverColumns, profiles} from '../accounts/tables';
import type {Context, Feature} from '../context';
import {readCursor, toPage} from '../http/paging';
import {rateLimit, spend} from '../limits';
import {notify} from '../notifications/notify';
import {isPair, notBlocked} from '../people/blocks';
import {requireTarget} from '../targets';
import {qualify} from './qualify';
import {isOn, readReactions} from './queries';
import {reactions} from './tables';
import {publishReaction, storeReaction, type Write} from './write';

const CHANGES = rateLimit('reactions', 120, MINUTE);
const PAGE_SIZE = 50;

async function react(
  context: Context,
  diverId: string,
  change: api.ReactionChange,
) {
  const {target, on} = change;
  const emoji = qualify(change.emoji);
  await spend(context, CHANGES, diverId);
  const {authorId} = await requireTarget(context, diverId, target);
  const summaryOf = await readReactions(context.db, diverId, target.type, [
    target.id,
  ]);
  const before = summaryOf(target.id);
  if (isMine(before.chips, emoji) === on) {
    return before;
  }
  const event = await publishReaction(context, {
    target,
    emoji,
    on,
    diverId,
    authorId,
  });
  if (on && authorId) {
    await notify(context, {
      kind: 'reaction',
      to: [authorId],
      actorId: diverId,
      about: target,
      emoji,
    });
  }
  return applyReaction(before, event, diverId);
}

const takingBack = (row: typeof reactions.$inferSelect): Write => ({
  ...row,
  target: {type: row.targetType, id: row.targetId},
  on: false,
});

export const reactionsFeature: Feature = {
  serve(context, router) {
    context.realtime.handle(api.addReaction, ({input, diverId}) =>
      react(context, diverId, input),
    );
    router.diver(api.setReaction, ({input, diverId}) =>
      react(context, diverId, input),
    );

    router.diver(api.listReactors, async ({input, diverId}) => {
      await requireTarget(context, diverId, input);
      const before = readCursor(input.cursor, z.int32());
      const {emoji, version} = reactions;
      const rows = await context.db
        .select({diver: diverColumns, emoji, version})
        .from(reactions)
        .innerJoin(profiles, eq(profiles.id, reactions.diverId))
        .where(
          and(
            isOn(reactions, input.type, [input.id]),
            notBlocked(diverId, reactions.diverId),
            input.emoji ? eq(emoji, qualify(input.emoji)) : undefined,
            before ? lt(version, before) : undefined,
          ),
        )
        .orderBy(desc(version))
        .limit(PAGE_SIZE + 1);
      return toPage(rows, PAGE_SIZE, row => row.version);
    });
  },

  async afterRelationChanged(context, {kind, on, diverId, otherId}) {
    if (kind !== 'block' || !on) {
      return;
    }
    const onEachOther = await context.db
      .select()
      .from(reactions)
      .where(isPair([reactions.diverId, reactions.authorId], diverId, otherId));
    for (const write of onEachOther.map(takingBack)) {
      await publishReaction(context, write).catch(error => {
        if (!(error instanceof Refusal)) {
          throw error;
        }
        // The target is deleted, so nobody is looking, but it may be restored.
        return context.db.transaction(tx => storeReaction(tx, write));
      });
    }
  },

  async beforeAccountDeleted(_context, tx, accountId) {
    const own = await tx
      .select()
      .from(reactions)
      .where(eq(reactions.diverId, accountId))
      .orderBy(reactions.targetId);
    for (const row of own) {
      await storeReaction(tx, takingBack(row));
    }
  },
};

import {and, desc, eq} from 'drizzle-orm';
import * as api from '../../models/api/people';
import {notFound} from '../../models/api/refusal';
import {HOUR, MINUTE} from '../../models/time';
import {diverColumns, profiles} from '../accounts/tables';
import type {Context, Feature} from '../context';
import type {Router} from '../http/router';
import {rateLimit, spend} from '../limits';
import {notify} from '../notifications/notify';
import {requireTarget} from '../targets';
import {isPair} from './blocks';
import {diverTarget, matchDivers, readPublicProfile} from './divers';
import {announceRelation, refuseSelf} from './relations';
import {blocks, diverFollows} from './tables';

const SEARCHES = rateLimit('diver searches', 120, MINUTE);
const FOLLOWS = rateLimit('follows', 200, HOUR);
const BLOCKS = rateLimit('blocks', 100, HOUR);

function serveFollows(context: Context, router: Router) {
  const {db} = context;
  router.diver(api.setFollow, async ({input: {id, on}, diverId}) => {
    refuseSelf(diverId, id);
    if (!on) {
      await db
        .delete(diverFollows)
        .where(
          and(
            eq(diverFollows.followerId, diverId),
            eq(diverFollows.diverId, id),
          ),
        );
      return {};
    }
    await spend(context, FOLLOWS, diverId);
    await requireTarget(context, diverId, {type: 'diver', id});
    await db
      .insert(diverFollows)
      .values({followerId: diverId, diverId: id})
      .onConflictDoNothing();
    await notify(context, {
      kind: 'follow',
      to: [id],
      actorId: diverId,
      about: {type: 'diver', id},
      at: {type: 'diver', id: diverId},
    });
    return {};
  });
}

function serveBlocks(context: Context, router: Router) {
  const {db} = context;
  const {blockerId, blockedId} = blocks;

  async function block(diverId: string, id: string) {
    await spend(context, BLOCKS, diverId);
    if (!(await db.$count(profiles, eq(profiles.id, id)))) {
      throw notFound('diver');
    }
    const createdAt = new Date(context.now());
    await db
      .insert(blocks)
      .values({blockerId: diverId, blockedId: id, createdAt})
      .onConflictDoNothing();
    await db
      .delete(diverFollows)
      .where(
        isPair([diverFollows.followerId, diverFollows.diverId], diverId, id),
      );
    return true;
  }

  async function unblock(diverId: string, id: string) {
    const lifted = await db
      .delete(blocks)
      .where(and(eq(blockerId, diverId), eq(blockedId, id)))
      .returning();
    return lifted.length > 0;
  }

  router.diver(api.setBlock, async ({input: {id, on}, diverId}) => {
    refuseSelf(diverId, id);
    if (await (on ? block : unblock)(diverId, id)) {
      await announceRelation(context, {
        kind: 'block',
        diverId,
        otherId: id,
        on,
      });
    }
    return {};
  });

  router.diver(api.listBlocked, async ({diverId}) => ({
    divers: await db
      .select(diverColumns)
      .from(blocks)
      .innerJoin(profiles, eq(profiles.id, blockedId))
      .where(eq(blockerId, diverId))
      .orderBy(desc(blocks.createdAt)),
  }));
}

export const peopleFeature: Feature = {
  targets: {diver: diverTarget},
  serve(context, router) {
    router.diver(api.searchDivers, async ({input, diverId}) => {
      await spend(context, SEARCHES, diverId);
      return {divers: await matchDivers(context.db, diverId, input.query)};
    });
    router.diver(api.getDiver, ({input, diverId}) =>
      readPublicProfile(context.db, diverId, input.id),
    );
    serveFollows(context, router);
    serveBlocks(context, router);
  },
};

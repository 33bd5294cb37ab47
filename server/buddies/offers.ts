import {
  and,
  desc,
  eq,
  gt,
  inArray,
  isNotNull,
  not,
  type SQL,
} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import {notFound} from '../../models/api/refusal';
import * as api from '../../models/api/shares';
import {SHARE_LIFETIME, forRecipient, sharedFields} from '../../models/share';
import {DAY} from '../../models/time';
import {diverColumns, profiles} from '../accounts/tables';
import type {ChangedRecord, Context, Job} from '../context';
import type {Router} from '../http/router';
import {diverRoom} from '../realtime';
import {diveShares} from './tables';

const {id, toId, fromId, copyId, dive, status, offeredAt} = diveShares;
const recipients = alias(profiles, 'recipients');
const isPending = and(eq(status, 'pending'), isNotNull(toId));

const isRecent = ({now}: Context) =>
  gt(offeredAt, new Date(now() - SHARE_LIFETIME));

async function readOffers(
  context: Context,
  which: SQL | undefined,
  limit: number,
) {
  const rows = await context.db
    .select({id, copyId, dive, offeredAt, from: diverColumns, to: recipients})
    .from(diveShares)
    .innerJoin(profiles, eq(profiles.id, fromId))
    .innerJoin(recipients, eq(recipients.id, toId))
    .where(and(which, isPending, isRecent(context)))
    .orderBy(desc(offeredAt))
    .limit(limit);
  return rows.map(row => ({
    ...row,
    dive: forRecipient(sharedFields.parse(row.dive), row.from, row.to),
    expiresAt: new Date(row.offeredAt.getTime() + SHARE_LIFETIME).toISOString(),
  }));
}

export async function announceOffers(context: Context, ids: string[]) {
  for (const offer of await readOffers(context, inArray(id, ids), ids.length)) {
    context.realtime.emit(diverRoom(offer.to.id), api.shareNew, offer);
  }
}

/** A closed offer keeps nothing of the dive. */
async function closeOffers(
  {db, realtime}: Context,
  outcome: 'accepted' | 'declined' | 'expired',
  which?: SQL,
) {
  const closed = await db
    .update(diveShares)
    .set({status: outcome, dive: null, packedProfile: null})
    .where(and(isPending, which))
    .returning({toId});
  realtime.emit(
    closed.map(share => diverRoom(share.toId!)),
    api.shareClosed,
    {},
  );
}

/** A dive accepted with no connection closes its offer when it syncs. */
export async function acceptSavedCopies(
  context: Context,
  ownerId: string,
  changes: ChangedRecord[],
) {
  const copies = changes.filter(
    ({before, after}) => !before && after?.importSource === 'buddyShare',
  );
  if (copies.length) {
    const ids = copies.map(copy => copy.id);
    await closeOffers(
      context,
      'accepted',
      and(eq(toId, ownerId), inArray(copyId, ids)),
    );
  }
}

export const expireShares: Job = {
  name: 'expire dive shares',
  everyMs: DAY,
  run: context => closeOffers(context, 'expired', not(isRecent(context))),
};

export function serveOffers(context: Context, router: Router) {
  router.diver(api.listOffers, async ({diverId}) => ({
    offers: await readOffers(context, eq(toId, diverId), api.MAX_OFFERS_LISTED),
  }));

  router.diver(api.getOffer, async ({input, diverId}) => {
    const isWanted = and(eq(id, input.id), eq(toId, diverId));
    const [stored] = await context.db
      .select({packedProfile: diveShares.packedProfile})
      .from(diveShares)
      .where(isWanted);
    const [offer] = await readOffers(context, isWanted, 1);
    if (!offer || !stored) {
      throw notFound('offer');
    }
    return {...offer, ...stored};
  });

  router.diver(api.answerOffer, async ({input, diverId}) => {
    await closeOffers(
      context,
      input.status,
      and(eq(id, input.id), eq(toId, diverId), isRecent(context)),
    );
    return {};
  });
}

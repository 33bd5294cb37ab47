import {and, eq, inArray, ne, or, sql} from 'drizzle-orm';
import {Refusal, notFound} from '../../models/api/refusal';
import {shareDive} from '../../models/api/shares';
import {sharedFields} from '../../models/share';
import {HOUR} from '../../models/time';
import type {Context} from '../context';
import type {Db} from '../db';
import type {Router} from '../http/router';
import {rateLimit, spend} from '../limits';
import {notBlocked} from '../people/blocks';
import {readAttachments} from '../sync/queries';
import {records} from '../sync/tables';
import {announceOffers} from './offers';
import {buddyGroupMembers, buddyLinks, diveShares} from './tables';

const SHARES = rateLimit('dive shares', 120, HOUR);

async function snapshotOf(db: Db, ownerId: string, recordId: string) {
  const [record] = await db
    .select({data: records.data})
    .from(records)
    .where(
      and(
        eq(records.id, recordId),
        eq(records.ownerId, ownerId),
        eq(records.type, 'dive'),
        ne(records.deleted, true),
      ),
    );
  if (!record) {
    throw notFound('dive');
  }
  const {profile, ...fields} = sharedFields.parse(record.data);
  const [packedProfile = null] = profile
    ? await readAttachments(db, ownerId, [{recordId, id: profile.id}])
    : [];
  return {dive: packedProfile ? {...fields, profile} : fields, packedProfile};
}

function chosenLinks(
  db: Db,
  ownerId: string,
  chosen: {linkIds: string[]; groupIds: string[]},
) {
  const members = db
    .select({id: buddyGroupMembers.linkId})
    .from(buddyGroupMembers)
    .where(inArray(buddyGroupMembers.groupId, chosen.groupIds));
  return db
    .select()
    .from(buddyLinks)
    .where(
      and(
        eq(buddyLinks.ownerId, ownerId),
        or(
          inArray(buddyLinks.id, chosen.linkIds),
          inArray(buddyLinks.id, members),
        ),
        notBlocked(ownerId, buddyLinks.buddyId),
      ),
    )
    .for('share');
}

export function serveSharing(context: Context, router: Router) {
  router.diver(shareDive, async ({input, diverId}) => {
    await spend(context, SHARES, diverId);
    const offer = {
      ...(await snapshotOf(context.db, diverId, input.diveId)),
      status: 'pending' as const,
      offeredAt: new Date(context.now()),
    };
    const {status, copyId, toId, heldForLinkId, sourceDiveId} = diveShares;
    // Sharing again renews the one offer; an accepted copy is never overwritten.
    const renewal = {
      ...offer,
      copyId: sql`case when ${status} = 'accepted' then excluded.copy_id else ${copyId} end`,
    };
    const shares = await context.db.transaction(async tx => {
      const written = [];
      for (const {id, buddyId} of await chosenLinks(tx, diverId, input)) {
        const [share] = await tx
          .insert(diveShares)
          .values({
            ...offer,
            fromId: diverId,
            sourceDiveId: input.diveId,
            toId: buddyId,
            heldForLinkId: buddyId ? null : id,
          })
          .onConflictDoUpdate({
            target: [buddyId ? toId : heldForLinkId, sourceDiveId],
            set: renewal,
          })
          .returning({id: diveShares.id, toId});
        written.push(share!);
      }
      return written;
    });
    if (!shares.length) {
      throw new Refusal(400, 'noRecipients', 'Choose at least one buddy.');
    }
    const offered = shares.filter(share => share.toId).map(({id}) => id);
    await announceOffers(context, offered);
    return {offered: offered.length, held: shares.length - offered.length};
  });
}

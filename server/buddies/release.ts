import {and, eq, inArray, lte} from 'drizzle-orm';
import {accounts, profiles} from '../accounts/tables';
import type {Context} from '../context';
import type {Db} from '../db';
import {notBlocked} from '../people/blocks';
import {announceBuddy} from './list';
import {announceOffers} from './offers';
import {buddyGroupMembers, buddyLinks, diveShares} from './tables';

type Link = typeof buddyLinks.$inferSelect;

/** Where the diver is on the list already, that entry takes over the groups. */
async function activate(tx: Db, {id, ownerId}: Link, buddyId: string) {
  const [listed] = await tx
    .select()
    .from(buddyLinks)
    .where(
      and(eq(buddyLinks.ownerId, ownerId), eq(buddyLinks.buddyId, buddyId)),
    );
  if (!listed) {
    await tx
      .update(buddyLinks)
      .set({buddyId, inviteEmail: null, invitedAt: null})
      .where(eq(buddyLinks.id, id));
    return;
  }
  const memberships = await tx
    .select()
    .from(buddyGroupMembers)
    .where(eq(buddyGroupMembers.linkId, id));
  for (const {groupId} of memberships) {
    await tx
      .insert(buddyGroupMembers)
      .values({groupId, linkId: listed.id})
      .onConflictDoNothing();
  }
  await tx.delete(buddyLinks).where(eq(buddyLinks.id, id));
}

async function releaseShares(tx: Db, link: Link, toId: string, now: number) {
  const isHeld = eq(diveShares.heldForLinkId, link.id);
  const heldDives = tx
    .select({id: diveShares.sourceDiveId})
    .from(diveShares)
    .where(isHeld);
  await tx
    .delete(diveShares)
    .where(
      and(
        eq(diveShares.toId, toId),
        inArray(diveShares.sourceDiveId, heldDives),
      ),
    );
  const released = await tx
    .update(diveShares)
    .set({toId, heldForLinkId: null, offeredAt: new Date(now)})
    .where(isHeld)
    .returning({id: diveShares.id});
  return released.map(({id}) => id);
}

/** Turns the invitations to a proven address into buddy links and offers. */
export async function releaseInvitations(
  context: Context,
  diverId: string,
  email: string,
  sentBy?: Date,
) {
  const {links, shareIds} = await context.db.transaction(async tx => {
    const waiting = await tx
      .select()
      .from(buddyLinks)
      .where(
        and(
          eq(buddyLinks.inviteEmail, email),
          notBlocked(diverId, buddyLinks.ownerId),
          sentBy && lte(buddyLinks.invitedAt, sentBy),
        ),
      )
      .for('update');
    const released: string[] = [];
    for (const link of waiting) {
      released.push(...(await releaseShares(tx, link, diverId, context.now())));
      await activate(tx, link, diverId);
    }
    return {links: waiting, shareIds: released};
  });
  for (const {ownerId} of links) {
    await announceBuddy(context, ownerId, diverId);
  }
  await announceOffers(context, shareIds);
}

/**
 * Invitations sent after the address was confirmed wait for their link to be
 * opened: else inviting an address would tell whose account it is.
 */
export async function releaseOnJoining(context: Context, accountId: string) {
  const [account] = await context.db
    .select({email: accounts.email, confirmedAt: accounts.emailConfirmedAt})
    .from(accounts)
    .innerJoin(profiles, eq(profiles.id, accounts.id))
    .where(eq(accounts.id, accountId));
  if (account?.confirmedAt) {
    await releaseInvitations(
      context,
      accountId,
      account.email,
      account.confirmedAt,
    );
  }
}

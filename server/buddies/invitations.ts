import {and, eq, gt, lte} from 'drizzle-orm';
import type {Diver} from '../../models/account';
import * as api from '../../models/api/buddies';
import {Refusal, fieldRefusal} from '../../models/api/refusal';
import {DAY, HOUR, SECOND} from '../../models/time';
import {
  linkExpired,
  provesAddress,
  signEmailToken,
} from '../accounts/confirmation';
import {readAccount} from '../accounts/queries';
import {profiles} from '../accounts/tables';
import type {Context, Job} from '../context';
import type {Db} from '../db';
import type {Router} from '../http/router';
import {requireRoomOnList} from './list';
import {releaseInvitations} from './release';
import {buddyLinks, sentInvitations} from './tables';

/** Rules of the product, so `RATE_LIMIT_SCALE` does not change them. */
const MAX_A_DAY = 20;
const WINDOW = DAY;

function tooSoon(code: string, message: string, since: Date, now: number) {
  const retryAfterSec = Math.ceil((since.getTime() + WINDOW - now) / SECOND);
  return new Refusal(429, code, message, {retryAfterSec, limit: MAX_A_DAY});
}

async function countInvitation(
  tx: Db,
  senderId: string,
  email: string,
  now: number,
) {
  // Puts one diver's invitations in a row, so that none slips past a limit.
  await tx
    .select()
    .from(profiles)
    .where(eq(profiles.id, senderId))
    .for('update');
  const recent = await tx
    .select()
    .from(sentInvitations)
    .where(
      and(
        eq(sentInvitations.senderId, senderId),
        gt(sentInvitations.sentAt, new Date(now - WINDOW)),
      ),
    )
    .orderBy(sentInvitations.sentAt);
  const earlier = recent.find(sent => sent.email === email);
  if (earlier) {
    const message = 'An invitation can be sent again after 24 hours.';
    throw tooSoon('invitedRecently', message, earlier.sentAt, now);
  }
  if (recent.length >= MAX_A_DAY) {
    const message = `At most ${MAX_A_DAY} invitations can be sent in a day.`;
    throw tooSoon('tooManyInvitations', message, recent[0]!.sentAt, now);
  }
  await requireRoomOnList(tx, senderId);
  const [sent] = await tx
    .insert(sentInvitations)
    .values({senderId, email, sentAt: new Date(now)})
    .returning();
  return sent!;
}

async function mailInvitation(context: Context, email: string, from: Diver) {
  const token = await signEmailToken(context, email);
  const name = from.displayName.replace(/\s+/g, ' ');
  await context.mail.send({
    to: email,
    subject: `${name} invites you to Dive Log Social`,
    text: [
      `${name} (@${from.handle}) would like you as a dive buddy on Dive Log Social, a logbook for scuba divers.`,
      'Open this link to sign up or sign in. Any dives that they shared with you will be waiting:',
      context.link('/join', {token, email}),
      'If you do not know them, ignore this message.',
    ].join('\n\n'),
  });
}

export function serveInvitations(context: Context, router: Router) {
  const {db} = context;

  // Never looks the address up, so neither reply nor list can reveal an account.
  router.diver(api.inviteBuddy, async ({input: {email}, diverId}) => {
    const sender = await readAccount(db, diverId);
    if (sender.email === email) {
      throw fieldRefusal(
        400,
        'email',
        'notYourself',
        'That is your own address.',
      );
    }
    const sent = await db.transaction(tx =>
      countInvitation(tx, diverId, email, context.now()),
    );
    try {
      await mailInvitation(context, email, sender.profile!);
    } catch (err) {
      context.log.warn({err}, 'invitation not mailed');
      await db.delete(sentInvitations).where(eq(sentInvitations.id, sent.id));
      throw new Refusal(503, 'mailFailed', 'The e-mail could not be sent.');
    }
    const [link] = await db
      .insert(buddyLinks)
      .values({ownerId: diverId, inviteEmail: email, invitedAt: sent.sentAt})
      .onConflictDoUpdate({
        target: [buddyLinks.inviteEmail, buddyLinks.ownerId],
        set: {invitedAt: sent.sentAt},
      })
      .returning();
    return link!;
  });

  router.diver(api.acceptInvitations, async ({input, diverId}) => {
    const {email} = await readAccount(db, diverId);
    if (!(await provesAddress(context, input.token, email))) {
      throw linkExpired();
    }
    await releaseInvitations(context, diverId, email);
    return {};
  });
}

export const forgetSentInvitations: Job = {
  name: 'forget sent invitations',
  everyMs: HOUR,
  async run({db, now}) {
    await db
      .delete(sentInvitations)
      .where(lte(sentInvitations.sentAt, new Date(now() - WINDOW)));
  },
};

import {and, eq, isNull} from 'drizzle-orm';
import * as api from '../../models/api/accounts';
import {Refusal} from '../../models/api/refusal';
import {DAY, HOUR} from '../../models/time';
import type {Context} from '../context';
import type {Router} from '../http/router';
import {rateLimit, spend} from '../limits';
import {announceAccountChange, readAccount} from './queries';
import {accounts} from './tables';

const LINK_LIFETIME = 90 * DAY;
const RESENDS = rateLimit('confirmation mails', 5, HOUR);

export const linkExpired = () =>
  new Refusal(
    400,
    'linkExpired',
    'This link has expired, or is for another account. Ask for a new one.',
  );

/** For a link mailed to `email`: whoever holds it reads that address's mail. */
export const signEmailToken = ({tokens}: Context, email: string) =>
  tokens.sign('email', {email}, LINK_LIFETIME);

export const provesAddress = async (
  {tokens}: Context,
  token: unknown,
  email: string,
) => (await tokens.verify<{email: string}>('email', token))?.email === email;

export async function mailConfirmation(context: Context, email: string) {
  const token = await signEmailToken(context, email);
  await context.mail.send({
    to: email,
    subject: 'Confirm your address for Dive Log Social',
    text: [
      'Open this link while signed in to confirm your e-mail address:',
      context.link('/confirm-email', {token}),
      'If you did not sign up, ignore this message.',
    ].join('\n\n'),
  });
}

export async function markConfirmed(context: Context, accountId: string) {
  await context.db
    .update(accounts)
    .set({emailConfirmedAt: new Date(context.now())})
    .where(and(eq(accounts.id, accountId), isNull(accounts.emailConfirmedAt)));
  await announceAccountChange(context, accountId);
}

export function serveConfirmation(context: Context, router: Router) {
  // Signed in only: else a click by the address's real owner would confirm
  // the account of someone who merely typed it.
  router.account(api.confirmEmail, async ({input, diverId}) => {
    const account = await readAccount(context.db, diverId);
    if (!(await provesAddress(context, input.token, account.email))) {
      throw linkExpired();
    }
    await markConfirmed(context, diverId);
    return {...account, emailConfirmed: true};
  });

  router.account(api.resendConfirmation, async ({diverId}) => {
    const {email, emailConfirmed} = await readAccount(context.db, diverId);
    if (!emailConfirmed) {
      await spend(context, RESENDS, email);
      await mailConfirmation(context, email);
    }
    return {};
  });
}

import {hash} from '@node-rs/argon2';
import {eq} from 'drizzle-orm';
import * as api from '../../models/api/accounts';
import {HOUR} from '../../models/time';
import type {Context} from '../context';
import type {Router} from '../http/router';
import {forgive, rateLimit, spend} from '../limits';
import {linkExpired, markConfirmed} from './confirmation';
import {findByEmail} from './queries';
import {digest, endSessions, startSession} from './sessions';
import {PASSWORD_ATTEMPTS} from './signIn';
import {accounts, sessions} from './tables';

const ADDRESS_REQUESTS = rateLimit('reset mails to an address', 5, HOUR);
const NETWORK_REQUESTS = rateLimit('reset mails from a network', 30, HOUR);

/** Naming the password that it replaces makes a link good for one use. */
type ResetClaims = {email: string; replaces: string};

async function mailResetLink(
  context: Context,
  email: string,
  passwordHash: string,
) {
  const claims: ResetClaims = {email, replaces: digest(passwordHash)};
  const token = await context.tokens.sign('reset', claims, HOUR);
  await context.mail.send({
    to: email,
    subject: 'Reset your Dive Log Social password',
    text: [
      'Open this link within an hour to choose a new password:',
      context.link('/reset-password', {token}),
      'If you did not ask for this, ignore it: your password stays as it is.',
    ].join('\n\n'),
  });
}

export function servePasswordReset(context: Context, router: Router) {
  router.anyone(api.requestPasswordReset, async ({input, request}) => {
    await spend(context, NETWORK_REQUESTS, request.ip);
    await spend(context, ADDRESS_REQUESTS, input.email);
    const account = await findByEmail(context.db, input.email);
    if (account) {
      // Not awaited, so that the reply takes as long for an unknown address.
      mailResetLink(context, account.email, account.passwordHash).catch(err =>
        context.log.error({err}, 'mail failed'),
      );
    }
    return {};
  });

  router.anyone(api.resetPassword, async ({input}) => {
    const claims = await context.tokens.verify<ResetClaims>(
      'reset',
      input.token,
    );
    const account = claims && (await findByEmail(context.db, claims.email));
    if (!account || digest(account.passwordHash) !== claims.replaces) {
      throw linkExpired();
    }
    await context.db
      .update(accounts)
      .set({passwordHash: await hash(input.password)})
      .where(eq(accounts.id, account.id));
    await endSessions(context, eq(sessions.accountId, account.id));
    await forgive(context, PASSWORD_ATTEMPTS, account.email);
    await markConfirmed(context, account.id);
    return startSession(context, account.id);
  });
}

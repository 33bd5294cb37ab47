import {hash, verify} from '@node-rs/argon2';
import * as api from '../../models/api/accounts';
import {Refusal, fieldRefusal} from '../../models/api/refusal';
import {HOUR, MINUTE} from '../../models/time';
import type {Context} from '../context';
import type {Router} from '../http/router';
import {forgive, rateLimit, spend} from '../limits';
import {mailConfirmation, provesAddress} from './confirmation';
import {findByEmail} from './queries';
import {
  endSessions,
  hasRefreshToken,
  renewAccess,
  startSession,
} from './sessions';
import {accounts} from './tables';

// A dive boat or a club evening shares one network address.
const SIGN_UPS = rateLimit('sign-ups from a network', 60, HOUR);
const NETWORK_ATTEMPTS = rateLimit('sign-ins from a network', 200, 15 * MINUTE);
export const PASSWORD_ATTEMPTS = rateLimit(
  'passwords for an address',
  10,
  15 * MINUTE,
);

/** The account, if the password is its own. Every try counts against a limit. */
export async function checkPassword(
  context: Context,
  email: string,
  password: string,
) {
  await spend(context, PASSWORD_ATTEMPTS, email);
  const account = await findByEmail(context.db, email);
  // An unknown address costs a hash too, so that timing does not tell.
  const matches = account
    ? await verify(account.passwordHash, password)
    : !(await hash(password));
  if (!account || !matches) {
    throw new Refusal(
      403,
      'wrongCredentials',
      'Wrong e-mail address or password.',
    );
  }
  await forgive(context, PASSWORD_ATTEMPTS, email);
  return account;
}

export function serveSignIn(context: Context, router: Router) {
  router.anyone(api.signUp, async ({input, request}) => {
    await spend(context, SIGN_UPS, request.ip);
    const now = new Date(context.now());
    const confirmed = await provesAddress(
      context,
      input.emailToken,
      input.email,
    );
    const [account] = await context.db
      .insert(accounts)
      .values({
        email: input.email,
        passwordHash: await hash(input.password),
        emailConfirmedAt: confirmed ? now : null,
        createdAt: now,
      })
      .onConflictDoNothing()
      .returning();
    if (!account) {
      throw fieldRefusal(
        409,
        'email',
        'emailTaken',
        'This address already has an account.',
      );
    }
    if (!confirmed) {
      // The logbook does not wait for mail; the diver can ask for it again.
      mailConfirmation(context, account.email).catch(err =>
        context.log.error({err}, 'mail failed'),
      );
    }
    return startSession(context, account.id);
  });

  router.anyone(api.signIn, async ({input, request}) => {
    await spend(context, NETWORK_ATTEMPTS, request.ip);
    const account = await checkPassword(context, input.email, input.password);
    return startSession(context, account.id);
  });

  router.anyone(api.refreshSession, async ({input}) => ({
    accessToken: await renewAccess(context, input.refreshToken),
  }));

  router.anyone(api.signOut, async ({input}) => {
    await endSessions(context, hasRefreshToken(input.refreshToken));
    return {};
  });
}

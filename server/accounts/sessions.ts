import {createHash, randomBytes} from 'node:crypto';
import {and, eq, gt, lte, sql, type SQL} from 'drizzle-orm';
import type {Session} from '../../models/api/accounts';
import {Refusal} from '../../models/api/refusal';
import {DAY, MINUTE, SECOND} from '../../models/time';
import type {Context, Job} from '../context';
import {preparedQuery} from '../db/prepared';
import {sessionRoom} from '../realtime';
import {readAccount} from './queries';
import {accounts, orphanedSessions, profiles, sessions} from './tables';

export const ACCESS_TOKEN_LIFETIME = 15 * MINUTE;
/** Counted from the last use: many divers dive once a year. */
export const SESSION_LIFETIME = 400 * DAY;

export interface Caller {
  diverId: string;
  sessionId: string;
  expiresAt: number;
}

export const digest = (secret: string) =>
  createHash('sha256').update(secret).digest('base64url');

const signedOut = () => new Refusal(401, 'signedOut', 'Sign in to continue.');

export const suspended = () =>
  new Refusal(403, 'suspended', 'This account is suspended.');

const signAccessToken = ({tokens}: Context, sessionId: string) =>
  tokens.sign('access', {sessionId}, ACCESS_TOKEN_LIFETIME);

const sessionHolder = preparedQuery('session holder', db =>
  db
    .select({
      diverId: accounts.id,
      suspendedAt: accounts.suspendedAt,
      handle: profiles.handle,
    })
    .from(sessions)
    .innerJoin(accounts, eq(accounts.id, sessions.accountId))
    .leftJoin(profiles, eq(profiles.id, accounts.id))
    .where(eq(sessions.id, sql.placeholder('sessionId'))),
);

/**
 * Reads the session on every call, so that ending one takes effect at once.
 * A suspended diver keeps `account` access: their own logbook and its export.
 */
export async function authenticate(
  context: Context,
  token: unknown,
  access: 'account' | 'diver',
  purpose = 'access',
): Promise<Caller> {
  const claims = await context.tokens.verify<{sessionId: string}>(
    purpose,
    token,
  );
  const [holder] = claims
    ? await sessionHolder(context.db).execute(claims)
    : [];
  if (!claims || !holder) {
    throw signedOut();
  }
  if (access === 'diver' && holder.suspendedAt) {
    throw suspended();
  }
  if (access === 'diver' && !holder.handle) {
    throw new Refusal(403, 'profileRequired', 'Choose a handle first.');
  }
  return {
    diverId: holder.diverId,
    sessionId: claims.sessionId,
    expiresAt: claims.exp * SECOND,
  };
}

export async function startSession(
  context: Context,
  accountId: string,
): Promise<Session> {
  const refreshToken = randomBytes(32).toString('base64url');
  const [session] = await context.db
    .insert(sessions)
    .values({
      accountId,
      refreshTokenHash: digest(refreshToken),
      refreshedAt: new Date(context.now()),
    })
    .returning();
  return {
    refreshToken,
    accessToken: await signAccessToken(context, session!.id),
    account: await readAccount(context.db, accountId),
  };
}

const oldestLiveRefresh = ({now}: Context) =>
  new Date(now() - SESSION_LIFETIME);

export const hasRefreshToken = (refreshToken: string) =>
  eq(sessions.refreshTokenHash, digest(refreshToken));

/** The refresh token does not change, so a lost reply costs nothing. */
export async function renewAccess(context: Context, refreshToken: string) {
  const [session] = await context.db
    .update(sessions)
    .set({refreshedAt: new Date(context.now())})
    .where(
      and(
        hasRefreshToken(refreshToken),
        gt(sessions.refreshedAt, oldestLiveRefresh(context)),
      ),
    )
    .returning();
  if (!session) {
    const orphans = await context.db.$count(
      orphanedSessions,
      eq(orphanedSessions.refreshTokenHash, digest(refreshToken)),
    );
    throw orphans > 0
      ? new Refusal(401, 'accountDeleted', 'This account was deleted.')
      : signedOut();
  }
  return signAccessToken(context, session.id);
}

export async function endSessions({db, realtime}: Context, which: SQL) {
  const ended = await db.delete(sessions).where(which).returning();
  ended.forEach(({id}) => realtime.disconnect(sessionRoom(id)));
}

export const endIdleSessions: Job = {
  name: 'end idle sessions',
  everyMs: DAY,
  run: context =>
    endSessions(context, lte(sessions.refreshedAt, oldestLiveRefresh(context))),
};

import {createHash} from 'node:crypto';
import {eq, lt, sql} from 'drizzle-orm';
import {Refusal} from '../../models/api/refusal';
import {HOUR, SECOND} from '../../models/time';
import type {Context, Feature} from '../context';
import type {Db} from '../db';
import {rateWindows} from './tables';

export interface RateLimit {
  name: string;
  max: number;
  windowMs: number;
}

export const rateLimit = (name: string, max: number, windowMs: number) => ({
  name,
  max,
  windowMs,
});

// Hashed, because subjects are e-mail and network addresses.
const keyOf = ({name}: RateLimit, subject: string) =>
  createHash('sha256').update(`${name}:${subject}`).digest('base64url');

export const rateLimited = (retryAfterMs: number) => {
  const retryAfterSec = Math.max(1, Math.ceil(retryAfterMs / SECOND));
  return new Refusal(
    429,
    'rateLimited',
    `Too many requests. Try again in ${retryAfterSec} s.`,
    {retryAfterSec},
  );
};

/**
 * Counts one use, or refuses with the time to wait. The count is in the
 * database, so every process shares it; pass `tx` to save a commit.
 */
export async function spend(
  context: Context,
  limit: RateLimit,
  subject: string,
  tx: Db = context.db,
) {
  const now = context.now();
  const isOver = lt(rateWindows.endsAt, new Date(now + 1));
  const [window] = await tx
    .insert(rateWindows)
    .values({
      key: keyOf(limit, subject),
      used: 1,
      endsAt: new Date(now + limit.windowMs),
    })
    .onConflictDoUpdate({
      target: rateWindows.key,
      set: {
        used: sql`case when ${isOver} then 1 else ${rateWindows.used} + 1 end`,
        endsAt: sql`case when ${isOver} then excluded.ends_at else ${rateWindows.endsAt} end`,
      },
    })
    .returning();
  if (window && window.used > limit.max * context.config.RATE_LIMIT_SCALE) {
    throw rateLimited(window.endsAt.getTime() - now);
  }
}

export async function forgive(
  {db}: Context,
  limit: RateLimit,
  subject: string,
) {
  await db
    .delete(rateWindows)
    .where(eq(rateWindows.key, keyOf(limit, subject)));
}

export const limitsFeature: Feature = {
  jobs: [
    {
      name: 'forget ended rate windows',
      everyMs: HOUR,
      async run({db, now}) {
        await db
          .delete(rateWindows)
          .where(lt(rateWindows.endsAt, new Date(now())));
      },
    },
  ],
};

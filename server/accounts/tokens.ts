import {randomBytes, subtle} from 'node:crypto';
import {eq} from 'drizzle-orm';
import {SignJWT, errors, jwtVerify} from 'jose';
import {SECOND, type Clock} from '../../models/time';
import type {Db} from '../db';
import {settings} from '../db/tables';

const SECRET_NAME = 'token secret';

type Claims = Record<string, string>;

/** Signed claims. A token made for one purpose is worthless for another. */
export interface Tokens {
  sign(purpose: string, claims: Claims, lifetimeMs: number): Promise<string>;
  /** Undefined for anything but an unexpired token of this purpose. */
  verify<Signed extends Claims>(
    purpose: string,
    token: unknown,
  ): Promise<(Signed & {exp: number}) | undefined>;
}

async function loadSecret(db: Db) {
  await db
    .insert(settings)
    .values({name: SECRET_NAME, value: randomBytes(32).toString('hex')})
    .onConflictDoNothing();
  const [secret] = await db
    .select()
    .from(settings)
    .where(eq(settings.name, SECRET_NAME));
  return Buffer.from(secret!.value, 'hex');
}

export async function loadTokens(db: Db, now: Clock): Promise<Tokens> {
  const key = await subtle.importKey(
    'raw',
    await loadSecret(db),
    {name: 'HMAC', hash: 'SHA-256'},
    false,
    ['sign', 'verify'],
  );
  return {
    sign: (purpose, claims, lifetimeMs) =>
      new SignJWT(claims)
        .setProtectedHeader({alg: 'HS256'})
        .setAudience(purpose)
        .setExpirationTime(Math.ceil((now() + lifetimeMs) / SECOND))
        .sign(key),
    async verify<Signed>(purpose: string, token: unknown) {
      try {
        const {payload} = await jwtVerify(
          typeof token === 'string' ? token : '',
          key,
          {
            algorithms: ['HS256'],
            audience: purpose,
            currentDate: new Date(now()),
          },
        );
        return payload as Signed & {exp: number};
      } catch (error) {
        if (error instanceof errors.JOSEError) {
          return undefined;
        }
        throw error;
      }
    },
  };
}

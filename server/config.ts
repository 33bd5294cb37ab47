import {resolve} from 'node:path';
import {z} from 'zod';
import {describeProblems, problemsByField} from '../models/problem';

const settings = z.object({
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z
    .string()
    .default('data')
    .transform(path => resolve(path)),
  /** A PostgreSQL URL, or `memory` for a database that is lost at exit. */
  DATABASE_URL: z
    .string()
    .regex(/^(postgres(ql)?:\/\/|memory$)/, 'must start with postgres://')
    .optional(),
  /** `media` under DATA_DIR, unless this or S3_URL is set. */
  MEDIA_DIR: z
    .string()
    .transform(path => resolve(path))
    .optional(),
  MEDIA_QUOTA_MB: z.coerce.number().positive().default(50_000),
  /** The address of a bucket on an S3-compatible store. */
  S3_URL: z.url({protocol: /^https?$/}).optional(),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  S3_REGION: z.string().default('us-east-1'),
  PUBLIC_URL: z.url({protocol: /^https?$/}).optional(),
  TRUSTED_PROXIES: z.string().optional(),
  SMTP_URL: z.url({protocol: /^smtps?$/}).optional(),
  MAIL_FROM: z.string().default('Dive Log Social <no-reply@localhost>'),
  OPERATOR_CONTACT: z.string().optional(),
  SITE_CATALOGUE: z.string().optional(),
  RATE_LIMIT_SCALE: z.coerce.number().positive().default(1),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
});
export type Config = z.infer<typeof settings>;

export function readConfig(env: Record<string, string | undefined>): Config {
  const given = Object.entries(env).filter(([, value]) => value);
  const parsed = settings.safeParse(Object.fromEntries(given));
  if (!parsed.success) {
    throw new Error(describeProblems(problemsByField(parsed.error)));
  }
  const {S3_URL, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY} = parsed.data;
  if (S3_URL && !(S3_ACCESS_KEY_ID && S3_SECRET_ACCESS_KEY)) {
    throw new Error('S3_URL needs S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY.');
  }
  return parsed.data;
}

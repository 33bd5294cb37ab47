import type {DrizzleConfig} from 'drizzle-orm';
import type {PgDatabase, PgQueryResultHKT} from 'drizzle-orm/pg-core';
import type {Pool} from 'pg';
import type {Config} from '../config';

/**
 * The database or an open transaction. Inside `db.transaction` use only its
 * `tx`: the embedded database has one connection and would wait for ever.
 */
export type Db = PgDatabase<PgQueryResultHKT>;

export interface Database {
  db: Db;
  /** Present when other server processes may share the database. */
  pool?: Pool;
  close(): Promise<void>;
}

export interface DatabaseOptions {
  migrationsFolder: string;
  onQuery?(sql: string): void;
  onConnectionError(error: Error): void;
}

export const drizzleConfig = ({onQuery}: DatabaseOptions): DrizzleConfig => ({
  casing: 'snake_case',
  logger: onQuery && {logQuery: onQuery},
});

export async function openDatabase(config: Config, options: DatabaseOptions) {
  const url = config.DATABASE_URL;
  if (url && url !== 'memory') {
    const {openPostgres} = await import('./postgres');
    return openPostgres(url, options);
  }
  const {openEmbedded} = await import('./embedded');
  return openEmbedded(url ? undefined : config.DATA_DIR, options);
}

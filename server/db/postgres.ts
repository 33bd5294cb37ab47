import {drizzle} from 'drizzle-orm/node-postgres';
import {migrate} from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import {drizzleConfig, type Database, type DatabaseOptions} from '.';
import {SECOND} from '../../models/time';

const MIGRATION_LOCK = 0x64697665;

export async function openPostgres(
  connectionString: string,
  options: DatabaseOptions,
): Promise<Database> {
  const pool = new pg.Pool({
    connectionString,
    max: 16,
    connectionTimeoutMillis: 10 * SECOND,
  });
  // Unheard, the error of a dropped connection would end the process.
  pool.on('error', options.onConnectionError);
  pool.on('connect', client => client.on('error', options.onConnectionError));

  const client = await pool.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle(client), options);
  } finally {
    // Closing the connection releases the lock.
    client.release(true);
  }
  return {
    db: drizzle(pool, drizzleConfig(options)),
    pool,
    close: () => pool.end(),
  };
}

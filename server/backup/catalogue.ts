import {sql, type SQL} from 'drizzle-orm';
import type {Db} from '../db';

// Read from PostgreSQL itself, so that a new table needs no change here.

export const rowsOf = async <Row>(db: Db, query: SQL) =>
  ((await db.execute(query)) as {rows: Row[]}).rows;

/** Every table, with the columns that are stored rather than computed. */
export const listTables = (db: Db) =>
  rowsOf<{name: string; columns: string}>(
    db,
    sql`select table_name as name,
          string_agg(quote_ident(column_name), ', ' order by ordinal_position) as columns
        from information_schema.columns
        join information_schema.tables using (table_schema, table_name)
        where table_schema = 'public' and table_type = 'BASE TABLE' and is_generated = 'NEVER'
        group by table_name order by table_name`,
  );

export const listForeignKeys = (db: Db) =>
  rowsOf<{table: string; name: string; definition: string}>(
    db,
    sql`select conrelid::regclass::text as table, quote_ident(conname) as name,
          pg_get_constraintdef(oid) as definition
        from pg_constraint
        where contype = 'f' and connamespace = 'public'::regnamespace`,
  );

export const listSequences = (db: Db) =>
  rowsOf<{name: string; value: string}>(
    db,
    sql`select quote_ident(sequencename) as name, last_value::text as value
        from pg_sequences where schemaname = 'public' and last_value is not null`,
  );

/** When the newest applied migration was written, as Drizzle's journal has it. */
export async function lastMigration(db: Db) {
  const [row] = await rowsOf<{at: string}>(
    db,
    sql`select max(created_at)::text as at from drizzle.__drizzle_migrations`,
  );
  return Number(row?.at);
}

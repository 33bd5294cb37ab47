import {
  and,
  desc,
  eq,
  getTableColumns,
  gt,
  inArray,
  lte,
  sql,
} from 'drizzle-orm';
import type {SiteCursor} from '../../models/api/sites';
import type {Db} from '../db';
import {preparedQuery} from '../db/prepared';
import {siteRevisions, sites, type SiteRow} from './tables';

const CATALOGUE_LOCK = 0x73697465;
const ROWS_A_STATEMENT = 2000;

const {version, sourceRef, createdById, createdAt, ...publicColumns} =
  getTableColumns(sites);

const newestRevision = preparedQuery('newest_site_revision', db =>
  db
    .select({version: siteRevisions.version, revision: siteRevisions.id})
    .from(siteRevisions)
    .orderBy(desc(siteRevisions.version))
    .limit(1),
);

export async function readHead(db: Db): Promise<SiteCursor> {
  const [head = {version: 0}] = await newestRevision(db).execute();
  return head;
}

/** False once a restore from backup has undone writes that the copy holds. */
async function canContinue(db: Db, from: SiteCursor, head: SiteCursor) {
  if (!from.revision || from.version > head.version) {
    return from.version === 0;
  }
  return (
    from.revision === head.revision ||
    (await db.$count(siteRevisions, eq(siteRevisions.id, from.revision))) > 0
  );
}

export async function readChanges(db: Db, from: SiteCursor, limit: number) {
  const head = await readHead(db);
  const afresh = !(await canContinue(db, from, head));
  const after = afresh ? 0 : from.version;
  const rows =
    after === head.version
      ? []
      : await db
          .select({...publicColumns, version})
          .from(sites)
          .where(and(gt(version, after), lte(version, head.version)))
          .orderBy(version)
          .limit(limit);
  const last = rows[limit - 1];
  return {
    afresh,
    more: !!last,
    cursor: {...head, version: (last ?? head).version},
    changes: {
      sites: rows.filter(row => !row.removed),
      removed: rows.filter(row => row.removed).map(row => row.id),
    },
  };
}

export type UnversionedSite = Omit<SiteRow, 'version'>;

// One JSON value is many times faster to send than a parameter for each cell.
const ROW_SHAPE = sql.raw(
  Object.entries(getTableColumns(sites))
    .map(([key, column]) => `"${key}" ${column.getSQLType()}`)
    .join(),
);

async function write(tx: Db, rows: UnversionedSite[]) {
  let last = (await readHead(tx)).version;
  for (let from = 0; from < rows.length; from += ROWS_A_STATEMENT) {
    const batch = rows
      .slice(from, from + ROWS_A_STATEMENT)
      .map(row => ({...row, version: ++last}));
    const json = sql`${JSON.stringify(batch)}::text::json`;
    await tx.delete(sites).where(
      inArray(
        sites.id,
        batch.map(row => row.id),
      ),
    );
    await tx
      .insert(sites)
      .select(sql`select * from json_to_recordset(${json}) as r(${ROW_SHAPE})`);
  }
  if (rows.length > 0) {
    await tx.insert(siteRevisions).values({version: last});
  }
}

/**
 * The only way to change sites. Writers take turns, so versions commit in
 * order and a reader that follows them skips none.
 */
export const changeCatalogue = <Result>(
  db: Db,
  change: (
    tx: Db,
    save: (rows: UnversionedSite[]) => Promise<void>,
  ) => Promise<Result>,
) =>
  db.transaction(async tx => {
    await tx.execute(sql`select pg_advisory_xact_lock(${CATALOGUE_LOCK})`);
    return change(tx, rows => write(tx, rows));
  });

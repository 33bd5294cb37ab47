import {cp, mkdtemp, readFile, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {sql} from 'drizzle-orm';
import {accounts} from '../accounts/tables';
import type {AppOptions} from '../app';
import type {Config} from '../config';
import {openDatabase, type Db} from '../db';
import {openMediaStore} from '../media/store';
import {folderStore} from '../media/store/folder';
import {markLostVersions} from '../sync/queries';
import {lastMigration, listForeignKeys, listTables} from './catalogue';
import {mediaFolder, readManifest, tableFile, type Manifest} from './manifest';
import {readTable} from './tableFiles';

/** The rows load into the tables as they were; the next start migrates them. */
async function copyMigrationsUpTo(migration: number, from: string, to: string) {
  await cp(from, to, {recursive: true});
  const file = join(to, 'meta/_journal.json');
  const journal: {entries: {when: number}[]} = JSON.parse(
    await readFile(file, 'utf8'),
  );
  const entries = journal.entries.filter(({when}) => when <= migration);
  if (entries.at(-1)?.when !== migration) {
    throw new Error('A newer release made this backup. Upgrade first.');
  }
  await writeFile(file, JSON.stringify({...journal, entries}));
}

async function loadTables(tx: Db, folder: string, manifest: Manifest) {
  // Without the keys, tables and rows may come in any order.
  const keys = await listForeignKeys(tx);
  for (const {table, name} of keys) {
    await tx.execute(sql.raw(`alter table ${table} drop constraint ${name}`));
  }
  for (const table of await listTables(tx)) {
    await tx.execute(sql`delete from ${sql.identifier(table.name)}`);
    const file = tableFile(folder, table.name);
    if ((await readTable(tx, table, file)) !== manifest.rows[table.name]) {
      throw new Error(`${file} is incomplete.`);
    }
  }
  for (const {table, name, definition} of keys) {
    await tx.execute(
      sql.raw(`alter table ${table} add constraint ${name} ${definition}`),
    );
  }
  for (const {name, value} of manifest.sequences) {
    await tx.execute(
      sql`select setval(${name}::text::regclass, ${value}::text::bigint)`,
    );
  }
}

async function loadMedia(config: Config, folder: string) {
  const [saved, store] = [
    folderStore(mediaFolder(folder)),
    openMediaStore(config),
  ];
  for await (const {key, bytes} of saved.list()) {
    await store.put(key, (await saved.read(key))!, bytes);
  }
}

/** Fills a database that has no accounts. It never overwrites anyone's data. */
export async function restore(
  {config, migrationsFolder}: AppOptions,
  folder: string,
) {
  const manifest = await readManifest(folder);
  const scratch = await mkdtemp(join(tmpdir(), 'dive-log-restore-'));
  let database;
  try {
    await copyMigrationsUpTo(manifest.migration, migrationsFolder, scratch);
    database = await openDatabase(config, {
      migrationsFolder: scratch,
      onConnectionError: () => {},
    });
    await database.db.transaction(async tx => {
      if (
        (await tx.$count(accounts)) > 0 ||
        (await lastMigration(tx)) !== manifest.migration
      ) {
        throw new Error('Restore needs a new DATA_DIR or an empty database.');
      }
      await loadTables(tx, folder, manifest);
      await markLostVersions(tx, Date.now());
      await loadMedia(config, folder);
    });
  } finally {
    await database?.close();
    await rm(scratch, {recursive: true});
  }
  return `Restored the backup of ${manifest.createdAt}`;
}

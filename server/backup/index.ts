import {createWriteStream} from 'node:fs';
import {mkdir, readdir, writeFile} from 'node:fs/promises';
import {dirname, join, resolve} from 'node:path';
import {pipeline} from 'node:stream/promises';
import type {Context, Feature} from '../context';
import type {Db} from '../db';
import {openMediaStore} from '../media/store';
import {lastMigration, listSequences, listTables} from './catalogue';
import {manifestFile, mediaFolder, tableFile, type Manifest} from './manifest';
import {writeTable} from './tableFiles';

async function writeTables(tx: Db, folder: string) {
  const rows: Manifest['rows'] = {};
  for (const table of await listTables(tx)) {
    rows[table.name] = await writeTable(
      tx,
      table,
      tableFile(folder, table.name),
    );
  }
  return {
    rows,
    migration: await lastMigration(tx),
    sequences: await listSequences(tx),
  };
}

async function copyMedia({config}: Context, folder: string) {
  const store = openMediaStore(config);
  for await (const {key} of store.list()) {
    const content = await store.read(key);
    if (content) {
      const file = join(mediaFolder(folder), key);
      await mkdir(dirname(file), {recursive: true});
      await pipeline(content, createWriteStream(file, {flush: true}));
    }
  }
}

async function backUp(context: Context, folder: string) {
  await mkdir(folder, {recursive: true, mode: 0o700});
  if ((await readdir(folder)).length > 0) {
    throw new Error(`${folder} is not empty.`);
  }
  await mkdir(mediaFolder(folder));
  const createdAt = new Date(context.now()).toISOString();
  const tables = await context.db.transaction(tx => writeTables(tx, folder), {
    isolationLevel: 'repeatable read',
  });
  // After the tables, so that every file they name is already in the store.
  await copyMedia(context, folder);
  const manifest: Manifest = {format: 1, createdAt, ...tables};
  await writeFile(manifestFile(folder), JSON.stringify(manifest), {
    flush: true,
  });
}

export const backupFeature: Feature = {
  commands: [
    {
      name: 'backup',
      usage: 'FOLDER',
      summary: 'Copy the database and all media into a new folder',
      async run(context, [name], cwd) {
        if (!name) {
          throw new Error('Name the folder to write the backup to.');
        }
        const folder = resolve(cwd, name);
        await backUp(context, folder);
        return `Backed up to ${folder}`;
      },
    },
  ],
};

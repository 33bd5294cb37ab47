import {basename, parse} from 'node:path';
import {legacyHookDecode} from '@exodus/bytes/encoding-lite.js';
import {not} from 'drizzle-orm';
import type {Context} from '../../context';
import {changeCatalogue} from '../changes';
import {loadStarterList} from '../starter';
import {sites} from '../tables';
import {readCsv} from './csv';
import {readBytes} from './files';
import {readJson} from './json';
import {planImport} from './plan';
import {toSite, type Defaults, type ImportedSite} from './record';

const BAD_ROWS_LISTED = 100;

async function readRecords(file: string) {
  try {
    const text = legacyHookDecode(await readBytes(file), 'utf-8');
    return /^\s*[{[]/.test(text) ? readJson(text) : readCsv(text);
  } catch (error) {
    const {message, cause} = error as Error;
    throw new Error(`${file}: ${message}${cause ? ` (${cause})` : ''}`);
  }
}

/** The sites in the files, and a line for each row that could not be read. */
export async function readSites(files: string[], defaults?: Defaults) {
  const incoming: ImportedSite[] = [];
  const bad: string[] = [];
  for (const file of files) {
    const name = basename(file.replace(/\?.*/, ''));
    const fallbacks = {source: parse(name).name, ...defaults};
    for (const record of await readRecords(file)) {
      try {
        incoming.push(toSite(record, fallbacks));
      } catch (error) {
        bad.push(`${name}, ${record.place}: ${(error as Error).message}`);
      }
    }
  }
  return {incoming, bad};
}

/** Loads the files in one transaction, and resolves to a report. */
export async function importSites(
  context: Context,
  files: string[],
  defaults?: Defaults,
) {
  const {incoming, bad} = await readSites(files, defaults);
  const unlisted = bad.length - BAD_ROWS_LISTED;
  const problems = [
    ...bad.slice(0, BAD_ROWS_LISTED),
    ...(unlisted > 0 ? [`… and ${unlisted} more.`] : []),
  ];
  if (incoming.length === 0) {
    throw new Error([...problems, 'No site could be read.'].join('\n'));
  }

  await loadStarterList(context);
  const summary = await changeCatalogue(context.db, async (tx, save) => {
    const kept = await tx.select().from(sites);
    const {rows, counts} = planImport(kept, incoming, new Date(context.now()));
    await save(rows);
    const total = await tx.$count(sites, not(sites.removed));
    return (
      `${counts.added} added, ${counts.updated} updated, ` +
      `${counts.unchanged} unchanged, ${counts.duplicates} duplicates, ` +
      `${bad.length} skipped. The catalogue holds ${total} sites.`
    );
  });
  return [...problems, summary].join('\n');
}

import {stat} from 'node:fs/promises';
import {parseArgs} from 'node:util';
import {eq} from 'drizzle-orm';
import type {Context, Feature, OperatorCommand} from '../context';
import {databaseCause} from '../db/errors';
import {settings} from '../db/tables';
import {filesAt, isUrl} from './import/files';
import {serveSites} from './routes';
import {loadStarterList} from './starter';
import {siteTarget} from './target';

// The readers and the country borders load only when there is a file to read.
const importer = () => import('./import');

const LOADED_CATALOGUE = 'loaded site catalogue';
const USAGE =
  'FILE|FOLDER|URL... [--source NAME] [--credit TEXT] [--licence TEXT] [--evidence dive-site|survey-site|feature]';

const importCommand: OperatorCommand = {
  name: 'sites import',
  usage: USAGE,
  summary: 'Add dive sites from CSV, GeoJSON, Overpass or Submersion files',
  async run(context, args, cwd) {
    const text = {type: 'string'} as const;
    const {positionals, values} = parseArgs({
      args,
      allowPositionals: true,
      options: {source: text, credit: text, licence: text, evidence: text},
    });
    if (positionals.length === 0) {
      throw new Error(`Usage: sites import ${USAGE}`);
    }
    const files = await Promise.all(positionals.map(at => filesAt(at, cwd)));
    return (await importer()).importSites(context, files.flat(), values);
  },
};

async function stampOf(file: string) {
  const found = isUrl(file) ? undefined : await stat(file);
  return [file, found?.size, found?.mtimeMs];
}

/** Skips files that are as they were at the last start. */
async function loadCatalogue(context: Context, location: string) {
  const {db, log} = context;
  const files = await filesAt(location, process.cwd());
  const value = JSON.stringify(await Promise.all(files.map(stampOf)));
  const [loaded] = await db
    .select()
    .from(settings)
    .where(eq(settings.name, LOADED_CATALOGUE));
  if (loaded?.value !== value) {
    log.info(await (await importer()).importSites(context, files));
    await db
      .insert(settings)
      .values({name: LOADED_CATALOGUE, value})
      .onConflictDoUpdate({target: settings.name, set: {value}});
  }
}

export const sitesFeature: Feature = {
  async serve(context, router) {
    serveSites(context, router);
    await loadStarterList(context);
    if (context.config.SITE_CATALOGUE) {
      // Logbooks matter more than the catalogue, so the server starts anyway.
      await loadCatalogue(context, context.config.SITE_CATALOGUE).catch(error =>
        context.log.error(
          `SITE_CATALOGUE was not loaded. ${(databaseCause(error) as Error).message}`,
        ),
      );
    }
  },
  commands: [importCommand],
  targets: {site: siteTarget},
};

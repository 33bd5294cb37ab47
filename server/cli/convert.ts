import {closeSync, openSync, readSync, statSync, writeFileSync} from 'node:fs';
import {parseArgs} from 'node:util';
import {SKIP_REASONS} from '../../formats/failure';
import type {DiveWithProfile, Logbook} from '../../formats/logbook';
import {planImport, resolveImport} from '../../formats/plan';
import {readLogbooks} from '../../formats/read';
import {writeUddf} from '../../formats/uddf/writer';
import type {Dive} from '../../models/dive';
import type {ReadableFile} from '../../models/files';
import {gearName, type Gear} from '../../models/gear';
import {samplesJson} from './samplesJson';

const USAGE = 'usage: dive-log-social convert FILE... --to json|uddf [-o OUT]';
const CHUNK_BYTES = 98_304;
const WRITE_LENGTH = 30_000;

type Write = (text: string) => Promise<void>;

interface Remark {
  file: string;
  reason: string;
}

interface Conversion {
  dives: DiveWithProfile<Dive>[];
  gear: Gear[];
  skipped: Remark[];
  failed: Remark[];
}

/** A path that cannot be opened fails when read, like any unreadable file. */
function fileAt(path: string): ReadableFile {
  let size = 1;
  try {
    size = statSync(path).size;
  } catch {}
  return {
    name: path,
    size,
    async read(offset, length) {
      const bytes = Buffer.allocUnsafe(length);
      const descriptor = openSync(path, 'r');
      try {
        return bytes.subarray(
          0,
          readSync(descriptor, bytes, 0, length, offset),
        );
      } finally {
        closeSync(descriptor);
      }
    },
  };
}

const skippedIn = ({name, skipped}: Logbook) =>
  skipped.map(({position, label, reason}) => ({
    file: name,
    reason: `dive ${position}${label ? ` (${label})` : ''}: ${SKIP_REASONS[reason]}`,
  }));

function warnOfLosses({name, dropped, notKept}: Logbook) {
  for (const [field, count] of Object.entries(dropped)) {
    console.error(`${name}: dropped an impossible ${field} in ${count} dives`);
  }
  if (notKept.size) {
    console.error(`${name}: not kept: ${[...notKept].join(', ')}`);
  }
}

async function writeJson(conversion: Conversion, write: Write) {
  const {dives, skipped, failed} = conversion;
  const names = new Map(conversion.gear.map(item => [item.id, gearName(item)]));
  let text = '{"dives":[';
  for (const [i, {dive, packed}] of dives.entries()) {
    // Ids are made up at each run, so the output would never repeat with them.
    const {id, updatedAt, profile, gearIds, ...fields} = dive;
    const gear = gearIds.map(gearId => names.get(gearId));
    const summary = JSON.stringify({...fields, gear}).slice(0, -1);
    const samples = packed ? `,"samples":${samplesJson(packed)}` : '';
    text += `${i ? ',' : ''}\n${summary}${samples}}`;
    if (text.length >= WRITE_LENGTH) {
      await write(text);
      text = '';
    }
  }
  await write(`${text}\n],${JSON.stringify({skipped, failed}).slice(1)}\n`);
}

async function writeAsUddf({dives, gear}: Conversion, write: Write) {
  const profiles = new Map(
    dives.map(({dive, packed}) => [dive.id, packed ?? '']),
  );
  await writeUddf(
    {
      dives: dives.map(({dive}) => dive),
      gear,
      loadProfiles: async () => profiles,
      now: Date.now(),
    },
    {write},
  );
}

async function writeTo(
  path: string | undefined,
  fill: (write: Write) => Promise<void>,
) {
  if (path === undefined) {
    // The write's own callback reports a closed pipe.
    process.stdout.on('error', () => {});
    return fill(
      text =>
        new Promise((resolve, reject) =>
          process.stdout.write(text, error =>
            error ? reject(error) : resolve(),
          ),
        ),
    );
  }
  const descriptor = openSync(path, 'w');
  await fill(async text => writeFileSync(descriptor, text)).finally(() =>
    closeSync(descriptor),
  );
}

function parse(args: string[]) {
  const {values, positionals: paths} = parseArgs({
    args,
    allowPositionals: true,
    options: {to: {type: 'string'}, output: {type: 'string', short: 'o'}},
  });
  const format = values.to?.toLowerCase();
  if (!paths.length || (format !== 'json' && format !== 'uddf')) {
    throw new Error('name at least one file, and --to json or --to uddf');
  }
  return {paths, format, output: values.output};
}

/** Returns the exit code: 0 when at least one file was read. */
export async function convert(args: string[]): Promise<number> {
  let request;
  try {
    request = parse(args);
  } catch (error) {
    console.error(`${(error as Error).message}\n${USAGE}`);
    return 2;
  }
  const {paths, format, output} = request;
  const read = await readLogbooks(paths.map(fileAt), {
    now: Date.now(),
    chunkBytes: CHUNK_BYTES,
  });
  const plan = await planImport(read.logbooks, {dives: [], gear: []});
  const conversion: Conversion = {
    dives: (await resolveImport(plan, new Map(), [])).dives,
    gear: plan.newGear,
    skipped: read.logbooks.flatMap(skippedIn),
    failed: read.failed.map(({name, failure}) => ({
      file: name,
      reason: failure.message,
    })),
  };
  read.logbooks.forEach(warnOfLosses);
  for (const {file, reason} of [...conversion.skipped, ...conversion.failed]) {
    console.error(`${file}: ${reason}`);
  }
  const anyRead = read.logbooks.length > 0;
  // With nothing read, an earlier output file is worth more than an empty one.
  if (anyRead || (format === 'json' && output === undefined)) {
    const writer = format === 'json' ? writeJson : writeAsUddf;
    try {
      await writeTo(output, write => writer(conversion, write));
    } catch (error) {
      console.error(`cannot write the output: ${(error as Error).message}`);
      return 1;
    }
  }
  return anyRead ? 0 : 1;
}

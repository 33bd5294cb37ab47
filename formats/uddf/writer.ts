import type {Dive} from '../../models/dive';
import {byStart} from '../../models/dive/duplicates';
import type {Gear} from '../../models/gear';
import {forEachPaced, type Pause} from '../logbook';
import {buildXml} from '../xml/build';
import {Catalogue, type Position} from './catalogue';
import {diveXml} from './diveXml';
import {GENERATOR_NAME} from './vocabulary';

const DIVES_PER_BATCH = 50;
const DEFINITIONS_PER_WRITE = 200;
const WRITE_LENGTH = 30_000;

export interface ExportSource {
  dives: readonly Dive[];
  gear: readonly Gear[];
  ownerName?: string;
  /** By site id, for dives at a catalogue site that have no mark of their own. */
  sitePositions?: ReadonlyMap<string, Position>;
  /** The packed samples of these dives, by dive id. */
  loadProfiles(dives: Dive[]): Promise<ReadonlyMap<string, string>>;
  now: number;
}

export interface ExportSink {
  write(text: string): Promise<void>;
  pause?: Pause;
}

class MissingProfile extends Error {
  constructor(dive: Dive) {
    super(`the profile of dive ${dive.diveNumber} is not available`);
  }
}

export const exportFileName = (day: string, diveNumber?: number) =>
  `${diveNumber ? `dive-${diveNumber}` : 'dive-log'}-${day}.uddf`;

async function writeAll(sink: ExportSink, name: string, elements: object[]) {
  for (let i = 0; i < elements.length; i += DEFINITIONS_PER_WRITE) {
    const some = elements.slice(i, i + DEFINITIONS_PER_WRITE);
    await sink.write(some.map(one => buildXml({[name]: one})).join(''));
    await sink.pause?.();
  }
}

async function writeDefinitions(
  source: ExportSource,
  catalogue: Catalogue,
  sink: ExportSink,
) {
  const owner = catalogue.owner(source.ownerName);
  const sections = [
    ['diver', 'buddy', catalogue.buddies, owner && buildXml({owner})],
    ['divesite', 'site', catalogue.sites],
    ['gasdefinitions', 'mix', catalogue.mixes],
  ] as const;
  for (const [section, name, {elements}, opening = ''] of sections) {
    if (opening || elements.length) {
      await sink.write(`<${section}>\n${opening}`);
      await writeAll(sink, name, elements);
      await sink.write(`</${section}>\n`);
    }
  }
}

/** The dives of one day form a repetition group. */
async function writeDives(
  source: ExportSource,
  catalogue: Catalogue,
  sink: ExportSink,
) {
  const dives = [...source.dives].sort(byStart);
  let written = 0;
  let day = '';
  let text = '<profiledata>\n';
  for (let i = 0; i < dives.length; i += DIVES_PER_BATCH) {
    const batch = dives.slice(i, i + DIVES_PER_BATCH);
    const profiles = await source.loadProfiles(batch);
    for (const dive of batch) {
      const packed = dive.profile && profiles.get(dive.id);
      if (dive.profile && !packed) {
        throw new MissingProfile(dive);
      }
      if (!day || !dive.startAt.startsWith(day)) {
        text += day ? '</repetitiongroup>\n' : '';
        day = dive.startAt.slice(0, 10);
        text += `<repetitiongroup id="day-${day}">\n`;
      }
      text += diveXml(dive, catalogue, packed);
      written++;
      if (text.length >= WRITE_LENGTH) {
        await sink.write(text);
        text = '';
      }
      await sink.pause?.();
    }
  }
  await sink.write(`${text}</repetitiongroup>\n</profiledata>\n`);
  return written;
}

/**
 * Streams a UDDF 3.2.3 document and returns the number of dives in it. Only a
 * few profiles are in memory at a time, and a missing one is an error.
 */
export async function writeUddf(source: ExportSource, sink: ExportSink) {
  const catalogue = new Catalogue(source.gear, source.sitePositions);
  await forEachPaced(source.dives, sink.pause, dive => catalogue.linksOf(dive));
  const datetime = `${new Date(source.now).toISOString().slice(0, 19)}Z`;
  await sink.write(
    '<?xml version="1.0" encoding="UTF-8"?>\n' +
      '<uddf xmlns="http://www.streit.cc/uddf/3.2/" version="3.2.3">\n' +
      buildXml({generator: {name: GENERATOR_NAME, type: 'logbook', datetime}}),
  );
  await writeDefinitions(source, catalogue, sink);
  const written = source.dives.length
    ? await writeDives(source, catalogue, sink)
    : 0;
  await sink.write('</uddf>\n');
  return written;
}

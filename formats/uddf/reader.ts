import type {Dive} from '../../models/dive';
import type {Collector, Draft} from '../draft';
import type {Extra} from '../logbook';
import type {Reader} from '../reader';
import {runOf, summarise, type SampleRun} from '../samples/run';
import {dateAndTime, measure, nonZero, number, start, tidy} from '../values';
import {all, descendants, first, textAt, type Element} from '../xml/element';
import {Definitions} from './definitions';
import {linksOf, readTankData, resolveTanks} from './tanks';
import {
  CURRENT_WORDS,
  PLATFORM_WORDS,
  ZERO_CELSIUS_K,
  meaningOf,
} from './vocabulary';
import {readWaypoint, scanWaypoints} from './waypoints';

const RECORDS = ['dive', 'site', 'buddy', 'mix', 'owner', 'generator'];
const UNKEPT_ELEMENTS = new Map<string, Extra>([
  ['trip', 'trips'],
  ['image', 'photos'],
  ['video', 'photos'],
]);

/** Programs disagree on what comes before and after; UDDF 2 has neither. */
const flattened = (dive: Element): Element => ({
  ...dive,
  children: dive.children.flatMap(child =>
    child.name.startsWith('information') ? child.children : child,
  ),
});

function readStart(dive: Element) {
  const stated = textAt(dive, 'datetime');
  if (stated) {
    return start(...dateAndTime(stated));
  }
  const parts = (parent: string, names: string[], separator: string) =>
    names.flatMap(name => textAt(dive, parent, name) ?? []).join(separator);
  return start(
    parts('date', ['year', 'month', 'day'], '-') || undefined,
    parts('time', ['hour', 'minute', 'second'], ':') || undefined,
  );
}

function readNotes(dive: Element, {generator, isOurs}: Definitions) {
  const isFiller = (text: string) =>
    (text === 'null' && !isOurs) ||
    (generator.startsWith('Shearwater') && /^[\w ]+:$/.test(text));
  return all(dive, 'notes')
    .flatMap(notes => [notes, ...notes.children])
    .map(({text}) => text)
    .filter(text => text && !isFiller(text))
    .join('\n');
}

function readMarineLife(dive: Element) {
  const observations = all(dive, 'observations');
  if (!observations.length) {
    return [];
  }
  const species = descendants(observations, 'species').map(
    one => textAt(one, 'trivialname') ?? textAt(one, 'scientificname'),
  );
  const described = ['fauna', 'flora']
    .flatMap(kingdom => all(dive, 'observations', kingdom, 'notes', 'para'))
    .map(para => para.text);
  return [...species, ...described].flatMap(name => name || []);
}

function readValues(
  dive: Element,
  definitions: Definitions,
  notKept: Set<Extra>,
): Partial<Dive> {
  const numberAt = (...path: string[]) => number(textAt(dive, ...path));
  const kelvin = nonZero(numberAt('lowesttemperature'));
  const rating = nonZero(numberAt('rating', 'ratingvalue'));
  let visibilityM = definitions.stated(measure(textAt(dive, 'visibility')));
  // Subsurface turns its stars into metres that nobody measured.
  if (
    Number.isNaN(visibilityM) ||
    (visibilityM && definitions.generator.startsWith('Subsurface'))
  ) {
    visibilityM = undefined;
    notKept.add('visibilityRating');
  }
  if (numberAt('airtemperature')) {
    notKept.add('airTemperature');
  }
  return {
    importSource: 'uddf',
    diveNumber: nonZero(numberAt('divenumber')),
    maxDepthM: numberAt('greatestdepth'),
    avgDepthM: definitions.stated(numberAt('averagedepth')),
    durationSec: numberAt('diveduration'),
    waterTempC: kelvin === undefined ? kelvin : tidy(kelvin - ZERO_CELSIUS_K),
    visibilityM,
    current: meaningOf(CURRENT_WORDS, textAt(dive, 'current')),
    entry: meaningOf(PLATFORM_WORDS, textAt(dive, 'platform')),
    weightKg: definitions.stated(numberAt('equipmentused', 'leadquantity')),
    marineLife: readMarineLife(dive),
    notes: readNotes(dive, definitions) || undefined,
    rating: rating === undefined ? rating : Math.ceil(rating / 2),
    ...readStart(dive),
  };
}

/** Takes what is needed now, so that neither tree nor samples stay in memory. */
function readDive(
  dive: Element,
  run: SampleRun | undefined,
  definitions: Definitions,
  notKept: Set<Extra>,
) {
  const values = readValues(dive, definitions, notKept);
  const summary = summarise(run);
  if (!definitions.isOurs) {
    values.waterTempC ??= summary?.coldestC;
  }
  if (run?.hasExtras) {
    notKept.add('computerData');
  }
  return {
    draft: {values, summary, meansZero: definitions.isOurs},
    links: linksOf(dive),
    gearLinks: all(dive, 'equipmentused').flatMap(linksOf),
    tankData: descendants(dive.children, 'tankdata').map(tank =>
      readTankData(tank, definitions),
    ),
    readings: run && {
      pressures: run.pressures,
      switches: run.switches,
      firstSec: run.tSec[0] ?? 0,
    },
  };
}

const resolver =
  (read: ReturnType<typeof readDive>, definitions: Definitions) =>
  (): Draft => {
    const {draft, links, gearLinks, tankData, readings} = read;
    const {sites, buddies, gearIds} = definitions;
    const used = [...gearLinks, ...tankData.flatMap(data => data.links)];
    Object.assign(draft.values, links.map(id => sites.get(id)).find(Boolean), {
      buddyNames: links.flatMap(id => buddies.get(id) ?? []),
      gearIds: [...new Set(used.flatMap(id => gearIds.get(id) ?? []))],
      tanks: resolveTanks(tankData, readings, definitions),
    });
    return draft;
  };

export function uddfReader(collector: Collector): Reader {
  const definitions = new Definitions(collector);
  const {notKept} = collector.logbook;
  const dives: Reader['dives'] = [];
  return {
    dives,
    sampleName: 'waypoint',
    scanSamples: scanWaypoints,
    readSample: readWaypoint,
    isRecord(name) {
      const extra = UNKEPT_ELEMENTS.get(name);
      if (extra) {
        notKept.add(extra);
      }
      return RECORDS.includes(name);
    },
    readRecord(record, runs) {
      if (record.name !== 'dive') {
        definitions.add(record);
        return;
      }
      const run = runOf(first(record, 'samples', 'waypoint'), runs);
      const read = readDive(flattened(record), run, definitions, notKept);
      dives.push(resolver(read, definitions));
    },
  };
}

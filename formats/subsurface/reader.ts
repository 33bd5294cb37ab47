import type {Dive} from '../../models/dive';
import type {Collector, Draft} from '../draft';
import {UnreadableFile} from '../failure';
import type {Extra} from '../logbook';
import type {Reader} from '../reader';
import {runOf, summarise, type SampleRun} from '../samples/run';
import {
  LONGEST_VALUE,
  measure,
  names,
  nonZero,
  number,
  position,
  start,
  tidy,
} from '../values';
import {
  all,
  attribute,
  decodeReferences,
  first,
  textAt,
  type Element,
} from '../xml/element';
import {readSample, scanSamples, seconds} from './samples';
import {readTanks} from './tanks';

type Site = Pick<Dive, 'siteNameFree' | 'lat' | 'lng'>;

/** By Subsurface's stars, from one to five. */
const CURRENTS = ['strong', 'strong', 'moderate', 'light', 'light'] as const;
const MACDIVE_ELEMENTS = ['units', 'schema'];

function readSite(name?: string, gps = ''): Site {
  const [lat, lng] = gps
    .slice(0, LONGEST_VALUE)
    .split(/,?\s+|,(?=.*\.)/)
    .map(number);
  return {siteNameFree: name, ...position(lat, lng)};
}

/** The dive planner writes its notes in HTML. */
const plainNotes = (notes?: string) =>
  notes && /<(div|table|br)\b[^<>]*>/i.test(notes)
    ? decodeReferences(
        notes
          .replace(/<br\b[^<>]*>|<\/(div|p|tr)>/gi, '\n')
          .replace(/<\/t[dh]>/gi, ' ')
          .replace(/<\/?[a-z][^<>]*>/gi, ''),
      )
        .replace(/[^\S\n]+/g, ' ')
        .replace(/ ?\n\s*/g, '\n')
    : notes;

function noteExtras(dive: Element, notKept: Set<Extra>, run?: SampleRun) {
  const computers = all(dive, 'divecomputer');
  const temperatures = [
    ...all(dive, 'divetemperature'),
    ...all(dive, 'divecomputer', 'temperature'),
  ];
  const found: [Extra, unknown][] = [
    ['airTemperature', temperatures.some(one => attribute(one, 'air'))],
    ['computerData', run?.hasExtras || first(computers[0], 'event')],
    ['guide', textAt(dive, 'divemaster') ?? textAt(dive, 'diveguide')],
    ['otherComputers', computers.length > 1],
    ['photos', first(dive, 'picture')],
    ['tags', attribute(dive, 'tags')],
    ['visibilityRating', attribute(dive, 'visibility')],
  ];
  found.forEach(([extra, isThere]) => isThere && notKept.add(extra));
}

function readDive(dive: Element, runs: SampleRun[], collector: Collector) {
  // The earliest files have no divecomputer: its content sits in the dive.
  const computers = [...all(dive, 'divecomputer'), dive];
  const recorder = computers.find(one => first(one, 'sample')) ?? computers[0]!;
  const run = runOf(first(recorder, 'sample'), runs);
  const recorded = (element: string, name: string) =>
    measure(
      computers.map(one => attribute(first(one, element), name)).find(Boolean),
    );
  const stated = (name: string) =>
    attribute(dive, name) ?? attribute(recorder, name);
  const tags = names(attribute(dive, 'tags')?.toLowerCase());
  const weights = all(dive, 'weightsystem').map(
    system => measure(attribute(system, 'weight')) ?? 0,
  );
  const location = first(dive, 'location');
  const summary = summarise(run);
  noteExtras(dive, collector.logbook.notKept, run);
  const values: Partial<Dive> = {
    importSource: 'subsurface',
    diveNumber: nonZero(number(attribute(dive, 'number'))),
    maxDepthM: recorded('depth', 'max'),
    avgDepthM: nonZero(recorded('depth', 'mean')),
    durationSec: seconds(stated('duration')),
    waterTempC:
      measure(attribute(first(dive, 'divetemperature'), 'water')) ??
      recorded('temperature', 'water') ??
      summary?.coldestC,
    current: CURRENTS[Number(attribute(dive, 'current')) - 1],
    entry: (['boat', 'shore'] as const).find(entry => tags.includes(entry)),
    tanks: readTanks(dive, recorder, run),
    weightKg: nonZero(tidy(weights.reduce((sum, kg) => sum + kg, 0))),
    gearIds: [
      ...collector.gearNamed('wetsuit', [textAt(dive, 'suit')]),
      ...collector.gearNamed(
        'tank',
        all(dive, 'cylinder')
          .map(cylinder => attribute(cylinder, 'description'))
          .filter(description => description !== 'unknown'),
      ),
    ],
    buddyNames: names(textAt(dive, 'buddy')),
    notes: plainNotes(textAt(dive, 'notes')),
    rating: nonZero(number(attribute(dive, 'rating'))),
    ...start(stated('date'), stated('time')),
    ...readSite(
      location?.text || undefined,
      attribute(location, 'gps') ?? textAt(dive, 'gps'),
    ),
  };
  return {values, summary, disowned: attribute(dive, 'invalid') === '1'};
}

const withSite =
  (draft: Draft, sites: Map<string, Site>, siteId = '') =>
  () => {
    Object.assign(draft.values, sites.get(siteId));
    return draft;
  };

export function subsurfaceReader(collector: Collector): Reader {
  const {notKept} = collector.logbook;
  const sites = new Map<string, Site>();
  const dives: Reader['dives'] = [];
  return {
    dives,
    sampleName: 'sample',
    scanSamples,
    readSample,
    isRecord(name, parent) {
      if (parent === 'dives' && MACDIVE_ELEMENTS.includes(name)) {
        throw new UnreadableFile('macDive');
      }
      if (name === 'trip') {
        notKept.add('trips');
      }
      return name === 'dive' || name === 'site';
    },
    readRecord(record, runs) {
      const id = attribute(record, 'uuid');
      if (record.name === 'dive') {
        const draft = readDive(record, runs, collector);
        dives.push(withSite(draft, sites, attribute(record, 'divesiteid')));
      } else if (id) {
        const name = attribute(record, 'name');
        sites.set(id, readSite(name, attribute(record, 'gps')));
        if (record.children.length || attribute(record, 'description')) {
          notKept.add('siteDetails');
        }
      }
    },
  };
}

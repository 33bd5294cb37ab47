import type {Tank} from '../../models/dive/tank';
import type {Collector, Draft} from '../draft';
import type {Extra} from '../logbook';
import type {Reader} from '../reader';
import {runOf, summarise, type SampleRun} from '../samples/run';
import {measure, names, nonZero, position, scaled, start} from '../values';
import {
  all,
  decodeReferences,
  first,
  textAt,
  type Element,
} from '../xml/element';

export const DIVELOGS_ROOT = 'DIVELOGSDATA';

const PLAIN_SAMPLE =
  /\s*<SAMPLE>\s*<DEPTH>(\d+(?:\.\d+)?)<\/DEPTH>\s*<\/SAMPLE>/y;

// A time is an index until the interval is known. A sample without a depth
// still takes its place on the clock.
function addSample(run: SampleRun, depthM?: number) {
  const index = run.seen++;
  if (depthM !== undefined) {
    run.add(index, depthM, NaN);
  }
}

function scanSamples(text: string, from: number, run: SampleRun) {
  let scanned = (PLAIN_SAMPLE.lastIndex = from);
  for (let found; (found = PLAIN_SAMPLE.exec(text));) {
    addSample(run, +found[1]!);
    scanned = PLAIN_SAMPLE.lastIndex;
  }
  return scanned;
}

/** Text comes in CDATA, and may hold HTML references even there. */
function words(parent: Element, name: string) {
  const text = textAt(parent, name);
  return text && decodeReferences(text);
}

const known = (parent: Element, name: string) =>
  nonZero(measure(textAt(parent, name)));

const readTank = (tank: Element): Tank => ({
  volumeL: scaled(
    known(tank, 'CYLINDERSIZE'),
    textAt(tank, 'DBLTANK') === '1' ? 2 : 1,
  ),
  o2Pct: known(tank, 'O2PCT'),
  hePct: known(tank, 'HEPCT'),
  startBar: known(tank, 'CYLINDERSTARTPRESSURE'),
  endBar: known(tank, 'CYLINDERENDPRESSURE'),
});

function readDive(dive: Element, runs: SampleRun[], collector: Collector) {
  const run = runOf(first(dive, 'SAMPLE'), runs);
  const interval = known(dive, 'SAMPLEINTERVAL') ?? NaN;
  const isTimed = interval > 0 && interval <= 3600;
  if (run && isTimed) {
    run.tSec = run.tSec.map(index => index * interval);
  }
  const tanks = [dive, ...all(dive, 'ADDITIONALTANKS', 'TANK')];
  const visibility = known(dive, 'WATERVIZIBILITY');
  const boat = words(dive, 'BOATNAME');
  const site = words(dive, 'SITE');
  const region = words(dive, 'LOCATION');
  const found: [Extra, unknown][] = [
    ['airTemperature', known(dive, 'AIRTEMP')],
    ['boat', boat],
    ['computerData', run && !isTimed],
    ['siteDetails', site && region],
    ['visibilityRating', Number.isNaN(visibility)],
    ['weather', textAt(dive, 'WEATHER')],
  ];
  const {notKept} = collector.logbook;
  found.forEach(([extra, isThere]) => isThere && notKept.add(extra));
  const values: Draft['values'] = {
    importSource: 'divelogs',
    diveNumber:
      known(dive, 'DIVELOGSDIVENUMBER') ?? known(dive, 'DIVELOGSNUMBER'),
    siteNameFree: site ?? region,
    maxDepthM: measure(textAt(dive, 'MAXDEPTH')),
    avgDepthM: known(dive, 'MEANDEPTH'),
    durationSec: known(dive, 'DIVETIMESEC'),
    waterTempC: known(dive, 'WATERTEMPMAXDEPTH'),
    visibilityM: visibility || undefined,
    entry: boat ? 'boat' : undefined,
    tanks: tanks.map(readTank),
    weightKg: known(dive, 'WEIGHT'),
    gearIds: collector.gearNamed(
      'tank',
      tanks.map(tank => words(tank, 'CYLINDERDESCRIPTION')),
    ),
    buddyNames: names(words(dive, 'PARTNER')),
    notes: words(dive, 'LOGNOTES'),
    ...start(textAt(dive, 'DATE'), textAt(dive, 'TIME')),
    ...position(measure(textAt(dive, 'LAT')), measure(textAt(dive, 'LNG'))),
  };
  return {values, summary: summarise(isTimed ? run : undefined)};
}

export function divelogsReader(collector: Collector): Reader {
  const dives: Reader['dives'] = [];
  return {
    dives,
    sampleName: 'SAMPLE',
    scanSamples,
    readSample: (sample, run) =>
      addSample(run, measure(textAt(sample, 'DEPTH'))),
    isRecord: name => name === DIVELOGS_ROOT,
    readRecord(record, runs) {
      const draft = readDive(record, runs, collector);
      dives.push(() => draft);
    },
  };
}

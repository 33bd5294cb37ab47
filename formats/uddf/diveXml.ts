import {durationSeconds, type Dive} from '../../models/dive';
import {unpackSamples} from '../../models/dive/profile';
import {buildXml, decimal, unlessEmpty} from '../xml/build';
import type {Catalogue} from './catalogue';
import {
  CURRENT_WORDS,
  LITRES_PER_CUBIC_METRE,
  PASCALS_PER_BAR,
  PLATFORM_WORDS,
  ZERO_CELSIUS_K,
} from './vocabulary';

const link = (id: string) => ({'@ref': id});
const pascals = (bar?: number) => decimal(bar, PASCALS_PER_BAR, 4);

function zone(offsetMin?: number) {
  if (offsetMin === undefined) {
    return '';
  }
  const clock = new Date(Math.abs(offsetMin) * 60_000).toISOString();
  return (offsetMin < 0 ? '-' : '+') + clock.slice(11, 16);
}

// V8 keeps the text of each number in a template for long, which at millions of
// samples is 100 MB. JSON formats a whole list without that.
const digitsOf = (values: number[]) =>
  JSON.stringify(values).slice(1, -1).split(',');

const toKelvin = (tempC: number) =>
  Math.round((tempC + ZERO_CELSIUS_K) * 100) / 100;

/** Only numbers and one id of ours, so plain text is safe, and far quicker. */
function samplesXml(packed: string, startingMix?: string) {
  const samples = unpackSamples(packed);
  const depths = digitsOf(samples.map(sample => sample.depthM));
  const waypoints = samples.map(({tSec, tempC}, i) => {
    const mix =
      i === 0 && startingMix ? `<switchmix ref="${startingMix}"/>` : '';
    const temperature =
      tempC === undefined
        ? ''
        : `<temperature>${toKelvin(tempC)}</temperature>`;
    return `<waypoint><depth>${depths[i]}</depth><divetime>${tSec}</divetime>${mix}${temperature}</waypoint>\n`;
  });
  return waypoints.length ? `<samples>\n${waypoints.join('')}</samples>\n` : '';
}

function observations({marineLife}: Dive, diveId: string) {
  const species = marineLife.map((trivialname, i) => ({
    '@id': `${diveId}-species-${i + 1}`,
    trivialname,
  }));
  return species.length
    ? {fauna: {vertebrata: {vertebratavarious: {species}}}}
    : undefined;
}

/** One dive, with its elements in the order that the schema demands. */
export function diveXml(dive: Dive, catalogue: Catalogue, packed?: string) {
  const id = `dive-${dive.id}`;
  const links = catalogue.linksOf(dive);
  const before = buildXml({
    informationbeforedive: {
      link: links.siteAndBuddies.map(link),
      divenumber: dive.diveNumber,
      datetime: dive.startAt + zone(dive.utcOffsetMin),
      equipmentused: unlessEmpty({
        leadquantity: decimal(dive.weightKg),
        link: links.gear.map(link),
      }),
      platform: dive.entry && PLATFORM_WORDS[dive.entry][0],
    },
    tankdata: links.tanks.map(({tank, mix}) => ({
      link: mix && link(mix),
      tankvolume: decimal(tank.volumeL, 1 / LITRES_PER_CUBIC_METRE, 12),
      // Required by the schema; zero is the customary "unknown".
      tankpressurebegin: pascals(tank.startBar ?? 0),
      tankpressureend: pascals(tank.endBar),
    })),
  });
  const after = buildXml({
    informationafterdive: {
      greatestdepth: decimal(dive.maxDepthM),
      averagedepth: decimal(dive.avgDepthM),
      diveduration: durationSeconds(dive),
      lowesttemperature:
        dive.waterTempC === undefined
          ? undefined
          : decimal(dive.waterTempC + ZERO_CELSIUS_K),
      visibility: decimal(dive.visibilityM),
      current: dive.current && CURRENT_WORDS[dive.current][0],
      rating: dive.rating && {ratingvalue: dive.rating * 2},
      // One paragraph, because Subsurface reads only the first.
      notes: dive.notes && {para: dive.notes},
      observations: observations(dive, id),
    },
  });
  const samples = packed ? samplesXml(packed, links.tanks[0]?.mix) : '';
  return `<dive id="${id}">\n${before}${samples}${after}</dive>\n`;
}

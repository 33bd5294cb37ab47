import {iso1A2Code} from '@rapideditor/country-coder';
import {countryNamed} from '../../../models/country';
import {parseDecimal} from '../../../models/decimal';
import {describeProblems, problemsByField} from '../../../models/problem';
import {
  COMMUNITY_SOURCE,
  EVIDENCE,
  MAX_SITE_DESCRIPTION,
  STARTER_SOURCE,
  newSiteSchema,
  siteDepthSchema,
  type Site,
  type SiteType,
} from '../../../models/site';
import {wordsOf} from '../../../models/site/names';
import {storable} from '../../../models/text';
import {KNOWN_SOURCES} from './sources';

/** A file's own fields for one site, and where in the file they are. */
export interface RawRecord {
  place: string;
  fields: Record<string, unknown>;
  problem?: string;
}

export type ImportedSite = Omit<Site, 'id'> & {sourceRef: string};

export const plainKey = (value: string) =>
  value.toLowerCase().replace(/[^a-z0-9]/g, '');

/** Each field's headings and tags, through `plainKey`, preferred first. */
export const HEADINGS = {
  name: ['name', 'sitename', 'site', 'title', 'nameen', 'seamarkname'],
  lat: ['lat', 'latitude'],
  lng: ['lng', 'lon', 'long', 'longitude'],
  country: ['countrycode', 'country', 'addrcountry'],
  type: ['type', 'types', 'sitetype', 'scubadivingtype', 'historic', 'natural'],
  minDepthM: ['mindepthm'],
  maxDepthM: ['maxdepthm', 'scubadivingmaxdepth', 'scubadivingdepth'],
  description: ['description', 'descriptionen'],
  source: ['source'],
  sourceRef: ['sourceref', 'id'],
  credit: ['credit', 'attribution'],
  licence: ['licence', 'license'],
  evidence: ['evidence'],
  approximate: ['approximate'],
};
type Field = keyof typeof HEADINGS;
export type Defaults = Partial<Record<Field, string>>;

const TYPE_WORDS: [SiteType, RegExp][] = [
  ['wreck', /wreck/],
  ['cave', /cave|cenote|bluehole|speleo/],
  ['wall', /wall/],
  ['lake', /lake|quarry/],
  ['reef', /reef/],
];

// Spreadsheets and JSON write some numbers with an exponent.
const numberOf = (typed: string) =>
  /e[-+]?\d+$/i.test(typed) ? Number(typed) : (parseDecimal(typed) ?? NaN);

const depthOf = (typed: string) =>
  siteDepthSchema.safeParse(numberOf(typed.replace(/m$/, ''))).data ?? null;

const cut = (value: string, length: number) => storable(value.slice(0, length));

function readerOf({fields}: RawRecord, defaults: Defaults) {
  const values = new Map(
    Object.entries(fields).map(([key, value]) => [
      plainKey(key),
      storable(String(value ?? ''))
        .normalize()
        .trim(),
    ]),
  );
  return (field: Field) =>
    HEADINGS[field].map(heading => values.get(heading)).find(Boolean) ??
    defaults[field] ??
    '';
}

function readPlace(read: (field: Field) => string) {
  const lat = numberOf(read('lat'));
  const lng = numberOf(read('lng'));
  if (Number.isNaN(lat + lng) || (lat === 0 && lng === 0)) {
    throw new Error(
      `"${read('lat')}, ${read('lng')}" is not a position in decimal degrees`,
    );
  }
  const country = read('country');
  const type = plainKey(read('type'));
  const parsed = newSiteSchema.safeParse({
    name: read('name'),
    lat,
    lng,
    country: country
      ? (countryNamed(country) ?? country)
      : (iso1A2Code([lng, lat], {level: 'territory'}) ?? 'unknown'),
    type: TYPE_WORDS.find(([, words]) => words.test(type))?.[0] ?? 'other',
  });
  if (!parsed.success) {
    throw new Error(describeProblems(problemsByField(parsed.error)));
  }
  return parsed.data;
}

/** Throws an error that says what is wrong with the record. */
export function toSite(record: RawRecord, defaults: Defaults): ImportedSite {
  if (record.problem) {
    throw new Error(record.problem);
  }
  const read = readerOf(record, defaults);
  if ((read('name') + read('description')).includes('\ufffd')) {
    throw new Error('the text is not UTF-8; save the file as UTF-8');
  }
  const site = readPlace(read);
  const evidenceText = plainKey(read('evidence') || 'diveSite');
  const evidence = EVIDENCE.find(each => each.toLowerCase() === evidenceText);
  if (!evidence) {
    throw new Error('evidence: must be dive-site, survey-site or feature');
  }
  const source = cut(read('source').toLowerCase(), 100);
  if (source === COMMUNITY_SOURCE || source === STARTER_SOURCE) {
    throw new Error(
      `source: "${source}" is reserved; choose one with --source`,
    );
  }
  const known = KNOWN_SOURCES.get(source);
  return {
    ...site,
    evidence,
    approximate: /^(true|yes|1)$/i.test(read('approximate')) || !!known?.rough,
    minDepthM: depthOf(read('minDepthM')),
    maxDepthM: depthOf(read('maxDepthM')),
    description: cut(read('description'), MAX_SITE_DESCRIPTION),
    source,
    sourceRef:
      read('sourceRef') ||
      [...wordsOf(site.name), site.lat.toFixed(3), site.lng.toFixed(3)].join(),
    credit: cut(read('credit') || (known?.credit ?? source), 300),
    licence: cut(read('licence') || (known?.licence ?? ''), 100),
  };
}

import {z} from 'zod';
import {wrapLongitude} from '../../../models/geo';
import type {RawRecord} from './record';

const fields = z.record(z.string(), z.unknown());
type Fields = z.infer<typeof fields>;
const fieldsOf = (value: unknown) => fields.safeParse(value).data ?? {};

const OSM_REF = /^(?:osm_)?(node|way|relation)[/_](\d+)$/;
const osmRef = (id: unknown) => OSM_REF.exec(String(id))?.slice(1).join('/');

/** OpenStreetMap also tags shops and clubs with sport=scuba_diving. */
function fromOsm(sourceRef: string, tags: Fields, position: Fields) {
  const business = ['shop', 'amenity', 'club', 'office'].find(key => tags[key]);
  const dived = String(tags.sport).includes('scuba_diving');
  const type = Object.keys(tags)
    .filter(key => key.startsWith('scuba_diving:type:') && tags[key] !== 'no')
    .join();
  const evidence = dived ? 'dive-site' : 'feature';
  return {
    fields: {...tags, ...position, type, evidence, source: 'osm', sourceRef},
    problem: business && `a business (${business}=${tags[business]})`,
  };
}

function fromElement({type, id, tags, center, lat, lon}: Fields) {
  const position = center
    ? {...fieldsOf(center), approximate: true}
    : {lat, lon};
  return fromOsm(`${type}/${id}`, fieldsOf(tags), position);
}

const pointsOf = (coordinates: unknown): number[][] => {
  if (!Array.isArray(coordinates)) {
    return [];
  }
  return Array.isArray(coordinates[0])
    ? coordinates.flatMap(pointsOf)
    : [coordinates];
};

/** A line or an area is placed at the mean of its points. */
function positionOf(geometry: unknown) {
  const points = pointsOf(fieldsOf(geometry).coordinates);
  const [[lng, lat] = []] = points;
  if (points.length < 2 || lng === undefined) {
    return points.length > 0 ? {lat, lng} : {};
  }
  const mean = (of: (point: number[]) => number) =>
    points.reduce((sum, point) => sum + of(point), 0) / points.length;
  return {
    lat: mean(point => Number(point[1])),
    lng: wrapLongitude(lng + mean(([x]) => wrapLongitude(Number(x) - lng))),
    approximate: true,
  };
}

function fromFeature({id, properties, geometry}: Fields) {
  const own = fieldsOf(properties);
  const ref = osmRef(own['@id'] ?? id);
  return ref
    ? fromOsm(ref, own, positionOf(geometry))
    : {fields: {id, ...own, ...positionOf(geometry)}};
}

/** Format 2 of the releases of submersion-app/site-catalogue. */
function fromSubmersion(sources: Fields, {source_ref, ...site}: Fields) {
  const terms = fieldsOf(sources[String(site.source)]);
  return {
    fields: {
      ...site,
      sourceRef: osmRef(site.id) ?? site.id,
      evidence: site.kind === 'register' ? 'feature' : 'dive-site',
      approximate: site.trust !== 'verified',
      credit: terms.credit,
      licence: terms.licence,
    },
    problem: terms.own_terms ? `not open: ${terms.own_terms}` : undefined,
  };
}

export function readJson(text: string): RawRecord[] {
  const {features, elements, sites, metadata} = fieldsOf(JSON.parse(text));
  const {format, sources} = fieldsOf(metadata);
  const each = (
    list: unknown[],
    noun: string,
    read: (item: Fields) => Omit<RawRecord, 'place'>,
  ) =>
    list.map((item, at) => ({
      ...read(fieldsOf(item)),
      place: `${noun} ${at + 1}`,
    }));

  if (Array.isArray(features)) {
    return each(features, 'feature', fromFeature);
  }
  if (Array.isArray(elements)) {
    return each(elements, 'element', fromElement);
  }
  if (Array.isArray(sites) && format === 2) {
    const terms = fieldsOf(sources);
    return each(sites, 'site', site => fromSubmersion(terms, site));
  }
  throw new Error(
    'not a GeoJSON FeatureCollection, Overpass JSON or Submersion catalogue (format 2)',
  );
}

import {feature} from 'topojson-client';
import atlas from 'world-atlas/countries-50m.json';
import {wrapLongitude} from '../../models/geo';

type Ring = [lat: number, lng: number][];
type Topology = Parameters<typeof feature>[0];

/** Keeps a ring that crosses the date line from jumping across the world. */
function unwrap(points: number[][]): Ring {
  let last = points[0]![0]!;
  const ring: Ring = points.map(([lng, lat]) => [
    lat!,
    (last += wrapLongitude(lng! - last)),
  ]);
  const first = ring[0]![1];
  const circlesThePole = Math.abs(last - first) > 180;
  return circlesThePole ? [...ring, [-90, last], [-90, first]] : ring;
}

const topology = atlas as unknown as Topology;
const countries = feature(
  topology,
  topology.objects.countries!,
) as GeoJSON.FeatureCollection<GeoJSON.Polygon | GeoJSON.MultiPolygon>;

const polygons = countries.features
  .flatMap(({geometry}) =>
    geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates,
  )
  .map(rings => rings.map(unwrap));

/** Natural Earth's outlines, repeated to the east and the west. */
export const LAND = [-360, 0, 360].flatMap(shift =>
  polygons.map(rings =>
    rings.map(ring => ring.map(([lat, lng]): Ring[0] => [lat, lng + shift])),
  ),
);

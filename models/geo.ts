import {z} from 'zod';

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export interface Position {
  lat: number;
  lng: number;
}

/** What a map shows: its centre, and its height and width in degrees. */
export interface Region extends Position {
  latSpan: number;
  lngSpan: number;
}

export const RADIANS = Math.PI / 180;
export const METRES_PER_DEGREE = 111_195;
const MERCATOR_EDGE = 85;

/** The same meridian, from -180 up to 180. */
export const wrapLongitude = (lng: number) =>
  lng - 360 * Math.floor((lng + 180) / 360);

/** Along the great circle. */
export function distanceM(a: Position, b: Position) {
  const haversine =
    Math.sin(((b.lat - a.lat) * RADIANS) / 2) ** 2 +
    Math.cos(a.lat * RADIANS) *
      Math.cos(b.lat * RADIANS) *
      Math.sin(((b.lng - a.lng) * RADIANS) / 2) ** 2;
  const angle = 2 * Math.asin(Math.sqrt(Math.min(1, haversine)));
  return (angle / RADIANS) * METRES_PER_DEGREE;
}

/** How far north a latitude is drawn, in the units of longitude. */
export function mercatorY(lat: number) {
  const drawn = Math.max(-MERCATOR_EDGE, Math.min(MERCATOR_EDGE, lat));
  return Math.log(Math.tan((45 + drawn / 2) * RADIANS)) / RADIANS;
}

export const regionAround = ({lat, lng}: Position, span: number): Region => ({
  lat,
  lng,
  latSpan: Math.min(span, 120),
  lngSpan: span,
});

/** The position of something whose coordinates are optional. */
export const positionOf = (place?: {
  lat?: number | null;
  lng?: number | null;
}): Position | undefined =>
  typeof place?.lat === 'number' && typeof place.lng === 'number'
    ? {lat: place.lat, lng: place.lng}
    : undefined;

import {
  RADIANS,
  mercatorY,
  wrapLongitude,
  type Position,
  type Region,
} from '../geo';
import {Shortlist} from './shortlist';

/** One entry, or the middle of `count` of them that would overlap on a map. */
export interface Group extends Position {
  count: number;
  entry: number;
}

/** Markers are placed this far past each edge, as a share of the map. */
const MARGIN = 0.25;

function unitVector({lat, lng}: Position) {
  const fromAxis = Math.cos(lat * RADIANS);
  return {
    x: fromAxis * Math.cos(lng * RADIANS),
    y: fromAxis * Math.sin(lng * RADIANS),
    z: Math.sin(lat * RADIANS),
  };
}

/** Joins groups that sit either side of a cell's border. */
function joinOverlapping(groups: Group[], reach: number) {
  const kept: (Group & {y: number})[] = [];
  for (const group of groups.sort((a, b) => b.count - a.count)) {
    const y = mercatorY(group.lat);
    const larger = kept.find(
      other =>
        Math.abs(other.y - y) < reach &&
        Math.abs(wrapLongitude(other.lng - group.lng)) < reach,
    );
    if (larger) {
      larger.count += group.count;
    } else {
      kept.push({...group, y});
    }
  }
  return kept;
}

/**
 * Positions by entry number. Plain columns of numbers scan faster than a tree
 * can be built on a phone, and take a change at no cost.
 */
export class Places {
  private readonly lat: number[] = [];
  private readonly lng: number[] = [];
  private readonly north: number[] = [];
  private readonly x: number[] = [];
  private readonly y: number[] = [];
  private readonly z: number[] = [];

  add(position: Position) {
    const {x, y, z} = unitVector(position);
    this.lat.push(position.lat);
    this.lng.push(wrapLongitude(position.lng));
    this.north.push(mercatorY(position.lat));
    this.x.push(x);
    this.y.push(y);
    this.z.push(z);
  }

  /** NaN fails every comparison, so the scans pass over it. */
  remove(entry: number) {
    this.lat[entry] = this.x[entry] = NaN;
  }

  /** A measure of each entry from 0 (at `position`) to 0.5 (opposite it). */
  remotenessFrom(position: Position) {
    const {x, y, z} = this;
    const {x: x0, y: y0, z: z0} = unitVector(position);
    return (entry: number) =>
      (1 - x[entry]! * x0 - y[entry]! * y0 - z[entry]! * z0) / 4;
  }

  nearest(position: Position, limit: number) {
    const remoteness = this.remotenessFrom(position);
    const best = new Shortlist(limit);
    for (let entry = 0, end = this.x.length; entry < end; entry++) {
      const cost = remoteness(entry);
      if (cost < best.bar) {
        best.offer(entry, cost);
      }
    }
    return best.entries;
  }

  within(region: Region) {
    const {lat, lng} = this;
    const halfHeight = region.latSpan * (0.5 + MARGIN);
    const [south, top] = [region.lat - halfHeight, region.lat + halfHeight];
    const width = region.lngSpan * (1 + 2 * MARGIN);
    const west = wrapLongitude(region.lng - width / 2);
    const found: number[] = [];
    for (let entry = 0, end = lat.length; entry < end; entry++) {
      if (lat[entry]! >= south && lat[entry]! <= top) {
        const eastward = lng[entry]! - west;
        if ((eastward < 0 ? eastward + 360 : eastward) <= width) {
          found.push(entry);
        }
      }
    }
    return found;
  }

  /** Groups entries that are nearer than about `apart` degrees of longitude. */
  group(entries: number[], apart: number): Group[] {
    const {lat, lng, north} = this;
    // Cells are fixed to the globe, so that groups hold still as the map pans.
    const cell = 360 / 2 ** Math.round(Math.log2(360 / apart));
    const cellsAround = Math.ceil(360 / cell) + 1;
    const sums = new Map<number, Group>();
    for (let at = 0; at < entries.length; at++) {
      const entry = entries[at]!;
      const key =
        (((north[entry]! + 180) / cell) | 0) * cellsAround +
        (((lng[entry]! + 180) / cell) | 0);
      const sum = sums.get(key);
      if (sum) {
        sum.count++;
        sum.lat += lat[entry]!;
        sum.lng += lng[entry]!;
      } else {
        sums.set(key, {entry, count: 1, lat: lat[entry]!, lng: lng[entry]!});
      }
    }
    const groups = [...sums.values()].map(sum => ({
      ...sum,
      lat: sum.lat / sum.count,
      lng: sum.lng / sum.count,
    }));
    return joinOverlapping(groups, apart * 0.75);
  }
}

import type {Site} from '.';
import type {Position, Region} from '../geo';
import {wordsOf} from './names';
import type {SiteChanges} from './packed';
import {Places} from './places';
import {Words} from './words';

export const SEARCH_LIMIT = 50;

const MAX_TERMS = 12;
const MAX_TERM_LENGTH = 40;
/** With fewer results than this, the search also tries what a typo hid. */
const ENOUGH_RESULTS = 3;
/** On a map narrower than this, in degrees, zooming in would part no more. */
const CLOSEST_SPAN = 0.005;

/** A site on the map, or a cluster when `count` is above 1. */
export interface SiteMarker extends Position {
  site: Site;
  count: number;
}

/** The catalogue in memory, as both the server and the device search it. */
export class SiteIndex {
  private readonly sites: Site[] = [];
  private readonly entryOf = new Map<string, number>();
  private readonly words = new Words();
  private readonly places = new Places();

  get size() {
    return this.entryOf.size;
  }

  get(id: string): Site | undefined {
    return this.sites[this.entryOf.get(id) ?? -1];
  }

  apply({sites, removed}: SiteChanges) {
    for (const site of sites) {
      this.remove(site.id);
      this.entryOf.set(site.id, this.sites.push(site) - 1);
      this.words.add(site);
      this.places.add(site);
    }
    removed.forEach(id => this.remove(id));
  }

  /** Does now what the first search after a load would otherwise wait for. */
  prepare() {
    this.words.prepare();
  }

  /** By name or country. Equally good matches come nearest first. */
  search(query: string, near?: Position, limit = SEARCH_LIMIT) {
    const terms = wordsOf(query)
      .slice(0, MAX_TERMS)
      .map(term => term.slice(0, MAX_TERM_LENGTH));
    const tieBreak = near && this.places.remotenessFrom(near);
    const find = (typos: boolean) =>
      this.sitesAt(this.words.find(terms, {limit, typos, tieBreak}));
    const found = find(false);
    return found.length < Math.min(limit, ENOUGH_RESULTS) ? find(true) : found;
  }

  nearest(position: Position, limit = SEARCH_LIMIT) {
    return this.sitesAt(this.places.nearest(position, limit));
  }

  /**
   * What to draw on a map with room for `across` markers side by side. Up to
   * `unclustered` sites come one by one, for a map that clusters by itself.
   */
  markersIn(region: Region, across: number, unclustered = 0): SiteMarker[] {
    const entries = this.places.within(region);
    if (entries.length <= unclustered || region.lngSpan < CLOSEST_SPAN) {
      return this.sitesAt(entries).map(site => {
        return {site, count: 1, lat: site.lat, lng: site.lng};
      });
    }
    return this.places
      .group(entries, Math.min(360, region.lngSpan) / across)
      .map(({entry, count, lat, lng}) => {
        return {site: this.sites[entry]!, count, lat, lng};
      });
  }

  private sitesAt(entries: number[]) {
    return entries.map(entry => this.sites[entry]!);
  }

  private remove(id: string) {
    const entry = this.entryOf.get(id);
    if (entry !== undefined) {
      this.entryOf.delete(id);
      this.words.remove(entry);
      this.places.remove(entry);
    }
  }
}

import {distanceM} from '../../../models/geo';
import {EVIDENCE, STARTER_SOURCE} from '../../../models/site';
import {nameKey} from '../../../models/site/names';
import type {UnversionedSite} from '../changes';
import {identityOf, newRow, starterSites} from '../starter';
import type {ImportedSite} from './record';

const DUPLICATE_WITHIN_M = 300;
/** Starter positions are rough, so their counterparts are sought further off. */
const STARTER_WITHIN_M = 3000;

/** Sites by name and band of latitude, so that a common name stays cheap. */
class Namesakes {
  private readonly rows = new Map<string, ImportedSite[]>();

  add(row: ImportedSite) {
    const key = `${nameKey(row.name)} ${Math.round(row.lat * 10)}`;
    this.rows.get(key)?.push(row) ?? this.rows.set(key, [row]);
  }

  near(site: ImportedSite, withinM: number) {
    const [name, band] = [nameKey(site.name), Math.round(site.lat * 10)];
    return [band - 1, band, band + 1]
      .flatMap(each => this.rows.get(`${name} ${each}`) ?? [])
      .filter(row => distanceM(row, site) <= withinM);
  }
}

const doubt = (site: ImportedSite) =>
  2 * EVIDENCE.indexOf(site.evidence) + Number(site.approximate);

/** For each starter site, the best new row for that place, which takes its id. */
function findSuccessors(kept: UnversionedSite[], fresh: ImportedSite[]) {
  const candidates = new Namesakes();
  fresh.forEach(site => candidates.add(site));
  const successors = new Map<ImportedSite, UnversionedSite>();
  for (const starter of kept.filter(row => row.source === STARTER_SOURCE)) {
    const [best] = candidates
      .near(starter, STARTER_WITHIN_M)
      .filter(site => !successors.has(site))
      .sort(
        (a, b) =>
          doubt(a) - doubt(b) || distanceM(a, starter) - distanceM(b, starter),
      );
    if (best) {
      successors.set(best, starter);
    }
  }
  return successors;
}

/** A starter site stays a known dive site of its type, whatever replaces it. */
function updated(row: UnversionedSite, site: ImportedSite): UnversionedSite {
  const known = starterSites().get(row.id) ?? site;
  const {type} = site.type === 'other' ? known : site;
  return {...row, ...site, type, evidence: known.evidence};
}

const differ = (a: UnversionedSite, b: UnversionedSite) =>
  (Object.keys(a) as (keyof UnversionedSite)[]).some(key => a[key] !== b[key]);

/** What to write so that the catalogue holds each of `incoming` once. */
export function planImport(
  kept: UnversionedSite[],
  incoming: ImportedSite[],
  now: Date,
) {
  const keptAs = new Map(kept.map(row => [identityOf(row), row]));
  const unique = new Map(incoming.map(site => [identityOf(site), site]));
  const successors = findSuccessors(
    kept,
    [...unique.values()].filter(site => !keptAs.has(identityOf(site))),
  );
  const rows: UnversionedSite[] = [];
  const counts = {added: 0, updated: 0, unchanged: 0};
  const listed = new Namesakes();
  const unmatched: ImportedSite[] = [];

  for (const [identity, site] of unique) {
    const row = keptAs.get(identity) ?? successors.get(site);
    if (!row) {
      unmatched.push(site);
    } else if (differ(row, updated(row, site))) {
      rows.push(updated(row, site));
      counts.updated++;
    } else {
      counts.unchanged++;
    }
  }
  new Map([...kept, ...rows].map(row => [row.id, row])).forEach(row =>
    listed.add(row),
  );
  for (const site of unmatched) {
    // One source's own ids tell its sites apart.
    const twins = listed.near(site, DUPLICATE_WITHIN_M);
    if (twins.every(twin => twin.source === site.source)) {
      rows.push(newRow(site, now));
      listed.add(site);
      counts.added++;
    }
  }
  const duplicates = incoming.length - rows.length - counts.unchanged;
  return {rows, counts: {...counts, duplicates}};
}

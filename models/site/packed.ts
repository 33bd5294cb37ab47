import {z} from 'zod';
import {siteSchema, type Site} from '.';

/** A removal is final, so it holds whatever the order of the two lists. */
export interface SiteChanges {
  sites: Site[];
  removed: string[];
}

const site = siteSchema.shape;

/**
 * Changes as they are sent and stored: rows without field names, and each
 * source's credit once. Devices keep these, so only add to the end of a row.
 */
export const packedSitesSchema = z.object({
  sources: z.array(
    siteSchema.pick({source: true, credit: true, licence: true}),
  ),
  rows: z.array(
    z.tuple([
      z.string().describe('id'),
      site.name.describe('name'),
      site.lat.describe('lat'),
      site.lng.describe('lng'),
      site.country.describe('country'),
      site.type.describe('type'),
      site.evidence.describe('evidence'),
      site.approximate.describe('approximate'),
      site.minDepthM.describe('minDepthM'),
      site.maxDepthM.describe('maxDepthM'),
      site.description.describe('description'),
      z.int().describe('index in sources'),
    ]),
  ),
  removed: z.array(z.string()),
});
export type PackedSites = z.infer<typeof packedSitesSchema>;

export function packSites({sites, removed}: SiteChanges): PackedSites {
  const sources: PackedSites['sources'] = [];
  const sourceNumber = ({source, credit, licence}: Site) => {
    const known = sources.findIndex(
      other =>
        other.source === source &&
        other.credit === credit &&
        other.licence === licence,
    );
    return known < 0 ? sources.push({source, credit, licence}) - 1 : known;
  };
  return {
    sources,
    removed,
    rows: sites.map(each => [
      each.id,
      each.name,
      each.lat,
      each.lng,
      each.country,
      each.type,
      each.evidence,
      each.approximate,
      each.minDepthM,
      each.maxDepthM,
      each.description,
      sourceNumber(each),
    ]),
  };
}

export const unpackSites = (packed: PackedSites): SiteChanges => ({
  removed: packed.removed,
  // By position, since destructuring an array is slow on Hermes.
  sites: packed.rows.map(row => {
    const {source, credit, licence} = packed.sources[row[11]]!;
    return {
      id: row[0],
      name: row[1],
      lat: row[2],
      lng: row[3],
      country: row[4],
      type: row[5],
      evidence: row[6],
      approximate: row[7],
      minDepthM: row[8],
      maxDepthM: row[9],
      description: row[10],
      source,
      credit,
      licence,
    };
  }),
});

import {z} from 'zod';
import {countrySchema} from '../country';
import {distanceM, latitudeSchema, longitudeSchema} from '../geo';
import {rule} from '../problem';
import {requiredText, text} from '../text';
import {areSimilarNames, wordsOf} from './names';

export const SITE_TYPES = [
  'reef',
  'wreck',
  'wall',
  'cave',
  'lake',
  'other',
] as const;
export type SiteType = (typeof SITE_TYPES)[number];

/**
 * Why a place is listed, strongest first: people dive there, survey divers
 * did, or it is a charted wreck or reef that nobody is known to dive.
 */
export const EVIDENCE = ['diveSite', 'surveySite', 'feature'] as const;
export type Evidence = (typeof EVIDENCE)[number];

/** The sources that the app names in the diver's language. */
export const COMMUNITY_SOURCE = 'community';
export const STARTER_SOURCE = 'starter';

export const MAX_SITE_DESCRIPTION = 500;
export const siteDepthSchema = z.number().positive().max(350);

export const newSiteSchema = z.object({
  name: requiredText(200)
    .overwrite(name => name.replace(/\s+/g, ' '))
    .refine(
      name => name === '' || wordsOf(name).length > 0,
      rule('siteNameWithoutLetters', 'must hold a letter or a digit'),
    ),
  lat: latitudeSchema,
  lng: longitudeSchema,
  country: countrySchema,
  type: z.enum(SITE_TYPES),
  maxDepthM: siteDepthSchema.optional(),
  description: text(MAX_SITE_DESCRIPTION).optional(),
});

export const siteSchema = z.object({
  id: z.uuid(),
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
  country: z.string(),
  type: z.enum(SITE_TYPES),
  evidence: z.enum(EVIDENCE),
  approximate: z.boolean(),
  minDepthM: z.number().nullable(),
  maxDepthM: z.number().nullable(),
  description: z.string(),
  source: z.string(),
  credit: z.string(),
  licence: z.string(),
});
export type Site = z.infer<typeof siteSchema>;

export const SAME_SITE_WITHIN_M = 100;
type Named = Pick<Site, 'name' | 'lat' | 'lng'>;

/** The rule behind "Did you mean…?". */
export const mayBeSameSite = (a: Named, b: Named) =>
  distanceM(a, b) <= SAME_SITE_WITHIN_M && areSimilarNames(a.name, b.name);

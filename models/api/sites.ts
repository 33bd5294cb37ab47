import {z} from 'zod';
import {newSiteSchema, siteSchema} from '../site';
import {packedSitesSchema} from '../site/packed';
import {text} from '../text';
import {endpoint, queryInt} from './contract';

/**
 * How far a copy of the catalogue has got. `revision` names the newest write
 * that it has heard of; a server restored from a backup may not know it.
 */
export const siteCursorSchema = z.object({
  version: queryInt,
  revision: z.uuid().optional(),
});
export type SiteCursor = z.infer<typeof siteCursorSchema>;

export const getSiteChanges = endpoint({
  method: 'GET',
  path: '/sites/changes',
  summary: 'What changed in the site catalogue after a cursor',
  input: siteCursorSchema,
  output: z.object({
    changes: packedSitesSchema,
    cursor: siteCursorSchema,
    more: z.boolean(),
    afresh: z.boolean().describe('Drop the copy before applying these.'),
  }),
});

export const searchSites = endpoint({
  method: 'GET',
  path: '/sites',
  summary: 'Find dive sites by name or country',
  input: z.object({query: text(200)}),
  output: z.object({sites: z.array(siteSchema), catalogueSize: z.int()}),
});

export const getSite = endpoint({
  method: 'GET',
  path: '/sites/:id',
  summary: 'One dive site',
  input: z.object({id: z.uuid()}),
  output: siteSchema,
});

export const addSite = endpoint({
  method: 'PUT',
  path: '/sites/:id',
  summary: 'Add a dive site for everyone, unless a similar one is within 100 m',
  input: newSiteSchema.extend({
    id: z.uuid(),
    evenIfSimilar: z.boolean().default(false),
  }),
  output: z.object({
    added: siteSchema.nullable(),
    similar: z.array(siteSchema),
  }),
});

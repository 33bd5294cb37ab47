import {and, between, eq, not} from 'drizzle-orm';
import type {z} from 'zod';
import {Refusal, notFound} from '../../models/api/refusal';
import {
  addSite,
  getSite,
  getSiteChanges,
  searchSites,
} from '../../models/api/sites';
import {METRES_PER_DEGREE} from '../../models/geo';
import {
  COMMUNITY_SOURCE,
  SAME_SITE_WITHIN_M,
  mayBeSameSite,
} from '../../models/site';
import {packSites} from '../../models/site/packed';
import {DAY} from '../../models/time';
import type {Context} from '../context';
import type {Router} from '../http/router';
import {rateLimit, spend} from '../limits';
import {changeCatalogue, readChanges} from './changes';
import {createLiveIndex} from './liveIndex';
import {sites} from './tables';

const ROWS_A_REPLY = 2000;
const ADDITIONS = rateLimit('add site', 50, DAY);
const REACH = SAME_SITE_WITHIN_M / METRES_PER_DEGREE;

function add(
  context: Context,
  diverId: string,
  {evenIfSimilar, ...input}: z.output<typeof addSite.input>,
) {
  return changeCatalogue(context.db, async (tx, save) => {
    const [earlier] = await tx
      .select()
      .from(sites)
      .where(eq(sites.id, input.id));
    if (earlier?.createdById === diverId && !earlier.removed) {
      return {added: earlier, similar: []};
    }
    if (earlier) {
      throw new Refusal(409, 'conflict', 'Another site has that id.');
    }
    // Read under the lock, so two divers adding one reef at once are told.
    const inBand = await tx
      .select()
      .from(sites)
      .where(
        and(
          between(sites.lat, input.lat - REACH, input.lat + REACH),
          not(sites.removed),
        ),
      );
    const similar = inBand.filter(other => mayBeSameSite(input, other));
    if (similar.length > 0 && !evenIfSimilar) {
      return {added: null, similar};
    }
    await spend(context, ADDITIONS, diverId, tx);
    const added = {
      ...input,
      evidence: 'diveSite' as const,
      approximate: false,
      minDepthM: null,
      maxDepthM: input.maxDepthM ?? null,
      description: input.description ?? '',
      source: COMMUNITY_SOURCE,
      sourceRef: input.id,
      credit: '',
      licence: '',
      removed: false,
      createdById: diverId,
      createdAt: new Date(context.now()),
    };
    await save([added]);
    return {added, similar: []};
  });
}

export function serveSites(context: Context, router: Router) {
  const {db} = context;
  const currentIndex = createLiveIndex(db);

  router.diver(getSiteChanges, async ({input}) => {
    const read = await readChanges(db, input, ROWS_A_REPLY);
    return {...read, changes: packSites(read.changes)};
  });

  router.diver(searchSites, async ({input}) => {
    const index = await currentIndex();
    return {sites: index.search(input.query), catalogueSize: index.size};
  });

  router.diver(getSite, async ({input}) => {
    const [site] = await db.select().from(sites).where(eq(sites.id, input.id));
    if (!site || site.removed) {
      throw notFound('site');
    }
    return site;
  });

  router.diver(addSite, ({input, diverId}) => add(context, diverId, input));
}

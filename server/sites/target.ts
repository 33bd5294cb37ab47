import {and, eq, inArray, not} from 'drizzle-orm';
import type {TargetKind} from '../targets';
import {changeCatalogue} from './changes';
import {sites} from './tables';

export const siteTarget: TargetKind = {
  async find(db, _viewerId, ids) {
    const rows = await db
      .select()
      .from(sites)
      .where(and(inArray(sites.id, ids), not(sites.removed)));
    return rows.map(({id, createdById, name, description, lat, lng}) => ({
      id,
      authorId: createdById,
      text: `${name}\n${description}`.trim(),
      path: `/sites/${id}`,
      snapshot: {lat, lng},
    }));
  },

  remove: ({db}, id) =>
    changeCatalogue(db, async (tx, save) => {
      const rows = await tx.select().from(sites).where(eq(sites.id, id));
      await save(rows.map(row => ({...row, removed: true})));
    }),
};

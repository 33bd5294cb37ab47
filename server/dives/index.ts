import {eq, sql} from 'drizzle-orm';
import * as api from '../../models/api/dives';
import {notFound} from '../../models/api/refusal';
import {reachWatchers} from '../comments/live';
import type {Feature} from '../context';
import {editRecord} from '../sync/push';
import {records} from '../sync/tables';
import {diveCardsFor, listDiveCards} from './cards';
import {announceDiveChanges} from './changes';
import {divePath} from './host';
import {readPackedProfile} from './profile';
import {findVisibleDive, findVisibleDives} from './visibility';

// Literal, so that the planner can use the partial index of public dives.
const IS_PUBLIC = sql`${records.visibility} = 'public'`;
const IS_SHOWN = sql`${records.visibility} <> 'private'`;

export const divesFeature: Feature = {
  serve({db}, router) {
    router.diver(api.getDive, async ({input, diverId}) => {
      const found = await findVisibleDive(db, diverId, input.id);
      if (!found) {
        throw notFound('dive');
      }
      return {...found, packedProfile: await readPackedProfile(db, found)};
    });

    router.diver(api.getDiveCard, async ({input: {id}, diverId}) => {
      const card = (await diveCardsFor(db, diverId, [id])).get(id);
      if (!card) {
        throw notFound('dive');
      }
      return card;
    });

    router.diver(api.listRecentDives, ({input, diverId}) =>
      listDiveCards(db, diverId, IS_PUBLIC, input.cursor),
    );

    router.diver(api.listDiverDives, ({input, diverId}) =>
      listDiveCards(
        db,
        diverId,
        sql`${eq(records.ownerId, input.id)} and ${IS_SHOWN}`,
        input.cursor,
      ),
    );
  },

  afterRecordsChanged: announceDiveChanges,

  targets: {
    dive: {
      async find(db, viewerId, ids) {
        const found = await findVisibleDives(db, viewerId, ids);
        return found.map(each => ({
          id: each.dive.id,
          authorId: each.owner.id,
          text: each.dive.siteNameFree ?? `#${each.dive.diveNumber}`,
          path: divePath(each.dive.id),
          snapshot: each.dive,
        }));
      },
      // It stays in its owner's logbook: a moderator only takes it out of sight.
      remove: (context, id) => editRecord(context, id, {visibility: 'private'}),
      onReaction: (_context, tx, targetId) =>
        reachWatchers(tx, {targetType: 'dive', targetId}),
    },
  },
};

import type {Feature} from '../context';
import {isPair} from '../people/blocks';
import {serveGroups} from './groups';
import {serveBuddyList} from './list';
import {buddyLinks, diveShares} from './tables';

export const buddiesFeature: Feature = {
  serve(context, router) {
    serveBuddyList(context, router);
    serveGroups(context, router);
  },
  async afterRelationChanged({db}, {kind, on, diverId, otherId}) {
    if (kind === 'block' && on) {
      await db
        .delete(buddyLinks)
        .where(
          isPair([buddyLinks.ownerId, buddyLinks.buddyId], diverId, otherId),
        );
      await db
        .delete(diveShares)
        .where(isPair([diveShares.fromId, diveShares.toId], diverId, otherId));
    }
  },
};

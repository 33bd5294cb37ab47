import type {Feature} from '../context';
import {isPair} from '../people/blocks';
import {serveGroups} from './groups';
import {serveInvitations, forgetSentInvitations} from './invitations';
import {serveBuddyList} from './list';
import {acceptSavedCopies, expireShares, serveOffers} from './offers';
import {releaseOnJoining} from './release';
import {serveSharing} from './sharing';
import {buddyLinks, diveShares} from './tables';

export const buddiesFeature: Feature = {
  serve(context, router) {
    serveBuddyList(context, router);
    serveGroups(context, router);
    serveInvitations(context, router);
    serveSharing(context, router);
    serveOffers(context, router);
  },
  jobs: [expireShares, forgetSentInvitations],
  afterAccountChanged: releaseOnJoining,
  afterRecordsChanged: acceptSavedCopies,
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

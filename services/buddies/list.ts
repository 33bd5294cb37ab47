import {QueryObserver} from '@tanstack/query-core';
import {listBuddies, type BuddyLink} from '../../models/api/buddies';
import {listOffers, shareClosed, shareNew} from '../../models/api/shares';
import {refetch} from '../people';
import {endpointQuery} from '../queries';
import type {Workspace} from '../workspace';

export const buddyListQuery = ({api}: Workspace) =>
  endpointQuery(api, listBuddies, {});

/** The divers on a buddy list, without those who are only invited. */
export const buddiesIn = (list?: {links: BuddyLink[]}) =>
  list?.links.flatMap(({diver}) => diver ?? []) ?? [];

/** Keeps the list on the device, so that a dive logged offline gets its default buddies. */
export function followBuddies(workspace: Workspace) {
  const list = new QueryObserver(workspace.queries, buddyListQuery(workspace));
  workspace.onClose(list.subscribe(() => undefined));
  for (const event of [shareNew, shareClosed]) {
    workspace.realtime.on<typeof event.payload>(
      event,
      () => void refetch(workspace, listOffers),
    );
  }
}

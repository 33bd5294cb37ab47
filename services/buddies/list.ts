import {listBuddies, type BuddyLink} from '../../models/api/buddies';
import {endpointQuery} from '../queries';
import type {Workspace} from '../workspace';

export const buddyListQuery = ({api}: Workspace) =>
  endpointQuery(api, listBuddies, {});

/** The divers on a buddy list, without those who are only invited. */
export const buddiesIn = (list?: {links: BuddyLink[]}) =>
  list?.links.flatMap(({diver}) => diver ?? []) ?? [];

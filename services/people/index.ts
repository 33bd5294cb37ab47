import {
  countUnreadNotifications,
  listNotifications,
  markNotificationsRead,
  notificationNew,
  notificationsRead,
} from '../../models/api/notifications';
import {accessChanged} from '../../models/api/people';
import {endpointKey} from '../queries';
import type {Endpoint} from '../../models/api/contract';
import type {Workspace} from '../workspace';

export const refetch = ({queries}: Workspace, ...endpoints: Endpoint[]) =>
  Promise.all(
    endpoints.map(each =>
      queries.invalidateQueries({queryKey: endpointKey(each)}),
    ),
  );

export const refetchNotifications = (workspace: Workspace) =>
  refetch(workspace, listNotifications, countUnreadNotifications);

/** Keeps what is cached of other divers in step with the server's events. */
export function followPeople(workspace: Workspace) {
  const {realtime, queries} = workspace;
  realtime.on(accessChanged, () => void queries.invalidateQueries());
  realtime.on(notificationNew, () => void refetchNotifications(workspace));
  realtime.on(notificationsRead, () => void refetchNotifications(workspace));
}

/** Without an id, all of them. Whatever happened after `upTo` stays unread. */
export async function markRead(
  workspace: Workspace,
  upTo: string,
  id?: string,
) {
  await workspace.api.call(markNotificationsRead, {id, upTo});
  await refetchNotifications(workspace);
}

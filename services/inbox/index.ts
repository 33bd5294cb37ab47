import type {z} from 'zod';
import {
  conversationRead,
  getConversation,
  getInbox,
  inboxChanged,
  joinRoom,
  listMembers,
  subscribeToRooms,
} from '../../models/api/chat';
import {messageChanged, messageCreated} from '../../models/api/messages';
import {excerptOf, type MessageBody} from '../../models/chat';
import {SECOND} from '../../models/time';
import {endpointKey} from '../queries';
import type {Workspace} from '../workspace';

type Inbox = z.output<typeof getInbox.output>;

const REFETCH_DELAY_MS = SECOND / 4;

/** Reads again whatever a change of members, name or mute makes stale. */
export const refetchConversations = ({queries}: Workspace) =>
  Promise.all(
    [
      endpointKey(getInbox),
      endpointKey(getConversation),
      endpointKey(listMembers),
    ].map(queryKey => queries.invalidateQueries({queryKey})),
  );

// A failure means a lost connection, and the next one subscribes again.
const hearRooms = ({realtime}: Workspace) =>
  realtime.request(subscribeToRooms, {}).catch(() => undefined);

export async function enterRoom(workspace: Workspace, key: string) {
  const room = await workspace.api.call(joinRoom, {key});
  await hearRooms(workspace);
  void refetchConversations(workspace);
  return room;
}

/** Updates a room's row in place, so that a busy room costs no requests. */
function withRoomMessage(inbox: Inbox, message: MessageBody, diverId: string) {
  const room = inbox.items.find(({id}) => id === message.conversationId);
  if (room?.kind !== 'room' || message.sender.id === diverId) {
    return undefined;
  }
  if (message.seq <= room.seq) {
    return inbox;
  }
  const updated = {
    ...room,
    seq: message.seq,
    last: excerptOf(message),
    unread: room.unread + 1,
    activeAt: message.createdAt,
  };
  return {
    ...inbox,
    items: [updated, ...inbox.items.filter(each => each !== room)],
  };
}

/** Keeps the list of conversations current. */
export function followInbox(workspace: Workspace) {
  const {realtime, queries, diverId} = workspace;
  const lists = {queryKey: endpointKey(getInbox)};
  let timer: ReturnType<typeof setTimeout> | undefined;

  const refetchSoon = () => {
    timer ??= setTimeout(async () => {
      timer = undefined;
      // A first read that is still under way may be older than the event.
      await queries.cancelQueries(lists);
      await queries.invalidateQueries(lists);
    }, REFETCH_DELAY_MS);
  };

  realtime.onConnect(() => void hearRooms(workspace).then(refetchSoon));
  realtime.on(inboxChanged, () => {
    void refetchConversations(workspace);
    refetchSoon();
  });
  realtime.on(messageChanged, refetchSoon);
  realtime.on(conversationRead, read => {
    if (read.diverId === diverId) {
      refetchSoon();
    }
  });
  realtime.on(messageCreated, message => {
    for (const [key, inbox] of queries.getQueriesData<Inbox>(lists)) {
      const updated = inbox && withRoomMessage(inbox, message, diverId);
      if (updated) {
        queries.setQueryData(key, updated);
      } else {
        refetchSoon();
      }
    }
  });
  workspace.onClose(() => clearTimeout(timer));
}

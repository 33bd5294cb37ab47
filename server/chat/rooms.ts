import {and, count, eq} from 'drizzle-orm';
import {joinRoom, listRooms, subscribeToRooms} from '../../models/api/chat';
import type {Context} from '../context';
import type {Router} from '../http/router';
import {ofConversation} from './access';
import {OPEN_ROOM_PREFIX, announceChange, openRoom} from './audience';
import {openByKey} from './opening';
import {conversations, members} from './tables';

const isRoom = eq(conversations.kind, 'room');

export function serveRooms(context: Context, router: Router) {
  const {db, realtime} = context;

  router.diver(listRooms, async () => {
    const rooms = await db
      .select({key: conversations.name, size: count()})
      .from(conversations)
      .innerJoin(members, ofConversation)
      .where(isRoom)
      .groupBy(conversations.name);
    return {
      members: Object.fromEntries(rooms.map(({key, size}) => [key, size])),
    };
  });

  router.diver(joinRoom, async ({diverId, input: {key}}) => {
    const room = await openByKey(
      context,
      diverId,
      {kind: 'room', key: `room:${key}`, name: key},
      seq => [{diverId, muted: true, readPosition: seq}],
    );
    announceChange(context, [diverId]);
    return room;
  });

  // A socket joins by itself, on its own process, so the reply means that it hears.
  realtime.handle(subscribeToRooms, async ({diverId, socket}) => {
    const joined = await db
      .select({id: conversations.id})
      .from(members)
      .innerJoin(conversations, ofConversation)
      .where(and(isRoom, eq(members.diverId, diverId)));
    const wanted = joined.map(({id}) => openRoom(id));
    for (const room of [...socket.rooms]) {
      if (room.startsWith(OPEN_ROOM_PREFIX) && !wanted.includes(room)) {
        await socket.leave(room);
      }
    }
    await socket.join(wanted);
    return {};
  });
}

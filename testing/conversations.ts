import {randomUUID} from 'node:crypto';
import * as chat from '../models/api/chat';
import * as messages from '../models/api/messages';
import {setBlock} from '../models/api/people';
import {reactionNew, setReaction} from '../models/api/reactions';
import {diverRoom} from '../server/realtime';
import {flushEvents, recordEvents} from './comments';
import type {TestDiver} from './divers';
import type {TestServer} from './server';

export const createDivers = (server: TestServer, count: number) =>
  Promise.all(Array.from({length: count}, () => server.createDiver()));

export const say = (
  diver: TestDiver,
  conversationId: string,
  text: string,
  more: Partial<messages.NewMessage> = {},
) =>
  diver.api.call(messages.postMessage, {
    id: randomUUID(),
    conversationId,
    text,
    ...more,
  });

export const react = (diver: TestDiver, id: string, on = true) =>
  diver.api.call(setReaction, {target: {type: 'message', id}, emoji: '🐙', on});

export const block = (diver: TestDiver, {id}: TestDiver, on = true) =>
  diver.api.call(setBlock, {id, on});

export const directOf = async (diver: TestDiver, peer: TestDiver) =>
  (await diver.api.call(chat.openDirect, {diverId: peer.id})).id;

/** A group that everyone has accepted. */
export async function groupOf(admin: TestDiver, ...others: TestDiver[]) {
  const id = randomUUID();
  const diverIds = others.map(diver => diver.id);
  await admin.api.call(chat.createGroup, {id, name: 'Night dive', diverIds});
  for (const diver of others) {
    await diver.api.call(chat.answerRequest, {id, accept: true});
  }
  return id;
}

export async function roomOf(key: string, ...divers: TestDiver[]) {
  const [room] = await Promise.all(
    divers.map(diver => diver.api.call(chat.joinRoom, {key})),
  );
  return room!.id;
}

export const inboxOf = async (diver: TestDiver) =>
  (await diver.api.call(chat.getInbox, {})).items;

export const historyOf = (diver: TestDiver, conversationId: string) =>
  diver.api.call(messages.getHistory, {conversationId});

/** The latest page, oldest first. */
export const textsOf = async (diver: TestDiver, conversationId: string) =>
  (await historyOf(diver, conversationId)).messages
    .map(({text}) => text)
    .reverse();

/** A connected socket; `heard` hands over the events since it was last called. */
export async function listenAs(server: TestServer, diver: TestDiver) {
  const socket = await server.connect(diver);
  await socket.request(chat.subscribeToRooms, {});
  const events = recordEvents(socket, [
    messages.messageCreated,
    messages.messageChanged,
    reactionNew,
    chat.typingHeard,
    chat.conversationRead,
  ]);
  // With PostgreSQL a broadcast is published first, and reaches sockets later.
  const marker = `marker:${randomUUID()}`;
  const barrier = {name: marker, payload: chat.inboxChanged.payload};
  async function heard() {
    await new Promise<void>(arrived => {
      const stop = socket.on(barrier, () => {
        stop();
        arrived();
      });
      server.context.realtime.emit(diverRoom(diver.id), barrier, {});
    });
    await flushEvents([socket]);
    return events.splice(0);
  }
  return {socket, heard};
}

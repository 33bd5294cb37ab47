import {randomUUID} from 'node:crypto';
import {addComment, unwatchThread} from '../models/api/comments';
import type {ServerEvent} from '../models/api/contract';
import type {ThreadTarget} from '../models/comments';
import type {Realtime} from '../services/realtime';
import type {TestDiver} from './divers';

export const onDive = (targetId: string) =>
  ({targetType: 'dive', targetId}) as const;

export const postComment = (
  diver: Pick<TestDiver, 'api'>,
  target: ThreadTarget,
  text: string,
  more: {id?: string; replyToId?: string; tSec?: number} = {},
) => diver.api.call(addComment, {...target, id: randomUUID(), text, ...more});

export function recordEvents(socket: Realtime, events: ServerEvent[]) {
  const heard: {name: string; payload: unknown}[] = [];
  events.forEach(event =>
    socket.on(event, payload => heard.push({name: event.name, payload})),
  );
  return heard;
}

/** A socket keeps its order, so an answer proves that all earlier events have come. */
export const flushEvents = (sockets: Realtime[]) =>
  Promise.all(
    sockets.map(socket => socket.request(unwatchThread, onDive(randomUUID()))),
  );

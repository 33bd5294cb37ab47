import {getConversation} from '../../models/api/chat';
import {chatPath, type MessageBody} from '../../models/chat';
import {MINUTE} from '../../models/time';
import type {PushMessage} from '.';
import {endpointQuery} from '../queries';
import type {Workspace} from '../workspace';

/** Rooms, requests and muted conversations never interrupt. */
export async function pushOfMessage(
  {api, queries, diverId}: Workspace,
  {conversationId: id, sender, text, asPageId}: MessageBody,
): Promise<PushMessage | undefined> {
  if (sender.id === diverId) {
    return undefined;
  }
  const {kind, status, muted, name, page} = await queries.fetchQuery({
    ...endpointQuery(api, getConversation, {id}),
    // A busy room must not cost a request a message.
    staleTime: ({state}) => (state.data?.kind === 'room' ? 10 * MINUTE : 0),
    persister: undefined,
  });
  if (kind === 'room' || status !== 'active' || muted) {
    return undefined;
  }
  const source = (asPageId ? page?.name : name) ?? undefined;
  return {
    type: 'message',
    path: chatPath(id),
    from: sender,
    excerpt: text,
    source,
  };
}

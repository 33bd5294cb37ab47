import {
  deleteMessage,
  editMessage,
  postMessage,
  sendMessage,
} from '../../models/api/messages';
import type {Excerpt} from '../../models/chat';
import {isFinalRefusal} from '../api/errors';
import {outboxQueue} from '../outbox';
import type {Workspace} from '../workspace';
import {conversationOf} from './store';

/** `id` is the message's. A send is also queued under that id. */
export type MessageAction = {conversationId: string; id: string} & (
  | {action: 'send'; text: string; replyTo?: Excerpt; diveId?: string}
  | {action: 'edit'; text: string}
  | {action: 'delete'}
);

function call({api, realtime}: Workspace, payload: MessageAction) {
  const {id, conversationId} = payload;
  switch (payload.action) {
    case 'send': {
      const {text, diveId, replyTo} = payload;
      const input = {id, conversationId, text, diveId, replyToId: replyTo?.id};
      return realtime.connected
        ? realtime.request(sendMessage, input)
        : api.call(postMessage, input);
    }
    case 'edit':
      return api.call(editMessage, {id, text: payload.text});
    case 'delete':
      return api.call(deleteMessage, {id}).catch(error => {
        // It never arrived, which is what the diver wanted.
        if (!isFinalRefusal(error) || error.body.status !== 404) {
          throw error;
        }
      });
  }
}

export const messageQueue = outboxQueue<MessageAction>({
  name: 'message',
  lane: ({conversationId}) => `chat:${conversationId}`,
  subject: ({action, id}) => `${action === 'send' ? 'send' : 'change'}:${id}`,

  async send(workspace, {payload}) {
    const message = await call(workspace, payload);
    if (message) {
      await conversationOf(workspace, message.conversationId).confirm(message);
    }
  },
});

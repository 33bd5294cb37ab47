import {
  conversationRead,
  inboxChanged,
  typingHeard,
} from '../../models/api/chat';
import {messageChanged, messageCreated} from '../../models/api/messages';
import {reactionNew} from '../../models/api/reactions';
import type {MessageBody} from '../../models/chat';
import {NO_REACTIONS, applyReaction} from '../../models/reaction';
import type {Workspace} from '../workspace';
import type {ConversationStore} from './store';

/** Feeds a conversation its socket events until the result is called. */
export function followConversation(
  {realtime, diverId, onReconnect}: Workspace,
  store: ConversationStore,
) {
  const {presence} = store;

  function hearMessage(body: MessageBody) {
    if (body.conversationId === store.id) {
      presence.clearTyping(body.sender.id);
      store.hear(body.seq, ({messages}) => {
        const known = !body.deleted && messages.find(({id}) => id === body.id);
        return [{...body, reactions: known ? known.reactions : NO_REACTIONS}];
      });
    }
  }

  const stops = [
    realtime.on(messageCreated, hearMessage),
    realtime.on(messageChanged, hearMessage),
    realtime.on(reactionNew, event => {
      if (event.position?.streamId === store.id) {
        const {seq} = event.position;
        store.hear(seq, ({messages}) =>
          messages
            .filter(({id}) => id === event.target.id)
            .map(message => ({
              ...message,
              seq,
              reactions: applyReaction(message.reactions, event, diverId),
            })),
        );
      }
    }),
    realtime.on(typingHeard, ({id, diver}) => {
      if (id === store.id) {
        presence.showTyping(diver);
      }
    }),
    realtime.on(conversationRead, read => {
      if (read.id === store.id) {
        presence.moveReadPointer(read.diverId, read.position);
      }
    }),
    realtime.on(inboxChanged, store.refresh),
    realtime.onConnect(store.refresh),
    onReconnect(store.refresh),
    () => presence.clearTyping(),
  ];
  return () => stops.forEach(stop => stop());
}

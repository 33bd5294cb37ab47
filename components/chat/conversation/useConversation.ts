import {useEffect, useMemo} from 'react';
import {useStore} from 'zustand';
import {createStore} from 'zustand/vanilla';
import type {Message} from '../../../models/chat';
import {messageQueue} from '../../../services/chat/queue';
import {messageRows} from '../../../services/chat/rows';
import {conversationOf} from '../../../services/chat/store';
import {useAccount, useWorkspace} from '../../generic';

/** What the list and the composer of one screen share. */
interface Focus {
  highlightedId?: string;
  /** The message to scroll to once it is loaded. */
  soughtId?: string;
  answering?: {kind: 'reply' | 'edit'; message: Message};
}

export type ChatView = ReturnType<typeof useConversation>;
export type ChatControls = ChatView['controls'];

/** A live conversation, opened at `messageId` if given. */
export function useConversation(id: string, messageId?: string) {
  const workspace = useWorkspace();
  const me = useAccount().profile;
  const controls = useMemo(() => {
    const focus = createStore<Focus>(() => ({}));
    return {
      focus,
      store: conversationOf(workspace, id),
      queue: messageQueue(workspace),
      show: (soughtId: string) =>
        focus.setState({soughtId, highlightedId: soughtId}),
    };
  }, [workspace, id]);

  useEffect(() => controls.store.watch(), [controls]);
  useEffect(() => {
    if (messageId) {
      controls.show(messageId);
    }
  }, [controls, messageId]);

  const state = useStore(controls.store.state);
  const items = useStore(controls.queue.state, all => all.items);
  const rows = useMemo(() => {
    const queued = items.filter(({payload}) => payload.conversationId === id);
    return messageRows(state, queued, me);
  }, [state, items, id, me]);
  return {...state, controls, rows};
}

import {createStore} from 'zustand/vanilla';
import type {Diver} from '../../models/account';
import {markRead, sendTyping} from '../../models/api/chat';
import {showsTyping, type Conversation} from '../../models/chat';
import {SECOND} from '../../models/time';
import {isFinalRefusal} from '../api/errors';
import {RetryingTask} from '../retryingTask';
import type {Workspace} from '../workspace';
import type {ConversationStore} from './store';

const TYPING_EVERY = 3 * SECOND;
const TYPING_SHOWN_FOR = 5 * SECOND;

/** Who is typing in a conversation, and how far it has been read. */
export class Presence {
  readonly typing = createStore(() => ({divers: [] as Diver[]}));
  private readonly timers = new Map<string, ReturnType<typeof setTimeout>>();
  private readonly reporting = new RetryingTask(() => this.reportRead());
  private typedAt = 0;
  private readTo = 0;

  constructor(
    private readonly workspace: Workspace,
    private readonly store: ConversationStore,
  ) {
    workspace.onClose(() => {
      this.clearTyping();
      void this.reporting.stop();
    });
  }

  private get conversation() {
    return this.store.state.getState().conversation;
  }

  /** Call while the newest message is in front of the diver. */
  markRead() {
    this.readTo = this.store.state.getState().transcript?.seq ?? 0;
    this.reporting.request();
  }

  moveReadPointer(diverId: string, position: number) {
    const {conversation} = this;
    const pointer =
      diverId === this.workspace.diverId ? 'readPosition' : 'seenPosition';
    if (conversation && position > conversation[pointer]) {
      this.store.update({conversation: {...conversation, [pointer]: position}});
    }
  }

  /** A read of the conversation may be older than the events heard meanwhile. */
  keepPointers(before?: Conversation) {
    if (before) {
      this.moveReadPointer(this.workspace.diverId, before.readPosition);
    }
    if (before?.peer) {
      this.moveReadPointer(before.peer.id, before.seenPosition);
    }
  }

  /** Call on every keystroke. */
  readonly announceTyping = () => {
    const {realtime, now} = this.workspace;
    const {conversation} = this;
    if (
      conversation &&
      showsTyping(conversation) &&
      now() - this.typedAt >= TYPING_EVERY
    ) {
      this.typedAt = now();
      realtime.request(sendTyping, {id: this.store.id}).catch(() => undefined);
    }
  };

  showTyping(diver: Diver) {
    if (!this.timers.has(diver.id)) {
      this.typing.setState(({divers}) => ({divers: [...divers, diver]}));
    }
    clearTimeout(this.timers.get(diver.id));
    this.timers.set(
      diver.id,
      setTimeout(() => this.clearTyping(diver.id), TYPING_SHOWN_FOR),
    );
  }

  /** For one diver, or for all. */
  clearTyping(diverId?: string) {
    for (const [id, timer] of this.timers) {
      if (!diverId || id === diverId) {
        clearTimeout(timer);
        this.timers.delete(id);
        this.typing.setState(({divers}) => ({
          divers: divers.filter(diver => diver.id !== id),
        }));
      }
    }
  }

  private async reportRead() {
    const {api, diverId} = this.workspace;
    const position = this.readTo;
    if (this.conversation && position > this.conversation.readPosition) {
      try {
        await api.call(markRead, {id: this.store.id, position});
        this.moveReadPointer(diverId, position);
      } catch (error) {
        if (!isFinalRefusal(error)) {
          throw error;
        }
      }
    }
  }
}

import {createStore} from 'zustand/vanilla';
import {getConversation, subscribeToRooms} from '../../models/api/chat';
import {getChanges, getHistory} from '../../models/api/messages';
import type {Conversation, Message} from '../../models/chat';
import {isFinalRefusal} from '../api/errors';
import {RetryingTask} from '../retryingTask';
import {createSerial} from '../serial';
import {perWorkspace, type Workspace} from '../workspace';
import {followConversation} from './live';
import {Presence} from './presence';
import {
  latestPage,
  withChanges,
  withMessages,
  withOlder,
  type Transcript,
} from './transcript';

export interface ConversationState {
  conversation?: Conversation;
  transcript?: Transcript;
  /** The read pointer when the conversation was opened, once the server has said. */
  opened?: {readPosition: number; seq: number};
  /** Why the last catch-up failed. */
  error?: unknown;
}

/** One conversation on this device. Events make it quick; the cursor makes it right. */
export class ConversationStore {
  readonly state = createStore<ConversationState>(() => ({}));
  readonly presence;
  private readonly key;
  private readonly restored;
  private readonly inTurn = createSerial();
  private readonly saving = new RetryingTask(() => this.save());
  private readonly catchingUp = new RetryingTask(() =>
    this.inTurn(() => this.catchUp()),
  );
  private needsDetails = true;
  /** The highest counter heard of since the last catch-up began. */
  private heard = 0;
  private watchers = 0;
  private stopFollowing?: () => void;

  constructor(
    private readonly workspace: Workspace,
    readonly id: string,
  ) {
    this.key = `conversation:${id}`;
    this.presence = new Presence(workspace, this);
    this.restored = this.restore();
    workspace.onClose(() => {
      void this.saving.stop();
      void this.catchingUp.stop();
    });
  }

  private get transcript() {
    return this.state.getState().transcript;
  }

  /** Follows the conversation live until the result is called. */
  watch() {
    if (this.watchers++ === 0) {
      this.stopFollowing = followConversation(this.workspace, this);
      this.refresh();
    }
    return () => {
      if (--this.watchers === 0) {
        this.stopFollowing?.();
        const transcript = this.transcript && latestPage(this.transcript);
        this.state.setState({transcript, opened: undefined});
      }
    };
  }

  /** Reads the conversation again, with whatever was missed. */
  readonly refresh = () => {
    this.needsDetails = true;
    this.catchingUp.request();
  };

  /** Takes a change that is next in line; after a gap, asks the server instead. */
  hear(seq: number, changed: (transcript: Transcript) => Message[]) {
    const {transcript} = this;
    this.heard = Math.max(this.heard, seq);
    if (transcript && seq === transcript.seq + 1) {
      const next = withMessages(transcript, changed(transcript));
      this.update({transcript: {...next, seq}});
    } else if (!transcript || seq > transcript.seq) {
      this.catchingUp.request();
    }
  }

  /** Takes the server's answer to the diver's own write. */
  async confirm(message: Message) {
    await this.restored;
    if (this.transcript) {
      this.update({transcript: withMessages(this.transcript, [message])});
    }
    this.hear(message.seq, () => []);
  }

  loadOlder() {
    return this.inTurn(async () => {
      const before = this.transcript?.messages.at(-1)?.position;
      if (!this.transcript?.more) {
        return;
      }
      const page = await this.workspace.api.call(getHistory, {
        conversationId: this.id,
        before,
      });
      const {transcript} = this;
      if (transcript?.edition !== page.edition) {
        this.refresh();
      } else if (transcript.messages.at(-1)?.position === before) {
        this.update({transcript: withOlder(transcript, page)});
        if (page.seq !== transcript.seq) {
          this.catchingUp.request();
        }
      }
    });
  }

  update(change: ConversationState) {
    this.state.setState(change);
    this.saving.request();
  }

  private async catchUp() {
    await this.restored;
    const withDetails = this.needsDetails;
    this.needsDetails = false;
    try {
      const details = withDetails ? await this.subscribe() : {};
      const reply = await this.readChanges();
      // Nothing may be awaited from here on, or events could be overwritten.
      const transcript = withChanges(this.transcript, reply);
      const before = this.state.getState().conversation;
      this.update({...details, transcript, error: undefined});
      this.presence.keepPointers(before);
      if (this.heard > transcript.seq) {
        this.catchingUp.request();
      }
    } catch (error) {
      this.needsDetails ||= withDetails || isFinalRefusal(error);
      if (isFinalRefusal(error)) {
        this.update({conversation: undefined, transcript: undefined, error});
        return;
      }
      this.state.setState({error});
      if (this.watchers > 0) {
        throw error;
      }
    }
  }

  private async subscribe(): Promise<ConversationState> {
    const {api, realtime} = this.workspace;
    const conversation = await api.call(getConversation, {id: this.id});
    if (conversation.kind === 'room' && realtime.connected) {
      await realtime.request(subscribeToRooms, {});
    }
    const {readPosition, seq} = conversation;
    const {opened = {readPosition, seq}} = this.state.getState();
    return {conversation, opened: this.watchers > 0 ? opened : undefined};
  }

  private readChanges() {
    this.heard = 0;
    return this.workspace.api.call(getChanges, {
      conversationId: this.id,
      after: this.transcript?.seq ?? 0,
      edition: this.transcript?.edition ?? 'none',
    });
  }

  private async restore() {
    try {
      const saved = await this.workspace.cache.getItem(this.key);
      this.state.setState(JSON.parse(saved ?? '{}'));
    } catch {
      // The server can send it again.
    }
  }

  private async save() {
    const {cache} = this.workspace;
    const {conversation, transcript} = this.state.getState();
    await (transcript
      ? cache.setItem(
          this.key,
          JSON.stringify({conversation, transcript: latestPage(transcript)}),
        )
      : cache.removeItem(this.key));
  }
}

const storesOf = perWorkspace(() => new Map<string, ConversationStore>());

export function conversationOf(workspace: Workspace, id: string) {
  const stores = storesOf(workspace);
  const store = stores.get(id) ?? new ConversationStore(workspace, id);
  stores.set(id, store);
  return store;
}

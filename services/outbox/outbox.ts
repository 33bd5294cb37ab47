import {createStore} from 'zustand/vanilla';
import {isFinalRefusal} from '../api/errors';
import {RetryingTask} from '../retryingTask';
import {createSerial} from '../serial';
import {readMany} from '../store/readMany';
import type {Workspace} from '../workspace';
import type {OutboxItem, OutboxKind} from './item';

const PREFIX = 'outbox:';
const keyOf = ({id}: OutboxItem) => PREFIX + id;

interface Change {
  put?: OutboxItem;
  drop?: OutboxItem[];
}

/** What the diver has written and the server has not yet confirmed. */
export class Outbox {
  readonly state = createStore(() => ({items: [] as OutboxItem[]}));
  private readonly kinds = new Map<string, OutboxKind<unknown>>();
  private readonly lanes = new Map<string, RetryingTask>();
  private readonly inTurn = createSerial();
  private readonly resuming = new RetryingTask(() => this.resume());
  private loaded = false;
  private closed = false;

  constructor(private readonly workspace: Workspace) {
    workspace.onReconnect(this.resuming.request);
    workspace.realtime.onConnect(this.resuming.request);
    workspace.trackUnsent(async () => {
      await this.ready();
      return this.items.length;
    });
    workspace.onClose(() => {
      this.closed = true;
      [this.resuming, ...this.lanes.values()].forEach(task => task.stop());
    });
  }

  get items() {
    return this.state.getState().items;
  }

  /** The place after everything that is waiting. */
  get nextOrder() {
    return (this.items.at(-1)?.order ?? 0) + 1;
  }

  register(kind: OutboxKind<unknown>) {
    this.kinds.set(kind.name, kind);
    this.resuming.request();
  }

  ready() {
    return this.change(() => ({}));
  }

  /** Changes are made one at a time, on disk first. `put` replaces by id. */
  change(decide: () => Change) {
    return this.inTurn(async () => {
      await this.load();
      const {put, drop = []} = decide();
      if (put) {
        await this.workspace.storage.setItem(keyOf(put), JSON.stringify(put));
      }
      if (drop.length > 0) {
        await this.workspace.storage.removeMany(drop.map(keyOf));
      }
      if (put || drop.length > 0) {
        const kept = this.items.filter(
          item => item.id !== put?.id && !drop.includes(item),
        );
        this.show(put ? [...kept, put] : kept);
      }
      if (put && !put.refusal) {
        this.wake(put.lane);
      }
    });
  }

  private show(items: OutboxItem[]) {
    this.state.setState({items: items.sort((a, b) => a.order - b.order)});
  }

  private async load() {
    if (!this.loaded) {
      const {storage, records} = this.workspace;
      // The Logbook's rows are read first.
      await records.ready().catch(() => undefined);
      const keys = await storage.getAllKeys();
      const entries = await readMany(
        storage,
        keys.filter(key => key.startsWith(PREFIX)),
      );
      this.show(entries.map(([, json]) => JSON.parse(json)));
      this.loaded = true;
    }
  }

  private async resume() {
    await this.ready();
    new Set(this.items.map(({lane}) => lane)).forEach(lane => this.wake(lane));
  }

  private wake(lane: string) {
    if (!this.closed) {
      const task =
        this.lanes.get(lane) ?? new RetryingTask(() => this.drain(lane));
      this.lanes.set(lane, task);
      task.request();
    }
  }

  private async drain(lane: string) {
    while (!this.closed) {
      const item = this.items.find(
        each =>
          each.lane === lane && !each.refusal && this.kinds.has(each.kind),
      );
      if (!item) {
        return;
      }
      await this.deliver(item);
    }
  }

  private async deliver(item: OutboxItem) {
    let outcome: Change = {drop: [item]};
    try {
      await this.kinds.get(item.kind)?.send(this.workspace, item);
    } catch (error) {
      if (!isFinalRefusal(error)) {
        throw error;
      }
      outcome = {put: {...item, refusal: error.body}};
    }
    await this.change(() =>
      !this.closed && this.items.includes(item) ? outcome : {},
    );
  }
}

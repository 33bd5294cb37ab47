import {createStore} from 'zustand/vanilla';
import {MAX_KEYS_PER_READ, type KeyValueStore} from '../../models/platform';
import {Emitter} from '../emitter';
import {createSerial} from '../serial';
import {
  ATTACHMENT_PREFIX,
  HEADER_KEY,
  RECORD_PREFIX,
  openLayout,
  recordKey,
  type LocalRecord,
  type StoreHeader,
} from './layout';
import {readMany} from './readMany';

export interface StoreStatus {
  /** `failed` must never be shown as an empty logbook. */
  phase: 'loading' | 'ready' | 'failed';
  error?: unknown;
  /** Records waiting to be sent. */
  pending: number;
  /** Records that the server refused. */
  refused: number;
}

export interface Write {
  records?: LocalRecord[];
  /** Contents by `attachmentKey`. */
  attachments?: Record<string, string>;
  header?: Partial<StoreHeader>;
}

/** One account's records: all in memory, and only ever as they are on disk. */
export class RecordStore {
  readonly status = createStore<StoreStatus>(() => ({
    phase: 'loading',
    pending: 0,
    refused: 0,
  }));
  /** Tells of records that were loaded or written. */
  readonly changed = new Emitter<[records: LocalRecord[]]>();
  readonly byId = new Map<string, LocalRecord>();
  readonly pendingIds = new Set<string>();
  readonly refusedIds = new Set<string>();
  readonly attachmentKeys = new Set<string>();

  private header?: StoreHeader;
  private loading?: Promise<void>;
  private readonly inTurn = createSerial();

  constructor(readonly storage: KeyValueStore) {}

  /** Loads once; after a failure, calling it again retries. */
  ready() {
    this.loading ??= this.load().catch(error => {
      this.loading = undefined;
      this.status.setState({phase: 'failed', error});
      throw error;
    });
    return this.loading;
  }

  async readHeader() {
    await this.ready();
    return this.header!;
  }

  /** Runs `plan` when no other write is under way, and stores its result atomically. */
  write(plan: (header: StoreHeader) => Write) {
    return this.inTurn(async () => {
      const header = await this.readHeader();
      const {records = [], attachments = {}, header: update} = plan(header);
      const nextHeader = {...header, ...update};
      const entries = {...attachments};
      for (const record of records) {
        entries[recordKey(record.id)] = JSON.stringify(record);
      }
      if (update) {
        entries[HEADER_KEY] = JSON.stringify(nextHeader);
      }
      if (Object.keys(entries).length > 0) {
        await this.storage.setMany(entries);
        this.header = nextHeader;
        Object.keys(attachments).forEach(key => this.attachmentKeys.add(key));
        this.publish(records);
      }
    });
  }

  private async load() {
    this.status.setState({phase: 'loading', error: undefined});
    this.header = await openLayout(this.storage);
    const recordKeys: string[] = [];
    for (const key of await this.storage.getAllKeys()) {
      if (key.startsWith(RECORD_PREFIX)) {
        recordKeys.push(key);
      } else if (key.startsWith(ATTACHMENT_PREFIX)) {
        this.attachmentKeys.add(key);
      }
    }
    const records: LocalRecord[] = [];
    // Parsed between reads, so that the screen gets its turns.
    for (let from = 0; from < recordKeys.length; from += MAX_KEYS_PER_READ) {
      const keys = recordKeys.slice(from, from + MAX_KEYS_PER_READ);
      for (const [, value] of await readMany(this.storage, keys)) {
        records.push(JSON.parse(value));
      }
    }
    this.publish(records);
  }

  private publish(records: LocalRecord[]) {
    for (const record of records) {
      const {id, edits, refusal} = record;
      this.byId.set(id, record);
      this.pendingIds.delete(id);
      this.refusedIds.delete(id);
      if (edits.length > 0) {
        (refusal ? this.refusedIds : this.pendingIds).add(id);
      }
    }
    if (records.length > 0) {
      this.changed.emit(records);
    }
    this.status.setState({
      phase: 'ready',
      pending: this.pendingIds.size,
      refused: this.refusedIds.size,
    });
  }
}

import {createStore} from 'zustand/vanilla';
import type {Clock} from '../../models/time';
import type {Api} from '../api';
import {RetryingTask} from '../retryingTask';
import type {RecordStore} from '../store/recordStore';
import {Puller} from './pull';
import {Pusher} from './push';

export interface SyncStatus {
  running: boolean;
  /** False until a pull has finished since the app started. */
  caughtUp: boolean;
  /** Changes whenever the server is restored from a backup. */
  serverEra?: number;
  /** Why the last attempt failed; it is tried again by itself. */
  error?: unknown;
}

/** Keeps the record store and the server alike, for every type of record. */
export class Sync {
  readonly status = createStore<SyncStatus>(() => ({
    running: false,
    caughtUp: false,
  }));
  private readonly task = new RetryingTask(() => this.attempt());
  private readonly puller: Puller;
  private readonly pusher: Pusher;
  private mustPull = true;
  private announcedCursor = 0;

  constructor(
    private readonly store: RecordStore,
    api: Api,
    now: Clock,
  ) {
    this.puller = new Puller(store, api);
    this.pusher = new Pusher(store, api, now);
  }

  /** Pulls and pushes now; rejects if that fails. */
  run() {
    this.mustPull = true;
    return this.task.run();
  }

  /** As `run`, leaving a failure to the retry. */
  readonly request = () => void this.run().catch(() => undefined);

  /** Sends what is queued, unless a failed attempt is waiting out its backoff. */
  pushSoon() {
    if (!this.status.getState().error) {
      this.task.request();
    }
  }

  /** The server says that it has reached this cursor. */
  catchUpTo(cursor: number) {
    this.announcedCursor = cursor;
    this.task.request();
  }

  stop() {
    return this.task.stop();
  }

  private async attempt() {
    this.status.setState({running: true});
    try {
      const {cursor} = await this.store.readHeader();
      // Pulling comes first: it may tell of a restore, which changes the queue.
      if (this.mustPull || cursor < this.announcedCursor) {
        this.mustPull = false;
        const serverEra = await this.puller.pullAll();
        this.status.setState({caughtUp: true, serverEra});
      }
      if (await this.pusher.pushAll()) {
        this.request();
      }
      this.status.setState({running: false, error: undefined});
    } catch (error) {
      this.mustPull = true;
      this.status.setState({running: false, error});
      throw error;
    }
  }
}

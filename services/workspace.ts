import {createStore} from 'zustand/vanilla';
import {recordsChanged} from '../models/api/sync';
import type {
  FileStore,
  KeyValueStore,
  NetworkMonitor,
} from '../models/platform';
import {MINUTE, type Clock} from '../models/time';
import {createApi, type Credentials} from './api';
import {Emitter} from './emitter';
import {createQueries} from './queries';
import {Realtime} from './realtime';
import {RetryingTask} from './retryingTask';
import {Records} from './store';
import {Attachments} from './store/attachments';
import {Sync} from './sync';

export interface WorkspaceOptions {
  diverId: string;
  address: string;
  credentials: Credentials;
  /** What must not be lost: records, the outbox, drafts. */
  storage: KeyValueStore;
  /** What the server can send again. */
  cache: KeyValueStore;
  files: FileStore;
  network: NetworkMonitor;
  now: Clock;
}

export type Workspace = ReturnType<typeof createWorkspace>;

/** Everything that belongs to one signed-in diver on this device. */
export function createWorkspace(options: WorkspaceOptions) {
  const {diverId, address, credentials, storage, cache, network, now} = options;
  const connectivity = createStore(() => ({online: true}));
  const setOnline = (online: boolean) => {
    if (online !== connectivity.getState().online) {
      connectivity.setState({online});
    }
  };
  const api = createApi({address, credentials, onReached: setOnline});
  const realtime = new Realtime(address, credentials);
  const records = new Records(storage, now);
  const attachments = new Attachments(records, api);
  const sync = new Sync(records, api, now);
  const {queries, persistQuery, dropExpiredQueries} = createQueries(cache);
  const closing = new Emitter();
  const reconnected = new Emitter();
  const unsentCounters: (() => number | Promise<number>)[] = [];

  function keepInSync() {
    const stopped = new AbortController();
    const toPrefetch = new Set<string>();
    const prefetch = new RetryingTask(async () => {
      const ids = [...toPrefetch];
      await attachments.prefetch(ids, stopped.signal);
      ids.forEach(id => toPrefetch.delete(id));
    });
    records.changed.on(changed => {
      changed.forEach(({id}) => toPrefetch.add(id));
      if (changed.some(({id}) => records.pendingIds.has(id))) {
        sync.pushSoon();
      }
    });
    sync.status.subscribe(({running, error}) => {
      if (!running && !error) {
        prefetch.request();
      }
    });
    realtime.on(recordsChanged, ({cursor}) => sync.catchUpTo(cursor));
    reconnected.on(sync.request);
    closing.on(() => {
      stopped.abort();
      void prefetch.stop();
    });
    sync.request();
  }

  function stayConnected() {
    realtime.onConnect(() => {
      const wasOnline = connectivity.getState().online;
      setOnline(true);
      if (wasOnline) {
        reconnected.emit();
      }
    });
    realtime.socket.on('connect_error', () => {
      // A refusal leaves the socket inactive, and proves the server is there.
      setOnline(!realtime.socket.active);
    });
    connectivity.subscribe(({online}) => online && reconnected.emit());
    reconnected.on(
      () => void queries.invalidateQueries(undefined, {cancelRefetch: false}),
    );
    closing.on(
      network.watch(connected => {
        if (!connected) {
          setOnline(false);
        }
        // A socket from the network before is dead, and would take long to notice.
        if (!connected || !realtime.connected) {
          realtime.connect();
        }
      }),
    );
  }

  return {
    diverId,
    now,
    storage,
    cache,
    files: options.files,
    api,
    realtime,
    records,
    attachments,
    sync,
    queries,
    persistQuery,
    connectivity,
    /** The server answers again, or the socket is new: fetch what was missed. */
    onReconnect: reconnected.on,
    onClose: closing.on,
    /** Adds a queue to `countUnsent`, which sign-out asks about. */
    trackUnsent: (count: () => number | Promise<number>) =>
      void unsentCounters.push(count),

    async countUnsent() {
      await records.ready();
      const {pending, refused} = records.status.getState();
      const others = await Promise.all(unsentCounters.map(count => count()));
      return others.reduce((sum, count) => sum + count, pending + refused);
    },

    /** Loads the records and goes online. */
    start() {
      keepInSync();
      stayConnected();
      const tidying = setTimeout(
        () => dropExpiredQueries().catch(() => undefined),
        MINUTE,
      );
      closing.on(() => clearTimeout(tidying));
    },

    close() {
      closing.emit();
      realtime.disconnect();
      queries.clear();
      return sync.stop();
    },
  };
}

/** Gives each workspace one `create`d thing, made when first asked for. */
export function perWorkspace<Thing>(create: (workspace: Workspace) => Thing) {
  const things = new WeakMap<Workspace, Thing>();
  return (workspace: Workspace) => {
    if (!things.has(workspace)) {
      things.set(workspace, create(workspace));
    }
    return things.get(workspace) as Thing;
  };
}

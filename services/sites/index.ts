import {createStore} from 'zustand/vanilla';
import {getSiteChanges} from '../../models/api/sites';
import type {Site} from '../../models/site';
import {unpackSites} from '../../models/site/packed';
import {SiteIndex} from '../../models/site/siteIndex';
import {SECOND} from '../../models/time';
import {RetryingTask} from '../retryingTask';
import {createSerial} from '../serial';
import {perWorkspace, type Workspace} from '../workspace';
import {storedCatalogue} from './stored';

const AFTER_START_MS = 20 * SECOND;

export interface CatalogueState {
  /** Absent until `ready()` has read the device's copy. */
  index?: SiteIndex;
  /** False until the first download has ended. */
  complete: boolean;
  /** Why the last download failed. */
  error?: unknown;
}

const letScreenDraw = () => new Promise<void>(done => setTimeout(done, 0));

export const catalogueOf = perWorkspace(({api, cache, onClose}) => {
  const state = createStore<CatalogueState>(() => ({complete: false}));
  const stored = storedCatalogue(cache);
  const inTurn = createSerial();
  let closed = false;

  async function pullOnce() {
    const head = await stored.readHead();
    const reply = await api.call(getSiteChanges, head.cursor);
    const {cursor, afresh, more} = reply;
    const changes = unpackSites(reply.changes);
    const complete = !more || (head.complete && !afresh);
    const isNews =
      afresh ||
      complete !== head.complete ||
      cursor.version !== head.cursor.version;
    await inTurn(async () => {
      const {chunks} = await stored.readHead();
      if (isNews && !closed && chunks === head.chunks) {
        const next = {cursor, complete, chunks: afresh ? 0 : chunks};
        await stored.append(next, changes);
        const kept = state.getState().index;
        const index = kept && afresh ? new SiteIndex() : kept;
        index?.apply(changes);
        state.setState({index, complete, error: undefined});
      }
    });
    return more && !closed;
  }

  const download = new RetryingTask(async () => {
    try {
      while (await pullOnce()) {}
    } catch (error) {
      state.setState({error});
      throw error;
    }
  });
  onClose(() => {
    closed = true;
    void download.stop();
  });

  async function load() {
    const index = new SiteIndex();
    const {chunks, complete} = await stored.readHead();
    for (let number = 0; number < chunks; number++) {
      index.apply(await stored.readChunk(number));
      await letScreenDraw();
    }
    index.prepare();
    state.setState({index, complete});
  }

  /** A damaged copy is only a cache, so it is fetched again. */
  async function startAgain() {
    await stored.forget().catch(() => undefined);
    state.setState({index: new SiteIndex(), complete: false});
    download.request();
  }

  let loading: Promise<void> | undefined;
  return {
    /** Replaced on every change, although its index may be the same object. */
    state,
    /** Reads the device's copy into memory; needs no network. */
    ready: () => (loading ??= inTurn(() => load().catch(startAgain))),
    get: (id: string) => state.getState().index?.get(id),
    /** Fetches what changed, and retries by itself after a failure. */
    refresh: download.request,
    refreshed: () => download.run(),
    /** Shows a site that this diver added before the next download has it. */
    include(site: Site) {
      state.getState().index?.apply({sites: [site], removed: []});
      state.setState({});
      download.request();
    },
  };
});

/** Keeps a copy for the boat, starting once the Logbook has had its turn. */
export function keepCatalogue(workspace: Workspace) {
  const timer = setTimeout(() => {
    const {refresh} = catalogueOf(workspace);
    workspace.onReconnect(refresh);
    refresh();
  }, AFTER_START_MS);
  workspace.onClose(() => clearTimeout(timer));
}

import {createStore} from 'zustand/vanilla';
import type {Dive} from '../../models/dive';
import {searchTextOf} from '../../models/logbook/search';
import {perWorkspace} from '../workspace';
import {listOf, withChange, type DiveList} from './diveList';
import {readSnapshot, writeSnapshot, type Snapshot} from './snapshot';

/** Past this many changes at once, sorting again is quicker. */
const MAX_SINGLE_CHANGES = 40;
const SETTLE_MS = 300;
const INDEX_SLICE = 250;

export interface LogbookState extends DiveList {
  /** False while `dives` is empty only because they are still being read. */
  loaded: boolean;
  snapshot?: Snapshot;
}

/** The diver's dives in order, with totals, kept in step with the record store. */
export const logbookOf = perWorkspace(({records, cache, onClose}) => {
  const collection = records.of('dive');
  const logbook = createStore<LogbookState>(() => ({
    ...listOf([]),
    loaded: false,
  }));
  let listed = new Map<string, Dive>();
  let unindexed: Dive[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  const cancelTimer = () => timer && clearTimeout(timer);

  /** In slices, so that neither scrolling nor the first search waits for it. */
  function indexForSearch() {
    unindexed.splice(-INDEX_SLICE).forEach(searchTextOf);
    timer = unindexed.length > 0 ? setTimeout(indexForSearch, 0) : undefined;
  }

  function publish(list: DiveList) {
    logbook.setState({...list, loaded: true, snapshot: undefined});
    cancelTimer();
    timer = setTimeout(() => {
      // The snapshot only saves time: without it, the rows come a little later.
      writeSnapshot(cache, list).catch(() => undefined);
      indexForSearch();
    }, SETTLE_MS);
  }

  function rebuild() {
    const dives = collection.all();
    listed = new Map();
    dives.forEach(dive => listed.set(dive.id, dive));
    unindexed = dives.slice();
    publish(listOf(dives));
  }

  function apply(list: DiveList, id: string) {
    const before = listed.get(id);
    const after = collection.get(id);
    if (after) {
      listed.set(id, after);
    } else {
      listed.delete(id);
    }
    return before === after ? list : withChange(list, before, after);
  }

  function loadWhenReady() {
    if (
      records.status.getState().phase === 'ready' &&
      !logbook.getState().loaded
    ) {
      rebuild();
    }
  }

  const subscriptions = [
    records.status.subscribe(loadWhenReady),
    collection.subscribe(ids => {
      const {dives, totals, loaded} = logbook.getState();
      if (ids.length > MAX_SINGLE_CHANGES || !loaded) {
        rebuild();
      } else {
        publish(ids.reduce(apply, {dives, totals}));
      }
    }),
  ];
  onClose(() => {
    subscriptions.forEach(stop => stop());
    cancelTimer();
  });

  loadWhenReady();
  readSnapshot(cache).then(
    snapshot => logbook.getState().loaded || logbook.setState({snapshot}),
    () => undefined,
  );
  return logbook;
});

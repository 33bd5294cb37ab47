import {createStore} from 'zustand/vanilla';
import {regionAround, type Position, type Region} from '../../models/geo';
import {perWorkspace} from '../workspace';

const LAST_REGION = 'sites:region';
const WHOLE_WORLD = regionAround({lat: 15, lng: 10}, 170);

interface Whereabouts {
  /** The last fix. It is kept in memory only, and never sent. */
  here?: Position;
  /** Whether the map has yet to move to that fix. */
  isNewFix?: boolean;
  /** Where the map was last; absent until it has been read. */
  region?: Region;
}

export const whereaboutsOf = perWorkspace(({cache}) => {
  const state = createStore<Whereabouts>(() => ({}));
  void cache
    .getItem(LAST_REGION)
    .then(stored => JSON.parse(stored ?? 'null') as Region | null)
    .catch(() => null)
    .then(region => state.setState({region: region ?? WHOLE_WORLD}));
  return {
    state,
    setHere: (here: Position) => state.setState({here, isNewFix: true}),
    markFixShown: () => state.setState({isNewFix: false}),
    setRegion(region: Region) {
      state.setState({region});
      cache.setItem(LAST_REGION, JSON.stringify(region)).catch(() => undefined);
    },
  };
});

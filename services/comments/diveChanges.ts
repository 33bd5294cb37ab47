import {divesChanged} from '../../models/api/dives';
import type {Workspace} from '../workspace';

const names = (value: unknown, ids: Set<unknown>): boolean =>
  typeof value === 'object' && value !== null
    ? Object.values(value).some(each => names(each, ids))
    : ids.has(value);

/**
 * Reads again whatever names a changed dive, on screen or not, so that a
 * withdrawn one leaves every list, card and offline copy that this run has read.
 */
export function followDiveChanges({realtime, queries}: Workspace) {
  realtime.on(divesChanged, changed => {
    const ids = new Set(changed.ids);
    void queries.invalidateQueries({
      predicate: ({queryKey, state}) => names([queryKey, state.data], ids),
      refetchType: 'all',
    });
  });
}

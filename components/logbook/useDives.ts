import {useMemo} from 'react';
import {useStore} from 'zustand';
import {FACETS, divesInGroup, type Facet} from '../../models/logbook/facets';
import {searchDives} from '../../models/logbook/search';
import {logbookOf} from '../../services/logbook';
import {useFormat, useWorkspace} from '../generic';

/** The diver's dives, newest first, with their totals. */
export const useDives = () => useStore(logbookOf(useWorkspace()));

export interface DiveFilter {
  facet?: Facet;
  value?: string;
  search?: string;
}

export function useFilteredDives({facet, value = '', search = ''}: DiveFilter) {
  const {dives} = useDives();
  const {system} = useFormat();
  const group = useMemo(
    // The facet may come from a typed address.
    () =>
      facet && FACETS.includes(facet)
        ? divesInGroup(dives, facet, value, system)
        : dives,
    [dives, facet, value, system],
  );
  return useMemo(() => searchDives(group, search), [group, search]);
}

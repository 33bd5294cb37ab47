import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {searchDivers} from '../../models/api/people';
import {endpointQuery} from '../../services/queries';
import {useDebounced, useWorkspace} from '../generic';

/** Searches once typing pauses; empty text searches nothing. */
export function useDiverSearch(text: string) {
  const query = useDebounced(text.trim().slice(0, 100));
  return useQuery({
    ...endpointQuery(useWorkspace().api, searchDivers, {query}),
    enabled: query !== '',
    placeholderData: query ? keepPreviousData : undefined,
    persister: undefined,
  });
}

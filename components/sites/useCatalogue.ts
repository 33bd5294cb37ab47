import {useQuery} from '@tanstack/react-query';
import {useEffect, useMemo} from 'react';
import {useStore} from 'zustand';
import {getSite, searchSites} from '../../models/api/sites';
import type {Position} from '../../models/geo';
import {endpointQuery} from '../../services/queries';
import {catalogueOf} from '../../services/sites';
import {useDebounced, useWorkspace} from '../generic';

/** The device's catalogue, loaded and refreshed when first shown. */
export function useCatalogue() {
  const catalogue = catalogueOf(useWorkspace());
  useEffect(() => {
    void catalogue.ready();
    catalogue.refresh();
  }, [catalogue]);
  return useStore(catalogue.state);
}

/** Matches for what is typed, or else the sites nearest to `near`. */
export function useSiteSearch(typed: string, near?: Position, limit?: number) {
  const workspace = useWorkspace();
  const catalogue = useCatalogue();
  const query = typed.trim();
  const settled = useDebounced(query);
  useEffect(() => catalogueOf(workspace).refresh(), [workspace, settled]);

  const {lat, lng} = near ?? {};
  const onDevice = useMemo(() => {
    const from =
      lat === undefined || lng === undefined ? undefined : {lat, lng};
    return query
      ? catalogue.index?.search(query, from, limit)
      : from && catalogue.index?.nearest(from, limit);
  }, [catalogue, query, lat, lng, limit]);

  // The server answers while the first download is under way.
  const needsServer = !catalogue.complete && !!query && query === settled;
  const onServer = useQuery({
    ...endpointQuery(workspace.api, searchSites, {query: settled}),
    enabled: needsServer && !!catalogue.index,
    persister: undefined,
  });
  return (
    (needsServer && onServer.data?.sites.slice(0, limit)) || onDevice || []
  );
}

/** One site: from memory if the catalogue is loaded, which this never starts. */
export function useSite(id: string | undefined) {
  const workspace = useWorkspace();
  const catalogue = catalogueOf(workspace);
  const kept = useStore(catalogue.state, ({index}) => index?.get(id ?? ''));
  const query = useQuery({
    ...endpointQuery(workspace.api, getSite, {id: id ?? ''}),
    enabled: !!id && !kept,
  });
  const {isError} = query;
  useEffect(() => void (isError && catalogue.ready()), [catalogue, isError]);
  return kept ? {...query, data: kept, error: null} : query;
}

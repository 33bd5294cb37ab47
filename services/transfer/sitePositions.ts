import type {Dive} from '../../models/dive';
import {catalogueOf} from '../sites';
import type {Workspace} from '../workspace';

/** The catalogue's positions for the dives that have no mark of their own. */
export async function sitePositionsOf(workspace: Workspace, dives: Dive[]) {
  const ids = [
    ...new Set(
      dives.flatMap(({siteId, lat}) => (lat === undefined && siteId) || []),
    ),
  ];
  const catalogue = catalogueOf(workspace);
  if (ids.length) {
    await catalogue.ready();
  }
  if (!ids.every(catalogue.get) && workspace.connectivity.getState().online) {
    await catalogue.refreshed().catch(() => undefined);
  }
  const sites = ids.flatMap(id => catalogue.get(id) ?? []);
  return {
    sitePositions: new Map(sites.map(site => [site.id, site])),
    /** A site may also be absent because it was removed, which is no loss. */
    mayLackSome:
      sites.length < ids.length && !catalogue.state.getState().complete,
  };
}

import {v4 as uuid} from 'uuid';

// A list of ids is too long for a route, so the route carries a key to it.
let latest: {key: string; diveIds: readonly string[]} | undefined;

export const exportSelection = (diveIds: readonly string[]) =>
  (latest = {key: uuid(), diveIds}).key;

/** Undefined once the app has restarted. */
export const selectedDiveIds = (key?: string) =>
  latest?.key === key ? latest?.diveIds : undefined;

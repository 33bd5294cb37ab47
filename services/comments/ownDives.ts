import type {Workspace} from '../workspace';

/** A dive in the diver's logbook that the server has never stored. */
export function isAwaitingFirstSync(records: Workspace['records'], id: string) {
  const record = records.byId.get(id);
  return !!record && !record.deleted && record.version === 0;
}

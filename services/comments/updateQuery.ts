import type {QueryKey} from '@tanstack/query-core';
import type {Workspace} from '../workspace';

/** Changes a read that is in memory, and its offline copy with it. */
export function updateQuery<Data>(
  {queries, persistQuery}: Workspace,
  key: QueryKey,
  change: (data: Data) => Data,
) {
  const before = queries.getQueryData<Data>(key);
  const after = before && change(before);
  if (after !== before) {
    queries.setQueryData(key, after);
    persistQuery(key).catch(() => undefined);
  }
}

import {
  QueryCache,
  QueryClient,
  type Query,
  type QueryKey,
} from '@tanstack/query-core';
import {experimental_createQueryPersister} from '@tanstack/query-persist-client-core';
import type {z} from 'zod';
import type {Endpoint} from '../models/api/contract';
import type {KeyValueStore} from '../models/platform';
import {DAY, SECOND} from '../models/time';
import type {Api} from './api';
import {isFinalRefusal} from './api/errors';
import {readMany} from './store/readMany';

const PREFIX = 'query';
// Up to three bytes a character stays under what Android can read back.
const MAX_CACHED_LENGTH = 330_000;

/** Server reads, kept in `cache` so that they can be shown offline. */
export function createQueries(cache: KeyValueStore) {
  const persister = experimental_createQueryPersister({
    prefix: PREFIX,
    maxAge: 30 * DAY,
    refetchOnRestore: 'always',
    storage: {
      getItem: key => cache.getItem(key),
      removeItem: key => cache.removeItem(key),
      setItem: (key, value) =>
        value.length > MAX_CACHED_LENGTH
          ? undefined
          : cache.setItem(key, value),
      entries: async () => {
        const keys = (await cache.getAllKeys()).filter(key =>
          key.startsWith(PREFIX),
        );
        return readMany(cache, keys);
      },
    },
  });

  /** What the server now refuses to show must not linger on the device. */
  function forgetIfRefused(
    error: Error,
    query: Query<unknown, unknown, unknown>,
  ) {
    if (isFinalRefusal(error)) {
      query.setState({data: undefined});
      cache.removeItem(`${PREFIX}-${query.queryHash}`).catch(() => undefined);
    }
  }

  const queries = new QueryClient({
    queryCache: new QueryCache({onError: forgetIfRefused}),
    defaultOptions: {
      queries: {
        persister: persister.persisterFn,
        // A read fails at once offline; the workspace refetches on reconnecting.
        networkMode: 'always',
        retry: false,
        staleTime: 5 * SECOND,
      },
      mutations: {networkMode: 'always'},
    },
  });
  return {
    queries,
    /** Call after `setQueryData`, which the offline copy does not follow. */
    persistQuery: (key: QueryKey) => persister.persistQueryByKey(key, queries),
    dropExpiredQueries: persister.persisterGc,
  };
}

/** Without `input`, the key matches every read of the endpoint. */
export const endpointKey = <Input extends z.ZodType>(
  {path}: Endpoint<Input>,
  input?: Partial<z.input<Input>>,
) => (input ? [path, input] : [path]);

/** Options for `useQuery` or `fetchQuery` that read one endpoint. */
export const endpointQuery = <
  Input extends z.ZodType,
  Output extends z.ZodType,
>(
  api: Api,
  endpoint: Endpoint<Input, Output>,
  input: z.input<Input>,
) => ({
  queryKey: [endpoint.path, input],
  queryFn: () => api.call(endpoint, input),
});

/** Options for `useInfiniteQuery` over an endpoint made with `pageOf`. */
export const pagedQuery = <
  Input extends z.ZodType<unknown, {cursor?: string}>,
  Output extends z.ZodType<{next: string | null}>,
>(
  api: Api,
  endpoint: Endpoint<Input, Output>,
  input: z.input<Input>,
) => ({
  queryKey: [endpoint.path, input, 'pages'],
  queryFn: ({pageParam}: {pageParam: string | undefined}) =>
    api.call(endpoint, {...input, cursor: pageParam}),
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: z.output<Output>) => page.next ?? undefined,
});

import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {Refusal} from '../../models/api/refusal';
import {Unreachable} from '../../services/api/errors';
import {ErrorState, LoadingState, OfflineState} from './States';

type Query<Data> = Pick<UseQueryResult<Data, unknown>, 'data' | 'error'> & {
  refetch(): unknown;
};

/** What was cached must not outlive the right to see it. */
const isWithdrawn = (error: unknown) =>
  error instanceof Refusal && [403, 404].includes(error.body.status);

interface Props<Data> {
  query: Query<Data>;
  children(data: Data): ReactNode;
}

/** Shows a query's data, even when stale, or else why there is none. */
export function QueryView<Data>({query, children}: Props<Data>) {
  if (isWithdrawn(query.error)) {
    return <ErrorState error={query.error} />;
  }
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.error instanceof Unreachable && query.error.reason === 'offline') {
    return <OfflineState />;
  }
  return query.error ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <LoadingState />
  );
}

import {useQuery} from '@tanstack/react-query';
import type {z} from 'zod';
import type {Endpoint} from '../../models/api/contract';
import {getPage} from '../../models/api/pages';
import {endpointQuery} from '../../services/queries';
import {useWorkspace} from '../generic';

export const usePage = (id: string) =>
  useQuery(endpointQuery(useWorkspace().api, getPage, {id}));

/** Calls an endpoint, then refetches: roles and follows reach the feed and the inbox too. */
export function usePageChange() {
  const {api, queries} = useWorkspace();
  return async <Input extends z.ZodType, Output extends z.ZodType>(
    endpoint: Endpoint<Input, Output>,
    input: z.input<Input>,
  ) => {
    const output = await api.call(endpoint, input);
    void queries.invalidateQueries();
    return output;
  };
}

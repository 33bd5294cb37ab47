import {useQuery} from '@tanstack/react-query';
import type {Dive} from '../../models/dive';
import {unpackSamples} from '../../models/dive/profile';
import {useWorkspace} from '../generic';

/** One of the diver's own profiles: from the device, or else fetched once. */
export function useSamples({id, profile}: Dive) {
  const {attachments} = useWorkspace();
  return useQuery({
    queryKey: ['samples', id, profile?.id],
    queryFn: async () =>
      unpackSamples((await attachments.read(id)) ?? '[[],[],[]]'),
    enabled: profile !== undefined,
    // The record store already keeps it.
    persister: undefined,
    staleTime: Infinity,
    gcTime: 60_000,
  });
}

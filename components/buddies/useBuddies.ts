import {useQuery} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import type {z} from 'zod';
import {listBuddies} from '../../models/api/buddies';
import type {Endpoint} from '../../models/api/contract';
import type {Buddies} from '../../models/diveForm/buddies';
import {SECOND} from '../../models/time';
import {buddiesIn, buddyListQuery} from '../../services/buddies/list';
import {refetch} from '../../services/people';
import {useWorkspace} from '../generic';

export const useBuddyList = () => useQuery(buddyListQuery(useWorkspace()));

/** Calls an endpoint that changes the list, and resolves once the list shows it. */
export function useBuddyChange() {
  const workspace = useWorkspace();
  return async <Input extends z.ZodType>(
    endpoint: Endpoint<Input>,
    input: z.input<Input>,
  ) => {
    await workspace.api.call(endpoint, input);
    await refetch(workspace, listBuddies);
  };
}

/** Undefined while the list loads, but a poor connection costs a second at most. */
export function useDefaultBuddies(): Buddies | undefined {
  const {data, isPending} = useBuddyList();
  const [hasWaited, setHasWaited] = useState(!isPending);
  useEffect(() => {
    const timer = setTimeout(() => setHasWaited(true), SECOND);
    return () => clearTimeout(timer);
  }, []);
  const divers = buddiesIn(
    data && {links: data.links.filter(link => link.isDefault)},
  );
  return isPending && !hasWaited
    ? undefined
    : {
        buddyProfileIds: divers.map(({id}) => id),
        buddyNames: divers.map(({displayName}) => displayName),
      };
}

import {useQuery} from '@tanstack/react-query';
import {useSyncExternalStore} from 'react';
import {getOffer, listOffers} from '../../models/api/shares';
import {endpointQuery} from '../../services/queries';
import {useWorkspace} from '../generic';

export const useOffer = (id: string) =>
  useQuery(endpointQuery(useWorkspace().api, getOffer, {id}));

/** Without those that were saved on this device but have not synced yet. */
export function useOffers() {
  const {api, records} = useWorkspace();
  const dives = records.of('dive');
  const offers =
    useQuery(endpointQuery(api, listOffers, {})).data?.offers ?? [];
  const waiting = () => offers.filter(({copyId}) => !dives.get(copyId));
  useSyncExternalStore(dives.subscribe, () => waiting().length);
  return waiting();
}

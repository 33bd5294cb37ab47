import {createContext, useContext, useSyncExternalStore} from 'react';
import {useStore} from 'zustand';
import type {Account, Diver} from '../../models/account';
import type {RecordTypeName} from '../../models/sync/recordTypes';
import type {Workspace} from '../../services/workspace';

export const SignedInContext = createContext<
  {workspace: Workspace; account: Account} | undefined
>(undefined);

function useSignedIn() {
  const signedIn = useContext(SignedInContext);
  if (!signedIn) {
    throw new Error('This screen needs a signed-in diver.');
  }
  return signedIn;
}

export const useWorkspace = () => useSignedIn().workspace;

/** A workspace opens only once the account has its profile. */
export const useAccount = () =>
  useSignedIn().account as Account & {profile: Diver};

export const useOnline = () =>
  useStore(useWorkspace().connectivity, state => state.online);

/** Every record of a type, in no order. Empty until they load: see `RecordsGate`. */
export function useRecords<Name extends RecordTypeName>(type: Name) {
  const {subscribe, all} = useWorkspace().records.of(type);
  return useSyncExternalStore(subscribe, all);
}

export function useRecord<Name extends RecordTypeName>(
  type: Name,
  id: string | undefined,
) {
  const collection = useWorkspace().records.of(type);
  return useSyncExternalStore(collection.subscribe, () =>
    id === undefined ? undefined : collection.get(id),
  );
}

export function useSyncState(type: RecordTypeName, id: string) {
  const collection = useWorkspace().records.of(type);
  return useSyncExternalStore(collection.subscribe, () =>
    collection.syncState(id),
  );
}

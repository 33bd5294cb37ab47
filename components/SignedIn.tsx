import {QueryClientProvider} from '@tanstack/react-query';
import {useMemo, type ReactNode} from 'react';
import type {Account} from '../models/account';
import type {Workspace} from '../services/workspace';
import {SignedInContext} from './generic/workspace';

interface Props {
  workspace: Workspace;
  account: Account;
  children: ReactNode;
}

/** Gives the screens below it the diver's workspace. */
export function SignedIn({workspace, account, children}: Props) {
  const value = useMemo(() => ({workspace, account}), [workspace, account]);
  return (
    <SignedInContext value={value}>
      <QueryClientProvider client={workspace.queries}>
        {children}
      </QueryClientProvider>
    </SignedInContext>
  );
}

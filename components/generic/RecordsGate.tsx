import type {ReactNode} from 'react';
import {useStore} from 'zustand';
import {attempt} from './overlays';
import {Screen} from './Screen';
import {ErrorState, LoadingState} from './States';
import {useWorkspace} from './workspace';

interface Props {
  children?: ReactNode;
  /** For a gate around a whole screen: the title to show meanwhile. */
  title?: string;
}

/** Holds back its children until the records are read, so a failure never looks empty. */
export function RecordsGate({children, title}: Props) {
  const {records} = useWorkspace();
  const phase = useStore(records.status, status => status.phase);
  if (phase === 'ready') {
    return children;
  }
  const waiting =
    phase === 'loading' ? (
      <LoadingState />
    ) : (
      <ErrorState
        error={records.status.getState().error}
        onRetry={() => attempt(() => records.ready())}
      />
    );
  return title === undefined ? (
    waiting
  ) : (
    <Screen title={title}>{waiting}</Screen>
  );
}

import {useEffect, useRef, useState} from 'react';
import {createOutgoingFile} from '../../platform/files';
import {
  exportDives,
  type ExportResult,
  type ExportStep,
} from '../../services/transfer/exporter';
import {attempt, useAccount, useWorkspace} from '../generic';

type ExportState =
  | {phase: 'idle'; error?: unknown}
  | {phase: 'working'; step: ExportStep; progress: number}
  | {phase: 'ready'; result: ExportResult};

/** Runs an export while the screen is open, and hands the file over at once. */
export function useExport(diveIds?: readonly string[]) {
  const workspace = useWorkspace();
  const ownerName = useAccount().profile?.displayName;
  const [state, setState] = useState<ExportState>({phase: 'idle'});
  const running = useRef<AbortController>(undefined);
  useEffect(() => () => running.current?.abort(), []);

  async function start(withoutMissingProfiles = false) {
    running.current?.abort();
    const {signal} = (running.current = new AbortController());
    const show = (next: ExportState) => signal.aborted || setState(next);
    try {
      const result = await exportDives(workspace, {
        diveIds,
        ownerName,
        withoutMissingProfiles,
        signal,
        createFile: createOutgoingFile,
        onProgress: (step, progress) =>
          show({phase: 'working', step, progress}),
      });
      show({phase: 'ready', result});
      void attempt(result.file.share);
    } catch (error) {
      show({phase: 'idle', error});
    }
  }

  function cancel() {
    running.current?.abort();
    setState({phase: 'idle'});
  }

  return {state, start, cancel};
}

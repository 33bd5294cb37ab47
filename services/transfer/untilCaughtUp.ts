import type {Workspace} from '../workspace';

/**
 * Waits for the dives of other devices while they can still be expected, and
 * tells whether this device is up to date. Offline it does not wait.
 */
export async function untilCaughtUp(
  {records, sync, connectivity}: Workspace,
  signal?: AbortSignal,
) {
  await records.ready();
  await new Promise<void>(resolve => {
    const check = () => {
      const {caughtUp, error} = sync.status.getState();
      const {online} = connectivity.getState();
      if (caughtUp || error || !online || signal?.aborted) {
        stops.forEach(stop => stop());
        resolve();
      }
    };
    const stops = [
      sync.status.subscribe(check),
      connectivity.subscribe(check),
      () => signal?.removeEventListener('abort', check),
    ];
    signal?.addEventListener('abort', check);
    check();
  });
  return sync.status.getState().caughtUp && connectivity.getState().online;
}

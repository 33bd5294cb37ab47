import type {Workspace} from '../workspace';

const ERA_KEY = 'serverEra';

/** A cache filled before the server was restored holds things it no longer has. */
export function watchForRestore(
  {sync, cache}: Workspace,
  onRestored: () => Promise<void>,
) {
  async function compare(era: string) {
    const cachedEra = await cache.getItem(ERA_KEY);
    if (cachedEra === null) {
      await cache.setItem(ERA_KEY, era);
    } else if (cachedEra !== era) {
      await onRestored();
    }
  }
  sync.status.subscribe(({serverEra}, before) => {
    if (serverEra !== before.serverEra) {
      // If this fails, the next start compares again.
      compare(String(serverEra)).catch(() => undefined);
    }
  });
}

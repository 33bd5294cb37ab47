import type {SiteCursor} from '../../models/api/sites';
import type {KeyValueStore} from '../../models/platform';
import {
  packSites,
  unpackSites,
  type SiteChanges,
} from '../../models/site/packed';

const HEAD = 'sites:head';
const chunkKey = (number: number) => `sites:${number}`;
/** With the longest names and descriptions, still under 1 MB. */
const CHUNK_ROWS = 400;

export interface Head {
  cursor: SiteCursor;
  /** The last of them may have room for more. */
  chunks: number;
  /** Whether a download has once reached the end. */
  complete: boolean;
}
const EMPTY: Head = {cursor: {version: 0}, chunks: 0, complete: false};

/** The catalogue on the device: its changes in order, cut into chunks. */
export function storedCatalogue(cache: KeyValueStore) {
  async function readChunk(number: number) {
    const text = await cache.getItem(chunkKey(number));
    return unpackSites(JSON.parse(text ?? ''));
  }

  return {
    readChunk,

    async readHead(): Promise<Head> {
      return JSON.parse((await cache.getItem(HEAD)) ?? 'null') ?? EMPTY;
    },

    forget: () => cache.removeItem(HEAD),

    /** One atomic write, so the cursor never runs ahead of the rows. */
    async append(head: Head, changes: SiteChanges) {
      const entries: Record<string, string> = {};
      let {chunks} = head;
      const last = chunks > 0 ? await readChunk(--chunks) : undefined;
      const sites = [...(last?.sites ?? []), ...changes.sites];
      const removed = [...(last?.removed ?? []), ...changes.removed];
      do {
        const rows = sites.splice(0, CHUNK_ROWS);
        // Removals follow every row that they may concern.
        entries[chunkKey(chunks++)] = JSON.stringify(
          packSites({sites: rows, removed: sites.length > 0 ? [] : removed}),
        );
      } while (sites.length > 0);
      await cache.setMany({
        ...entries,
        [HEAD]: JSON.stringify({...head, chunks}),
      });
    },
  };
}

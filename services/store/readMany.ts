import {MAX_KEYS_PER_READ, type KeyValueStore} from '../../models/platform';

/** The entries of those keys that hold a value, however many are asked for. */
export async function readMany(storage: KeyValueStore, keys: string[]) {
  const entries: [key: string, value: string][] = [];
  for (let from = 0; from < keys.length; from += MAX_KEYS_PER_READ) {
    const values = await storage.getMany(
      keys.slice(from, from + MAX_KEYS_PER_READ),
    );
    for (const [key, value] of Object.entries(values)) {
      if (value !== null) {
        entries.push([key, value]);
      }
    }
  }
  return entries;
}

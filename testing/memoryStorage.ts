import {MAX_KEYS_PER_READ, type KeyValueStore} from '../models/platform';

const MAX_VALUE_BYTES = 1024 * 1024;

/** AsyncStorage in memory, as strict as it is on Android. */
export function memoryStorage(
  values = new Map<string, string>(),
): KeyValueStore {
  const setMany = async (entries: Record<string, string>) => {
    for (const [key, value] of Object.entries(entries)) {
      if (
        value.length > MAX_VALUE_BYTES / 3 &&
        Buffer.byteLength(value) > MAX_VALUE_BYTES
      ) {
        throw new Error(`${key} is too large for Android to read back`);
      }
    }
    Object.entries(entries).forEach(([key, value]) => values.set(key, value));
  };
  return {
    setMany,
    setItem: (key, value) => setMany({[key]: value}),
    getItem: async key => values.get(key) ?? null,
    async getMany(keys) {
      if (keys.length > MAX_KEYS_PER_READ) {
        throw new Error(`Android cannot read ${keys.length} keys at once`);
      }
      return Object.fromEntries(
        keys.map(key => [key, values.get(key) ?? null]),
      );
    },
    removeItem: async key => void values.delete(key),
    removeMany: async keys => keys.forEach(key => values.delete(key)),
    getAllKeys: async () => [...values.keys()],
    clear: async () => values.clear(),
  };
}

/** `openStorage` for one device: the same name gives the same store. */
export function memoryDisk() {
  const stores = new Map<string, KeyValueStore>();
  return (name: string) => {
    stores.set(name, stores.get(name) ?? memoryStorage());
    return stores.get(name)!;
  };
}

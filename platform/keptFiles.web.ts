import {clear, createStore, del, get, set} from 'idb-keyval';
import type {FileStore} from '../models/platform';

export function openFiles(name: string): FileStore {
  const store = createStore(name, 'files');
  const addresses = new Map<string, string>();
  const read = async (file: string) =>
    (await get<Blob>(file, store)) ?? new Blob();
  return {
    async copyIn(file, uri) {
      await set(file, await (await fetch(uri)).blob(), store);
    },
    async uriOf(file) {
      if (!addresses.has(file)) {
        addresses.set(file, URL.createObjectURL(await read(file)));
      }
      return addresses.get(file)!;
    },
    formPart: read,
    remove(file) {
      URL.revokeObjectURL(addresses.get(file) ?? '');
      addresses.delete(file);
      return del(file, store);
    },
    clear: () => clear(store),
  };
}

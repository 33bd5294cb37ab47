import {readFile} from 'node:fs/promises';
import type {FileStore} from '../models/platform';

const byOwner = new WeakMap<object, Map<string, Buffer>>();

/** Kept files in memory, the same ones for the same `owner`. A uri is a path. */
export function memoryFiles(owner: object): FileStore {
  const files = byOwner.get(owner) ?? new Map<string, Buffer>();
  byOwner.set(owner, files);
  return {
    copyIn: async (name, uri) => void files.set(name, await readFile(uri)),
    uriOf: async name => `memory:${name}`,
    formPart: async name => new Blob([files.get(name) ?? '']),
    remove: async name => void files.delete(name),
    clear: async () => files.clear(),
  };
}

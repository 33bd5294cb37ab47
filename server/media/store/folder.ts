import {randomUUID} from 'node:crypto';
import {createWriteStream} from 'node:fs';
import {mkdir, open, readdir, rename, rm, stat} from 'node:fs/promises';
import {dirname, join, sep} from 'node:path';
import {pipeline} from 'node:stream/promises';
import type {MediaStore} from '.';

const UNFINISHED = '.part';

function undefinedIfMissing(error: NodeJS.ErrnoException) {
  if (error.code !== 'ENOENT') {
    throw error;
  }
  return undefined;
}

export function folderStore(folder: string): MediaStore {
  function pathOf(key: string) {
    const path = join(folder, key);
    if (!path.startsWith(join(folder, sep))) {
      throw new Error(`The media key ${key} leads out of the media folder.`);
    }
    return path;
  }

  async function* listUnder(prefix: string): ReturnType<MediaStore['list']> {
    const names = await readdir(join(folder, prefix)).catch(undefinedIfMissing);
    for (const name of names ?? []) {
      const key = prefix + name;
      const found = await stat(pathOf(key)).catch(undefinedIfMissing);
      if (found?.isDirectory()) {
        yield* listUnder(`${key}/`);
      } else if (found && !key.endsWith(UNFINISHED)) {
        yield {key, bytes: found.size};
      }
    }
  }

  return {
    async put(key, content) {
      const path = pathOf(key);
      const unfinished = `${path}.${randomUUID()}${UNFINISHED}`;
      await mkdir(dirname(path), {recursive: true, mode: 0o700});
      try {
        await pipeline(content, createWriteStream(unfinished, {flush: true}));
        await rename(unfinished, path);
      } finally {
        await rm(unfinished, {force: true});
      }
    },
    async read(key, range) {
      const file = await open(pathOf(key)).catch(undefinedIfMissing);
      return file?.createReadStream(range);
    },
    delete: key => rm(pathOf(key), {force: true}),
    list: () => listUnder(''),
  };
}

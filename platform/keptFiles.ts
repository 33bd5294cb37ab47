import {
  DocumentDirectoryPath,
  copyFile,
  exists,
  mkdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import type {FileStore} from '../models/platform';

async function removeIfThere(path: string) {
  if (await exists(path)) {
    await unlink(path);
  }
}

/** Outside the cache, which the system may empty. Paths change with an update. */
export function openFiles(name: string): FileStore {
  const folder = `${DocumentDirectoryPath}/${name}`;
  const uriOf = (file: string) => `file://${folder}/${file}`;
  return {
    async copyIn(file, uri) {
      await mkdir(folder, {NSURLIsExcludedFromBackupKey: true});
      await copyFile(uri, `${folder}/${file}`);
    },
    uriOf: async file => uriOf(file),
    // React Native's FormData streams a file that is described like this.
    formPart: async file =>
      ({
        uri: uriOf(file),
        name: file,
        type: 'application/octet-stream',
      }) as unknown as Blob,
    remove: file => removeIfThere(`${folder}/${file}`),
    clear: () => removeIfThere(folder),
  };
}

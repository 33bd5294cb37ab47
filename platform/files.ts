import {
  CachesDirectoryPath,
  appendFile,
  mkdir,
  read,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import {utf8fromString} from '@exodus/bytes/utf8.js';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import Share from 'react-native-share';
import type {OutgoingFile, PickedFiles, ReadableFile} from '../models/files';

export const SHARES_BY_DOWNLOAD: boolean = false;

// Android lets other apps read only from the cache.
const OUTGOING_FOLDER = `${CachesDirectoryPath}/outgoing`;

const removeIfThere = (path: string) => unlink(path).catch(() => undefined);

/** A copy that failed becomes a file that fails when read, with the cause. */
async function localCopy({uri, name}: DocumentPickerResponse, paths: string[]) {
  const shownName = name ?? uri.slice(uri.lastIndexOf('/') + 1);
  try {
    // A plain name of our own, so that the path needs no unescaping.
    const [copy] = await keepLocalCopy({
      files: [{uri, fileName: `logbook-${paths.length}`}],
      destination: 'cachesDirectory',
    });
    if (copy.status !== 'success') {
      throw new Error(copy.copyError);
    }
    const path = copy.localUri;
    paths.push(path);
    return {
      name: shownName,
      size: (await stat(path)).size,
      read: async (offset, length) =>
        fromBase64(await read(path, length, offset, 'base64')),
    } satisfies ReadableFile;
  } catch (error) {
    return {name: shownName, size: 1, read: () => Promise.reject(error)};
  }
}

/** Any type may be picked, since logbooks are recognised by their content. */
export async function pickFiles(): Promise<PickedFiles | undefined> {
  let picked;
  try {
    picked = await pick({allowMultiSelection: true, type: [types.allFiles]});
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return undefined;
    }
    throw error;
  }
  const paths: string[] = [];
  const files: ReadableFile[] = [];
  for (const document of picked) {
    files.push(await localCopy(document, paths));
  }
  return {
    files,
    release: async () => void (await Promise.all(paths.map(removeIfThere))),
  };
}

/** The last file stays until the next, as another app may still be reading it. */
export async function createOutgoingFile(name: string): Promise<OutgoingFile> {
  const path = `${OUTGOING_FOLDER}/${name}`;
  await removeIfThere(OUTGOING_FOLDER);
  await mkdir(OUTGOING_FOLDER);
  await writeFile(path, '');
  let size = 0;
  return {
    name,
    async append(text) {
      const bytes = utf8fromString(text);
      await appendFile(path, toBase64(bytes), 'base64');
      size += bytes.length;
    },
    async finish() {
      if ((await stat(path)).size !== size) {
        throw new Error('The file is shorter than what was written to it.');
      }
      return size;
    },
    async share() {
      await Share.open({
        url: `file://${path}`,
        type: 'application/xml',
        failOnCancel: false,
      });
    },
    discard: () => removeIfThere(path),
  };
}

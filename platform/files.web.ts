import type {OutgoingFile, PickedFiles, ReadableFile} from '../models/files';
import {MINUTE} from '../models/time';
import {chooseFiles} from './chooseFiles.web';

export const SHARES_BY_DOWNLOAD: boolean = true;

/** Each read of a file costs a round trip to the browser's process. */
const READ_AHEAD_BYTES = 2_000_000;

function readable(file: File): ReadableFile {
  let start = 0;
  let held = new Uint8Array();
  return {
    name: file.name,
    size: file.size,
    async read(offset, length) {
      if (offset < start || offset >= start + held.length) {
        const slice = file.slice(offset, offset + READ_AHEAD_BYTES);
        held = new Uint8Array(await slice.arrayBuffer());
        start = offset;
      }
      return held.subarray(offset - start, offset - start + length);
    },
  };
}

export async function pickFiles(): Promise<PickedFiles | undefined> {
  const files = (await chooseFiles({multiple: true})).map(readable);
  return files.length ? {files, release: async () => {}} : undefined;
}

export async function createOutgoingFile(name: string): Promise<OutgoingFile> {
  // As blobs, the pieces leave the page's memory and can spill to disk.
  const pieces: Blob[] = [];
  const whole = () => new Blob(pieces, {type: 'application/octet-stream'});
  return {
    name,
    append: async text => void pieces.push(new Blob([text])),
    async finish() {
      // A blob that the browser had no room for fails only when read.
      const blob = whole();
      await blob.slice(-1).arrayBuffer();
      return blob.size;
    },
    async share() {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(whole());
      link.download = name;
      link.click();
      setTimeout(() => URL.revokeObjectURL(link.href), MINUTE);
    },
    discard: async () => void pieces.splice(0),
  };
}

import type {ReadableFile} from '../models/files';
import {openDocument} from './document';
import {Collector} from './draft';
import {UnreadableFile} from './failure';
import {LIMITS} from './limits';
import {emptyLogbook, type Logbook, type Pause} from './logbook';
import {joinBytes} from './xml/decode';
import {isZip, readZip} from './zip';

/** Small enough that one chunk never holds a phone's screen for long. */
const CHUNK_BYTES = 32_768;

export interface ReadOptions {
  now: number;
  chunkBytes?: number;
  pause?: Pause;
  /** The share of all the files' bytes that has been read, from 0 to 1. */
  onProgress?(fraction: number): void;
}

export interface FailedFile {
  name: string;
  failure: UnreadableFile;
}

async function readChunk(file: ReadableFile, at: number, length: number) {
  let chunk: Uint8Array;
  try {
    chunk = await file.read(at, Math.min(length, file.size - at));
  } catch (error) {
    throw new UnreadableFile('unopenable', (error as Error).message);
  }
  if (!chunk.length) {
    throw new UnreadableFile('truncated');
  }
  return chunk;
}

async function readLogbook(
  file: ReadableFile,
  {now, chunkBytes = CHUNK_BYTES, pause}: ReadOptions,
  onProgress: (bytesRead: number) => void,
) {
  if (file.size === 0) {
    throw new UnreadableFile('empty');
  }
  const collector = new Collector(emptyLogbook(file.name), now);
  const advance = (bytesRead: number) => {
    onProgress(bytesRead);
    return pause?.();
  };
  const zipped = isZip(await readChunk(file, 0, 2));
  if (file.size > (zipped ? LIMITS.zipBytes : LIMITS.fileBytes)) {
    throw new UnreadableFile(zipped ? 'zipTooLarge' : 'tooLarge');
  }
  const zipChunks: Uint8Array[] = [];
  const document = openDocument(collector);
  for (let at = 0; at < file.size;) {
    const chunk = await readChunk(file, at, chunkBytes);
    at += chunk.length;
    if (zipped) {
      zipChunks.push(chunk);
    } else {
      document.push(chunk);
    }
    await advance(zipped ? 0 : at);
  }
  await (zipped
    ? readZip(joinBytes(zipChunks.splice(0)), collector, advance, pause)
    : document.finish(pause));
  return collector.logbook;
}

/** Reads each file whole or not at all; an unreadable one stops no other. */
export async function readLogbooks(
  files: ReadableFile[],
  options: ReadOptions,
) {
  const logbooks: Logbook[] = [];
  const failed: FailedFile[] = [];
  const totalBytes = files.reduce((sum, file) => sum + file.size, 0);
  let doneBytes = 0;
  const report = (bytesRead: number) =>
    options.onProgress?.((doneBytes + bytesRead) / totalBytes);
  for (const file of files) {
    try {
      logbooks.push(await readLogbook(file, options, report));
    } catch (error) {
      if (!(error instanceof UnreadableFile)) {
        throw error;
      }
      failed.push({name: file.name, failure: error});
    }
    doneBytes += file.size;
  }
  return {logbooks, failed};
}

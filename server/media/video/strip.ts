import {open, type FileHandle} from 'node:fs/promises';
import {
  LONGEST_HEADER,
  MAX_BOXES,
  childrenOf,
  notAVideo,
  readBox,
  type Box,
} from './boxes';
import {
  blankUnneeded,
  isPictureOrSound,
  sampleSpans,
  tracksOf,
  type Span,
} from './tracks';

const MAX_INDEX_BYTES = 16 * 2 ** 20;
const MAX_SPANS = 100_000;
const ZEROS = Buffer.alloc(2 ** 16);
const FRAGMENT_BOXES = ['moof', 'mdat', 'sidx', 'mfra'];

async function readAt(file: FileHandle, start: number, length: number) {
  const {buffer} = await file.read(Buffer.alloc(length), 0, length, start);
  return buffer;
}

/** Stops at what is no box: some cameras append their telemetry raw. */
async function topBoxes(file: FileHandle) {
  const {size} = await file.stat();
  const boxes: Box[] = [];
  for (let at = 0; boxes.length <= MAX_BOXES; at = boxes.at(-1)!.end) {
    const box = readBox(await readAt(file, at, LONGEST_HEADER), at, size);
    if (!box) {
      return boxes;
    }
    boxes.push(box);
  }
  throw notAVideo();
}

async function zeroAllBut(file: FileHandle, kept: Span[], length: number) {
  let at = 0;
  const inOrder = kept.sort(([a], [b]) => a - b);
  for (const [start, end] of [...inOrder, [length, length] as Span]) {
    while (at < start) {
      const count = Math.min(ZEROS.length, start - at);
      at += (await file.write(ZEROS, 0, count, at)).bytesWritten;
    }
    at = Math.max(at, end);
  }
}

async function strip(file: FileHandle) {
  const boxes = await topBoxes(file);
  const index = boxes.find(({type}) => type === 'moov');
  if (!index || index.end - index.start > MAX_INDEX_BYTES) {
    throw notAVideo();
  }
  const bytes = await readAt(file, index.start, index.end - index.start);
  const movie = readBox(bytes, 0, bytes.length)!;
  const tracks = tracksOf(bytes, movie);
  const played = tracks.filter(track => isPictureOrSound(bytes, track));
  const samples = played.flatMap(track => sampleSpans(bytes, track));
  const length = boxes.at(-1)!.end;
  // Fragments are kept whole, so they must hold nothing but picture and sound.
  const isFragmented = childrenOf(bytes, movie).some(b => b.type === 'mvex');
  if (
    (isFragmented && played.length < tracks.length) ||
    samples.length > MAX_SPANS ||
    !samples.every(([, end]) => end <= length)
  ) {
    throw notAVideo();
  }

  blankUnneeded(bytes, movie);
  await file.write(bytes, 0, bytes.length, index.start);
  const isKeptWhole = (box: Box) =>
    box === index ||
    box.type === 'ftyp' ||
    (isFragmented && FRAGMENT_BOXES.includes(box.type));
  for (const box of boxes) {
    if (!isKeptWhole(box) && box.type !== 'mdat') {
      await file.write('free', box.start + 4, 'latin1');
    }
  }
  const structure = boxes.map((box): Span => [
    box.start,
    isKeptWhole(box) ? box.end : box.content,
  ]);
  await zeroAllBut(file, [...structure, ...samples], length);
  await file.truncate(length);
}

/**
 * Overwrites, in place, everything in an MP4 or MOV file but its picture and
 * sound: tags, XMP, makers' boxes and the samples of timed GPS tracks.
 */
export async function stripVideo(path: string) {
  const file = await open(path, 'r+');
  try {
    await strip(file);
  } catch (error) {
    // A table that promises more than it holds.
    const {code = ''} = error as NodeJS.ErrnoException;
    throw /^ERR_.*OUT_OF_/.test(code) ? notAVideo() : error;
  } finally {
    await file.close();
  }
}

import {childrenOf, contentAt, notAVideo, type Box} from './boxes';

export type Span = [start: number, end: number];

const PICTURE_AND_SOUND = ['vide', 'soun'];

/** What players need. All else goes, since each maker has its own place for GPS. */
const NEEDED: Record<string, string[]> = {
  moov: ['mvhd', 'trak', 'mvex'],
  trak: ['tkhd', 'tapt', 'edts', 'mdia'],
  mdia: ['mdhd', 'hdlr', 'minf'],
  minf: ['vmhd', 'smhd', 'hdlr', 'dinf', 'stbl'],
};

export const tracksOf = (bytes: Buffer, movie: Box) =>
  childrenOf(bytes, movie).filter(({type}) => type === 'trak');

export const isPictureOrSound = (bytes: Buffer, track: Box) =>
  PICTURE_AND_SOUND.includes(
    contentAt(bytes, track, 'mdia/hdlr')?.toString('latin1', 8, 12) ?? '',
  );

/** Turns each box that is not needed into padding, so that no offset moves. */
export function blankUnneeded(bytes: Buffer, parent: Box) {
  for (const box of childrenOf(bytes, parent)) {
    const isNeeded =
      NEEDED[parent.type]!.includes(box.type) &&
      (box.type !== 'trak' || isPictureOrSound(bytes, box));
    if (!isNeeded) {
      bytes.write('free', box.start + 4, 'latin1');
      bytes.fill(0, box.content, box.end);
    } else if (box.type in NEEDED) {
      blankUnneeded(bytes, box);
    }
  }
}

/** QuickTime's uncompressed sound states a size of 1 for frames of any size. */
function frameBytes(description: Buffer) {
  const sound = description.subarray(24);
  return sound.readUInt16BE(0) === 1
    ? sound.readUInt32BE(28) / sound.readUInt32BE(20)
    : (sound.readUInt16BE(8) * sound.readUInt16BE(10)) / 8;
}

/** Where in the file a track's samples lie, a span for each run of them. */
export function sampleSpans(bytes: Buffer, track: Box) {
  const table = (name: string) =>
    contentAt(bytes, track, `mdia/minf/stbl/${name}`);
  const longOffsets = table('co64');
  const offsets = longOffsets ?? table('stco');
  const [sizes, runs, description] = ['stsz', 'stsc', 'stsd'].map(table);
  if (!offsets || !sizes || !runs || !description) {
    throw notAVideo();
  }
  const statedSize = sizes.readUInt32BE(4);
  const commonSize = statedSize === 1 ? frameBytes(description) : statedSize;
  const runCount = runs.readUInt32BE(4);

  const spans: Span[] = [];
  let run = 0;
  let sample = 0;
  for (let chunk = 0; chunk < offsets.readUInt32BE(4); chunk++) {
    // Each run is: its first chunk counted from 1, samples a chunk, a description.
    while (
      run + 1 < runCount &&
      runs.readUInt32BE(20 + run * 12) <= chunk + 1
    ) {
      run++;
    }
    const samples = runs.readUInt32BE(12 + run * 12);
    const start = longOffsets
      ? Number(offsets.readBigUInt64BE(8 + chunk * 8))
      : offsets.readUInt32BE(8 + chunk * 4);
    let end = start + Math.ceil(samples * commonSize);
    for (let i = 0; statedSize === 0 && i < samples; i++) {
      end += sizes.readUInt32BE(12 + sample++ * 4);
    }
    spans.push([start, end]);
  }
  return spans;
}

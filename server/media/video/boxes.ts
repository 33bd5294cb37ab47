import {Refusal} from '../../../models/api/refusal';

/** MP4 and MOV files are a tree of boxes: a size, a four-letter type, content. */
export interface Box {
  type: string;
  start: number;
  content: number;
  end: number;
}

export const LONGEST_HEADER = 16;
/** In one parent. A minute of fragmented video has a few thousand at most. */
export const MAX_BOXES = 10_000;

export const notAVideo = () =>
  new Refusal(415, 'notAVideo', 'The file is not a whole MP4 or MOV video.');

/** The box that `header` begins, or undefined if it does not fit before `limit`. */
export function readBox(header: Buffer, start: number, limit: number) {
  const isLong = header.length >= 8 && header.readUInt32BE(0) === 1;
  const content = start + (isLong ? LONGEST_HEADER : 8);
  if (content > limit) {
    return undefined;
  }
  const size = isLong
    ? Number(header.readBigUInt64BE(8))
    : header.readUInt32BE(0);
  const end = size === 0 ? limit : start + size;
  return end >= content && end <= limit
    ? {type: header.toString('latin1', 4, 8), start, content, end}
    : undefined;
}

export function childrenOf(bytes: Buffer, parent: Box) {
  const children: Box[] = [];
  // QuickTime may end a list with four zero bytes.
  for (let at = parent.content; at + 8 <= parent.end;) {
    const child = readBox(bytes.subarray(at), at, parent.end);
    if (!child || children.push(child) > MAX_BOXES) {
      throw notAVideo();
    }
    at = child.end;
  }
  return children;
}

/** The content of the box at `path` below `parent`. */
export function contentAt(bytes: Buffer, parent: Box, path: string) {
  const found = path
    .split('/')
    .reduce<Box | undefined>(
      (box, name) =>
        box && childrenOf(bytes, box).find(({type}) => type === name),
      parent,
    );
  return found && bytes.subarray(found.content, found.end);
}

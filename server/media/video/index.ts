import {open} from 'node:fs/promises';
import {checkLimits, checkPixels} from '../../../models/media';
import type {Prepared} from '../prepared';
import {notAVideo} from './boxes';
import {stripVideo} from './strip';

async function inspect(path: string) {
  const {mediaInfoFactory} = await import('mediainfo.js');
  const mediaInfo = await mediaInfoFactory();
  const file = await open(path);
  try {
    const {media} = await mediaInfo.analyzeData(
      (await file.stat()).size,
      async (size, offset) => {
        const read = await file.read(Buffer.alloc(size), 0, size, offset);
        return read.buffer.subarray(0, read.bytesRead);
      },
    );
    return media?.track ?? [];
  } finally {
    mediaInfo.close();
    await file.close();
  }
}

/** The picture and sound stay as they are: nothing is encoded again. */
export async function prepareVideo(path: string): Promise<Prepared> {
  await stripVideo(path);
  const tracks = await inspect(path);
  const general = tracks.find(track => track['@type'] === 'General');
  const video = tracks.find(track => track['@type'] === 'Video');
  if (!general || !video?.Width || !video.Height || !video.Duration) {
    throw notAVideo();
  }
  const durationSec = Math.max(video.Duration, general.Duration ?? 0);
  checkLimits({kind: 'video', durationSec});
  checkPixels('video', video.Width, video.Height);
  const isOnItsSide = Math.abs(Number(video.Rotation)) % 180 === 90;
  return {
    contentType: general.CodecID?.startsWith('qt')
      ? 'video/quicktime'
      : 'video/mp4',
    width: isOnItsSide ? video.Height : video.Width,
    height: isOnItsSide ? video.Width : video.Height,
    durationSec: Math.max(1, Math.round(durationSec)),
    files: {full: path},
  };
}

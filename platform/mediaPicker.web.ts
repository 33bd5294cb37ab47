import type {MediaPicker, PickedMedia} from '../models/media';
import {chooseFiles} from './chooseFiles.web';

// Without HEIC in the list, Safari converts such photos to JPEG.
const PHOTOS = 'image/jpeg,image/png,image/webp,image/avif,image/gif';
const VIDEOS = 'video/mp4,video/quicktime';

/** Undefined for a video that this browser cannot read; the server will judge it. */
const durationOf = (uri: string) =>
  new Promise<number | undefined>(resolve => {
    const video = document.createElement('video');
    video.preload = 'metadata';
    video.onloadedmetadata = () =>
      resolve(Number.isFinite(video.duration) ? video.duration : undefined);
    video.onerror = () => resolve(undefined);
    video.src = uri;
  });

async function asPicked(file: File, videos = false): Promise<PickedMedia> {
  const picked = {uri: URL.createObjectURL(file), bytes: file.size};
  return videos && file.type.startsWith('video/')
    ? {...picked, kind: 'video', durationSec: await durationOf(picked.uri)}
    : {...picked, kind: 'photo'};
}

export const pickMedia: MediaPicker = async ({limit, videos}) => {
  const files = await chooseFiles({
    accept: videos ? `${PHOTOS},${VIDEOS}` : PHOTOS,
    multiple: limit > 1,
  });
  return Promise.all(files.map(file => asPicked(file, videos)));
};

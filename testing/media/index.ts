import {join} from 'node:path';
import sharp from 'sharp';
import {uploadMedia} from '../../models/api/media';
import {newMediaId, type MediaKind} from '../../models/media';
import type {TestDiver} from '../divers';

/** Two seconds of a test pattern, tagged with a position in several ways. */
export const videoPath = (name = 'located.mp4') => join('testing/media', name);

const SCENE = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 40 30" preserveAspectRatio="none">
  <linearGradient id="sea" x2="0" y2="1"><stop stop-color="#35b6e8"/><stop offset="1" stop-color="#06355e"/></linearGradient>
  <path d="M0 0h40v30H0z" fill="url(#sea)"/><path d="M0 30v-5q6-6 11-1t12-1 17 1v6z" fill="#0b2740"/>
  <path d="M13 13q6-6 12 0-6 6-12 0l-4 3v-6z" fill="#ffb22e"/></svg>`;

/** A JPEG with a position in its EXIF and XMP data. */
export const aPhoto = ({width = 800, height = 600, orientation = 1} = {}) =>
  sharp(Buffer.from(SCENE), {density: 1440})
    .resize(width, height, {fit: 'fill'})
    .withMetadata({orientation})
    .withExif({
      IFD0: {ImageDescription: 'Tulamben'},
      IFD3: {GPSLatitudeRef: 'S', GPSLatitude: '8/1 16/1 2676/100'},
    })
    .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">Tulamben</x:xmpmeta>')
    .jpeg()
    .toBuffer();

export async function upload(
  diver: TestDiver,
  content?: Buffer,
  kind: MediaKind = 'photo',
  id = newMediaId(diver.id),
) {
  const data = new FormData();
  data.append('file', new Blob([content ?? (await aPhoto())]));
  return diver.api.call(uploadMedia, {id, kind}, {data});
}

export const download = (
  diver: TestDiver,
  id: string,
  size = 'full',
  headers = {},
) =>
  fetch(`${diver.api.address}/api/media/${id}/${size}`, {
    headers: {
      authorization: `Bearer ${diver.credentials.accessToken()}`,
      ...headers,
    },
  });

export const bytesOf = async (response: Response | Promise<Response>) =>
  Buffer.from(await (await response).arrayBuffer());

export async function mayRead(diver: TestDiver, id: string) {
  const response = await download(diver, id);
  await bytesOf(response);
  return response.ok;
}

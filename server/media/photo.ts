import {Refusal} from '../../models/api/refusal';
import {checkPixels} from '../../models/media';
import type {Prepared} from './prepared';

const FORMATS = ['jpeg', 'png', 'webp', 'gif', 'tiff', 'heif'];
const LONG_SIDE = {full: 2560, medium: 1280};
const THUMB_SIDE = 360;

const notAPhoto = () =>
  new Refusal(
    415,
    'notAPhoto',
    'The file is not a whole JPEG, PNG, WebP, AVIF, GIF or TIFF photo.',
  );

const refuse = (): never => {
  throw notAPhoto();
};

const within = (side: number) =>
  ({
    width: side,
    height: side,
    fit: 'inside',
    withoutEnlargement: true,
  }) as const;

/** Draws the photo anew, upright, which leaves all of its metadata behind. */
export async function preparePhoto(path: string): Promise<Prepared> {
  const {default: sharp} = await import('sharp');
  // Its cache would hold deleted uploads open.
  sharp.cache(false);
  const photo = sharp(path, {limitInputPixels: false, failOn: 'error'});
  const header = await photo.metadata().catch(refuse);
  if (!FORMATS.includes(header.format)) {
    refuse();
  }
  checkPixels('photo', header.width, header.height);

  const {data, info} = await photo
    .autoOrient()
    .resize(within(LONG_SIDE.full))
    .flatten({background: 'white'})
    .toColourspace('srgb')
    .raw()
    .toBuffer({resolveWithObject: true})
    .catch(refuse);
  const {width, height, channels} = info;
  const copy = () =>
    sharp(data, {raw: {width, height, channels}}).jpeg({quality: 85});
  const files = {
    full: `${path}.full`,
    medium: `${path}.medium`,
    thumb: `${path}.thumb`,
  };
  await copy().toFile(files.full);
  await copy().resize(within(LONG_SIDE.medium)).toFile(files.medium);
  await copy().resize(THUMB_SIDE, THUMB_SIDE).toFile(files.thumb);
  return {contentType: 'image/jpeg', width, height, durationSec: null, files};
}

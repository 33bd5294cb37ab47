import ImagePicker, {type ImageOrVideo} from 'react-native-image-crop-picker';
import type {MediaPicker, PickedMedia} from '../models/media';
import {SECOND} from '../models/time';

// Compressing makes a JPEG of a HEIC photo, which the server cannot read.
const COMPRESSION = {
  forceJpg: true,
  compressImageQuality: 0.9,
  compressImageMaxWidth: 2560,
  compressImageMaxHeight: 2560,
  compressVideoPreset: '1920x1080',
} as const;

const asPicked = (file: ImageOrVideo): PickedMedia => ({
  uri: file.path,
  kind: file.mime.startsWith('video/') ? 'video' : 'photo',
  bytes: file.size,
  durationSec: 'duration' in file ? (file.duration ?? 0) / SECOND : undefined,
});

/** On Android it may give more than `limit`. */
export const pickMedia: MediaPicker = async ({limit, videos}) => {
  const options = {...COMPRESSION, multiple: limit > 1, maxFiles: limit};
  try {
    const picked: ImageOrVideo | ImageOrVideo[] = videos
      ? await ImagePicker.openPicker({...options, mediaType: 'any'})
      : await ImagePicker.openPicker({...options, mediaType: 'photo'});
    return [picked].flat().map(asPicked);
  } catch (error) {
    switch ((error as {code?: string}).code) {
      case 'E_PICKER_CANCELLED':
        return [];
      case 'E_NO_LIBRARY_PERMISSION':
        return 'denied';
      default:
        throw error;
    }
  }
};

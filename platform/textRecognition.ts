import TextRecognition from '@react-native-ml-kit/text-recognition';

/** The text in a local picture, a line a line. Nothing leaves the device. */
export const recognizeText = async (imageUri: string) =>
  (await TextRecognition.recognize(imageUri)).text;

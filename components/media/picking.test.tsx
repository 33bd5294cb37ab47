import {waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';
import ImagePicker from 'react-native-image-crop-picker';
import {overlays} from '../generic/overlays';
import {chooseMedia} from './picking';

const openPicker = jest.mocked(ImagePicker.openPicker);

test('denied photo access offers the way to Settings', async () => {
  openPicker.mockRejectedValueOnce({code: 'E_NO_LIBRARY_PERMISSION'});
  const choosing = chooseMedia({limit: 10});
  await waitFor(() => expect(overlays.getState().question).toBeDefined());
  expect(Linking.openSettings).not.toHaveBeenCalled();
  overlays.getState().question.answer(true);
  expect(await choosing).toEqual([]);
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('cancelling picks nothing and asks nothing', async () => {
  openPicker.mockRejectedValueOnce({code: 'E_PICKER_CANCELLED'});
  expect(await chooseMedia({limit: 1})).toEqual([]);
  expect(overlays.getState().question).toBeUndefined();
});

test('a pick over the limit is cut short, and the diver is told', async () => {
  const clip = {
    path: 'file:///a.mp4',
    mime: 'video/mp4',
    size: 9,
    duration: 2500,
  };
  openPicker.mockResolvedValueOnce([clip, clip, clip]);
  const picked = {uri: clip.path, kind: 'video', bytes: 9, durationSec: 2.5};
  expect(await chooseMedia({limit: 2, videos: true})).toEqual([picked, picked]);
  expect(overlays.getState().toast).toBeDefined();
});

import {fireEvent, render, screen} from '@testing-library/react-native';
import Geolocation from 'react-native-geolocation-service';
import {WorldMap} from '.';
import {themes} from '../../stylesheets/theme';
import {findPosition} from '../location';

const pin = (key, lng, more = {}) => ({key, label: key, lat: 0, lng, ...more});
const show = (markers, more = {}) =>
  render(
    <WorldMap
      label="Map"
      focus={{lat: 0, lng: 0, latSpan: 2, lngSpan: 2}}
      markers={markers}
      colors={themes.light.colors}
      {...more}
    />,
  );

test('the phone’s map clusters near pins, and a lone one can be pressed', () => {
  const onPress = jest.fn();
  show([pin('a', 0), pin('b', 0.0001), pin('lone', 0.9, {onPress})]);
  expect(screen.getByText('2')).toBeTruthy();
  fireEvent.press(screen.getByLabelText('lone'));
  expect(onPress).toHaveBeenCalled();
});

test('clusters that the index made keep their counts', () => {
  show([pin('a', 0, {badge: '700'}), pin('b', 0.0001, {badge: '40'})]);
  expect(screen.getByText('700')).toBeTruthy();
  expect(screen.getByText('40')).toBeTruthy();
});

test('a view across the date line is reported with its true width', () => {
  const onMoved = jest.fn();
  show([], {onMoved});
  const region = {
    latitude: -17,
    longitude: 181,
    latitudeDelta: 4,
    longitudeDelta: -356,
  };
  fireEvent(screen.getByLabelText('Map'), 'regionChangeComplete', region);
  expect(onMoved).toHaveBeenCalledWith({
    lat: -17,
    lng: -179,
    latSpan: 4,
    lngSpan: 4,
  });
});

test('there is a position only once location is allowed', async () => {
  Geolocation.getCurrentPosition.mockImplementation(found =>
    found({coords: {latitude: 1, longitude: 2}}),
  );
  expect(await findPosition()).toBeUndefined();
  Geolocation.requestAuthorization.mockResolvedValueOnce('granted');
  expect(await findPosition()).toEqual({lat: 1, lng: 2});
});

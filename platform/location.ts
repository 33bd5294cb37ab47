import {PermissionsAndroid, Platform} from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import type {Position} from '../models/geo';
import {MINUTE, SECOND} from '../models/time';

async function isAllowed() {
  if (Platform.OS === 'ios') {
    return (await Geolocation.requestAuthorization('whenInUse')) === 'granted';
  }
  const answers = await PermissionsAndroid.requestMultiple([
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_COARSE_LOCATION',
  ]);
  return Object.values(answers).includes('granted');
}

/** Asks for permission if need be. Undefined when denied or without a fix. */
export async function findPosition(): Promise<Position | undefined> {
  if (!(await isAllowed().catch(() => false))) {
    return undefined;
  }
  return new Promise(resolve =>
    Geolocation.getCurrentPosition(
      ({coords}) => resolve({lat: coords.latitude, lng: coords.longitude}),
      () => resolve(undefined),
      {
        enableHighAccuracy: true,
        timeout: 15 * SECOND,
        maximumAge: MINUTE,
        showLocationDialog: false,
      },
    ),
  );
}

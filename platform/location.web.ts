import type {Position} from '../models/geo';
import {MINUTE, SECOND} from '../models/time';

export const findPosition = () =>
  new Promise<Position | undefined>(resolve =>
    navigator.geolocation.getCurrentPosition(
      ({coords}) => resolve({lat: coords.latitude, lng: coords.longitude}),
      () => resolve(undefined),
      {enableHighAccuracy: true, timeout: 15 * SECOND, maximumAge: MINUTE},
    ),
  );

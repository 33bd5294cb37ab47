import {Platform} from 'react-native';

// From an Android emulator, this address is the developer's own computer.
const DEVELOPMENT_HOST = Platform.OS === 'android' ? '10.0.2.2' : 'localhost';

/** Empty in a release build, where sign-in asks for the address first. */
export const DEFAULT_SERVER_ADDRESS = __DEV__
  ? `http://${DEVELOPMENT_HOST}:3000`
  : '';
export const CAN_CHOOSE_SERVER: boolean = true;

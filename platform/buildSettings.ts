import {NativeModules, Platform} from 'react-native';

/** Android's map crashes when it mounts without a key; Apple's needs none. */
export const canShowMap = () =>
  Platform.OS !== 'android' || NativeModules.BuildSettings?.hasMapsKey === true;

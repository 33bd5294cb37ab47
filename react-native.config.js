const {existsSync} = require('node:fs');
const path = require('node:path');

const FIREBASE_CONFIG = {
  android: 'android/app/google-services.json',
  ios: 'ios/GoogleService-Info.plist',
};

// Firebase cannot start without its config file, so a platform that has none
// does not link it; `null` is how autolinking is told so.
const firebase = {
  platforms: Object.fromEntries(
    Object.entries(FIREBASE_CONFIG)
      .filter(([, file]) => !existsSync(path.join(__dirname, file)))
      .map(([platform]) => [platform, null]),
  ),
};

module.exports = {
  dependencies: {
    '@react-native-firebase/app': firebase,
    '@react-native-firebase/crashlytics': firebase,
  },
};

import {TurboModuleRegistry} from 'react-native';
import type * as Crashlytics from '@react-native-firebase/crashlytics';

// A build without Firebase's config file lacks the native module, and there
// the library throws as soon as it is imported.
const library = (): typeof Crashlytics | undefined =>
  TurboModuleRegistry.get('NativeRNFBTurboCrashlytics')
    ? require('@react-native-firebase/crashlytics')
    : undefined;

/** From here on, uncaught errors and unhandled rejections are reported. */
export function startCrashReports() {
  library()?.getCrashlytics();
}

/** Reports a fault that the app survived. */
export function reportFault(error: unknown) {
  const crashlytics = library();
  if (!crashlytics) {
    console.error(error);
    return;
  }
  crashlytics.recordError(
    crashlytics.getCrashlytics(),
    error instanceof Error ? error : new Error(String(error)),
  );
}

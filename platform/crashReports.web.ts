/** Crashlytics has no browser version; uncaught errors reach the console. */
export function startCrashReports() {}

export function reportFault(error: unknown) {
  console.error(error);
}

export const MEGABYTE = 1_000_000;

/** What one file may hold. Each lies far above any real logbook. */
export const LIMITS = {
  fileBytes: 1000 * MEGABYTE,
  zipBytes: 100 * MEGABYTE,
  unzippedBytes: 1000 * MEGABYTE,
  zipMembers: 50_000,
  nesting: 64,
  /** One dive, site or person, not counting samples. */
  recordLength: 4 * MEGABYTE,
  samplesPerDive: 500_000,
  dives: 100_000,
};

import {LIMITS, MEGABYTE} from './limits';

/** Why a whole file is refused. The app translates the keys. */
const FAILURES = {
  unopenable: 'the file could not be opened',
  empty: 'the file is empty',
  notLogbook: 'not a UDDF, Subsurface or Divelogs file',
  otherXml: "another program's XML, not UDDF, Subsurface or Divelogs",
  macDive: "MacDive's own format; export from MacDive as UDDF instead",
  truncated: 'the file is cut short',
  malformed: 'the XML is damaged',
  encoding: 'the text is not in the encoding that the file declares',
  unknownEncoding: 'the encoding is not supported; save the file as UTF-8',
  entities: 'XML entity declarations are not accepted',
  tooDeep: `elements are nested more than ${LIMITS.nesting} deep`,
  tooLarge: `the file holds more than ${LIMITS.fileBytes / MEGABYTE} MB or ${LIMITS.dives} dives`,
  recordTooLarge: `one entry holds more than ${LIMITS.recordLength / MEGABYTE} MB of text or ${LIMITS.samplesPerDive} samples`,
  zipTooLarge: `the zip exceeds ${LIMITS.zipBytes / MEGABYTE} MB, ${LIMITS.unzippedBytes / MEGABYTE} MB unpacked or ${LIMITS.zipMembers} files`,
  zipDamaged: 'the zip is damaged, cut short or encrypted',
  zipWithoutLogbook: 'the zip holds no logbook',
};
export type FailureCode = keyof typeof FAILURES;

export class UnreadableFile extends Error {
  readonly code: FailureCode;
  /** An element's name, an encoding or the like; never translated. */
  readonly detail?: string;

  constructor(code: FailureCode, detail?: string) {
    const brief = detail?.slice(0, 120);
    super(brief ? `${FAILURES[code]} (${brief})` : FAILURES[code]);
    this.code = code;
    this.detail = brief;
  }
}

/** Why one dive of a readable file is left out. */
export const SKIP_REASONS = {
  noDate: 'it has no date',
  badDate: 'its date is impossible or ambiguous',
  inFuture: 'it starts in the future',
  noDepth: 'it has no depth',
  badDepth: 'its depth is not between 0 and 350 m',
  noDuration: 'it has no duration',
  badDuration: 'its duration is not between 1 and 1,440 minutes',
  disowned: 'it is marked as invalid',
  damaged: 'its entry in the zip is damaged',
};
export type SkipReason = keyof typeof SKIP_REASONS;

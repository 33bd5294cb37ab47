import type {Dive} from '../models/dive';
import type {Gear} from '../models/gear';
import type {SkipReason} from './failure';

/**
 * Awaited between small steps of long work, so that the caller can let the
 * screen draw, or cancel by throwing.
 */
export type Pause = () => Promise<void> | void;

const STEPS_BETWEEN_PAUSES = 25;

export async function forEachPaced<Item>(
  items: readonly Item[],
  pause: Pause | undefined,
  visit: (item: Item, index: number) => void,
) {
  for (let i = 0; i < items.length; i++) {
    visit(items[i]!, i);
    if (pause && i % STEPS_BETWEEN_PAUSES === STEPS_BETWEEN_PAUSES - 1) {
      await pause();
    }
  }
}

/** A valid dive, except that its file may have given it no number. */
export type ImportedDive = Omit<Dive, 'diveNumber'> & {diveNumber?: number};

export interface DiveWithProfile<Kind = ImportedDive> {
  dive: Kind;
  /** The samples behind `dive.profile`. */
  packed?: string;
}

export interface SkippedDive {
  /** Counted from 1, in the file's order. */
  position: number;
  /** The date as the file gave it, or a zip member's name. */
  label?: string;
  reason: SkipReason;
}

/** What logbooks hold and a dive here has no place for. */
export type Extra =
  | 'airTemperature'
  | 'boat'
  | 'certifications'
  | 'computerData'
  | 'guide'
  | 'otherComputers'
  | 'photos'
  | 'siteDetails'
  | 'tags'
  | 'trips'
  | 'visibilityRating'
  | 'weather';

export interface Logbook {
  name: string;
  dives: DiveWithProfile[];
  gear: Gear[];
  skipped: SkippedDive[];
  /** For each field, how many dives lost an impossible or overlong value. */
  dropped: Partial<Record<keyof Dive, number>>;
  notKept: Set<Extra>;
}

export const emptyLogbook = (name: string): Logbook => ({
  name,
  dives: [],
  gear: [],
  skipped: [],
  dropped: {},
  notKept: new Set(),
});

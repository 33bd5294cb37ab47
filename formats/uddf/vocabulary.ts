import type {Dive} from '../../models/dive';
import type {GearType} from '../../models/gear';

export const GENERATOR_NAME = 'Dive Log Social';

export const ZERO_CELSIUS_K = 273.15;
export const PASCALS_PER_BAR = 100_000;
export const LITRES_PER_CUBIC_METRE = 1000;

// In each list the first word is the one that is written; all are read.
export const CURRENT_WORDS: Record<NonNullable<Dive['current']>, string[]> = {
  none: ['no-current'],
  light: ['mild-current', 'very-mild-current'],
  moderate: ['moderate-current'],
  strong: ['hard-current', 'very-hard-current'],
};

export const PLATFORM_WORDS: Record<NonNullable<Dive['entry']>, string[]> = {
  shore: ['beach-shore', 'pier', 'landside'],
  boat: ['small-boat', 'charter-boat', 'live-aboard', 'barge'],
  other: ['other', 'hyperbaric-facility'],
};

/** In the order that the schema demands. */
export const GEAR_ELEMENTS: Record<GearType, string[]> = {
  BCD: ['buoyancycontroldevice'],
  computer: ['divecomputer'],
  fins: ['fins'],
  mask: ['mask'],
  regulator: ['regulator'],
  wetsuit: ['suit'],
  tank: ['tank'],
  other: [
    'variouspieces',
    ...['boots', 'camera', 'compass', 'compressor', 'gloves', 'knife', 'lead'],
    ...['light', 'rebreather', 'scooter', 'videocamera', 'watch'],
  ],
};

/** UDDF has no state for gear, so these go in an item's notes. */
export const GEAR_NOTES = {retired: 'Retired', removed: 'No longer owned'};

export const meaningOf = <Meaning extends string>(
  words: Record<Meaning, string[]>,
  word?: string,
) =>
  word === undefined
    ? undefined
    : (Object.keys(words) as Meaning[]).find(meaning =>
        words[meaning].includes(word.toLowerCase()),
      );

/** A site needs a name; a bare position is named after its coordinates. */
export const positionName = (lat: number, lng: number) =>
  `${lat.toFixed(4)}, ${lng.toFixed(4)}`;

/** The record id that ends an XML id of ours, as in `gear-<uuid>`. */
export const recordIdIn = (xmlId: string) =>
  /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i.exec(xmlId)?.[0];

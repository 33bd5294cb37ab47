import {z} from 'zod';
import {createStore} from 'zustand/vanilla';
import type {KeyValueStore} from '../models/platform';
import {UNIT_SYSTEMS} from '../models/units';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

const KEY = 'preferences';

// A value from a later release reads as unset instead of failing the start.
const schema = z.looseObject({
  /** Unset until the diver chooses; the device's region decides until then. */
  units: z.enum(UNIT_SYSTEMS).optional().catch(undefined),
  appearance: z.enum(APPEARANCES).optional().catch(undefined),
});
type Preferences = z.infer<typeof schema>;

/** How this device shows things, whoever is signed in. */
export const preferences = createStore<Preferences>(() => ({}));

export async function loadPreferences(storage: KeyValueStore) {
  preferences.setState(
    schema.parse(JSON.parse((await storage.getItem(KEY)) ?? '{}')),
  );
}

export function savePreferences(storage: KeyValueStore, change: Preferences) {
  preferences.setState(change);
  return storage.setItem(KEY, JSON.stringify(preferences.getState()));
}

import {z} from 'zod';
import {diverSchema, type Diver} from './account';
import {diveFields} from './dive';
import {withBuddy, withoutBuddy} from './diveForm/buddies';
import {foldText} from './text';
import {DAY, instantSchema} from './time';

export const SHARE_LIFETIME = 30 * DAY;

/** Names what goes, so that a field added to dives is private until listed here. */
export const sharedFields = diveFields.pick({
  startAt: true,
  utcOffsetMin: true,
  siteId: true,
  siteNameFree: true,
  lat: true,
  lng: true,
  maxDepthM: true,
  avgDepthM: true,
  durationMin: true,
  durationSec: true,
  waterTempC: true,
  visibilityM: true,
  current: true,
  entry: true,
  gasO2Pct: true,
  startBar: true,
  endBar: true,
  tanks: true,
  weightKg: true,
  buddyProfileIds: true,
  buddyNames: true,
  marineLife: true,
  rating: true,
  profile: true,
});
export type SharedFields = z.output<typeof sharedFields>;

export const offerSchema = z.object({
  id: z.uuid(),
  from: diverSchema,
  dive: sharedFields,
  /** The id to save the dive under, so that accepting twice makes one dive. */
  copyId: z.uuid(),
  expiresAt: instantSchema,
});
export type Offer = z.infer<typeof offerSchema>;

/** The dive as the recipient logs it: the sender takes their place as buddy. */
export function forRecipient(dive: SharedFields, from: Diver, to: Diver) {
  const {buddyProfileIds: ids, buddyNames: names} = dive;
  const own = ids.includes(to.id)
    ? ids.indexOf(to.id)
    : names.map(foldText).indexOf(foldText(to.displayName), ids.length);
  const buddies = withBuddy(withoutBuddy(dive, own), from.displayName, from.id);
  return {...dive, ...buddies};
}

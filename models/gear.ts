import {z} from 'zod';
import {rule} from './problem';
import {syncedFields} from './sync/record';
import {requiredText, text} from './text';
import {daySchema} from './time';

export const GEAR_TYPES = [
  'BCD',
  'regulator',
  'computer',
  'wetsuit',
  'fins',
  'mask',
  'tank',
  'other',
] as const;
export type GearType = (typeof GEAR_TYPES)[number];

export const MAX_GEAR_TEXT_LENGTH = 200;

export const gearFields = z.object({
  ...syncedFields,
  type: z.enum(GEAR_TYPES),
  brand: text(MAX_GEAR_TEXT_LENGTH).default(''),
  model: text(MAX_GEAR_TEXT_LENGTH).default(''),
  serial: requiredText(MAX_GEAR_TEXT_LENGTH).optional(),
  purchasedOn: daySchema.optional(),
  serviceDueOn: daySchema.optional(),
  retired: z.boolean().default(false),
  /**
   * Taken off the diver's list. The record stays, because past dives and their
   * export still name it and a deleted record's data is purged.
   */
  removed: z.boolean().optional(),
});
export type Gear = z.output<typeof gearFields>;

export const gearName = ({brand, model}: Pick<Gear, 'brand' | 'model'>) =>
  `${brand} ${model}`.trim();

export const gearSchema = gearFields.refine(
  gear => gearName(gear) !== '',
  rule('gearUnnamed', 'a brand or a model is required', 'brand'),
);

/** Whether the item is offered for a new dive. */
export const isInUse = (gear: Gear) => !gear.retired && !gear.removed;

export const isServiceDue = (serviceDueOn: string, today: string) =>
  serviceDueOn <= today;

/** By type, then by name. */
export const sortedGear = (items: Gear[]) =>
  [...items].sort(
    (a, b) =>
      GEAR_TYPES.indexOf(a.type) - GEAR_TYPES.indexOf(b.type) ||
      gearName(a).localeCompare(gearName(b)),
  );

export function diveCountsByGear(dives: {gearIds: string[]}[]) {
  const counts = new Map<string, number>();
  for (const {gearIds} of dives) {
    for (const id of gearIds) {
      counts.set(id, (counts.get(id) ?? 0) + 1);
    }
  }
  return counts;
}

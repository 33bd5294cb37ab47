import {z} from 'zod';
import {rule} from '../problem';
import {syncedFields} from '../sync/record';
import {requiredText} from '../text';
import {daySchema, latestDay, type Clock} from '../time';

export const AGENCIES = ['PADI', 'SSI', 'NAUI', 'CMAS', 'other'] as const;
export type Agency = (typeof AGENCIES)[number];

export const certificationFields = z.object({
  ...syncedFields,
  // Text first, so that no choice reads "required" rather than "not valid".
  agency: z.string().pipe(z.enum(AGENCIES)),
  level: requiredText(100),
  certNumber: requiredText(50).optional(),
  issuedOn: daySchema,
  instructor: requiredText(100).optional(),
  /** Media that only the owner may fetch. */
  cardImageId: z.uuid().optional(),
});
export type Certification = z.output<typeof certificationFields>;

export const certificationSchemaAt = (now: Clock) =>
  certificationFields.refine(
    card => card.issuedOn <= latestDay(now()),
    rule('certifiedInFuture', 'must not be in the future', 'issuedOn'),
  );

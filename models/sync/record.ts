import {z} from 'zod';
import {text} from '../text';
import {instantSchema} from '../time';

/** The fields of every record that is edited offline and synced. */
export const syncedFields = {id: z.uuid(), updatedAt: instantSchema};

export const MAX_LOST_TEXTS = 10;

/** Text that lost to a later edit on another device, kept for the diver. */
export const lostTextSchema = z
  .array(z.object({field: text(50), text: text(20_000), at: instantSchema}))
  .max(MAX_LOST_TEXTS);
export type LostText = z.infer<typeof lostTextSchema>[number];

export interface SyncedRecord {
  id: string;
  updatedAt: string;
  lostText?: LostText[];
}

/** What sync needs to know about one type of record. */
export interface RecordType<Data extends SyncedRecord> {
  schemaAt(now: () => number): z.ZodType<Data>;
  /** Fields that only make sense together, and so win or lose together. */
  linkedFields?: string[][];
  /** Fields whose losing text goes to `lostText`. */
  recoverableText?: string[];
  /** A bulky, unchanging part that is stored apart and fetched on demand. */
  attachment?: {
    idOf(data: Data): string | undefined;
    isValid(content: string): boolean;
  };
}

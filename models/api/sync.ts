import {z} from 'zod';
import {endpoint, queryInt, refusalSchema, serverEvent} from './contract';

export const MAX_PUSH_BYTES = 4_000_000;
export const MAX_CHANGES_PER_PUSH = 500;
export const MAX_RECORDS_PER_PULL = 500;
export const MAX_ATTACHMENTS_PER_FETCH = 100;

const version = z.int().min(0);
const fields = z.record(z.string(), z.unknown());
export type Fields = z.infer<typeof fields>;

/** One save on a device. `seq` counts that device's saves of the record. */
const editSchema = z.object({
  seq: z.int().min(1),
  at: z.int(),
  fields: z.array(z.string().regex(/^\$?[a-zA-Z]\w{0,49}$/)).max(100),
});
export type Edit = z.infer<typeof editSchema>;

// `type` and `data` are judged a record at a time, so one cannot fail a batch.
const changeSchema = z.object({
  type: z.string().max(50),
  id: z.uuid().toLowerCase(),
  baseVersion: version,
  data: fields,
  deleted: z.boolean(),
  edits: z.array(editSchema).min(1).max(100),
  attachment: z.string().optional(),
});
export type Change = z.infer<typeof changeSchema>;

const serverRecordSchema = z.object({
  type: z.string(),
  id: z.string(),
  version,
  deleted: z.boolean(),
  /** Null once a deleted record has been purged. */
  data: fields.nullable(),
});
export type ServerRecord = z.infer<typeof serverRecordSchema>;

const pushResultSchema = z.union([
  z.object({record: serverRecordSchema}),
  z.object({refusal: refusalSchema}),
]);
export type PushResult = z.infer<typeof pushResultSchema>;

/** Versions that the server gave out and then lost by restoring a backup. */
const lostRangeSchema = z.object({after: version, upTo: version});
export type LostRange = z.infer<typeof lostRangeSchema>;

export const pushChanges = endpoint({
  method: 'POST',
  path: '/sync/push',
  summary: 'Store changed records; each gets its own result, in order',
  input: z.object({
    deviceId: z.uuid(),
    /** The device's clock now, from which the server corrects each `at`. */
    sentAt: z.int(),
    changes: z.array(changeSchema).max(MAX_CHANGES_PER_PUSH),
  }),
  output: z.object({
    results: z.array(pushResultSchema),
    cursorBefore: version,
    cursorAfter: version,
  }),
});

export const pullChanges = endpoint({
  method: 'GET',
  path: '/sync/pull',
  summary: 'List the records changed after a cursor',
  input: z.object({
    after: queryInt.default(0),
    limit: queryInt
      .min(1)
      .max(MAX_RECORDS_PER_PULL)
      .default(MAX_RECORDS_PER_PULL),
  }),
  output: z.object({
    records: z.array(serverRecordSchema),
    cursor: version,
    more: z.boolean(),
    accountId: z.string(),
    lost: z.array(lostRangeSchema),
  }),
});

const attachmentRefSchema = z.object({recordId: z.uuid(), id: z.uuid()});
export type AttachmentRef = z.infer<typeof attachmentRefSchema>;

export const fetchAttachments = endpoint({
  method: 'POST',
  path: '/sync/attachments',
  summary: 'Read dive profiles, in order; a long reply stops early',
  input: z.object({
    wanted: z.array(attachmentRefSchema).min(1).max(MAX_ATTACHMENTS_PER_FETCH),
  }),
  output: z.object({contents: z.array(z.string().nullable()).min(1)}),
});

export const recordsChanged = serverEvent(
  'sync:changed',
  z.object({cursor: version}),
);

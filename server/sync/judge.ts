import type {z} from 'zod';
import {Refusal, forbidden, parseOrRefuse} from '../../models/api/refusal';
import type {Change, Fields} from '../../models/api/sync';
import {DELETED} from '../../models/sync/fields';
import {mergeRecord} from '../../models/sync/merge';
import type {SyncedRecord} from '../../models/sync/record';
import {
  RECORD_TYPE_NAMES,
  recordType,
  type RecordTypeName,
} from '../../models/sync/recordTypes';
import type {attachments, records} from './tables';

export type RecordRow = Omit<
  typeof records.$inferSelect,
  'visibility' | 'startAt'
>;

export interface Push {
  ownerId: string;
  deviceId: string;
  now: number;
  /** How far the device's clock is behind the server's. */
  clockError: number;
}

export interface Verdict {
  row: RecordRow;
  attachment?: typeof attachments.$inferInsert;
}

type Schemas = Record<RecordTypeName, z.ZodType<SyncedRecord>>;

/** Building a schema is slow, so they are built once and read this clock. */
let judgedAt = 0;
const SCHEMAS = Object.fromEntries(
  RECORD_TYPE_NAMES.map(name => [
    name,
    recordType(name).schemaAt(() => judgedAt),
  ]),
) as Schemas;

function typeOf(change: Change, stored: RecordRow | undefined, push: Push) {
  const type = RECORD_TYPE_NAMES.find(name => name === change.type);
  if (!type) {
    throw new Refusal(
      400,
      'unknownRecordType',
      'This server does not know that type of record.',
    );
  }
  if (stored && (stored.ownerId !== push.ownerId || stored.type !== type)) {
    throw forbidden('That id belongs to another record.');
  }
  return type;
}

function attachmentOf(
  type: RecordTypeName,
  {attachment: content}: Change,
  data: SyncedRecord,
) {
  const rules = recordType(type).attachment;
  const id = rules?.idOf(data);
  if (content === undefined || id === undefined) {
    return undefined;
  }
  if (!rules?.isValid(content)) {
    throw new Refusal(
      400,
      'invalidProfile',
      'The dive profile is malformed or too long.',
    );
  }
  return {recordId: data.id, id, content};
}

/** What one change makes of a record; `row` is `stored` itself if nothing. */
export function judgeChange(
  change: Change,
  stored: RecordRow | undefined,
  push: Push,
  version: number,
): Verdict {
  const {ownerId, deviceId, now} = push;
  const type = typeOf(change, stored, push);
  const edits = change.edits
    .filter(({seq}) => seq > (stored?.applied[deviceId] ?? 0))
    .map(edit => ({
      ...edit,
      at: Math.max(0, Math.min(now, edit.at + push.clockError)),
    }));
  const restores =
    !change.deleted && edits.some(edit => edit.fields.includes(DELETED));
  if (stored && (edits.length === 0 || (!stored.data && !restores))) {
    return {row: stored};
  }

  const {id} = change;
  const row = {
    id,
    ownerId,
    type,
    version,
    storedAt: new Date(now),
    applied: {
      ...stored?.applied,
      [deviceId]: Math.max(...edits.map(({seq}) => seq)),
    },
  };
  const schema = SCHEMAS[type];
  const isValid = (data: Fields) => schema.safeParse(data).success;
  const sent = {...change.data, id};
  judgedAt = now;
  if (change.deleted && !isValid(sent)) {
    // A record that was refused can still be deleted.
    const stamps = stored?.stamps ?? [];
    return {row: {...row, stamps, deleted: true, data: stored?.data ?? null}};
  }

  const record = parseOrRefuse(schema, sent);
  const data = {...record};
  const merged = mergeRecord(
    recordType(type),
    stored?.data
      ? {...stored, data: stored.data}
      : {data, deleted: change.deleted, stamps: []},
    {...change, data, deviceId, edits},
    version,
    isValid,
  );
  return {
    row: {...row, ...merged},
    attachment: attachmentOf(type, change, record),
  };
}

import type {Edit, Fields} from '../api/sync';
import {
  DELETED,
  EVERY_FIELD,
  differingFields,
  supersede,
  withFieldsFrom,
  withLinkedFields,
} from './fields';
import {
  MAX_LOST_TEXTS,
  type LostText,
  type RecordType,
  type SyncedRecord,
} from './record';

/** Who last wrote some fields of a record, and when by the server's clock. */
export interface Stamp {
  version: number;
  at: number;
  deviceId: string;
  fields: string[];
}

export interface StampedRecord {
  data: Fields;
  deleted: boolean;
  stamps: Stamp[];
}

/** A device's whole record, with the edits that the server has not yet seen. */
export interface IncomingRecord {
  data: Fields;
  deleted: boolean;
  baseVersion: number;
  deviceId: string;
  edits: Edit[];
}

/** Stands for the device in the stamp of what a merge itself wrote. */
const MERGE = 'merge';
const isEdit = (stamp: Stamp) => stamp.deviceId !== MERGE;

const latest = (entries: {at: number}[]) =>
  Math.max(0, ...entries.map(({at}) => at));

/**
 * A field edited on one side is kept, and one edited on both goes to the later
 * edit. If that mix breaks a rule, the later record wins whole.
 */
export function mergeRecord(
  type: RecordType<SyncedRecord>,
  stored: StampedRecord,
  incoming: IncomingRecord,
  version: number,
  isValid: (data: Fields) => boolean,
): StampedRecord {
  const {deviceId} = incoming;
  const unseen = stored.stamps.filter(
    stamp =>
      stamp.version > incoming.baseVersion && stamp.deviceId !== deviceId,
  );
  const rivalOf = (field: string) =>
    unseen.find(stamp => stamp.fields.includes(field));
  const everyField = [
    ...Object.keys({...stored.data, ...incoming.data}),
    DELETED,
  ];
  const edits = incoming.edits.map(edit => ({
    at: edit.at,
    fields: withLinkedFields(
      type,
      edit.fields.includes(EVERY_FIELD) ? everyField : edit.fields,
    ),
  }));

  let won = edits.map(({at, fields}) => ({
    at,
    fields: fields.filter(field => at >= (rivalOf(field)?.at ?? -Infinity)),
  }));
  const wonFields = () => won.flatMap(edit => edit.fields);
  const mix = () =>
    withFieldsFrom(
      stored.data,
      incoming.data,
      wonFields().filter(field => field !== DELETED),
    );

  if (!isValid(mix())) {
    won = won.map(({at, fields}) => ({
      at,
      fields: fields.filter(field => field === DELETED),
    }));
    if (latest(edits) >= latest(unseen.filter(isEdit))) {
      const whole = differingFields(stored.data, incoming.data).filter(
        field => field !== 'lostText',
      );
      won.push({at: latest(edits), fields: withLinkedFields(type, whole)});
    }
  }

  const data = mix();
  let stamps = won.reduce<Stamp[]>(
    (history, edit) => supersede(history, {...edit, version, deviceId}),
    stored.stamps,
  );

  const lost = (type.recoverableText ?? []).flatMap((field): LostText[] => {
    const [text, at] = wonFields().includes(field)
      ? [stored.data[field], rivalOf(field)?.at]
      : [
          incoming.data[field],
          edits.find(edit => edit.fields.includes(field))?.at,
        ];
    return typeof text === 'string' && at !== undefined && text !== data[field]
      ? [{field, text, at: new Date(at).toISOString()}]
      : [];
  });
  if (lost.length > 0) {
    const earlier = (data.lostText ?? []) as LostText[];
    data.lostText = [...earlier, ...lost].slice(-MAX_LOST_TEXTS);
    // Beats any dismissal made by a device that had not seen this text.
    stamps = supersede(stamps, {
      version,
      at: Number.MAX_SAFE_INTEGER,
      deviceId: MERGE,
      fields: ['lostText'],
    });
  }

  data.updatedAt = new Date(latest(stamps.filter(isEdit))).toISOString();
  const deleted = wonFields().includes(DELETED)
    ? incoming.deleted
    : stored.deleted;
  return {data, deleted, stamps};
}

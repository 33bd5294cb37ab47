import equal from 'fast-deep-equal';
import type {Fields} from '../api/sync';
import type {RecordType, SyncedRecord} from './record';

/** Deleting and restoring merge like an edit of a field with this name. */
export const DELETED = '$deleted';

/** In an edit, stands for the whole record, absent fields included. */
export const EVERY_FIELD = '$all';

export function withLinkedFields(
  {linkedFields = []}: RecordType<SyncedRecord>,
  fields: string[],
) {
  const linked = linkedFields.filter(group =>
    group.some(field => fields.includes(field)),
  );
  return [...new Set([...fields, ...linked.flat()])];
}

export const differingFields = (a: Fields, b: Fields) =>
  Object.keys({...a, ...b}).filter(
    field => field !== 'updatedAt' && !equal(a[field], b[field]),
  );

/** `base` with the named fields as they are in `source`, absent ones included. */
export function withFieldsFrom(base: Fields, source: Fields, fields: string[]) {
  const result = {...base};
  for (const field of fields) {
    if (source[field] === undefined) {
      delete result[field];
    } else {
      result[field] = source[field];
    }
  }
  return result;
}

/** Appends to a history in which each field is named by its latest entry only. */
export const supersede = <Entry extends {fields: string[]}>(
  history: Entry[],
  latest: Entry,
) =>
  [
    ...history.map(entry => ({
      ...entry,
      fields: entry.fields.filter(field => !latest.fields.includes(field)),
    })),
    latest,
  ].filter(entry => entry.fields.length > 0);

import type {Fields} from '../../models/api/sync';
import {supersede} from '../../models/sync/fields';
import type {SyncedRecord} from '../../models/sync/record';
import {RECORD_TYPE_NAMES, recordType} from '../../models/sync/recordTypes';
import type {LocalRecord} from './layout';

/** The record after one more save, which also puts it back in the queue. */
export function withEdit(
  {refusal, ...record}: LocalRecord,
  change: Partial<Pick<LocalRecord, 'data' | 'deleted'>>,
  fields: string[],
  at: number,
): LocalRecord {
  const seq = record.seq + 1;
  return {
    ...record,
    ...change,
    seq,
    edits: supersede(record.edits, {seq, at, fields}),
  };
}

export const editableFields = (data: Fields) =>
  Object.keys(data).filter(
    field => field !== 'updatedAt' && data[field] !== undefined,
  );

export function attachmentOf({type, id: recordId, data}: LocalRecord) {
  const name = RECORD_TYPE_NAMES.find(known => known === type);
  const id =
    name &&
    data &&
    recordType(name).attachment?.idOf(data as unknown as SyncedRecord);
  return id ? {recordId, id} : undefined;
}

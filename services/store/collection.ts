import type {z} from 'zod';
import type {RefusalBody} from '../../models/api/contract';
import {notFound, parseOrRefuse} from '../../models/api/refusal';
import type {Fields} from '../../models/api/sync';
import {
  DELETED,
  differingFields,
  withFieldsFrom,
  withLinkedFields,
} from '../../models/sync/fields';
import type {SyncedRecord} from '../../models/sync/record';
import {
  recordType,
  type RecordData,
  type RecordTypeName,
} from '../../models/sync/recordTypes';
import type {Clock} from '../../models/time';
import {Emitter} from '../emitter';
import {attachmentOf, editableFields, withEdit} from './edits';
import {attachmentKey, type LocalRecord} from './layout';
import type {RecordStore} from './recordStore';

export interface Saving<Data> {
  /** Validated as a whole; `updatedAt` is set here. */
  data: Omit<Data, 'updatedAt'>;
  /**
   * The version that the diver started from. Only fields that differ from it
   * are written, so what synced in meanwhile is kept.
   */
  basis?: Data;
  /** The packed profile, when the record names one that is not stored yet. */
  attachment?: string;
}

export type SyncState = 'synced' | 'pending' | 'refused';

/** The records of one type. Reads are from memory; writes resolve once on disk. */
export class Collection<
  Name extends RecordTypeName,
  Data extends SyncedRecord = RecordData[Name],
> {
  private readonly changed = new Emitter<[ids: string[]]>();
  private readonly schema: z.ZodType<SyncedRecord>;
  private list?: Data[];

  /** Tells which records were loaded or changed, their sync state included. */
  readonly subscribe = this.changed.on;

  constructor(
    private readonly store: RecordStore,
    private readonly type: Name,
    private readonly now: Clock,
  ) {
    this.schema = recordType(type).schemaAt(now);
    store.changed.on(records => {
      const ids = records
        .filter(record => record.type === type)
        .map(({id}) => id);
      if (ids.length > 0) {
        this.list = undefined;
        this.changed.emit(ids);
      }
    });
  }

  /** The same object until the record changes; undefined once deleted. */
  get(id: string) {
    const record = this.store.byId.get(id);
    return record?.type === this.type && !record.deleted
      ? (record.data as unknown as Data)
      : undefined;
  }

  /** In no particular order; the same array until something changes. */
  readonly all = () => {
    if (!this.list) {
      const list: Data[] = [];
      this.store.byId.forEach(({type, deleted, data}) => {
        if (type === this.type && !deleted) {
          list.push(data as unknown as Data);
        }
      });
      this.list = list;
    }
    return this.list;
  };

  syncState(id: string): SyncState {
    const {refusedIds, pendingIds} = this.store;
    return refusedIds.has(id)
      ? 'refused'
      : pendingIds.has(id)
        ? 'pending'
        : 'synced';
  }

  refusal(id: string): RefusalBody | undefined {
    return this.store.byId.get(id)?.refusal;
  }

  save(data: Saving<Data>['data'], more?: Omit<Saving<Data>, 'data'>) {
    return this.saveMany([{...more, data}]);
  }

  /** All or nothing. Rejects with a `Refusal` if one is invalid. */
  saveMany(savings: Saving<Data>[]) {
    return this.store.write(() => {
      const records = new Map<string, LocalRecord>();
      const attachments: Record<string, string> = {};
      for (const saving of savings) {
        const {id} = saving.data;
        const record = this.saved(
          records.get(id) ?? this.store.byId.get(id),
          saving,
        );
        if (record) {
          records.set(id, record);
          const ref = attachmentOf(record);
          if (ref && saving.attachment !== undefined) {
            attachments[attachmentKey(ref)] = saving.attachment;
            record.attachmentSeq = record.seq;
          }
        }
      }
      return {records: [...records.values()], attachments};
    });
  }

  /** A field set to undefined is emptied. */
  async update(id: string, patch: Partial<Data>) {
    await this.store.ready();
    const basis = this.get(id);
    if (!basis) {
      throw notFound(this.type);
    }
    return this.save({...basis, ...patch}, {basis});
  }

  remove(id: string) {
    return this.setDeleted(id, true);
  }

  restore(id: string) {
    return this.setDeleted(id, false);
  }

  /** Queues a refused record again as it is. */
  retry(id: string) {
    return this.store.write(() => {
      const record = this.store.byId.get(id);
      return {records: record ? [{...record, refusal: undefined}] : []};
    });
  }

  private saved(current: LocalRecord | undefined, {data, basis}: Saving<Data>) {
    const at = this.now();
    const updatedAt = new Date(at).toISOString();
    const given: Fields = {...parseOrRefuse(this.schema, {...data, updatedAt})};
    const blank = {
      type: this.type,
      id: data.id,
      data: null,
      deleted: false,
      version: 0,
      seq: 0,
      edits: [],
    };
    const record = current ?? blank;
    const restored = record.deleted ? [DELETED] : [];
    if (!record.data) {
      const fields = editableFields(given);
      const fresh = withFieldsFrom({updatedAt}, given, fields);
      return withEdit(
        record,
        {data: fresh, deleted: false},
        [...fields, ...restored],
        at,
      );
    }

    const type = recordType(this.type);
    // Parsed, so that fields from a newer release never count as removed.
    const before = basis ?? record.data;
    const known: Fields = {...(this.schema.safeParse(before).data ?? before)};
    let fields = withLinkedFields(type, differingFields(known, given));
    if (
      basis &&
      !this.schema.safeParse(withFieldsFrom(record.data, given, fields)).success
    ) {
      fields = withLinkedFields(type, differingFields(record.data, given));
    }
    if (fields.length + restored.length === 0) {
      return undefined;
    }
    const next = {...withFieldsFrom(record.data, given, fields), updatedAt};
    return this.resendingAttachment(
      withEdit(
        record,
        {data: next, deleted: false},
        [...fields, ...restored],
        at,
      ),
      record.deleted,
    );
  }

  private setDeleted(id: string, deleted: boolean) {
    return this.store.write(() => {
      const record = this.store.byId.get(id);
      if (!record?.data || record.deleted === deleted) {
        return {};
      }
      const edited = withEdit(record, {deleted}, [DELETED], this.now());
      return {records: [this.resendingAttachment(edited, !deleted)]};
    });
  }

  /** The server may have purged a deleted record's attachment. */
  private resendingAttachment(record: LocalRecord, isRestored: boolean) {
    return isRestored ? {...record, attachmentSeq: record.seq} : record;
  }
}

import equal from 'fast-deep-equal';
import {
  MAX_RECORDS_PER_PULL,
  pullChanges,
  type LostRange,
  type ServerRecord,
} from '../../models/api/sync';
import {DELETED} from '../../models/sync/fields';
import type {Api} from '../api';
import {callChecked} from '../api/checked';
import {Unreachable} from '../api/errors';
import {editableFields} from '../store/edits';
import type {LocalRecord} from '../store/layout';
import type {RecordStore} from '../store/recordStore';

/** The server's copy, for a record with nothing left to send. */
export function adopted(
  server: ServerRecord,
  local?: LocalRecord,
): LocalRecord {
  // Keeping the same object spares the screens a render.
  const data =
    server.data && !equal(server.data, local?.data) ? server.data : local?.data;
  return {...server, data: data ?? null, seq: local?.seq ?? 0, edits: []};
}

/** Queues a record whole, as of its last edit, beneath any newer saves. */
function requeued(record: LocalRecord, {after}: LostRange): LocalRecord {
  const data = record.data ?? {};
  const queued = record.edits.flatMap(edit => edit.fields);
  const seq = record.seq + 1;
  const whole = {
    seq,
    at: Date.parse(String(data.updatedAt)) || 0,
    fields: [...editableFields(data), DELETED].filter(
      field => !queued.includes(field),
    ),
  };
  return {
    ...record,
    seq,
    version: after,
    attachmentSeq: seq,
    edits: [...record.edits, whole],
  };
}

/** After the server was restored from a backup, sends again what it lacks. */
function repair(store: RecordStore, lost: LostRange[]) {
  return store.write(({repairedUpTo}) => {
    const ranges = lost.filter(({upTo}) => upTo > repairedUpTo);
    if (ranges.length === 0) {
      return {};
    }
    const records = [...store.byId.values()].flatMap(record => {
      const range = ranges.find(
        ({after, upTo}) => record.version > after && record.version <= upTo,
      );
      return range ? requeued(record, range) : [];
    });
    return {
      records,
      header: {repairedUpTo: Math.max(...ranges.map(({upTo}) => upTo))},
    };
  });
}

export class Puller {
  private pageSize = MAX_RECORDS_PER_PULL;

  constructor(
    private readonly store: RecordStore,
    private readonly api: Api,
  ) {}

  async pullAll() {
    const {store} = this;
    for (let more = true; more;) {
      const {cursor} = await store.readHeader();
      const page = await this.fetchPage(cursor);
      await repair(store, page.lost);
      await store.write(() => ({
        header: page.cursor === cursor ? undefined : {cursor: page.cursor},
        records: page.records.flatMap(server => {
          const local = store.byId.get(server.id);
          // A record with edits gets the server's side in the reply to its push.
          const isNews =
            !local ||
            (local.edits.length === 0 && local.version < server.version);
          return isNews ? adopted(server, local) : [];
        }),
      }));
      more = page.more;
    }
  }

  private async fetchPage(after: number) {
    try {
      return await callChecked(this.api, pullChanges, {
        after,
        limit: this.pageSize,
      });
    } catch (error) {
      if (error instanceof Unreachable && error.reason === 'timeout') {
        this.pageSize = Math.max(10, this.pageSize >> 1);
      }
      throw error;
    }
  }
}

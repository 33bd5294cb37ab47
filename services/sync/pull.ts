import equal from 'fast-deep-equal';
import {
  MAX_RECORDS_PER_PULL,
  pullChanges,
  type ServerRecord,
} from '../../models/api/sync';
import type {Api} from '../api';
import {callChecked} from '../api/checked';
import {Unreachable} from '../api/errors';
import type {LocalRecord} from '../store/layout';
import type {RecordStore} from '../store/recordStore';
import {lastLostVersion, planRepair} from './repair';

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

export class Puller {
  private pageSize = MAX_RECORDS_PER_PULL;

  constructor(
    private readonly store: RecordStore,
    private readonly api: Api,
  ) {}

  /** Resolves to a number that changes whenever the server is restored. */
  async pullAll() {
    const {store} = this;
    for (;;) {
      const {cursor} = await store.readHeader();
      const page = await this.fetchPage(cursor);
      await store.write(header => planRepair(store, header, page));
      if ((await store.readHeader()).cursor !== cursor) {
        continue;
      }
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
      if (!page.more) {
        return lastLostVersion(page);
      }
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

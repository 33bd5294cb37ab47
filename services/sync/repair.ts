import type {LostRange} from '../../models/api/sync';
import {EVERY_FIELD} from '../../models/sync/fields';
import type {LocalRecord, StoreHeader} from '../store/layout';
import type {RecordStore, Write} from '../store/recordStore';

export interface ServerHistory {
  accountId: string;
  lost: LostRange[];
}

const EVERY_VERSION: LostRange = {after: 0, upTo: Infinity};

export const lastLostVersion = ({lost}: ServerHistory) =>
  Math.max(0, ...lost.map(({upTo}) => upTo));

/** Queues a record whole, as of its last edit, beneath any newer saves. */
function requeued(record: LocalRecord, {after}: LostRange): LocalRecord {
  const seq = record.seq + 1;
  const at = Date.parse(String(record.data?.updatedAt)) || 0;
  return {
    ...record,
    seq,
    version: after,
    attachmentSeq: seq,
    edits: [{seq, at, fields: [EVERY_FIELD]}, ...record.edits],
  };
}

/**
 * After the server was restored from a backup, queues what it lacks. If the
 * backup lacked the account too and the diver signed up again, that is all.
 */
export function planRepair(
  store: RecordStore,
  header: StoreHeader,
  server: ServerHistory,
): Write {
  const {accountId} = server;
  const repairedUpTo = lastLostVersion(server);
  if (header.accountId === accountId && header.repairedUpTo === repairedUpTo) {
    return {};
  }
  const isNewAccount = header.accountId !== accountId;
  const ranges = isNewAccount
    ? [EVERY_VERSION]
    : server.lost.filter(({upTo}) => upTo > header.repairedUpTo);
  const records = [...store.byId.values()].flatMap(record => {
    const {version} = record;
    const range = ranges.find(
      ({after, upTo}) => version > after && version <= upTo,
    );
    return range ? requeued(record, range) : [];
  });
  const cursor = isNewAccount ? 0 : header.cursor;
  return {records, header: {accountId, repairedUpTo, cursor}};
}

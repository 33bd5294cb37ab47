import {
  MAX_CHANGES_PER_PUSH,
  pushChanges,
  type Change,
  type PushResult,
} from '../../models/api/sync';
import type {Clock} from '../../models/time';
import type {Api} from '../api';
import {callChecked} from '../api/checked';
import {Unreachable, statusOf} from '../api/errors';
import {attachmentOf} from '../store/edits';
import {attachmentKey, type LocalRecord} from '../store/layout';
import {readMany} from '../store/readMany';
import type {RecordStore} from '../store/recordStore';
import {adopted} from './pull';

const LARGEST_BATCH_LENGTH = 500_000;
const READ_AT_ONCE = 50;

const TOO_LARGE = {
  status: 413,
  code: 'tooLarge',
  message: 'The server does not accept a record this large.',
};

interface Outgoing {
  change: Change;
  seq: number;
  length: number;
}

function pendingAttachmentKey(record: LocalRecord) {
  const ref =
    record.attachmentSeq === undefined ? undefined : attachmentOf(record);
  return ref ? attachmentKey(ref) : '';
}

/** The record once the server has answered for its saves up to `sentSeq`. */
function settled(
  local: LocalRecord,
  sentSeq: number,
  result: PushResult,
): LocalRecord {
  const savedMeanwhile = local.seq > sentSeq;
  if ('refusal' in result) {
    return savedMeanwhile ? local : {...local, refusal: result.refusal};
  }
  if (!savedMeanwhile) {
    return adopted(result.record, local);
  }
  // The old base stays, since the newer saves were made without this reply.
  const {attachmentSeq = 0} = local;
  return {
    ...local,
    edits: local.edits.filter(({seq}) => seq > sentSeq),
    attachmentSeq: attachmentSeq > sentSeq ? attachmentSeq : undefined,
  };
}

export class Pusher {
  private batchLength = LARGEST_BATCH_LENGTH;

  constructor(
    private readonly store: RecordStore,
    private readonly api: Api,
    private readonly now: Clock,
  ) {}

  /** Resolves to whether the server holds changes that were not pulled yet. */
  async pushAll() {
    let isBehind = false;
    while (this.store.pendingIds.size > 0) {
      const batch = await this.nextBatch();
      try {
        isBehind = (await this.send(batch)) || isBehind;
        this.batchLength = Math.min(
          LARGEST_BATCH_LENGTH,
          this.batchLength * 1.25,
        );
      } catch (error) {
        const isTooLarge = statusOf(error) === 413;
        if (
          isTooLarge ||
          (error instanceof Unreachable && error.reason === 'timeout')
        ) {
          this.batchLength =
            batch.reduce((sum, {length}) => sum + length, 0) / 2;
        }
        if (!isTooLarge) {
          throw error;
        }
        if (batch.length === 1) {
          await this.store.write(() => ({
            records: this.settle(batch, [{refusal: TOO_LARGE}]),
          }));
        }
      }
    }
    return isBehind;
  }

  /** As many records as fit the batch, and always one. */
  private async nextBatch() {
    const {byId, pendingIds, storage} = this.store;
    const queue = [...pendingIds]
      .slice(0, MAX_CHANGES_PER_PUSH)
      .map(id => byId.get(id)!);
    const batch: Outgoing[] = [];
    let total = 0;
    for (let from = 0; from < queue.length; from += READ_AT_ONCE) {
      const records = queue.slice(from, from + READ_AT_ONCE);
      const contents = new Map(
        await readMany(
          storage,
          records.map(pendingAttachmentKey).filter(Boolean),
        ),
      );
      for (const record of records) {
        const {
          type,
          id,
          version: baseVersion,
          data,
          deleted,
          edits,
          seq,
        } = record;
        const change = {
          type,
          id,
          baseVersion,
          data: data ?? {},
          deleted,
          edits,
        };
        const attachment = contents.get(pendingAttachmentKey(record));
        const length =
          JSON.stringify(change).length + (attachment?.length ?? 0);
        total += length;
        if (total > this.batchLength && batch.length > 0) {
          return batch;
        }
        batch.push({change: {...change, attachment}, seq, length});
      }
    }
    return batch;
  }

  private async send(batch: Outgoing[]) {
    const {deviceId, cursor} = await this.store.readHeader();
    const {results, cursorBefore, cursorAfter} = await callChecked(
      this.api,
      pushChanges,
      {
        deviceId,
        sentAt: Math.round(this.now()),
        changes: batch.map(({change}) => change),
      },
    );
    // With no other write in between, there is no need to pull our own back.
    const isBehind = cursorBefore !== cursor;
    await this.store.write(() => ({
      records: this.settle(batch, results),
      header: isBehind ? undefined : {cursor: cursorAfter},
    }));
    return isBehind;
  }

  private settle(batch: Outgoing[], results: PushResult[]) {
    return batch.map(({change, seq}, i) =>
      settled(this.store.byId.get(change.id)!, seq, results[i]!),
    );
  }
}

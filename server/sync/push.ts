import {randomUUID} from 'node:crypto';
import {eq, inArray, sql} from 'drizzle-orm';
import {Refusal, notFound} from '../../models/api/refusal';
import {
  recordsChanged,
  type Change,
  type Fields,
  type PushResult,
} from '../../models/api/sync';
import type {ChangedRecord, Context} from '../context';
import type {Db} from '../db';
import {databaseCause} from '../db/errors';
import {diverRoom} from '../realtime';
import {judgeChange, type Push, type RecordRow, type Verdict} from './judge';
import {attachments, records, syncCounters} from './tables';

const liveData = (row?: RecordRow) =>
  (row && !row.deleted && row.data) || undefined;

async function lockCounter(tx: Db, ownerId: string) {
  const [counter] = await tx
    .insert(syncCounters)
    .values({ownerId})
    .onConflictDoUpdate({target: syncCounters.ownerId, set: {ownerId}})
    .returning();
  return counter!.version;
}

async function writeVerdicts(tx: Db, ownerId: string, verdicts: Verdict[]) {
  const rows = [...new Map(verdicts.map(({row}) => [row.id, row])).values()];
  const written = await tx
    .insert(records)
    .values(rows)
    .onConflictDoUpdate({
      target: records.id,
      set: {
        version: sql`excluded.version`,
        data: sql`excluded.data`,
        deleted: sql`excluded.deleted`,
        stamps: sql`excluded.stamps`,
        applied: sql`excluded.applied`,
        storedAt: sql`excluded.stored_at`,
      },
      setWhere: eq(records.ownerId, ownerId),
    })
    .returning({id: records.id});
  if (written.length < rows.length) {
    throw new Refusal(
      409,
      'conflict',
      'Another account took one of these ids just now. Try again.',
    );
  }
  const contents = verdicts.flatMap(({attachment}) => attachment ?? []);
  if (contents.length > 0) {
    await tx.insert(attachments).values(contents).onConflictDoNothing();
  }
}

async function storeChanges(tx: Db, push: Push, changes: Change[]) {
  const cursorBefore = await lockCounter(tx, push.ownerId);
  const found = await tx
    .select()
    .from(records)
    .where(
      inArray(
        records.id,
        changes.map(({id}) => id),
      ),
    );
  const current = new Map<string, RecordRow>(found.map(row => [row.id, row]));
  const verdicts: Verdict[] = [];
  const changed: ChangedRecord[] = [];

  const results = changes.map((change): PushResult => {
    const stored = current.get(change.id);
    try {
      const verdict = judgeChange(
        change,
        stored,
        push,
        cursorBefore + verdicts.length + 1,
      );
      const {row} = verdict;
      if (row !== stored) {
        verdicts.push(verdict);
        current.set(row.id, row);
        changed.push({
          type: row.type,
          id: row.id,
          before: liveData(stored),
          after: liveData(row),
        });
      }
      return {record: row};
    } catch (error) {
      if (error instanceof Refusal) {
        return {refusal: error.body};
      }
      throw error;
    }
  });

  const cursorAfter = cursorBefore + verdicts.length;
  if (verdicts.length > 0) {
    await writeVerdicts(tx, push.ownerId, verdicts);
    await tx
      .update(syncCounters)
      .set({version: cursorAfter})
      .where(eq(syncCounters.ownerId, push.ownerId));
  }
  return {results, cursorBefore, cursorAfter, changed};
}

export async function applyChanges(
  context: Context,
  push: Push,
  changes: Change[],
) {
  const {changed, ...reply} = await context.db.transaction(tx =>
    storeChanges(tx, push, changes),
  );
  if (changed.length > 0) {
    context.realtime.emit(diverRoom(push.ownerId), recordsChanged, {
      cursor: reply.cursorAfter,
    });
    for (const feature of context.features) {
      // The write is committed: a failure here must not report it as lost.
      await feature
        .afterRecordsChanged?.(context, push.ownerId, changed)
        .catch(error =>
          context.log.error({err: databaseCause(error)}, 'record hook failed'),
        );
    }
  }
  return reply;
}

/** Changes a diver's record from the server; their devices get it as any edit. */
export async function editRecord(context: Context, id: string, patch: Fields) {
  const [stored] = await context.db
    .select()
    .from(records)
    .where(eq(records.id, id));
  if (!stored?.data) {
    throw notFound('record');
  }
  const now = context.now();
  const {results} = await applyChanges(
    context,
    {ownerId: stored.ownerId, deviceId: randomUUID(), now, clockError: 0},
    [
      {
        id,
        type: stored.type,
        deleted: stored.deleted,
        baseVersion: stored.version,
        data: {...stored.data, ...patch},
        edits: [{seq: 1, at: now, fields: Object.keys(patch)}],
      },
    ],
  );
  if (results[0] && 'refusal' in results[0]) {
    throw Refusal.from(results[0].refusal);
  }
}

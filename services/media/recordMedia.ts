import {DAY, MINUTE} from '../../models/time';
import {RetryingTask} from '../retryingTask';
import type {LocalRecord} from '../store/layout';
import {perWorkspace, type Workspace} from '../workspace';
import {uploadsOf, type Upload} from './uploads';

/** Of a copy that was picked in an editor and never saved. */
const UNUSED_COPY_LIFETIME = 7 * DAY;
const REST_AFTER_FAILURE = 10 * MINUTE;

const mediaIdsOf = ({data}: LocalRecord) =>
  (data?.cardImageId ? [data.cardImageId] : (data?.mediaIds ?? [])) as string[];

/**
 * Uploads the photos of dives and cards. Each goes only once the record that
 * names it is on the server, so the server never takes it for abandoned.
 */
export const recordMediaOf = perWorkspace((workspace: Workspace) => {
  const {records, now} = workspace;
  const uploads = uploadsOf(workspace);

  /** Each copy outside drafts, with the record that names it. */
  async function copies() {
    await Promise.all([uploads.ready(), records.ready()]);
    const own = uploads.all().filter(({inDraft}) => !inDraft);
    const namedBy = new Map<string, LocalRecord>();
    if (own.length > 0) {
      records.byId.forEach(record => {
        for (const id of mediaIdsOf(record)) {
          if (!record.deleted || !namedBy.has(id)) {
            namedBy.set(id, record);
          }
        }
      });
    }
    return own.map(upload => ({upload, record: namedBy.get(upload.id)}));
  }

  async function send(id: string, record: LocalRecord) {
    if ((await uploads.send(id)).phase === 'sent') {
      // A card is shown at dive centres with no signal, so its copy stays.
      await (record.type === 'certification'
        ? uploads.markSent(id)
        : uploads.forget([id]));
    }
  }

  async function sendWhere(isDue: (upload: Upload) => boolean) {
    const sending = (await copies()).map(
      ({upload, record}) =>
        record &&
        !record.deleted &&
        !records.pendingIds.has(record.id) &&
        !records.refusedIds.has(record.id) &&
        isDue(upload) &&
        send(upload.id, record),
    );
    await Promise.all(sending);
  }

  const task = new RetryingTask(async () => {
    const stale = (await copies())
      .filter(({record}) => !record)
      .filter(({upload}) => upload.keptAt < now() - UNUSED_COPY_LIFETIME);
    if (stale.length > 0) {
      await uploads.forget(stale.map(({upload}) => upload.id));
    }
    await sendWhere(
      ({phase, failedAt = Infinity}) =>
        phase === 'waiting' ||
        (phase === 'failed' && failedAt < now() - REST_AFTER_FAILURE),
    );
  });

  records.changed.on(changed => {
    if (changed.some(record => mediaIdsOf(record).some(uploads.get))) {
      task.request();
    }
  });
  workspace.onReconnect(task.request);
  workspace.onClose(() => void task.stop());
  workspace.trackUnsent(
    async () =>
      (await copies()).filter(
        ({upload, record}) => record && !record.deleted && !upload.sent,
      ).length,
  );
  task.request();

  return {retry: () => sendWhere(({phase}) => phase === 'failed')};
});

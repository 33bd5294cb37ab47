import {findUpload, uploadMedia} from '../../models/api/media';
import type {MediaKind} from '../../models/media';
import type {FileStore} from '../../models/platform';
import {MINUTE} from '../../models/time';
import type {Api} from '../api';
import {Unreachable, isFinalRefusal} from '../api/errors';
import {retryDelay} from '../backoff';

export const RETRIES = 3;
/** A long video may take an hour; only silence is a failure. */
const STALL_TIMEOUT_MS = 2 * MINUTE;

export const fileName = ({id, kind}: {id: string; kind: MediaKind}) =>
  // iOS tells a player by the ending. The server goes by content.
  `${id}.${kind === 'video' ? 'mp4' : 'jpg'}`;

interface Transfer {
  api: Api;
  files: FileStore;
  id: string;
  kind: MediaKind;
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

export type Outcome =
  {phase: 'sent' | 'waiting'} | {phase: 'failed'; error: unknown};

async function sendOnce({api, files, id, kind, signal, onProgress}: Transfer) {
  const form = new FormData();
  form.append('file', await files.formPart(fileName({id, kind})));
  const request = new AbortController();
  const abort = () => request.abort();
  let stall = setTimeout(abort, STALL_TIMEOUT_MS);
  signal.addEventListener('abort', abort);
  try {
    await api.call(
      uploadMedia,
      {id, kind},
      {
        data: form,
        // Axios would otherwise call a phone's form URL-encoded.
        headers: {'Content-Type': 'multipart/form-data'},
        timeout: 0,
        signal: request.signal,
        onUploadProgress({progress = 0}) {
          clearTimeout(stall);
          stall = setTimeout(abort, STALL_TIMEOUT_MS);
          onProgress(progress);
        },
      },
    );
  } catch (error) {
    throw request.signal.aborted ? new Unreachable('timeout') : error;
  } finally {
    clearTimeout(stall);
    signal.removeEventListener('abort', abort);
  }
}

/**
 * Sends one file, and three more times if that fails. Asking first whether it
 * has arrived tells a lost reply, and no connection at all, from a failure.
 */
export async function transfer(job: Transfer): Promise<Outcome> {
  const {api, id, signal} = job;
  let failure: unknown;
  for (let failures = 0; !signal.aborted; failures++) {
    try {
      if ((await api.call(findUpload, {id})).media) {
        return {phase: 'sent'};
      }
    } catch (error) {
      if (error instanceof Unreachable) {
        break;
      }
      failure = error;
    }
    if (failures > RETRIES || isFinalRefusal(failure)) {
      return {phase: 'failed', error: failure};
    }
    if (failures > 0) {
      await new Promise<void>(done => setTimeout(done, retryDelay(failures)));
    }
    try {
      job.onProgress(0);
      if (!signal.aborted) {
        await sendOnce(job);
        return {phase: 'sent'};
      }
    } catch (error) {
      failure = error;
    }
  }
  return {phase: 'waiting'};
}

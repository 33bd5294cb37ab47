import {
  MAX_ATTACHMENTS_PER_FETCH,
  fetchAttachments,
  type AttachmentRef,
} from '../../models/api/sync';
import type {Api} from '../api';
import {callChecked} from '../api/checked';
import {attachmentOf} from './edits';
import {attachmentKey} from './layout';
import {readMany} from './readMany';
import type {RecordStore} from './recordStore';

/** Packed dive profiles, by the id of their dive. */
export class Attachments {
  /** Keys that the server said it lacks; not asked for again in the background. */
  private readonly unavailable = new Set<string>();

  constructor(
    private readonly store: RecordStore,
    private readonly api: Api,
  ) {}

  /** Those of the records whose attachment is not on this device. */
  missing(recordIds: Iterable<string>) {
    return this.refsOf(recordIds).filter(
      ref => !this.store.attachmentKeys.has(attachmentKey(ref)),
    );
  }

  /** What this device holds, by record id. It never uses the network. */
  async readStored(recordIds: string[]) {
    await this.store.ready();
    const refs = this.refsOf(recordIds);
    const contents = new Map(
      await readMany(this.store.storage, refs.map(attachmentKey)),
    );
    const byRecord = new Map<string, string>();
    for (const ref of refs) {
      const content = contents.get(attachmentKey(ref));
      if (content !== undefined) {
        byRecord.set(ref.recordId, content);
      }
    }
    return byRecord;
  }

  /** Downloads it first if need be. Undefined if there is none to be had. */
  async read(recordId: string) {
    await this.store.ready();
    await this.download(this.missing([recordId]));
    return (await this.readStored([recordId])).get(recordId);
  }

  /** Stores each batch as it arrives, so a broken connection loses little. */
  async download(
    refs: AttachmentRef[],
    {
      signal,
      onProgress,
    }: {signal?: AbortSignal; onProgress?(done: number): void} = {},
  ) {
    for (let done = 0; done < refs.length;) {
      const wanted = refs.slice(done, done + MAX_ATTACHMENTS_PER_FETCH);
      const {contents} = await callChecked(
        this.api,
        fetchAttachments,
        {wanted},
        signal,
      );
      const attachments: Record<string, string> = {};
      contents.forEach((content, i) => {
        const key = attachmentKey(wanted[i]!);
        if (content === null) {
          this.unavailable.add(key);
        } else {
          attachments[key] = content;
        }
      });
      await this.store.write(() => ({attachments}));
      done += contents.length;
      onProgress?.(done);
    }
  }

  /** Fills the device with profiles, for the boat and for an offline export. */
  prefetch(recordIds: Iterable<string>, signal?: AbortSignal) {
    const refs = this.missing(recordIds).filter(
      ref => !this.unavailable.has(attachmentKey(ref)),
    );
    return this.download(refs, {signal});
  }

  private refsOf(recordIds: Iterable<string>) {
    return [...recordIds].flatMap(id => {
      const record = this.store.byId.get(id);
      return (record && !record.deleted && attachmentOf(record)) || [];
    });
  }
}

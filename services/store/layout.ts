import {v4 as uuid} from 'uuid';
import type {RefusalBody} from '../../models/api/contract';
import type {AttachmentRef, Edit, Fields} from '../../models/api/sync';
import type {KeyValueStore} from '../../models/platform';

/** A record with its pending state, under one key, so a save is one write. */
export interface LocalRecord {
  type: string;
  id: string;
  data: Fields | null;
  deleted: boolean;
  /** The server's version that `data` grew from; 0 before the first sync. */
  version: number;
  /** How often this device has saved the record. */
  seq: number;
  /** Saves that the server has not acknowledged. */
  edits: Edit[];
  /** The `seq` of the save whose attachment the server has yet to get. */
  attachmentSeq?: number;
  /** Set while the record waits for the diver instead of for the network. */
  refusal?: RefusalBody;
}

export interface StoreHeader {
  format: number;
  deviceId: string;
  /** The account that `cursor` and the records' versions count in. */
  accountId?: string;
  cursor: number;
  /** Versions that the server lost, up to here, have been queued again. */
  repairedUpTo: number;
}

export const HEADER_KEY = 'header';
export const RECORD_PREFIX = 'record/';
export const ATTACHMENT_PREFIX = 'attachment/';

export const recordKey = (id: string) => RECORD_PREFIX + id;
export const attachmentKey = ({recordId, id}: AttachmentRef) =>
  `${ATTACHMENT_PREFIX}${recordId}/${id}`;

/** Entry n upgrades format n + 1 to n + 2, and must be safe to run twice. */
const MIGRATIONS: ((storage: KeyValueStore) => Promise<void>)[] = [];
const FORMAT = MIGRATIONS.length + 1;

/** Creates the store or brings it up to this release's format. */
export async function openLayout(storage: KeyValueStore) {
  const stored = await storage.getItem(HEADER_KEY);
  const header: StoreHeader = stored
    ? JSON.parse(stored)
    : {format: FORMAT, deviceId: uuid(), cursor: 0, repairedUpTo: 0};
  if (header.format > FORMAT) {
    throw new Error(
      'A newer version of the app wrote this logbook. Update the app.',
    );
  }
  if (!stored) {
    await storage.setItem(HEADER_KEY, JSON.stringify(header));
  }
  for (const migrate of MIGRATIONS.slice(header.format - 1)) {
    await migrate(storage);
    header.format++;
    await storage.setItem(HEADER_KEY, JSON.stringify(header));
  }
  return header;
}

import {join} from 'node:path';
import type {Readable} from 'node:stream';
import type {Config} from '../../config';
import {folderStore} from './folder';
import {s3Store} from './s3';

/** Both ends are included, as in HTTP. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Where files live. Keys are relative paths with `/`. */
export interface MediaStore {
  /** The file appears whole or not at all, and is durable on resolving. */
  put(key: string, content: Readable, bytes: number): Promise<void>;
  /** Undefined if there is no such file. */
  read(key: string, range?: ByteRange): Promise<Readable | undefined>;
  /** A missing file is no error. */
  delete(key: string): Promise<void>;
  list(): AsyncIterable<{key: string; bytes: number}>;
}

/** It holds no state, so open it wherever it is needed. */
export const openMediaStore = (config: Config): MediaStore =>
  config.S3_URL
    ? s3Store(config.S3_URL, {
        accessKeyId: config.S3_ACCESS_KEY_ID!,
        secretAccessKey: config.S3_SECRET_ACCESS_KEY!,
        region: config.S3_REGION,
      })
    : folderStore(config.MEDIA_DIR ?? join(config.DATA_DIR, 'media'));

import {createWriteStream} from 'node:fs';
import {mkdir, mkdtemp, readdir, rm, stat} from 'node:fs/promises';
import {join} from 'node:path';
import {pipeline} from 'node:stream/promises';
import type {FastifyRequest} from 'fastify';
import {Refusal} from '../../models/api/refusal';
import {
  MAX_MEGABYTES,
  MEGABYTE,
  fileTooLarge,
  type MediaKind,
} from '../../models/media';
import {DAY} from '../../models/time';
import type {Context} from '../context';

const FORM_OVERHEAD_BYTES = 10_000;

const incomingFolder = ({config}: Context) => join(config.DATA_DIR, 'incoming');

const badForm = () =>
  new Refusal(400, 'badRequest', 'Send one whole file as multipart/form-data.');

async function receive(request: FastifyRequest, kind: MediaKind, path: string) {
  const fileSize = MAX_MEGABYTES[kind] * MEGABYTE;
  const stated = Number(request.headers['content-length']);
  if (stated > fileSize + FORM_OVERHEAD_BYTES) {
    throw fileTooLarge(kind);
  }
  const part = await request
    .file({limits: {fileSize, files: 1, parts: 10, fieldSize: 1000}})
    .catch(() => undefined);
  if (!part) {
    throw badForm();
  }
  const {file} = part;
  file.once('limit', () => file.destroy(fileTooLarge(kind)));
  await pipeline(file, createWriteStream(path)).catch(error => {
    const isOurDisk = error.syscall === 'write' || error.syscall === 'open';
    throw isOurDisk || error instanceof Refusal ? error : badForm();
  });
}

/** Streams the request's file to a folder that lasts as long as `handle` runs. */
export async function withIncomingFile<Result>(
  context: Context,
  request: FastifyRequest,
  kind: MediaKind,
  handle: (path: string) => Promise<Result>,
) {
  await mkdir(incomingFolder(context), {recursive: true, mode: 0o700});
  const folder = await mkdtemp(join(incomingFolder(context), 'upload-'));
  try {
    const path = join(folder, 'file');
    await receive(request, kind, path);
    return await handle(path);
  } finally {
    await rm(folder, {recursive: true, force: true});
  }
}

/** What a killed process left behind. */
export async function removeStaleIncoming(context: Context) {
  const names = await readdir(incomingFolder(context)).catch(() => []);
  for (const name of names) {
    const path = join(incomingFolder(context), name);
    const found = await stat(path).catch(() => undefined);
    if (found && found.mtimeMs < context.now() - DAY) {
      await rm(path, {recursive: true, force: true});
    }
  }
}

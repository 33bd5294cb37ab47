import {randomBytes} from 'node:crypto';
import {createReadStream} from 'node:fs';
import {stat} from 'node:fs/promises';
import multipart from '@fastify/multipart';
import {and, eq, sum} from 'drizzle-orm';
import {findUpload, uploadMedia} from '../../models/api/media';
import {Refusal, forbidden} from '../../models/api/refusal';
import {
  MEDIA_SIZES,
  MEGABYTE,
  isMediaIdOf,
  type MediaKind,
} from '../../models/media';
import {DAY, HOUR} from '../../models/time';
import type {Context} from '../context';
import type {Db} from '../db';
import type {Router} from '../http/router';
import {rateLimit, spend} from '../limits';
import {withIncomingFile} from './incoming';
import {preparePhoto} from './photo';
import type {Prepared} from './prepared';
import {openMediaStore} from './store';
import {fileKey, media, mediaTrash, type BytesBySize} from './tables';
import {prepareVideo} from './video';

const UPLOADS = rateLimit('uploads', 1000, HOUR);
const PREPARE = {photo: preparePhoto, video: prepareVideo};

export async function findOwnMedia(db: Db, ownerId: string, id: string) {
  const [own] = await db
    .select()
    .from(media)
    .where(and(eq(media.id, id), eq(media.ownerId, ownerId)));
  return own;
}

async function checkQuota({db, config}: Context, ownerId: string) {
  const [used] = await db
    .select({bytes: sum(media.totalBytes)})
    .from(media)
    .where(eq(media.ownerId, ownerId));
  const limit = config.MEDIA_QUOTA_MB;
  if (Number(used?.bytes) >= limit * MEGABYTE) {
    const message = `An account may hold ${limit} MB of photos and videos.`;
    throw new Refusal(403, 'mediaQuota', message, {limit});
  }
}

async function store(
  {db, now, config}: Context,
  upload: {id: string; ownerId: string; kind: MediaKind},
  {files, ...facts}: Prepared,
) {
  const name = randomBytes(16).toString('hex');
  const storageKey = `${name.slice(0, 2)}/${name.slice(2)}`;
  // In the trash until a row owns them, so that a crash leaves no stray files.
  await db
    .insert(mediaTrash)
    .values({storageKey, dueAt: new Date(now() + DAY)});
  const bytesBySize: BytesBySize = {};
  for (const size of MEDIA_SIZES) {
    const path = files[size];
    if (path) {
      const length = (await stat(path)).size;
      const key = fileKey(storageKey, size);
      await openMediaStore(config).put(key, createReadStream(path), length);
      bytesBySize[size] = length;
    }
  }
  await db.transaction(async tx => {
    const [added] = await tx
      .insert(media)
      .values({
        ...upload,
        ...facts,
        storageKey,
        bytesBySize,
        totalBytes: Object.values(bytesBySize).reduce((a, b) => a + b),
        createdAt: new Date(now()),
      })
      .onConflictDoNothing()
      .returning();
    if (added) {
      await tx.delete(mediaTrash).where(eq(mediaTrash.storageKey, storageKey));
    }
  });
}

export async function serveUploads(context: Context, router: Router) {
  const {db} = context;
  await router.fastify.register(multipart);

  router.account(findUpload, async ({input, diverId}) => ({
    media: (await findOwnMedia(db, diverId, input.id)) ?? null,
  }));

  router.account(
    uploadMedia,
    async ({input: {id, kind}, diverId: ownerId, request}) => {
      if (!isMediaIdOf(ownerId, id)) {
        throw forbidden("A media id must begin with its owner's two groups.");
      }
      await spend(context, UPLOADS, ownerId);
      if (!(await findOwnMedia(db, ownerId, id))) {
        await checkQuota(context, ownerId);
        await withIncomingFile(context, request, kind, async path =>
          store(context, {id, ownerId, kind}, await PREPARE[kind](path)),
        );
      }
      return (await findOwnMedia(db, ownerId, id))!;
    },
    {raw: {consumes: 'multipart/form-data'}},
  );
}

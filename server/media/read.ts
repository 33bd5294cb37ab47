import {eq} from 'drizzle-orm';
import type {FastifyReply} from 'fastify';
import parseRange from 'range-parser';
import {readMedia} from '../../models/api/media';
import {Refusal, notFound} from '../../models/api/refusal';
import {DAY, SECOND} from '../../models/time';
import type {Context} from '../context';
import type {Router} from '../http/router';
import {authenticateViewer} from './pass';
import {openMediaStore} from './store';
import {fileKey, media} from './tables';
import {isShownTo} from './uses';

// A device keeps what it has shown, to show it offline; of others, not for long.
const CACHE_LIFETIME = {own: 365 * DAY, others: DAY};

/** Undefined for the whole file, which also answers a request for several parts. */
function rangeAsked(reply: FastifyReply, length: number) {
  const ranges = parseRange(length, reply.request.headers.range ?? '');
  if (ranges === -1) {
    reply.header('content-range', `bytes */${length}`);
    throw new Refusal(416, 'badRequest', 'The range is outside the file.');
  }
  return ranges !== -2 && ranges.type === 'bytes' && ranges.length === 1
    ? ranges[0]
    : undefined;
}

export function serveFiles(context: Context, router: Router) {
  const {db, config} = context;

  router.anyone(
    readMedia,
    async ({input: {id, size}, request, reply}) => {
      const {diverId} = await authenticateViewer(context, request, 'account');
      const [item] = await db.select().from(media).where(eq(media.id, id));
      const isOwn = item?.ownerId === diverId;
      if (!isOwn) {
        await authenticateViewer(context, request, 'diver');
      }
      const length = item?.bytesBySize[size];
      if (!length || !(isOwn || (await isShownTo(db, diverId, id)))) {
        throw notFound('file');
      }

      const range = rangeAsked(reply, length);
      const key = fileKey(item.storageKey, size);
      const content = await openMediaStore(config).read(key, range);
      if (!content) {
        throw notFound('file');
      }
      if (range) {
        const {start, end} = range;
        reply
          .code(206)
          .header('content-range', `bytes ${start}-${end}/${length}`);
      }
      const maxAge = CACHE_LIFETIME[isOwn ? 'own' : 'others'] / SECOND;
      return reply
        .headers({
          'content-type': item.contentType,
          'content-length': range ? range.end - range.start + 1 : length,
          'accept-ranges': 'bytes',
          'cache-control': `private, max-age=${maxAge}`,
          vary: 'authorization, cookie, media-pass',
        })
        .send(content);
    },
    {raw: {produces: '*/*'}},
  );
}

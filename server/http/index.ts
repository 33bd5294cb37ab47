import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import serveStatic from '@fastify/static';
import {sql} from 'drizzle-orm';
import Fastify, {type FastifyInstance, type FastifyReply} from 'fastify';
import {notFound} from '../../models/api/refusal';
import type {Config} from '../config';
import type {Context} from '../context';
import {refusalFor} from './errors';
import {openApiDocument} from './openapi';
import {createRouter} from './router';

const withoutQuery = (url: string) => url.split('?')[0];

function refuse(error: unknown, reply: FastifyReply) {
  const refusal = refusalFor(error, reply.log);
  if (refusal.retryAfterSec) {
    reply.header('retry-after', refusal.retryAfterSec);
  }
  return reply
    .code(refusal.status)
    .type('application/json')
    .send({error: refusal});
}

export const createFastify = (config: Config) =>
  Fastify({
    trustProxy: config.TRUSTED_PROXIES,
    frameworkErrors: (error, _, reply) => void refuse(error, reply),
    logger: {
      level: config.LOG_LEVEL,
      stream: process.stderr,
      // Query strings hold mailed tokens and what divers search for.
      serializers: {req: ({method, url}) => ({method, url: withoutQuery(url)})},
    },
  });

function secure(fastify: FastifyInstance, config: Config) {
  const overTls = config.PUBLIC_URL?.startsWith('https:') ?? false;
  return fastify.register(helmet, {
    strictTransportSecurity: overTls && {includeSubDomains: false},
    contentSecurityPolicy: {
      directives: {
        // Skia and text recognition are WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        workerSrc: ["'self'", 'blob:'],
        connectSrc: ["'self'", 'blob:', 'data:'],
        imgSrc: ["'self'", 'blob:', 'data:'],
        mediaSrc: ["'self'", 'blob:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'", 'data:'],
        upgradeInsecureRequests: overTls ? [] : null,
      },
    },
  });
}

async function serveWebApp(fastify: FastifyInstance, webFolder: string) {
  await fastify.register(serveStatic, {
    root: webFolder,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, path) {
      // The build names each file under assets/ after its content.
      const named = /[\\/]assets[\\/]/.test(path.slice(webFolder.length));
      response.setHeader(
        'cache-control',
        named ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });
  fastify.setNotFoundHandler((request, reply) => {
    const isScreen =
      request.method === 'GET' &&
      !/^\/(api|assets)\/|^\/index\.html/.test(request.url) &&
      request.headers.accept?.includes('text/html');
    return isScreen
      ? reply.sendFile('index.html')
      : refuse(notFound('route'), reply);
  });
}

/** Sets up the API, the health check and the browser build. */
export async function serveHttp(
  fastify: FastifyInstance,
  context: Context,
  webFolder: string,
) {
  fastify.setErrorHandler((error, _, reply) => refuse(error, reply));
  await secure(fastify, context.config);
  await fastify.register(compress, {
    encodings: ['gzip'],
    threshold: 4096,
    globalDecompression: false,
  });
  await serveWebApp(fastify, webFolder);

  const router = createRouter(fastify, context);
  for (const feature of context.features) {
    await feature.serve?.(context, router);
  }
  let openApi: object | undefined;
  fastify.get(
    '/api/openapi.json',
    async () => (openApi ??= openApiDocument(router.routes)),
  );
  fastify.get('/health', {logLevel: 'warn'}, async () => {
    await context.db.execute(sql`select 1`);
    return {status: 'ok'};
  });
  return router;
}

import type {AddressInfo} from 'node:net';
import type {Clock} from '../models/time';
import {loadTokens} from './accounts/tokens';
import type {Config} from './config';
import type {Context} from './context';
import {openDatabase} from './db';
import {FEATURES} from './features';
import {createFastify, serveHttp} from './http';
import {scheduleJobs} from './jobs';
import {createMailer} from './mail';
import {Realtime} from './realtime';

export interface AppOptions {
  config: Config;
  migrationsFolder: string;
  webFolder: string;
  now?: Clock;
  onQuery?(sql: string): void;
}

/** Opens the database and all that features use, without listening. */
export async function openApp(options: AppOptions) {
  const {config, now = Date.now} = options;
  const fastify = createFastify(config);
  const {log} = fastify;
  const database = await openDatabase(config, {
    ...options,
    onConnectionError: ({message}) =>
      log.warn({message}, 'database connection lost'),
  });

  const localAddress = () => {
    const {port = config.PORT} = (fastify.server.address() ??
      {}) as AddressInfo;
    const host = ['0.0.0.0', '::'].includes(config.HOST)
      ? 'localhost'
      : config.HOST;
    return `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
  };
  const context: Context = {
    config,
    now,
    log,
    db: database.db,
    features: FEATURES,
    mail: createMailer(config),
    tokens: await loadTokens(database.db, now),
    realtime: new Realtime(fastify.server, log, database.pool),
    link(path, query) {
      const url = new URL(path, config.PUBLIC_URL ?? localAddress());
      url.search = new URLSearchParams(query).toString();
      return url.href;
    },
  };
  fastify.addHook('preClose', () => context.realtime.close());

  let stopJobs = async () => {};
  return {
    context,
    async listen() {
      const {routes} = await serveHttp(fastify, context, options.webFolder);
      context.realtime.serve(context);
      await fastify.listen({port: config.PORT, host: config.HOST});
      stopJobs = scheduleJobs(context);
      return {url: localAddress(), routes};
    },
    async close() {
      await stopJobs();
      await fastify.ready();
      await fastify.close();
      await database.close();
    },
  };
}

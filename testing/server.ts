import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join, resolve} from 'node:path';
import {openApp} from '../server/app';
import {readConfig} from '../server/config';
import {runDueJobs} from '../server/jobs';
import {runCommand} from '../server/operator/commands';
import {createApi} from '../services/api';
import {Realtime} from '../services/realtime';
import {createTestDatabase} from './database';
import {createDiver, type TestDiver} from './divers';

export type TestServer = Awaited<ReturnType<typeof startServer>>;

/**
 * The real server in this process: on PostgreSQL if TEST_DATABASE_URL is set,
 * else on PGlite in memory. Rate limits are raised unless `env` sets the scale.
 */
export async function startServer(env: Record<string, string> = {}) {
  const dataDir = mkdtempSync(join(tmpdir(), 'dive-log-'));
  const database =
    'DATABASE_URL' in env ? undefined : await createTestDatabase();
  const sockets: Realtime[] = [];
  let ahead = 0;
  let queries: string[] | undefined;
  const app = await openApp({
    config: readConfig({
      PORT: '0',
      DATA_DIR: dataDir,
      DATABASE_URL: database?.url ?? 'memory',
      LOG_LEVEL: 'error',
      RATE_LIMIT_SCALE: '10000',
      ...env,
    }),
    migrationsFolder: resolve('server/db/migrations'),
    webFolder: dataDir,
    now: () => Date.now() + ahead,
    onQuery: sql => queries?.push(sql),
  });
  const {url, routes} = await app.listen();
  const {context} = app;
  return {
    url,
    routes,
    dataDir,
    context,
    /** Signed out. */
    api: createApi({address: url}),
    createDiver: (name?: string) => createDiver(url, name),
    advanceClock: (ms: number) => void (ahead += ms),
    runJobs: () => runDueJobs(context),
    command: (...args: string[]) =>
      runCommand(context, {args, cwd: process.cwd()}),

    async connect(diver: TestDiver) {
      const realtime = new Realtime(url, diver.credentials);
      sockets.push(realtime);
      await new Promise<void>(connected => {
        realtime.onConnect(connected);
        realtime.connect();
      });
      return realtime;
    },

    /** The SQL that ran while `action` did. */
    async queriesOf(action: () => Promise<unknown>) {
      const seen: string[] = (queries = []);
      await action().finally(() => (queries = undefined));
      return seen;
    },

    async close() {
      sockets.forEach(socket => socket.disconnect());
      await app.close();
      await database?.drop();
      rmSync(dataDir, {recursive: true, force: true, maxRetries: 3});
    },
  };
}

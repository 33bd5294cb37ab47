import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';

export const CLI = 'dist/cli/main.mjs';

export type ServerProcess = Awaited<ReturnType<typeof spawnServer>>;

/**
 * The built server as its own process. To restart it, spawn again with the
 * same DATA_DIR or DATABASE_URL, and its `port` as PORT.
 */
export async function spawnServer(
  env: Record<string, string | undefined>,
  wrapper: string[] = [],
) {
  const [program, ...args] = [...wrapper, process.execPath, CLI, 'serve'];
  const child = spawn(program!, args, {
    env: {
      PATH: process.env.PATH,
      PORT: '0',
      LOG_LEVEL: 'error',
      RATE_LIMIT_SCALE: '10000',
      ...env,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const end = async (signal: NodeJS.Signals) => {
    child.kill(signal);
    const [code] = await exited;
    return code as number | null;
  };
  for await (const line of createInterface({input: child.stdout})) {
    const url = /running at (\S+)/.exec(line)?.[1];
    if (url) {
      child.stdout.resume();
      return {
        url,
        port: new URL(url).port,
        pid: child.pid!,
        stop: () => end('SIGTERM'),
        kill: () => end('SIGKILL'),
      };
    }
  }
  throw new Error('The server ended before it listened');
}

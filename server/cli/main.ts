#!/usr/bin/env node
import {fileURLToPath} from 'node:url';

// Each half loads on demand, so that `convert` never pays for the server.
async function run(args: string[]) {
  if (args[0] === 'convert') {
    const {convert} = await import('./convert');
    return convert(args.slice(1));
  }
  const {operate} = await import('./operate');
  return operate(args, fileURLToPath(new URL('..', import.meta.url)));
}

try {
  process.exitCode = await run(process.argv.slice(2));
} catch (error) {
  console.error(`dive-log-social: ${(error as Error).message || error}`);
  process.exit(1);
}

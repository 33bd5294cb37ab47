import {join} from 'node:path';
import {openApp, type AppOptions} from '../app';
import {restore} from '../backup/restore';
import {readConfig} from '../config';
import {DataFolderInUse, databaseCause} from '../db/errors';
import {FEATURES} from '../features';
import {forwardCommand} from '../operator/channel';
import {
  commandsOf,
  findCommand,
  runCommand,
  type CommandLine,
} from '../operator/commands';
import {serve} from './serve';

const usage = () =>
  [
    {name: 'serve', usage: '', summary: 'Run the server'},
    {
      name: 'convert',
      usage: 'FILE... --to json|uddf [-o OUT]',
      summary: 'Read logbook files and write them as one',
    },
    ...commandsOf(FEATURES),
    {
      name: 'restore',
      usage: 'FOLDER',
      summary: 'Load a backup into an empty database, with no server running',
    },
  ]
    .map(
      command =>
        `dive-log-social ${command.name} ${command.usage}`.trimEnd() +
        `\n    ${command.summary}`,
    )
    .join('\n');

async function runHereOrInServer(options: AppOptions, line: CommandLine) {
  let app;
  try {
    app = await openApp(options);
    return await runCommand(app.context, line);
  } catch (error) {
    if (error instanceof DataFolderInUse) {
      return await forwardCommand(options.config.DATA_DIR, line);
    }
    throw databaseCause(error);
  } finally {
    await app?.close();
  }
}

/** Every command that needs the server's code. Resolves to the exit code. */
export async function operate(args: string[], distFolder: string) {
  const isServe = args.length === 1 && args[0] === 'serve';
  const backup = args.length === 2 && args[0] === 'restore' && args[1];
  if (!isServe && !backup && !findCommand(FEATURES, args)) {
    const askedForHelp = ['help', '--help', '-h'].includes(args[0] ?? '');
    console[askedForHelp ? 'log' : 'error'](usage());
    return askedForHelp ? 0 : 2;
  }
  const options = {
    config: readConfig(process.env),
    migrationsFolder: join(distFolder, 'migrations'),
    webFolder: join(distFolder, 'web'),
  };
  if (isServe) {
    await serve(options);
  } else if (backup) {
    console.log(await restore(options, backup));
  } else {
    console.log(await runHereOrInServer(options, {args, cwd: process.cwd()}));
  }
  return 0;
}

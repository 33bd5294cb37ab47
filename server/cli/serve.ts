import {once} from 'node:events';
import {openApp, type AppOptions} from '../app';
import {acceptCommands} from '../operator/channel';

export async function serve(options: AppOptions) {
  const stopSignal = Promise.race([
    once(process, 'SIGINT'),
    once(process, 'SIGTERM'),
  ]);
  const app = await openApp(options);
  try {
    const {url} = await app.listen();
    const stopCommands = options.config.DATABASE_URL
      ? undefined
      : await acceptCommands(app.context);
    console.log(`Dive Log Social is running at ${url}`);
    await stopSignal;
    await stopCommands?.();
  } finally {
    await app.close();
  }
}

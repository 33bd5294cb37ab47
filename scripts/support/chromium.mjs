import {existsSync} from 'node:fs';
import path from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const ON_MACOS = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

/** The browser for the end-to-end tests: the system's own, so none is downloaded. */
export const findChromium = () =>
  process.env.CHROMIUM_PATH ||
  process.env.PATH.split(path.delimiter)
    .flatMap(folder => NAMES.map(name => path.join(folder, name)))
    .concat(ON_MACOS)
    .find(existsSync);

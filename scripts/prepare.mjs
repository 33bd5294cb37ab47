// npm runs "prepare" on a copy fetched from a git URL, which must be built, and
// also after every install in a checkout, which should stay quick.
import {realpathSync} from 'node:fs';
import path from 'node:path';
import {ROOT, npm, succeeds} from './support/run.mjs';

const calledFrom = realpathSync(process.env.INIT_CWD ?? ROOT) + path.sep;
const isCheckout = calledFrom.startsWith(realpathSync(ROOT) + path.sep);

if (!isCheckout || ['pack', 'publish'].includes(process.env.npm_command)) {
  // The build reports on stderr: the stdout of `npm pack` is the tarball's name.
  const built = succeeds(...npm('run', 'build'), {stdio: ['ignore', 2, 2]});
  process.exitCode = built ? 0 : 1;
}

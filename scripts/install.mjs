// Installs the packages when they are missing or older than the lockfile.
import {statSync} from 'node:fs';
import path from 'node:path';
import {ROOT, npm, succeeds} from './support/run.mjs';

const modified = file =>
  statSync(path.join(ROOT, file), {throwIfNoEntry: false})?.mtimeMs ?? 0;

// The flags undo what NODE_ENV=production or a global install would pass down.
const install = npm(
  'install',
  '--no-save',
  '--no-audit',
  '--no-fund',
  '--include=dev',
  '--global=false',
  '--dry-run=false',
  `--prefix=${ROOT}`,
);

if (
  modified('node_modules/.package-lock.json') < modified('package-lock.json')
) {
  process.exitCode = succeeds(...install) ? 0 : 1;
}

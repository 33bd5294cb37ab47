// `dive-log-social serve` from the checkout, in this process so that signals reach it.
import {existsSync} from 'node:fs';
import path from 'node:path';
import {ROOT} from './support/run.mjs';

const catalogue = path.join(ROOT, '../shared/sites');
if (existsSync(catalogue)) {
  process.env.SITE_CATALOGUE ??= catalogue;
}
process.argv.splice(2, 0, 'serve');
await import('../dist/cli/main.mjs');

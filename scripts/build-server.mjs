// Bundles the command line into dist/cli, with the migrations beside it.
import {chmodSync, cpSync, rmSync} from 'node:fs';
import {build} from 'esbuild';

for (const folder of ['dist/cli', 'dist/migrations']) {
  rmSync(folder, {recursive: true, force: true});
}
await build({
  entryPoints: ['server/cli/main.ts'],
  outdir: 'dist/cli',
  outExtension: {'.js': '.mjs'},
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  packages: 'external',
  logLevel: 'warning',
});
cpSync('server/db/migrations', 'dist/migrations', {recursive: true});
chmodSync('dist/cli/main.mjs', 0o755);

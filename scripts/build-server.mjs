// Bundles the command line into dist/cli, with the migrations beside it.
import {chmodSync, cpSync, readFileSync, rmSync} from 'node:fs';
import {createRequire} from 'node:module';
import {build} from 'esbuild';

// Loaded file by file, these would double the time that `convert` takes to start.
const BUNDLED = [
  '@exodus/bytes',
  'entities',
  'fast-xml-parser',
  'fflate',
  'uuid',
  'zod',
];
const {dependencies} = JSON.parse(readFileSync('package.json', 'utf8'));

// Other packages stay outside the bundle, but Node would refuse a plain JSON import.
const bundleJson = {
  name: 'bundle-json',
  setup: ({onResolve}) =>
    onResolve({filter: /\.json$/}, ({path, importer}) => ({
      path: createRequire(importer).resolve(path),
    })),
};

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
  external: Object.keys(dependencies).filter(name => !BUNDLED.includes(name)),
  plugins: [bundleJson],
  logLevel: 'warning',
});
cpSync('server/db/migrations', 'dist/migrations', {recursive: true});
chmodSync('dist/cli/main.mjs', 0o755);

// All of a phone build that needs no SDK: autolinking, codegen, and the release
// bundles compiled to Hermes bytecode.
import assert from 'node:assert/strict';
import {existsSync, readFileSync, readdirSync, statSync} from 'node:fs';
import path from 'node:path';
import {ROOT, outputOf, scratchFolder, tool} from './support/run.mjs';

const HERMESC = path.join(
  ROOT,
  'node_modules/hermes-compiler/hermesc',
  {darwin: 'osx-bin', win32: 'win64-bin'}[process.platform] ?? 'linux64-bin',
  'hermesc',
);
const folder = scratchFolder('phone');
const reactNative = (...args) =>
  outputOf(...tool('react-native/cli.js', ...args));

const {project, dependencies} = JSON.parse(reactNative('config'));
assert.equal(project.android.packageName, 'com.divelogsocial');
assert.match(project.ios.xcodeProject.name, /^DiveLogSocial\./);

const hasNativeCode = name =>
  name !== 'react-native' &&
  readdirSync(path.join(ROOT, 'node_modules', name)).some(file =>
    file.endsWith('.podspec'),
  );

/** A native package that is bundled but not linked crashes the app on import. */
function checkLinked(platform, sourceMap) {
  const {sources} = JSON.parse(readFileSync(sourceMap));
  const packages = sources.flatMap(
    source => /node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(source)?.[1] ?? [],
  );
  const native = [...new Set(packages)]
    .filter(hasNativeCode)
    // platform/crashReports.ts loads Firebase only where it is linked.
    .filter(name => !name.startsWith('@react-native-firebase/'));
  const unlinked = native.filter(
    name => !dependencies[name]?.platforms[platform],
  );
  assert.deepEqual(unlinked, [], `not linked on ${platform}`);
  return native.length;
}

for (const platform of ['android', 'ios']) {
  const generated = path.join(folder, `${platform}-codegen`);
  reactNative('codegen', '--platform', platform, '--outputPath', generated);
  assert(existsSync(generated), `codegen wrote nothing for ${platform}`);

  const bundle = path.join(folder, `${platform}.js`);
  reactNative(
    'bundle',
    ...['--platform', platform, '--dev', 'false', '--minify', 'false'],
    ...['--entry-file', 'index.js', '--bundle-output', bundle],
    ...['--sourcemap-output', `${bundle}.map`, '--assets-dest', folder],
  );
  const linked = checkLinked(platform, `${bundle}.map`);
  outputOf(HERMESC, [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    `${bundle}.hbc`,
    bundle,
  ]);
  const megabytes = (statSync(`${bundle}.hbc`).size / 1e6).toFixed(1);
  console.log(
    `${platform}: ${linked} native packages linked, ${megabytes} MB of bytecode`,
  );
}

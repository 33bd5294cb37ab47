import {execFile, spawnSync} from 'node:child_process';
import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import {join, resolve} from 'node:path';
import {promisify} from 'node:util';
import {buildSync} from 'esbuild';
import {SUBSURFACE_SAMPLE, UDDF_SAMPLE} from '../../testing/logbooks';

const SHARED = resolve('../shared');
const folder = mkdtempSync(join(tmpdir(), 'convert-'));

// A package of its own, so that the test neither needs nor disturbs `dist`.
beforeAll(() => {
  buildSync({
    stdin: {
      contents:
        "import {convert} from './convert'; convert(process.argv.slice(3)).then(code => (process.exitCode = code));",
      resolveDir: __dirname,
    },
    outfile: join(folder, 'cli.js'),
    bundle: true,
    platform: 'node',
  });
  writeFileSync(join(folder, 'package.json'), '{"bin": "cli.js"}');
  writeFileSync(join(folder, 'a.uddf'), UDDF_SAMPLE);
  writeFileSync(
    join(folder, 'b.ssrf'),
    SUBSURFACE_SAMPLE.replace("date='2024-05-05'", ''),
  );
  mkdirSync(join(folder, 'a-folder'));
});
afterAll(() => rmSync(folder, {recursive: true}));

const convert = (...args) =>
  spawnSync(process.execPath, ['cli.js', 'convert', ...args], {
    cwd: folder,
    encoding: 'utf8',
  });

test('merges the files, and lists what it skipped and what failed', () => {
  const {status, stdout} = convert(
    'a.uddf',
    'a.uddf',
    'b.ssrf',
    'absent',
    'a-folder',
    '--to',
    'json',
  );
  expect(status).toBe(0);
  expect(JSON.parse(stdout)).toMatchObject({
    dives: [{siteNameFree: 'Écueil', samples: {length: 3}}],
    skipped: [{file: 'b.ssrf', reason: 'dive 1: it has no date'}],
    failed: [{file: 'absent'}, {file: 'a-folder'}],
  });
});

test('fails without a readable file, and leaves the output alone', () => {
  expect(convert('a.uddf', '--to', 'uddf', '-o', 'out').status).toBe(0);
  expect(convert('absent', '--to', 'uddf', '-o', 'out').status).toBe(1);
  expect(readFileSync(join(folder, 'out'), 'utf8')).toContain('Écueil');
  expect(convert('a.uddf', '--to', 'json', '-o', 'a-folder').status).toBe(1);
  expect(convert('a.uddf', '--to', 'csv').status).toBe(2);
});

const hasLogbooks = existsSync(join(SHARED, 'logbooks'));
const hasXmllint = !spawnSync('xmllint', ['--version']).error;

async function check(tool) {
  const {stdout} = await promisify(execFile)(
    process.execPath,
    [join(SHARED, 'tools', tool), join(SHARED, 'logbooks')],
    {cwd: folder},
  ).catch(error => error);
  expect(stdout).toMatch(/^(\d+) of \1 .*\n$/);
}

(hasLogbooks ? test : test.skip)(
  'real logbooks give the expected dives (needs ../shared)',
  () => check('check-imports.mjs'),
  180_000,
);

(hasLogbooks && hasXmllint ? test : test.skip)(
  'real logbooks export validly and come back whole (needs ../shared and xmllint)',
  () => check('check-exports.mjs'),
  600_000,
);

// Installs the package outside the checkout, from its tarball and from its git
// URL (the last commit), and runs both commands from there.
import assert from 'node:assert/strict';
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {readdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {createInterface} from 'node:readline';
import {pathToFileURL} from 'node:url';
import {ROOT, npm, outputOf, scratchFolder} from './support/run.mjs';

const PHONE_TOOLCHAIN = /react|metro|hermes|^vite$/;
const START_LIMIT_MS = 120_000;
const LOGBOOK = `<divelog program="subsurface" version="3"><dives>
  <dive number="1" date="2020-05-17" time="09:30:00" duration="45:00 min">
    <divecomputer><depth max="18.0 m"/></divecomputer>
  </dive>
</dives></divelog>`;

function checkConvert(command, cwd) {
  writeFileSync(path.join(cwd, 'log.ssrf'), LOGBOOK);
  outputOf(command, ['convert', 'log.ssrf', '--to', 'uddf', '-o', 'log.uddf'], {
    cwd,
  });
  const json = outputOf(command, ['convert', 'log.uddf', '--to', 'json'], {
    cwd,
  });
  assert.deepEqual(
    JSON.parse(json).dives.map(dive => [dive.maxDepthM, dive.durationMin]),
    [[18, 45]],
  );
}

async function printedAddress(server) {
  for await (const line of createInterface(server.stdout)) {
    const [address] = /http:\/\/[\w.]+:\d+/.exec(line) ?? [];
    if (address) {
      return address;
    }
  }
  throw new Error('The server stopped before it printed its address');
}

async function checkServe(command, cwd) {
  const server = spawn(command, ['serve'], {
    cwd,
    env: {PATH: process.env.PATH, PORT: '0', DATA_DIR: path.join(cwd, 'data')},
    stdio: ['ignore', 'pipe', 'inherit'],
    timeout: START_LIMIT_MS,
  });
  const exit = once(server, 'exit');
  try {
    const address = await printedAddress(server);
    server.stdout.resume();
    const get = async route => {
      const response = await fetch(new URL(route, address));
      assert.equal(response.status, 200, route);
      return response;
    };
    await get('/health');
    const [, script] = /<script[^>]* src="(.*?)"/.exec(
      await (await get('/')).text(),
    );
    assert.match((await get(script)).headers.get('content-type'), /javascript/);
  } finally {
    server.kill();
    await exit;
  }
  assert.equal(server.exitCode, 0, 'the server did not shut down cleanly');
}

async function check(name, source) {
  const cwd = scratchFolder('install');
  writeFileSync(path.join(cwd, 'package.json'), '{"private": true}');
  outputOf(...npm('install', '--no-audit', `--prefix=${cwd}`, source), {cwd});
  const installed = readdirSync(path.join(cwd, 'node_modules'));
  assert.deepEqual(
    installed.filter(each => PHONE_TOOLCHAIN.test(each)),
    [],
  );

  const command = path.join(cwd, 'node_modules/.bin/dive-log-social');
  checkConvert(command, cwd);
  await checkServe(command, cwd);
  console.log(`${name}: installs, converts and serves`);
}

const packed = scratchFolder('pack');
outputOf(...npm('pack', '--pack-destination', packed));
await check('Tarball', path.join(packed, readdirSync(packed)[0]));
await check('Git URL', `git+${pathToFileURL(path.resolve(ROOT))}`);

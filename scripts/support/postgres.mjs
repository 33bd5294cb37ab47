import {spawnSync} from 'node:child_process';
import {chownSync, existsSync} from 'node:fs';
import {createServer} from 'node:net';
import {once} from 'node:events';
import path from 'node:path';
import {outputOf, scratchFolder, succeeds} from './run.mjs';

/** The folder of PostgreSQL's server programs, which Debian keeps off the PATH. */
export function findPostgres() {
  const {stdout} = spawnSync('pg_config', ['--bindir'], {encoding: 'utf8'});
  return [...process.env.PATH.split(path.delimiter), stdout?.trim()].find(
    folder => folder && existsSync(path.join(folder, 'initdb')),
  );
}

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const {port} = server.address();
  await once(server.close(), 'close');
  return port;
}

// PostgreSQL refuses to run as root.
const idOfPostgres = flag => Number(outputOf('id', [flag, 'postgres']));
const owner = () =>
  process.getuid?.() === 0 && {
    uid: idOfPostgres('-u'),
    gid: idOfPostgres('-g'),
  };

/** Starts a throwaway server that stops with this process; returns its URL. */
export async function startPostgres(programs) {
  const folder = scratchFolder('postgres');
  const user = owner();
  if (user) {
    chownSync(folder, user.uid, user.gid);
  }
  const data = path.join(folder, 'data');
  const options = {...user, cwd: folder};
  const pgCtl = path.join(programs, 'pg_ctl');
  const port = await freePort();
  const settings = `-h 127.0.0.1 -p ${port} -k ${folder} -N 300 -F`;

  outputOf(
    path.join(programs, 'initdb'),
    [
      '-D',
      data,
      '-U',
      'postgres',
      '-A',
      'trust',
      '-E',
      'UTF8',
      '--locale=C',
      '-N',
    ],
    options,
  );
  process.prependListener('exit', () =>
    succeeds(pgCtl, ['stop', '-s', '-D', data, '-m', 'immediate'], options),
  );
  outputOf(pgCtl, ['start', '-D', data, '-l', 'log', '-o', settings], options);
  return `postgres://postgres@127.0.0.1:${port}/postgres`;
}

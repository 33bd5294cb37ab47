import {chownSync, existsSync, readdirSync} from 'node:fs';
import {createServer} from 'node:net';
import {once} from 'node:events';
import path from 'node:path';
import {outputOf, scratchFolder, succeeds} from './run.mjs';

// Debian keeps the server's programs off the PATH, in a folder a version.
const DEBIAN = '/usr/lib/postgresql';

/** The folder of PostgreSQL's server programs, if it is installed. */
export function findPostgres() {
  const versions = existsSync(DEBIAN) ? readdirSync(DEBIAN) : [];
  return process.env.PATH.split(path.delimiter)
    .concat(versions.map(version => path.join(DEBIAN, version, 'bin')))
    .find(folder => existsSync(path.join(folder, 'initdb')));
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

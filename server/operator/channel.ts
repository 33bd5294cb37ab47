import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {mkdir, readFile, rm, writeFile} from 'node:fs/promises';
import {createServer, request, type IncomingMessage} from 'node:http';
import type {AddressInfo} from 'node:net';
import {join} from 'node:path';
import {json, text} from 'node:stream/consumers';
import {digest} from '../accounts/sessions';
import type {Context} from '../context';
import {databaseCause} from '../db/errors';
import {runCommand, type CommandLine} from './commands';

// The embedded database admits one process, so a running server carries out
// operator commands itself. Whoever can read its data folder may send them.

const channelFile = (dataDir: string) => join(dataDir, 'operator.json');

export async function acceptCommands(context: Context) {
  const secret = randomBytes(32).toString('hex');
  const server = createServer(async (incoming, response) => {
    if (digest(incoming.headers.authorization ?? '') !== digest(secret)) {
      response.writeHead(401).end('The operator secret is wrong.');
      return;
    }
    try {
      const line = (await json(incoming)) as CommandLine;
      response.end(await runCommand(context, line));
    } catch (error) {
      response.writeHead(400).end((databaseCause(error) as Error).message);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const {port} = server.address() as AddressInfo;
  const file = channelFile(context.config.DATA_DIR);
  await mkdir(context.config.DATA_DIR, {recursive: true, mode: 0o700});
  await writeFile(file, JSON.stringify({port, secret}), {mode: 0o600});
  return async () => {
    await rm(file, {force: true});
    await once(server.close(), 'close');
  };
}

export async function forwardCommand(dataDir: string, line: CommandLine) {
  const {port, secret} = JSON.parse(
    await readFile(channelFile(dataDir), 'utf8'),
  );
  const outgoing = request({
    host: '127.0.0.1',
    port,
    method: 'POST',
    agent: false,
    headers: {authorization: secret},
  }).end(JSON.stringify(line));
  const [response] = (await once(outgoing, 'response')) as [IncomingMessage];
  const output = await text(response);
  if (response.statusCode !== 200) {
    throw new Error(output);
  }
  return output;
}

import {once} from 'node:events';
import {createServer, type IncomingMessage} from 'node:http';
import type {AddressInfo} from 'node:net';
import {buffer} from 'node:stream/consumers';

export type Fault =
  'none' | 'lostRequest' | 'lostReply' | 'repeated' | 'captivePortal' | number;

export interface Exchange {
  path: string;
  body: string;
}

/** A bad connection to `target`. A numeric fault is a proxy's own error page. */
export async function startFaultyProxy(target: string) {
  async function forward(request: IncomingMessage, body: Buffer) {
    const {authorization = '', 'content-type': type} = request.headers;
    const reply = await fetch(target + request.url, {
      method: request.method,
      headers: {authorization, ...(type && {'content-type': type})},
      body: body.length > 0 ? body : undefined,
    });
    return {status: reply.status, text: await reply.text()};
  }

  const server = createServer(async (request, response) => {
    const body = await buffer(request);
    const exchange = {path: request.url!, body: body.toString()};
    const fault = await proxy.faultFor(exchange);
    if (fault === 'captivePortal' || typeof fault === 'number') {
      const status = fault === 'captivePortal' ? 200 : fault;
      response
        .writeHead(status, {'content-type': 'text/html'})
        .end('<html>Not the server</html>');
      return;
    }
    if (fault === 'repeated') {
      await forward(request, body);
    }
    const reply =
      fault === 'lostRequest' ? undefined : await forward(request, body);
    if (!reply || fault === 'lostReply') {
      request.socket.destroy();
      return;
    }
    proxy.passed.push({...exchange, reply: reply.text});
    response
      .writeHead(reply.status, {'content-type': 'application/json'})
      .end(reply.text);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const proxy = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    faultFor: (_: Exchange): Fault | Promise<Fault> => 'none',
    passed: [] as (Exchange & {reply: string})[],
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
  return proxy;
}

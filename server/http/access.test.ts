import {randomUUID} from 'node:crypto';
import {io} from 'socket.io-client';
import {sendsBody} from '../../models/api/contract';
import {startServer} from '../../testing/server';

/** Every other route must refuse a caller who is not signed in. */
const OPEN_ROUTES = [
  'GET /api/server',
  'POST /api/auth/refresh',
  'POST /api/auth/request-reset',
  'POST /api/auth/reset-password',
  'POST /api/auth/sign-in',
  'POST /api/auth/sign-out',
  'POST /api/auth/sign-up',
];

let server;
let diver;
beforeAll(async () => {
  server = await startServer();
  diver = await server.createDiver();
});
afterAll(() => server.close());

async function statusOf(method, path, init = {}) {
  const reply = await fetch(server.url + path, {method, ...init});
  await reply.arrayBuffer();
  return reply.status;
}

const filled = (path, id) =>
  path.replace(/:(\w+)|\{(\w+)\}/g, (_, a, b) =>
    (a ?? b) === 'size' ? 'thumb' : id,
  );

test('each route in the OpenAPI document needs a session, unless it is listed as open', async () => {
  const {paths} = await (await fetch(`${server.url}/api/openapi.json`)).json();
  const open = [];
  for (const [path, operations] of Object.entries(paths)) {
    for (const method of Object.keys(operations).map(name =>
      name.toUpperCase(),
    )) {
      if ((await statusOf(method, filled(path, randomUUID()))) !== 401) {
        open.push(`${method} ${path}`);
      }
    }
  }
  expect(open.sort()).toEqual(OPEN_ROUTES);
});

test('a socket needs a session', async () => {
  const socket = io(server.url, {auth: {token: 'none'}, reconnection: false});
  const error = await new Promise(refused =>
    socket.on('connect_error', refused),
  );
  socket.close();
  expect(error.data.status).toBe(401);
});

test('no route answers malformed input with a server error', async () => {
  const headers = {
    authorization: `Bearer ${diver.credentials.accessToken()}`,
    'content-type': 'application/json',
  };
  const failures = [];
  for (const {endpoint} of server.routes) {
    const bodies = sendsBody(endpoint)
      ? ['{', '[]', '7', '{}', '{"id":{"a":1},"text":"\\u0000"}']
      : [undefined];
    for (const id of [randomUUID(), '%00', '%E0%A4%A']) {
      for (const body of bodies) {
        const path = `/api${filled(endpoint.path, id)}?cursor=${id}&query=${id}`;
        if ((await statusOf(endpoint.method, path, {headers, body})) >= 500) {
          failures.push(`${endpoint.method} ${path} ${body}`);
        }
      }
    }
  }
  expect(failures).toEqual([]);
}, 120_000);

test('each socket event refuses malformed input', async () => {
  const realtime = await server.connect(diver);
  for (const request of server.context.realtime.requests.keys()) {
    await expect(realtime.request(request, 'text')).rejects.toMatchObject({
      body: {status: 400},
    });
  }
});

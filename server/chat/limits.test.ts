import {randomUUID} from 'node:crypto';
import * as api from '../../models/api/messages';
import {
  createDivers,
  groupOf,
  listenAs,
  say,
} from '../../testing/conversations';
import {startServer} from '../../testing/server';
import {WRITES} from './limits';

let server;
beforeAll(async () => {
  server = await startServer({RATE_LIMIT_SCALE: '1'});
});
afterAll(() => server.close());

const refused = (call, code) =>
  expect(call).rejects.toMatchObject({body: {code}});

test('past the limit a write is told when to retry, and a repeat still answers', async () => {
  const [one, two] = await createDivers(server, 2);
  const conversationId = await groupOf(one, two);
  const [{id}] = await Promise.all(
    Array.from({length: WRITES.max}, () => say(one, conversationId, 'Hi')),
  );
  const {socket} = await listenAs(server, one);
  const late = {id: randomUUID(), conversationId, text: 'Late'};
  await refused(socket.request(api.sendMessage, late), 'rateLimited');
  await refused(one.api.call(api.editMessage, {id, text: 'Ho'}), 'rateLimited');
  expect(await say(one, conversationId, 'Hi', {id})).toMatchObject({id});
  await say(two, conversationId, 'Others go on');

  const refusal = await one.api
    .call(api.postMessage, late)
    .catch(error => error);
  expect(refusal.body.status).toBe(429);
  server.advanceClock(refusal.body.retryAfterSec * 1000);
  expect(await one.api.call(api.postMessage, late)).toMatchObject({
    position: WRITES.max + 2,
  });
});

import {randomUUID} from 'node:crypto';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import fc from 'fast-check';
import {Unreachable} from '../../services/api/errors';
import {messageQueue} from '../../services/chat/queue';
import {conversationOf} from '../../services/chat/store';
import {reactionsOf} from '../../services/reactions';
import {groupOf, roomOf} from '../../testing/conversations';
import {createTestDatabase} from '../../testing/database';
import {openDevice} from '../../testing/device';
import {createDiver} from '../../testing/divers';
import {eventually} from '../../testing/eventually';
import {spawnServer} from '../../testing/serverProcess';
import {ACCESS_TOKEN_LIFETIME} from '../accounts/sessions';

const STEPS = Number(process.env.CHAT_FAULT_STEPS ?? 300);
const PATIENCE_MS = 120_000 + STEPS * 100;
const DIVERS = 3;
const KILLS = 2;
const STEPS_PER_BURST = 25;
const ACKNOWLEDGEMENTS_PER_LOSS = 15;

const steps = fc.sample(
  fc.noBias(
    fc.record({
      diver: fc.nat(DIVERS - 1),
      conversation: fc.nat(1),
      roll: fc.nat(99),
      pick: fc.nat(20),
      dropsSocket: fc.nat(19).map(roll => roll === 0),
    }),
  ),
  STEPS,
);

const cleanUps = [];
let server, env;
afterAll(async () => {
  for (const cleanUp of cleanUps.reverse()) {
    await cleanUp();
  }
});

/** The server comes back late enough for every access token to have expired. */
async function killAndRestart(count) {
  await server.kill();
  const ahead = count * ACCESS_TOKEN_LIFETIME;
  const clock = `const {now} = Date; Date.now = () => now() + ${ahead};`;
  server = await spawnServer({
    ...env,
    PORT: server.port,
    NODE_OPTIONS: `--import=data:text/javascript,${encodeURIComponent(clock)}`,
  });
}

async function openFaultyDevice(diver) {
  const {workspace, close} = await openDevice(diver);
  cleanUps.push(close);
  const request = workspace.realtime.request.bind(workspace.realtime);
  let acknowledged = 0;
  workspace.realtime.request = async (contract, input) => {
    const reply = await request(contract, input);
    if (input.id || input.target) {
      if (++acknowledged % ACKNOWLEDGEMENTS_PER_LOSS === 0) {
        setTimeout(
          () => workspace.realtime.connected && workspace.realtime.connect(),
        );
        throw new Unreachable('timeout');
      }
    }
    return reply;
  };
  return workspace;
}

/** Takes one step as the diver would, and notes in `written` what must result. */
async function act(workspace, conversationId, written, {roll, pick}) {
  const {diverId} = workspace;
  const queue = messageQueue(workspace);
  const {transcript} = conversationOf(
    workspace,
    conversationId,
  ).state.getState();
  const id = transcript?.messages[pick]?.id;
  const seen = written.get(id);
  const isOwn = seen?.senderId === diverId && seen.text !== '';
  if (seen && roll < 30) {
    seen.reactors.add(diverId);
    await reactionsOf(workspace).set({
      target: {type: 'message', id},
      emoji: '🐙',
      on: true,
    });
  } else if (isOwn && roll < 45) {
    seen.text += ', edited';
    await queue.add({action: 'edit', conversationId, id, text: seen.text});
  } else if (isOwn && roll < 55) {
    seen.text = '';
    await queue.add({action: 'delete', conversationId, id});
  } else {
    const sent = {id: randomUUID(), text: `Message ${written.size}`};
    written.set(sent.id, {...sent, senderId: diverId, reactors: new Set()});
    await queue.add({action: 'send', conversationId, ...sent}, sent.id);
  }
}

async function wholeHistory(workspace, conversationId) {
  const store = conversationOf(workspace, conversationId);
  while (store.state.getState().transcript.more) {
    await store.loadOlder();
  }
  return store.state
    .getState()
    .transcript.messages.map(({id, sender, text, reactions}) => ({
      id,
      senderId: sender.id,
      text,
      reactions: reactions.chips[0]?.count ?? 0,
    }))
    .reverse();
}

function tokenOf({socket}) {
  let token;
  socket.auth(auth => ({token} = auth));
  return token;
}

const bySender = list =>
  [...list].sort((a, b) => a.senderId.localeCompare(b.senderId));

test(
  'through dropped sockets, lost acknowledgements, expired tokens and kills, every device ends with one history',
  async () => {
    const database = await createTestDatabase();
    env = {
      DATA_DIR: mkdtempSync(join(tmpdir(), 'dive-log-')),
      DATABASE_URL: database?.url,
    };
    cleanUps.push(
      () => rmSync(env.DATA_DIR, {recursive: true}),
      () => database?.drop(),
      () => server?.kill(),
    );
    server = await spawnServer(env);
    const divers = await Promise.all(
      Array.from({length: DIVERS}, () => createDiver(server.url)),
    );
    const ids = [await groupOf(...divers), await roomOf('world', ...divers)];
    const written = ids.map(() => new Map());
    const devices = await Promise.all(divers.map(openFaultyDevice));
    const firstTokens = devices.map(({realtime}) => tokenOf(realtime));
    devices.forEach(device =>
      ids.forEach(id => conversationOf(device, id).watch()),
    );
    const drained = () =>
      eventually(async () => {
        for (const device of devices) {
          expect(await device.countUnsent()).toBe(0);
        }
      }, PATIENCE_MS);

    let kills = 0;
    for (const [index, step] of steps.entries()) {
      const device = devices[step.diver];
      await act(
        device,
        ids[step.conversation],
        written[step.conversation],
        step,
      );
      await sleep(1);
      if (step.dropsSocket) {
        device.realtime.connect();
      }
      if (index % STEPS_PER_BURST === STEPS_PER_BURST - 1) {
        if (index >= ((kills + 1) * STEPS) / (KILLS + 1) && kills < KILLS) {
          await killAndRestart(++kills);
          devices.forEach(({realtime}) => realtime.connect());
        }
        await drained();
      }
    }
    await drained();

    for (const [index, id] of ids.entries()) {
      const expected = [...written[index].values()].map(
        ({reactors, ...message}) => ({
          ...message,
          reactions: message.text === '' ? 0 : reactors.size,
        }),
      );
      await eventually(async () => {
        const histories = await Promise.all(
          devices.map(device => wholeHistory(device, id)),
        );
        // The sort is stable, so this also compares the order of each sender's messages.
        expect(bySender(histories[0])).toEqual(bySender(expected));
        expect(histories).toEqual(devices.map(() => histories[0]));
      });
    }
    expect(kills).toBe(KILLS);
    devices.forEach(({realtime}, index) =>
      expect(tokenOf(realtime)).not.toBe(firstTokens[index]),
    );
  },
  PATIENCE_MS,
);

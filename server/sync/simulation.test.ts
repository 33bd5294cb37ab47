import fc from 'fast-check';
import {createProfile} from '../../models/dive/profile';
import {DAY, HOUR, MINUTE} from '../../models/time';
import {SAMPLES, aDive} from '../../testing/dives';
import {startFaultyProxy} from '../../testing/faultyProxy';
import {memoryStorage} from '../../testing/memoryStorage';
import {startServer} from '../../testing/server';
import {syncingDevice} from '../../testing/syncingDevice';

let server;
let proxy;
beforeAll(async () => {
  server = await startServer();
  proxy = await startFaultyProxy(server.url);
});
afterAll(() => {
  proxy.close();
  return server.close();
});

const CLOCK_ERRORS = [0, -400 * DAY, 9 * HOUR];
const FIELDS = ['notes', 'weightKg', 'visibilityM'];

const device = fc.nat(2);
const kill = fc.constantFrom(
  undefined,
  undefined,
  undefined,
  undefined,
  'beforeWrite',
  'afterWrite',
);
const edit = fc.record({
  kind: fc.constantFrom(
    'log',
    'edit',
    'edit',
    'edit',
    'edit',
    'delete',
    'restore',
  ),
  dive: fc.nat(3),
  field: fc.constantFrom(...FIELDS),
});
const fault = fc.constantFrom(
  'none',
  'none',
  'none',
  'lostRequest',
  'lostReply',
  'repeated',
  'captivePortal',
  502,
);
const step = fc.oneof(
  fc.record({device, kill, edit}),
  fc.record({
    device,
    kill,
    faults: fc.array(fault, {maxLength: 4}),
    editInFlight: fc.option(edit, {freq: 2}),
  }),
);

class Killed extends Error {}

/** A phone whose app can die just before or just after its next write. */
function phone(diver, clockError) {
  const disk = memoryStorage();
  const self = {kill: undefined, app: undefined, restart};
  function restart() {
    let alive = true;
    const setMany = async entries => {
      const moment = self.kill;
      if (alive && moment !== 'beforeWrite') {
        await disk.setMany(entries);
      }
      if (!alive || moment) {
        const wasWritten = alive && moment === 'afterWrite';
        alive = false;
        throw Object.assign(new Killed(), {wasWritten});
      }
    };
    self.kill = undefined;
    self.app = syncingDevice(diver, {
      address: proxy.url,
      now: () => server.context.now() + clockError,
      storage: {...disk, setMany},
    });
    return self.app.records.ready();
  }
  return self;
}

/** Applies an edit, and notes in `expected` what the latest save of all said. */
async function applyEdit(
  {dives, records},
  {kind, dive, field},
  expected,
  value,
) {
  const isStored = write =>
    write.then(
      () => true,
      error =>
        error instanceof Killed ? error.wasWritten : Promise.reject(error),
    );
  const entry = expected[dive % expected.length];
  if (kind === 'log' || !entry) {
    const {profile, packed} = createProfile([
      ...SAMPLES,
      {tSec: 9000, depthM: value},
    ]);
    const logged = aDive({profile});
    if (await isStored(dives.save(logged, {attachment: packed}))) {
      expected.push({id: logged.id, packed, deleted: false, fields: {}});
    }
    return;
  }
  const {id} = entry;
  const isShown = dives.get(id) !== undefined;
  if (kind === 'edit' && isShown) {
    const typed = field === 'notes' ? `note ${value}` : value;
    if (await isStored(dives.update(id, {[field]: typed}))) {
      entry.fields[field] = typed;
    }
  } else if (kind === 'delete' && isShown) {
    entry.deleted = (await isStored(dives.remove(id))) || entry.deleted;
  } else if (kind === 'restore' && records.byId.get(id)?.deleted) {
    entry.deleted = !(await isStored(dives.restore(id))) && entry.deleted;
  }
}

async function simulate(steps) {
  const diver = await server.createDiver();
  const phones = CLOCK_ERRORS.map(error => phone(diver, error));
  await Promise.all(phones.map(({restart}) => restart()));
  const expected = [];

  for (const [index, {faults, editInFlight, ...action}] of steps.entries()) {
    const acting = phones[action.device];
    const value = (index + 1) / 2;
    // An access token expires every third step.
    server.advanceClock(6 * MINUTE);
    acting.kill = action.kill;
    if (action.edit) {
      await applyEdit(acting.app, action.edit, expected, value);
    } else {
      const remaining = [...faults];
      let inFlight = editInFlight;
      proxy.faultFor = async ({path}) => {
        if (inFlight && path.endsWith('/push')) {
          const saved = inFlight;
          inFlight = null;
          await applyEdit(acting.app, saved, expected, value);
        }
        return remaining.shift() ?? 'none';
      };
      await acting.app.sync().catch(() => undefined);
    }
    if (action.kill) {
      await acting.restart();
    }
  }

  proxy.faultFor = () => 'none';
  for (const {app} of [...phones, ...phones]) {
    await app.sync();
  }
  for (const {app} of phones) {
    expect(app.records.status.getState()).toMatchObject({
      pending: 0,
      refused: 0,
    });
    for (const {id, deleted, fields, packed} of expected) {
      const dive = app.dives.get(id);
      expect(dive).toEqual(phones[0].app.dives.get(id));
      expect(dive).toEqual(
        deleted ? undefined : expect.objectContaining(fields),
      );
      expect(await app.attachments.read(id)).toBe(deleted ? undefined : packed);
    }
  }
}

test('three faulty devices converge on the latest save of every field', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, {minLength: 100, maxLength: 160}),
      simulate,
    ),
    {
      numRuns: Number(process.env.RUNS ?? 8),
      endOnFailure: true,
    },
  );
}, 600_000);

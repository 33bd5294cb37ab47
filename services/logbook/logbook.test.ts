import fc from 'fast-check';
import {aDive} from '../../testing/dives';
import {eventually} from '../../testing/eventually';
import {memoryStorage} from '../../testing/memoryStorage';
import {Records} from '../store';
import {logbookOf} from '.';
import {listOf} from './diveList';
import {dismissLostText, renumberDives, restoreLostText} from './edits';
import {readSnapshot} from './snapshot';

const closers = [];
afterEach(() => closers.splice(0).forEach(close => close()));

function open(storage = memoryStorage(), cache = memoryStorage()) {
  const records = new Records(storage, Date.now);
  const workspace = {
    records,
    storage,
    cache,
    now: Date.now,
    onClose: close => closers.push(close),
  };
  return {
    ...workspace,
    dives: records.of('dive'),
    logbook: logbookOf(workspace),
  };
}

test('the list and totals kept edit by edit equal those built afresh', async () => {
  const ids = [aDive(), aDive(), aDive(), aDive()].map(dive => dive.id);
  const change = fc.record({
    id: fc.constantFrom(...ids),
    day: fc.nat(2),
    maxDepthM: fc.nat(3),
    removes: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(change, {minLength: 1}), async changes => {
      const {dives, logbook} = open();
      for (const {id, day, maxDepthM, removes} of changes) {
        const startAt = `2024-05-1${day}T09:00:00`;
        await (removes
          ? dives.remove(id)
          : dives.save(aDive({id, startAt, maxDepthM, durationMin: 30 + day})));
        expect(logbook.getState()).toMatchObject(listOf(dives.all()));
      }
    }),
  );
});

test('the newest rows and totals show before the dives have loaded', async () => {
  const {dives, storage, cache} = open();
  await dives.saveMany(
    Array.from({length: 60}, (_, i) => ({data: aDive({diveNumber: i + 1})})),
  );
  await eventually(async () => expect(await readSnapshot(cache)).toBeDefined());

  const {logbook, records} = open(storage, cache);
  await eventually(() =>
    expect(logbook.getState().snapshot.totals.count).toBe(60),
  );
  expect(logbook.getState().snapshot.rows[0].diveNumber).toBe(60);
  await records.ready();
  expect(logbook.getState()).toMatchObject({loaded: true, snapshot: undefined});
});

test('undoing a renumbering keeps the edits made since', async () => {
  const workspace = open();
  const dive = aDive({diveNumber: 9});
  await workspace.dives.save(dive);
  const {undo} = await renumberDives(workspace, 1);
  expect(workspace.dives.get(dive.id).diveNumber).toBe(1);
  await workspace.dives.update(dive.id, {notes: 'Since'});
  await undo();
  expect(workspace.dives.get(dive.id)).toMatchObject({
    diveNumber: 9,
    notes: 'Since',
  });
});

test('restoring lost text keeps the text that it replaces, until that is dismissed', async () => {
  const workspace = open();
  const lost = {
    field: 'notes',
    text: 'From the boat',
    at: '2024-05-04T10:00:00.000Z',
  };
  const dive = aDive({notes: 'From home', lostText: [lost]});
  await workspace.dives.save(dive);
  await restoreLostText(workspace, dive, lost);
  const restored = workspace.dives.get(dive.id);
  expect(restored).toMatchObject({
    notes: 'From the boat',
    lostText: [{text: 'From home'}],
  });
  await dismissLostText(workspace, restored, restored.lostText[0]);
  expect(workspace.dives.get(dive.id).lostText).toBeUndefined();
});

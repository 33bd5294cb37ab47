import {randomUUID} from 'node:crypto';
import {addSite} from '../../models/api/sites';
import {unpackSamples} from '../../models/dive/profile';
import {openDevice} from '../../testing/device';
import {SAMPLES, aDive, pushDive} from '../../testing/dives';
import {
  SUBSURFACE_SAMPLE,
  UDDF_SAMPLE,
  faultsIn,
  picked,
  read,
  uddf,
  uddfDive,
} from '../../testing/logbooks';
import {startServer} from '../../testing/server';
import {CannotWrite, ProfilesMissing, exportDives} from './exporter';
import {importerOf} from './importer';
import {Cancelled} from './pacing';

let server;
const devices = [];
beforeAll(async () => (server = await startServer()));
afterEach(() => Promise.all(devices.splice(0).map(device => device.close())));
afterAll(() => server.close());

async function open(diver?) {
  const device = await openDevice(diver ?? (await server.createDiver()));
  devices.push(device);
  const {workspace} = device;
  await workspace.sync.run();
  const importer = importerOf(workspace);
  return {
    workspace,
    importer,
    dives: workspace.records.of('dive'),
    state: importer.state.getState,
    async importAll(...contents) {
      await importer.read(picked(...contents));
      await importer.confirm();
      return importer.state.getState().counts;
    },
  };
}

function memoryFile(room = Infinity) {
  const file = {
    text: '',
    discarded: false,
    async append(text) {
      if ((file.text += text).length > room) {
        throw new Error('ENOSPC');
      }
    },
    finish: async () => file.text.length,
    discard: async () => void (file.discarded = true),
  };
  return {file, createFile: async name => Object.assign(file, {name})};
}

const manyDives = count =>
  uddf(
    Array.from({length: count}, (_, i) =>
      uddfDive({start: new Date(Date.UTC(2020, 0, count - i)).toISOString()}),
    ),
  );

describe('import', () => {
  test('writes nothing before it is confirmed, then merges into the same dive', async () => {
    const {workspace, importer, dives, state} = await open();
    const mine = aDive({notes: 'Mine', rating: 5});
    await dives.save(mine);
    await importer.read(
      picked(UDDF_SAMPLE, 'not a logbook', SUBSURFACE_SAMPLE),
    );
    expect(state().reports.failed).toHaveLength(1);
    expect(state().plan.dives.map(one => one.duplicate?.conflicts)).toEqual([
      ['diveNumber', 'siteNameFree', 'notes'],
      undefined,
    ]);
    expect(dives.all()).toHaveLength(1);
    await importer.confirm();
    expect(state().counts).toEqual({added: 1, merged: 1, skipped: 0, gear: 1});
    expect(dives.get(mine.id)).toMatchObject({
      notes: 'Mine',
      rating: 5,
      gasO2Pct: 32,
    });
    expect(
      unpackSamples(await workspace.attachments.read(mine.id)),
    ).toHaveLength(3);
    await workspace.sync.run();
    expect(await workspace.countUnsent()).toBe(0);
  });

  test.each([
    ['merge', 1],
    ['skip', 1],
    ['keepBoth', 3],
  ])('%s for all, across files, leaves %i', async (choice, count) => {
    const {importer, dives} = await open();
    await importer.read(picked(UDDF_SAMPLE, UDDF_SAMPLE, UDDF_SAMPLE));
    importer.choose(choice);
    await importer.confirm();
    expect(dives.all()).toHaveLength(count);
  });

  test('keeps source numbers, numbers the rest by date, and never matches within a file', async () => {
    const {importAll, dives} = await open();
    await importAll(
      uddf([
        uddfDive({start: '2024-03-01T09:00:00'}),
        uddfDive({start: '2024-02-01T09:00:00'}),
        uddfDive({start: '2024-02-01T09:00:00'}),
        uddfDive({
          start: '2024-01-01T09:00:00',
          before: '<divenumber>40</divenumber>',
        }),
      ]),
    );
    expect(
      dives.all().map(dive => `${dive.diveNumber} ${dive.startAt[6]}`),
    ).toEqual(['40 1', '41 2', '42 2', '43 3']);
  });

  test('can be cancelled, and goes on after a refused write without doubling', async () => {
    const {workspace, importer, dives, state} = await open();
    const reading = importer.read(picked(manyDives(450)));
    importer.reset();
    await reading;
    expect(state()).toEqual({phase: 'idle'});

    await importer.read(picked(manyDives(450)));
    const {storage} = workspace;
    const setMany = storage.setMany;
    storage.setMany = entries =>
      dives.all().length >= 200
        ? Promise.reject(new Error('full'))
        : setMany(entries);
    await importer.confirm();
    expect(state()).toEqual({phase: 'interrupted', saved: 200, total: 450});
    storage.setMany = setMany;
    await importer.confirm();
    expect(dives.all()).toHaveLength(450);
  });
});

describe('export', () => {
  test('carries profiles, gear and unsent edits into an empty account, once', async () => {
    const source = await open();
    await source.importAll(UDDF_SAMPLE, SUBSURFACE_SAMPLE);
    await source.workspace.records
      .of('gear')
      .save({id: randomUUID(), type: 'mask', model: 'Spare'});
    await source.workspace.sync.stop();
    await source.dives.update(source.dives.all()[0].id, {
      notes: 'Not sent yet',
    });
    const {file, createFile} = memoryFile();
    expect((await exportDives(source.workspace, {createFile})).diveCount).toBe(
      2,
    );
    expect(file.name).toMatch(/^dive-log-\d{4}-\d\d-\d\d\.uddf$/);
    expect(await faultsIn(file.text)).toEqual([]);
    expect((await read(file.text)).dives).toMatchObject([
      {notes: 'Not sent yet', samples: {length: 3}},
      {samples: {length: 3}},
    ]);

    const target = await open();
    expect(await target.importAll(file.text)).toMatchObject({
      added: 2,
      gear: 2,
    });
    for (const account of [source, target]) {
      expect(await account.importAll(file.text)).toMatchObject({
        added: 0,
        merged: 2,
        gear: 0,
      });
    }
    await target.workspace.sync.run();
    expect(await target.workspace.countUnsent()).toBe(0);

    const one = memoryFile();
    const diveIds = [source.dives.all()[1].id];
    await exportDives(source.workspace, {...one, diveIds});
    expect(await read(one.file.text)).toMatchObject({
      dives: [{diveNumber: 8}],
      gear: [{model: 'Steel 12'}],
    });
  });

  test('says when a profile cannot be fetched, and fetches it when it can', async () => {
    const diver = await server.createDiver();
    const {workspace} = await open(diver);
    const download = jest
      .spyOn(workspace.attachments, 'download')
      .mockRejectedValue(new Error('offline'));
    await pushDive(diver.api, {}, {samples: SAMPLES});
    await workspace.sync.run();
    await expect(exportDives(workspace, memoryFile())).rejects.toEqual(
      new ProfilesMissing(1),
    );
    expect(
      await exportDives(workspace, {
        ...memoryFile(),
        withoutMissingProfiles: true,
      }),
    ).toMatchObject({diveCount: 1, profilesLeftOut: 1});
    download.mockRestore();
    const {file} = await exportDives(workspace, memoryFile());
    expect((await read(file.text)).dives[0].samples).toEqual(SAMPLES);
  });

  test('gives a catalogue site its position, on the device and from the server', async () => {
    const diver = await server.createDiver();
    const site = {id: randomUUID(), name: 'Export Reef', lat: 28.5, lng: 34.5};
    await diver.api.call(addSite, {...site, country: 'EG', type: 'reef'});
    const {id} = await pushDive(diver.api, {siteId: site.id});
    const {workspace, importAll, dives} = await open(diver);
    const {file} = await exportDives(workspace, memoryFile());
    const response = await fetch(`${server.url}/api/export`, {
      headers: {authorization: `Bearer ${diver.credentials.accessToken()}`},
    });
    for (const text of [file.text, await response.text()]) {
      expect((await read(text)).dives).toMatchObject([
        {siteId: site.id, lat: 28.5, lng: 34.5},
      ]);
    }
    await importAll(file.text);
    expect(dives.get(id).lat).toBeUndefined();
  });

  test('leaves no file when the disk fills or the diver cancels', async () => {
    const {workspace, importAll} = await open();
    await importAll(manyDives(400));
    const full = memoryFile(5000);
    await expect(exportDives(workspace, full)).rejects.toBeInstanceOf(
      CannotWrite,
    );
    const stopped = memoryFile();
    const control = new AbortController();
    await expect(
      exportDives(workspace, {
        ...stopped,
        signal: control.signal,
        onProgress: (_, fraction) => fraction > 0 && control.abort(),
      }),
    ).rejects.toBeInstanceOf(Cancelled);
    expect([full.file.discarded, stopped.file.discarded]).toEqual([true, true]);
  });
});

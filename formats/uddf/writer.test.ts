import fc from 'fast-check';
import {createProfile, unpackSamples} from '../../models/dive/profile';
import {aDive, SAMPLES} from '../../testing/dives';
import {
  HAS_SCHEMA,
  NOW,
  faultsIn,
  fileOf,
  read,
  written,
} from '../../testing/logbooks';
import {
  aRandomDive,
  aRandomGearItem,
  randomSamples,
} from '../../testing/randomDives';
import {planImport, resolveImport} from '../plan';
import {readLogbooks} from '../read';

(HAS_SCHEMA ? test : test.skip)(
  'these tests validate against the UDDF schema (needs ../shared)',
  async () => {
    const text = await written({dives: [aDive()]});
    expect(
      await faultsIn(text.replace('<divenumber>1', '<divenumber>0')),
    ).not.toEqual([]);
  },
);

const aLogbook = fc
  .record({
    gear: fc.uniqueArray(aRandomGearItem, {
      selector: item => item.id,
      maxLength: 4,
    }),
    entries: fc.uniqueArray(fc.tuple(aRandomDive, randomSamples, fc.nat(4)), {
      selector: ([dive]) => dive.id,
      maxLength: 6,
    }),
  })
  .map(({gear, entries}) => ({
    gear,
    entries: entries.map(([dive, samples, gearCount]) => {
      const {profile, packed} = samples.length ? createProfile(samples) : {};
      const gearIds = gear.slice(0, gearCount).map(item => item.id);
      return {dive: {...dive, gearIds, profile}, packed};
    }),
  }));

/** A logbook without what each account makes up for itself. */
function content(entries, gear) {
  const item = ({id, updatedAt, ...fields}) => fields;
  const sorted = list =>
    list
      .map(one => [JSON.stringify(one, Object.keys(one).sort()), one])
      .sort(([a], [b]) => (a < b ? -1 : Number(a > b)))
      .map(([, one]) => one);
  const dives = [...entries]
    .sort((a, b) => a.dive.startAt.localeCompare(b.dive.startAt))
    .map(({dive, packed}) => {
      const {
        id,
        updatedAt,
        importSource,
        sourceFingerprint,
        profile,
        gearIds,
        ...fields
      } = dive;
      return {
        ...fields,
        gear: gearIds.map(gearId => item(gear.find(one => one.id === gearId))),
        samples: packed && unpackSamples(packed),
      };
    });
  return {dives, gear: sorted(gear.map(item))};
}

test('any logbook exports validly, comes back equal, and is then all duplicates', async () => {
  const documents = [];
  await fc.assert(
    fc.asyncProperty(aLogbook, async ({entries, gear}) => {
      const dives = entries.map(({dive}) => dive);
      const profiles = new Map(
        entries.map(({dive, packed}) => [dive.id, packed]),
      );
      const text = await written({
        dives,
        gear,
        loadProfiles: async () => profiles,
      });
      documents.push(text);
      const {logbooks} = await readLogbooks([fileOf(text)], {now: NOW});
      const plan = await planImport(logbooks, {dives: [], gear: []});
      const restored = (await resolveImport(plan, new Map(), [])).dives;
      expect(content(restored, plan.newGear)).toEqual(content(entries, gear));

      const elsewhere = {
        dives: restored.map(({dive}) => dive),
        gear: plan.newGear,
      };
      for (const kept of [{dives, gear}, elsewhere]) {
        const again = await planImport(logbooks, kept);
        expect(again.newGear).toEqual([]);
        expect(again.dives.map(one => one.duplicate?.conflicts)).toEqual(
          dives.map(() => []),
        );
      }
    }),
    {numRuns: 150},
  );
  expect(await faultsIn(...documents)).toEqual([]);
});

test('an empty logbook, an unrated dive and forbidden characters give valid files', async () => {
  const empty = await written({dives: []});
  const odd = await written({
    dives: [aDive({notes: 'bell\u0007 \uffff', siteNameFree: '\u0001'})],
  });
  expect(await faultsIn(empty, odd)).toEqual([]);
  expect((await read(empty)).dives).toEqual([]);
  expect((await read(odd)).dives[0].notes).toBe('bell\ufffd \ufffd');
  expect(odd).not.toMatch(/rating|samples|tankdata|gasdefinitions/);
});

test("a catalogue site is written with the catalogue's position", async () => {
  const dive = aDive({siteId: aDive().id});
  const sitePositions = new Map([[dive.siteId, {lat: 28.5, lng: 34.5}]]);
  expect(await written({dives: [dive], sitePositions})).toContain(
    '<latitude>28.5</latitude><longitude>34.5</longitude>',
  );
});

test('a dive is never written without its profile', async () => {
  const dive = aDive({profile: createProfile(SAMPLES).profile});
  await expect(written({dives: [dive]})).rejects.toThrow('profile of dive 1');
});

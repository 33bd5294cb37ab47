import fc from 'fast-check';
import {aDive} from '../../testing/dives';
import {gasFields} from '../dive/tank';
import {UNIT_SYSTEMS} from '../units';
import {withBuddy, withoutBuddy} from './buddies';
import {readDiveForm} from './read';
import {EMPTY_TANK, formValuesOf} from './values';

const edit = (dive, change, system = 'metric') =>
  readDiveForm({...formValuesOf(dive, system), ...change}, dive, system);
const between = (min, max) => fc.double({min, max, noNaN: true});
const systems = fc.constantFrom(...UNIT_SYSTEMS);

test('editing the notes leaves every other value exactly as it was', () => {
  fc.assert(
    fc.property(
      between(0, 350),
      between(-5, 60),
      between(60, 300),
      systems,
      (maxDepthM, waterTempC, startBar, system) => {
        const dive = aDive({
          maxDepthM,
          waterTempC,
          durationSec: 2714,
          startAt: '2024-05-04T09:30:17',
          ...gasFields([{o2Pct: 18, hePct: 45, startBar, endBar: 51.37}]),
        });
        expect(edit(dive, {notes: 'Later'}, system).dive).toEqual({
          ...dive,
          notes: 'Later',
        });
      },
    ),
  );
});

test('a number reads back as typed, in either system, with a point or a comma', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 0, max: 35_000}),
      systems,
      fc.constantFrom('.', ','),
      (hundredths, system, mark) => {
        const typed = String(hundredths / 100);
        const {dive} = edit(
          aDive({maxDepthM: 18.37}),
          {maxDepthM: typed.replace('.', mark)},
          system,
        );
        expect(formValuesOf(dive, system).maxDepthM).toBe(typed);
      },
    ),
  );
});

test.each([
  [{avgDepthM: '20', maxDepthM: '15'}, {avgDepthM: {code: 'averageAboveMax'}}],
  [{maxDepthM: ''}, {maxDepthM: {code: 'required'}}],
  [{maxDepthM: 'deep'}, {maxDepthM: {code: 'notANumber'}}],
  [{maxDepthM: '351'}, {maxDepthM: {code: 'tooBig', limit: 350}}],
  [{durationMin: '0,4'}, {durationMin: {code: 'tooSmall'}}],
  [{durationMin: '1441'}, {durationMin: {code: 'tooBig'}}],
  [{durationMin: 'long'}, {durationMin: {code: 'notANumber'}}],
  [{diveNumber: '1.5'}, {diveNumber: {code: 'notWhole'}}],
  [{date: '2999-01-01'}, {date: {code: 'inFuture'}}],
  [{time: undefined}, {time: {code: 'required'}}],
  [{lat: '12'}, {lng: {code: 'required'}}],
  [
    {tanks: [EMPTY_TANK, {...EMPTY_TANK, startBar: '50', endBar: '200'}]},
    {'tanks.1.endBar': {code: 'endAboveStartPressure'}},
  ],
])('%j is refused at its field', (change, expected) => {
  const {problems} = edit(aDive(), change);
  expect(problems).toMatchObject(expected);
  expect(Object.keys(problems)).toEqual(Object.keys(expected));
});

test('a limit is given in the units being typed', () => {
  expect(
    edit(aDive(), {maxDepthM: '1200'}, 'imperial').problems.maxDepthM.limit,
  ).toBe(1148);
});

test('3,000 psi is a full tank, and empty tanks are not stored', () => {
  const {dive} = edit(
    aDive(),
    {tanks: [EMPTY_TANK, {...EMPTY_TANK, startBar: '3,000'}]},
    'imperial',
  );
  expect(dive.tanks).toHaveLength(1);
  expect(dive.startBar).toBe(207);
  expect(formValuesOf(dive, 'imperial').tanks[0].startBar).toBe('3000');
});

test('a new duration replaces the imported seconds', () => {
  const imported = aDive({durationSec: 2714});
  expect(edit(imported, {durationMin: '50'}).dive).toMatchObject({
    durationMin: 50,
    durationSec: undefined,
  });
  expect(edit(imported, {durationMin: '47:30'}).dive.durationSec).toBe(2850);
});

test('zero is a value, empty is unknown, and a name still being typed is kept', () => {
  const {dive} = edit(aDive({weightKg: 6}), {
    waterTempC: '0',
    weightKg: '',
    typedBuddy: ' Cave Diver ',
  });
  expect(dive).toMatchObject({
    waterTempC: 0,
    weightKg: undefined,
    buddyNames: ['Cave Diver'],
  });
});

test('buddies with accounts stay in step with their names', () => {
  const named = {buddyNames: ['Guide', 'Cave Diver'], buddyProfileIds: []};
  const linked = withBuddy(named, 'cave diver', 'id');
  expect(linked).toEqual({
    buddyNames: ['cave diver', 'Guide'],
    buddyProfileIds: ['id'],
  });
  expect(withoutBuddy(linked, 0)).toEqual({
    buddyNames: ['Guide'],
    buddyProfileIds: [],
  });
});

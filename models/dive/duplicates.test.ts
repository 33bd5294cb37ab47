import fc from 'fast-check';
import {aDive} from '../../testing/dives';
import {aRandomDive} from '../../testing/randomDives';
import {
  findDuplicate,
  isDuplicate,
  matchDives,
  suggestedChoice,
} from './duplicates';
import {diveSchema} from './index';
import {conflictsBetween, mergeDives} from './merge';
import {gasFields} from './tank';

const at = (time, fields = {}) =>
  aDive({startAt: `2024-05-04T${time}`, ...fields});

test.each([
  [true, at('09:40:00', {maxDepthM: 18.6, durationMin: 47})],
  [false, at('09:40:01')],
  [false, at('09:30:00', {maxDepthM: 18.61})],
  [false, at('09:30:00', {durationMin: 48})],
])('10 minutes, 0.5 m and 2 minutes are the limits (%#)', (expected, dive) => {
  expect(isDuplicate(at('09:30:00', {maxDepthM: 18.1}), dive)).toBe(expected);
});

test('matching is one to one: equal fingerprints first, then the nearest start', () => {
  const kept = [at('09:30:00'), at('09:36:00', {maxDepthM: 18.2})];
  const incoming = [
    at('09:30:00', {maxDepthM: 18.3}),
    at('09:30:20'),
    at('09:44:00'),
  ];
  const matches = matchDives(kept, incoming);
  expect(incoming.map(dive => matches.get(dive))).toEqual([
    kept[1],
    kept[0],
    undefined,
  ]);
  expect(findDuplicate(kept, incoming[2])).toBe(kept[1]);
});

test('short dives that follow one another are kept apart', () => {
  const drill = time => at(time, {durationMin: 5});
  expect(suggestedChoice(drill('09:30:00'), drill('09:37:00'))).toBe(
    'keepBoth',
  );
  expect(suggestedChoice(drill('09:33:00'), drill('09:30:00'))).toBe('merge');
});

test('a merge never empties or changes a field, and stays valid', () => {
  fc.assert(
    fc.property(aRandomDive, aRandomDive, (kept, incoming) => {
      const merged = mergeDives(kept, incoming);
      diveSchema.parse(merged);
      const filled = Object.entries(kept).filter(
        ([field, value]) =>
          field !== 'tanks' && value !== undefined && String(value) !== '',
      );
      expect(merged).toMatchObject(Object.fromEntries(filled));
      kept.tanks.forEach((tank, i) =>
        expect(merged.tanks[i]).toMatchObject(tank),
      );
      expect(mergeDives(kept, kept)).toBe(kept);
      expect(conflictsBetween(kept, kept)).toEqual([]);
    }),
  );
});

test("a merge fills a tank from its twin, not from another tank's pressures", () => {
  const kept = aDive(gasFields([{o2Pct: 32}]));
  const stage = {o2Pct: 50, startBar: 180, endBar: 150};
  const back = {o2Pct: 32, startBar: 210, endBar: 60};
  expect(mergeDives(kept, aDive(gasFields([stage, back])))).toMatchObject({
    startBar: 210,
    tanks: [back, stage],
  });
});

test('only filled values that really disagree conflict', () => {
  const kept = aDive({waterTempC: 10, notes: 'Calm', buddyNames: ['A', 'B']});
  const incoming = aDive({
    waterTempC: 9.95,
    notes: 'Rough',
    buddyNames: ['b', 'a'],
    rating: 3,
  });
  expect(conflictsBetween(kept, incoming)).toEqual(['notes']);
});

import {divesSince, milestonesReached} from './achievements';
import {ladderProgress, stepOf} from './ladders';

const nextAfter = (agency, ...levels) =>
  ladderProgress(levels.map(level => ({agency, level}))).flatMap(({next}) =>
    next.map(step => [step.level, step.typicalDives]),
  );

test.each([
  ['PADI', 'open water diver', 'Open Water'],
  ['PADI', 'PADI AOWD', 'Advanced Open Water'],
  ['PADI', 'Junior Rescue Diver', 'Rescue'],
  ['PADI', 'Master Scuba Diver Trainer', undefined],
  ['CMAS', '2*', 'Two Star'],
  ['CMAS', 'Open Water', undefined],
  ['other', 'Open Water', undefined],
])('%s %j is the step %s', (agency, level, step) =>
  expect(stepOf({agency, level})?.level).toBe(step),
);

test('the same name leads somewhere else at another agency', () => {
  expect(nextAfter('PADI', 'Advanced Open Water')).toEqual([
    ['Rescue', undefined],
  ]);
  expect(nextAfter('SSI', 'Advanced Open Water')).toEqual([
    ['Master Diver', 50],
  ]);
});

test('progress starts from the highest card, in whatever order they came', () => {
  expect(nextAfter('CMAS', 'Two Star', 'Nitrox', 'One Star')).toEqual([
    ['Three Star', 50],
  ]);
});

test('a side branch is offered until held, and rejoins the ladder', () => {
  expect(nextAfter('PADI', 'Rescue')).toEqual([
    ['Divemaster', 60],
    ['Master Scuba Diver', 50],
  ]);
  expect(nextAfter('PADI', 'Master Scuba Diver')).toEqual([['Divemaster', 60]]);
});

test('a specialty and the top of a ladder have no next level', () => {
  expect(nextAfter('PADI', 'Deep Diver')).toEqual([]);
  expect(nextAfter('NAUI', 'Instructor')).toEqual([]);
});

test('dives since certification include the day itself', () => {
  const dives = ['2019-03-16T23:59:00', '2019-03-17T00:00:00'];
  expect(
    divesSince(
      dives.map(startAt => ({startAt})),
      '2019-03-17',
    ),
  ).toBe(1);
});

test('a milestone is reached with its dive', () => {
  expect(milestonesReached(0)).toEqual([]);
  expect(milestonesReached(25)).toEqual([1, 10, 25]);
});

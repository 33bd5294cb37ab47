import catalogue from 'emojibase-data/en/compact.json';
import fc from 'fast-check';
import {emojiKey, isOneEmoji} from './emoji';

const ALL = catalogue
  .filter(({group}) => group !== undefined && group !== 2)
  .flatMap(each => [each, ...(each.skins ?? [])])
  .map(({unicode}) => unicode);
const anyEmoji = fc.constantFrom(...ALL);

test('every emoji is accepted, with or without its variation selector', () => {
  expect(ALL.length).toBeGreaterThan(3500);
  expect(
    ALL.filter(each => !isOneEmoji(each) || !isOneEmoji(emojiKey(each))),
  ).toEqual([]);
});

test('two emoji are refused', () => {
  fc.assert(fc.property(anyEmoji, anyEmoji, (a, b) => !isOneEmoji(a + b)));
});

test('text is refused, alone or beside an emoji', () => {
  const text = fc.string({minLength: 1});
  fc.assert(
    fc.property(
      text,
      anyEmoji,
      (typed, emoji) => ![typed, typed + emoji, emoji + typed].some(isOneEmoji),
    ),
  );
  expect(
    ['', '1', '#', '\u200d', '\ud83d', '👌\n', '海'].filter(isOneEmoji),
  ).toEqual([]);
});

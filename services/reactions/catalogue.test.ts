import {isOneEmoji} from '../../models/emoji';
import {loadEmoji, searchEmoji} from './catalogue';

test('the picker offers only emoji that the server accepts, in five tones or none', async () => {
  const entries = await loadEmoji('en');
  expect(entries.length).toBeGreaterThan(1800);
  expect(
    entries.flatMap(({forms}) => forms).filter(each => !isOneEmoji(each)),
  ).toEqual([]);
  expect(entries.filter(({forms}) => ![1, 6].includes(forms.length))).toEqual(
    [],
  );
  expect(searchEmoji(entries, 'OK hand')[0].forms[3]).toBe('👌🏽');
});

test('search is in the diver’s language, without regard to accents', async () => {
  const [first] = searchEmoji(await loadEmoji('de'), 'schildkrote');
  expect(first.forms).toEqual(['🐢']);
});

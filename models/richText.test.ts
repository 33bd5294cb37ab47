import fc from 'fast-check';
import {
  completeMention,
  mentionAtCaret,
  mentionedHandles,
  parseRichText,
} from './richText';

const urlsIn = text =>
  parseRichText(text).flatMap(part => (part.kind === 'link' ? [part.url] : []));

test.each([
  ['See https://reef.example/a?b=1.', ['https://reef.example/a?b=1']],
  ['(www.example.com)', ['https://www.example.com']],
  ['HTTP://EXAMPLE.ORG/Wreck', ['HTTP://EXAMPLE.ORG/Wreck']],
  ['18.5 m at 9.30', []],
  ['write to me@example.com', []],
  ['file:///etc/hosts ftp://example.com', []],
  ['https://bank.example.com@example.org/', []],
  ['\u202ehttps://example.org/moc.knab', []],
])('links in %j', (text, urls) => expect(urlsIn(text)).toEqual(urls));

test.each([
  ['@Reef_Diver, meet @wreck_1 and @reef_diver', ['reef_diver', 'wreck_1']],
  ['こんにちは@manta さん', ['manta']],
  ['me@example.com @ab', []],
  ['https://example.com/@someone', []],
])('mentions in %j', (text, handles) =>
  expect(mentionedHandles(text)).toEqual(handles),
);

test('any text survives parsing, and links lead to the web only', () => {
  const piece = fc.oneof(
    fc.string({unit: 'grapheme'}),
    fc.webUrl({withQueryParameters: true}),
    fc.constantFrom('@', '@diver', ' ', '\n', '.com', 'data:', 'tel:', '//'),
  );
  fc.assert(
    fc.property(fc.array(piece), pieces => {
      const text = pieces.join('');
      const parts = parseRichText(text);
      expect(parts.map(part => part.text).join('')).toBe(text);
      urlsIn(text).forEach(url => expect(url).toMatch(/^https?:\/\//i));
    }),
  );
});

test('a mention is completed where the caret is', () => {
  expect(mentionAtCaret('hi @re there', 6)).toBe('re');
  expect(mentionAtCaret('hi @re there', 12)).toBeUndefined();
  expect(mentionAtCaret('me@ex', 5)).toBeUndefined();
  expect(completeMention('hi @re there', 6, 'reef')).toBe('hi @reef there');
  expect(completeMention('@', 1, 'reef')).toBe('@reef ');
});

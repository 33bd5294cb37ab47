import {parseAccountLink} from './accountLink';

test('a link is found in pasted text', () => {
  expect(
    parseAccountLink(
      'Open <https://dives.example/join?token=a.b&email=x%2By%40divers.example> now',
    ),
  ).toEqual({
    kind: 'join',
    token: 'a.b',
    email: 'x+y@divers.example',
  });
});

test.each([
  '',
  'https://dives.example/logbook?token=a',
  '/reset-password?token=',
  '/join?token=a&email=x%4',
])('%j is no account link', text =>
  expect(parseAccountLink(text)).toBeUndefined(),
);

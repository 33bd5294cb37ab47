import {foldText} from '../text';

const APOSTROPHES = /['’`´]/g;
// Spaces and punctuation, listed because Hermes has no \p{L}.
const BETWEEN_WORDS = /[\0-/:-@[-`{-\xbf\u2000-\u206f\u3000-\u303f]+/;

/** Words that one source puts in a site's name and another leaves out. */
const INCIDENTAL = new Set(
  (
    'the of el la le les de del du di der ss mv ms sms hms hmas hmcs uss usat ' +
    'wreck shipwreck wrack epave relitto pecio reef dive site cenote'
  ).split(' '),
);

const split = (folded: string) => folded.split(BETWEEN_WORDS).filter(Boolean);

/** "Shark's Cove" is `sharks`, `cove`. */
export const wordsOf = (value: string) =>
  split(foldText(value).replace(APOSTROPHES, ''));

/** As `wordsOf`, and "L'Enfer" is also found as `enfer`. */
export function searchWordsOf(name: string) {
  const folded = foldText(name);
  const joined = folded.replace(APOSTROPHES, '');
  return joined === folded
    ? split(folded)
    : [...new Set([...split(joined), ...split(folded)])];
}

function tellingWords(name: string) {
  const words = wordsOf(name);
  const telling = words.filter(word => !INCIDENTAL.has(word));
  return telling.length > 0 ? telling : words;
}

/** Equal for "SS Thistlegorm" and "Thistlegorm wreck". */
export const nameKey = (name: string) => tellingWords(name).join('');

/** Whether one slip of the finger, or none, turns `a` into `b`. */
function withinOneSlip(a: string, b: string) {
  let same = 0;
  while (same < a.length && a[same] === b[same]) {
    same++;
  }
  const [restA, restB] = [a.slice(same), b.slice(same)];
  const swapped = restA.charAt(1) + restA.charAt(0) + restA.slice(2);
  return (
    restA.slice(1) === restB.slice(1) ||
    restA.slice(1) === restB ||
    restA === restB.slice(1) ||
    swapped === restB
  );
}

export const SHORTEST_WORD_WITH_TYPO = 4;

/** Close enough to ask "Did you mean…?": one name is, or is within, the other. */
export function areSimilarNames(a: string, b: string) {
  const alike = (one: string, other: string) =>
    Math.min(one.length, other.length) < SHORTEST_WORD_WITH_TYPO
      ? one === other
      : withinOneSlip(one, other);
  const within = (few: string[], many: string[]) =>
    few.every(word => many.some(other => alike(word, other)));
  const [wordsA, wordsB] = [tellingWords(a), tellingWords(b)];
  return (
    alike(wordsA.join(''), wordsB.join('')) ||
    within(wordsA, wordsB) ||
    within(wordsB, wordsA)
  );
}

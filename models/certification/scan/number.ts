import {DATE} from './dates';
import {labelledValues, type Vocabulary} from './labels';

// Recognition often reads "No." as "N0." or "Ne".
const NUMBER = '(?:number\\b|nummer\\b|n[o0re]\\b|n[°º]|id\\b|#)';
const OWN = 'diver|student|card|cert\\w*|reg\\w*|licen[cs]e|brevet';
const OTHERS =
  'inst(?:r|ructor|ructeur)?|trainer|moniteur|tauchlehrer|pro|store|facility|cent(?:er|re)|club|tel|phone';
const MENTIONS_OTHERS = new RegExp(`\\b(?:${OTHERS})\\b`, 'i');

const NUMBERS: Vocabulary<'own' | 'other' | 'named' | 'bare'> = {
  value: /\b(?=(?:[a-z/-]*\d){4})[a-z\d][a-z\d/-]{2,48}[a-z\d]/,
  labels: [
    [
      'other',
      // Also takes "Instructor: A Name, No.", whose number is the instructor's.
      new RegExp(
        `\\b(?:${OTHERS})\\b(?:(?:(?!\\b(?:diver|student)\\b)\\D)*?${NUMBER})`,
      ),
    ],
    ['named', MENTIONS_OTHERS],
    ['own', new RegExp(`\\b(?:${OWN})[ .-]{0,2}${NUMBER}`)],
    ['bare', new RegExp(`^${NUMBER}`)],
    // After a word that was misread, it could be anyone's.
    ['other', new RegExp(`\\s${NUMBER}`)],
  ],
  optional: 'named',
};

const STANDARD = /\b(?:ISO|EN) ?\d[\d-]+/gi;

/** The card's own number. An unlabelled number is never guessed to be it. */
export function findNumber(lines: string[]) {
  const cleaned = lines.map(line =>
    line.replace(DATE, ' ').replace(STANDARD, ' '),
  );
  const numbers = labelledValues(cleaned, NUMBERS);
  // A bare "No." is the card's only before anyone else has been named.
  const isBeforeOthers = (text: string) =>
    !MENTIONS_OTHERS.test(cleaned.join('\n').split(text)[0] ?? '');
  const own =
    numbers.find(({meaning}) => meaning === 'own') ??
    numbers.find(
      ({meaning, text}) => meaning === 'bare' && isBeforeOthers(text),
    );
  return own?.text;
}

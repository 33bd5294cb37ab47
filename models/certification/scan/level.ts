import type {Agency} from '../index';
import {levelWords, stepsOf} from '../ladders';

const AGENCY_NAMES: [Agency, RegExp][] = [
  ['PADI', /\bpad[il1]\b|professional association of diving/],
  ['SSI', /\bss[il1]\b|scuba schools|divessi/],
  ['NAUI', /\bnau[il1]\b|national association of underwater/],
  ['CMAS', /\bc ?m ?a ?s\b|confederation mondiale|world underwater federation/],
  ['other', /\b(?:sdi|tdi|bsac|raid|gue|iantd)\b/],
];

// Cards off the ladders, among them titles that contain a ladder level's name.
const OTHER_LEVELS = [
  'Master Scuba Diver Trainer',
  'Master Instructor',
  'Advanced Adventurer',
  'Adventure Diver',
  'Stress and Rescue',
  'Enriched Air',
  'Nitrox',
  'Deep Diver',
  'Deep Diving',
  'Dry Suit',
  'Night Diver',
  'Wreck Diver',
  'Wreck Diving',
  'Sidemount',
  'Peak Performance Buoyancy',
  'Two Star Instructor',
  'Three Star Instructor',
].map(level => ({
  level,
  spelling: levelWords(level).replace(' and ', ' (?:and )?'),
}));

// From the label to the end of its line: "Instructor: A Name, Divemaster".
const INSTRUCTOR_DETAILS =
  /\binstructor ?(?::|#|n[or°º]\b|number|id\b|name).*/i;

/** The candidate whose pattern matches first in the text, and longest there. */
function firstMatch<Found>(words: string, candidates: [Found, RegExp][]) {
  return candidates
    .flatMap(([found, pattern]) => {
      const match = pattern.exec(words);
      return match ? [{found, at: match.index, length: match[0].length}] : [];
    })
    .sort((a, b) => a.at - b.at || b.length - a.length)[0];
}

export const findAgency = (lines: string[]) =>
  firstMatch(levelWords(lines.join(' ')), AGENCY_NAMES)?.found;

/** The title stands above the small print, so the first level named is it. */
function firstLevel(lines: string[], agency: Agency) {
  const words = levelWords(
    lines
      .map(line => line.replace(INSTRUCTOR_DETAILS, ''))
      // Specks are read as asterisks; real stars stand beside a word for diver.
      .map(line => (/diver|cmas/i.test(line) ? line : line.replace(/\*/g, '')))
      .join(' '),
  );
  const steps = stepsOf(agency);
  const match = firstMatch(
    words,
    [...(steps.length ? steps : stepsOf('PADI')), ...OTHER_LEVELS].map(
      ({level, spelling}) => [level, new RegExp(`\\b(?:${spelling})\\b`)],
    ),
  );
  const isJunior = match && words.slice(0, match.at).endsWith('junior ');
  return isJunior ? `Junior ${match.found}` : match?.found;
}

/** "Instructor" alone on a line is a caption, unless no other level is named. */
export const findLevel = (lines: string[], agency: Agency) =>
  firstLevel(
    lines.filter(line => !/^instructor$/i.test(line)),
    agency,
  ) ?? firstLevel(lines, agency);

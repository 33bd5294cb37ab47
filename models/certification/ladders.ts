import {foldText} from '../text';
import type {Agency, Certification} from './index';

export interface Step {
  level: string;
  /** How cards and divers spell it, as a pattern over `levelWords`. */
  spelling: string;
  /** The logged dives that dive centres typically ask for. */
  typicalDives?: number;
  /** A level off the main ladder that opens up once this one is held. */
  sideBranch?: Step;
}

const step = (
  level: string,
  spelling: string,
  more?: Pick<Step, 'typicalDives' | 'sideBranch'>,
): Step => ({level, spelling, ...more});

const OPEN_WATER = step('Open Water', 'open ?water|owd?');
const ADVANCED = 'advanced open ?water|aowd?';
const DIVEMASTER = 'dive ?master';
const stars = (count: number, word: string) =>
  `(?:${word}|${count}) ?stars?|p${count}`;

/** A level means nothing outside its agency: SSI's Advanced is not PADI's. */
export const LADDERS: Record<Agency, Step[]> = {
  PADI: [
    OPEN_WATER,
    step('Advanced Open Water', ADVANCED),
    step('Rescue', 'rescue', {
      sideBranch: step('Master Scuba Diver', 'master scuba', {
        typicalDives: 50,
      }),
    }),
    step('Divemaster', DIVEMASTER, {typicalDives: 60}),
    step('Assistant Instructor', 'assistant instructor', {typicalDives: 60}),
    step(
      'Open Water Scuba Instructor',
      'open ?water (?:scuba )?instructor|owsi',
      {typicalDives: 100},
    ),
  ],
  SSI: [
    OPEN_WATER,
    step('Specialty Diver', 'speciali?ty diver', {typicalDives: 12}),
    step('Advanced Open Water', ADVANCED, {typicalDives: 24}),
    step('Master Diver', 'master diver', {typicalDives: 50}),
    step('Dive Guide', 'dive guide', {typicalDives: 50}),
    step('Divemaster', DIVEMASTER),
    step('Assistant Instructor', 'assistant instructor'),
    step('Open Water Instructor', 'open ?water instructor'),
  ],
  NAUI: [
    step('Open Water Scuba', 'open ?water(?: scuba)?|scuba diver'),
    step('Advanced Scuba', 'advanced(?: open ?water)?(?: scuba)?'),
    step('Rescue Scuba', 'rescue(?: scuba)?|scuba rescue'),
    step('Master Scuba', 'master scuba|master diver'),
    step('Divemaster', DIVEMASTER, {typicalDives: 50}),
    step('Instructor', '(?:open ?water )?(?:scuba )?instructor'),
  ],
  CMAS: [
    step('One Star', stars(1, 'one')),
    step('Two Star', stars(2, 'two'), {typicalDives: 20}),
    step('Three Star', stars(3, 'three'), {
      typicalDives: 50,
      sideBranch: step('Four Star', stars(4, 'four')),
    }),
    step('One Star Instructor', '(?:one|1) ?star instructor'),
  ],
  other: [],
};

export const stepsOf = (agency: Agency) =>
  LADDERS[agency].flatMap(main =>
    main.sideBranch ? [main, main.sideBranch] : [main],
  );

/** Lower-case words with single spaces; `2*` and `★★` both read "2 star". */
export const levelWords = (text: string) =>
  foldText(text)
    .replace(/(\d) ?[*★]/g, '$1 star ')
    .replace(
      /[*★](?: ?[*★])*/g,
      run => ` ${run.split(/[*★]/).length - 1} star `,
    )
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();

type Card = Pick<Certification, 'agency' | 'level'>;

/** The card's place on its agency's ladder. A specialty has none. */
export function stepOf({agency, level}: Card) {
  const words = levelWords(level);
  const before = `(?:${agency.toLowerCase()} )?(?:junior )?`;
  return stepsOf(agency).find(({spelling}) =>
    new RegExp(`^${before}(?:${spelling})(?: diver)?$`).test(words),
  );
}

/** For each agency, the highest card held and the levels that come after it. */
export function ladderProgress<Held extends Card>(cards: Held[]) {
  const agencies = [...new Set(cards.map(card => card.agency))];
  return agencies.flatMap(agency => {
    const own = cards.filter(card => card.agency === agency);
    const held = new Map(own.map(card => [stepOf(card), card]));
    const highest = stepsOf(agency)
      .filter(candidate => held.has(candidate))
      .pop();
    const card = highest && held.get(highest);
    if (!card) {
      return [];
    }
    const ladder = LADDERS[agency];
    const rung = ladder.findIndex(
      main => main === highest || main.sideBranch === highest,
    );
    const next = [ladder[rung + 1], ladder[rung]?.sideBranch].filter(
      (open): open is Step => open !== undefined && !held.has(open),
    );
    return [{card, next}];
  });
}

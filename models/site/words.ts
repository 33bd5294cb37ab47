import type {Evidence, Site} from '.';
import {countrySearchText} from '../country';
import {SHORTEST_WORD_WITH_TYPO, searchWordsOf} from './names';
import {Shortlist} from './shortlist';
import {Vocabulary} from './vocabulary';

// A match is ranked by the sum of these costs, lowest first.
const MATCH = {word: 0, start: 1, country: 7, typo: 14, countryTypo: 20};
const EVIDENCE: Record<Evidence, number> = {
  diveSite: 0,
  surveySite: 3,
  feature: 4,
};
const WORDS_NOT_ASKED_FOR = 1;

const SHORTEST_COUNTRY_START = 3;
const LONGEST_NAME = 1000;

type Matches = [cost: number, lists: number[][]][];

/** Finds entries by the words of their names and of their countries. */
export class Words {
  private readonly names = new Vocabulary();
  private readonly countryNames = new Vocabulary();
  private readonly countryNumbers = new Map<string, number>();
  private readonly entriesByCountry: number[][] = [];
  private readonly baseCost: number[] = [];
  private readonly wordCount: number[] = [];
  private readonly nameLength: number[] = [];

  add({name, country, evidence}: Site) {
    const entry = this.baseCost.length;
    const words = searchWordsOf(name);
    words.forEach(word => this.names.add(word, entry));
    this.entriesIn(country).push(entry);
    this.baseCost.push(EVIDENCE[evidence]);
    this.wordCount.push(words.length);
    this.nameLength.push(name.length);
  }

  remove(entry: number) {
    this.baseCost[entry] = Infinity;
  }

  prepare() {
    this.names.sort();
  }

  /**
   * The best entries that match every term. `tieBreak` gives each a number
   * from 0 to below 1; without it the shorter name wins.
   */
  find(
    terms: string[],
    options: {limit: number; typos: boolean; tieBreak?(entry: number): number},
  ) {
    const {baseCost, wordCount, nameLength} = this;
    const {tieBreak = entry => nameLength[entry]! / LONGEST_NAME} = options;
    const termsMatched = new Uint8Array(baseCost.length);
    const costSoFar = new Uint8Array(baseCost.length);
    const best = new Shortlist(options.limit);
    const termCount = terms.length;

    function take(entries: number[], termNumber: number, matchCost: number) {
      const isLastTerm = termNumber === termCount - 1;
      if (matchCost >= best.bar) {
        return;
      }
      for (let at = 0, end = entries.length; at < end; at++) {
        const entry = entries[at]!;
        if (termsMatched[entry] !== termNumber) {
          continue;
        }
        termsMatched[entry] = termNumber + 1;
        let cost = (costSoFar[entry]! += matchCost);
        if (isLastTerm && (cost += baseCost[entry]!) < best.bar) {
          cost += wordCount[entry]! > termCount ? WORDS_NOT_ASKED_FOR : 0;
          if (cost < best.bar && (cost += tieBreak(entry)) < best.bar) {
            best.offer(entry, cost);
          }
        }
      }
    }

    terms.forEach((term, termNumber) => {
      for (const [cost, lists] of this.matchesOf(term, options.typos)) {
        for (const entries of lists) {
          take(entries, termNumber, cost);
        }
      }
    });
    return best.entries;
  }

  /** Cheapest first, since an entry pays for the first match that reaches it. */
  private matchesOf(term: string, typos: boolean): Matches {
    const {names, countryNames} = this;
    const inCountries = (lists: number[][]) =>
      [...new Set(lists.flat())].map(number => this.entriesByCountry[number]!);
    const countries =
      term.length < SHORTEST_COUNTRY_START
        ? [countryNames.exactly(term)]
        : countryNames.startingWith(term);
    const matches: Matches = [
      [MATCH.word, [names.exactly(term)]],
      [MATCH.start, names.startingWith(term)],
      [MATCH.country, inCountries(countries)],
    ];
    if (typos && term.length >= SHORTEST_WORD_WITH_TYPO) {
      matches.push(
        [MATCH.typo, names.startingNearly(term)],
        [MATCH.countryTypo, inCountries(countryNames.startingNearly(term))],
      );
    }
    return matches;
  }

  private entriesIn(country: string) {
    let number = this.countryNumbers.get(country);
    if (number === undefined) {
      number = this.entriesByCountry.push([]) - 1;
      this.countryNumbers.set(country, number);
      for (const word of searchWordsOf(countrySearchText(country))) {
        this.countryNames.add(word, number);
      }
    }
    return this.entriesByCountry[number]!;
  }
}

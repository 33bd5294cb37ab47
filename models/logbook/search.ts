import type {Dive} from '../dive';
import {foldText} from '../text';

// An edit replaces the dive object, so a cached text is never stale.
const searchTexts = new WeakMap<Dive, string>();

/** Everything a search looks through, folded. Calling it early saves time later. */
export function searchTextOf(dive: Dive) {
  let text = searchTexts.get(dive);
  if (text === undefined) {
    const names = dive.buddyNames.concat(dive.marineLife).join('\n');
    text = foldText(
      `${dive.siteNameFree ?? ''}\n${names}\n${dive.notes ?? ''}`,
    );
    searchTexts.set(dive, text);
  }
  return text;
}

function matcherOf(word: string): (dive: Dive) => boolean {
  const inText = (dive: Dive) => searchTextOf(dive).includes(word);
  if (!/^#?\d+$/.test(word)) {
    return inText;
  }
  const number = Number(word.replace('#', ''));
  return dive => dive.diveNumber === number || inText(dive);
}

/** The dives that hold every word, in their site, buddies, species, notes or number. */
export const searchDives = (dives: readonly Dive[], query: string) =>
  [...new Set(foldText(query).split(/\s+/))]
    .filter(word => word !== '' && word !== '#')
    .reduce((found, word) => found.filter(matcherOf(word)), dives);

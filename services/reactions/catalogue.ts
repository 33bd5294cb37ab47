import {foldText} from '../../models/text';

/** Phones that are a few years old draw newer emoji as empty boxes. */
const NEWEST_VERSION = 15;
const SKIN_AND_HAIR_GROUP = 2;

const NAMES = {
  en: () => import('emojibase-data/en/compact.json'),
  de: () => import('emojibase-data/de/compact.json'),
  es: () => import('emojibase-data/es/compact.json'),
  fr: () => import('emojibase-data/fr/compact.json'),
  it: () => import('emojibase-data/it/compact.json'),
  nl: () => import('emojibase-data/nl/compact.json'),
};

export interface EmojiEntry {
  label: string;
  group: number;
  /** The plain emoji, then its five skin tones if it has them. */
  forms: string[];
  /** The label and keywords through `foldText`, each after a space. */
  words: string;
}

const hasOneTone = ({hexcode}: {hexcode: string}) =>
  new Set(hexcode.match(/1F3F[B-F]/g)).size === 1;

export async function loadEmoji(language: string): Promise<EmojiEntry[]> {
  const [names, versions] = await Promise.all([
    (NAMES[language as keyof typeof NAMES] ?? NAMES.en)(),
    import('emojibase-data/versions/emoji.json'),
  ]);
  const tooNew = new Set(
    Object.entries(versions.default)
      .filter(([version]) => Number(version) > NEWEST_VERSION)
      .flatMap(([, hexcodes]) => hexcodes),
  );
  const isDrawn = ({hexcode}: {hexcode: string}) => !tooNew.has(hexcode);
  return names.default
    .filter(isDrawn)
    .filter(({group}) => group !== undefined && group !== SKIN_AND_HAIR_GROUP)
    .sort((a, b) => a.order! - b.order!)
    .map(({label, group, unicode, tags = [], skins = []}) => ({
      label,
      group: group!,
      forms: [
        unicode,
        ...skins
          .filter(isDrawn)
          .filter(hasOneTone)
          .map(skin => skin.unicode),
      ],
      words: foldText(` ${label} ${tags.join(' ')}`),
    }));
}

/** Entries with a word that starts with each typed word; names before keywords. */
export function searchEmoji(entries: EmojiEntry[], query: string) {
  const typed = foldText(query).trim();
  const starts = typed.split(/\s+/).map(word => ` ${word}`);
  const isNamed = ({words}: EmojiEntry) => words.startsWith(` ${typed}`);
  const found = entries.filter(({words}) =>
    starts.every(start => words.includes(start)),
  );
  return [...found.filter(isNamed), ...found.filter(each => !isNamed(each))];
}

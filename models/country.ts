import de from 'localized-countries/data/de.json';
import en from 'localized-countries/data/en.json';
import es from 'localized-countries/data/es.json';
import fr from 'localized-countries/data/fr.json';
import it from 'localized-countries/data/it.json';
import nl from 'localized-countries/data/nl.json';
import {z} from 'zod';
import {rule} from './problem';
import {foldText} from './text';

type Names = Record<string, string | undefined>;

// From CLDR, because Hermes has no Intl.DisplayNames.
const NAMES: Record<string, Names | undefined> = {en, de, es, fr, it, nl};
const IN_EVERY_LANGUAGE: Names = {XK: 'Kosovo'};

/** What divers type that no official name contains. */
const ALSO_KNOWN_AS: Names = {
  AE: 'UAE',
  BQ: 'Bonaire Saba Sint Eustatius',
  GB: 'UK Great Britain England Scotland Wales',
  NL: 'Holland',
  PG: 'PNG',
  TR: 'Türkiye',
  US: 'USA',
  VG: 'BVI',
  VI: 'USVI',
};

/** ISO 3166-1 alpha-2, with Kosovo's customary code. */
export const COUNTRY_CODES = Object.keys({...en, ...IN_EVERY_LANGUAGE}).sort();
const KNOWN = new Set(COUNTRY_CODES);

export const isCountryCode = (code: string) => KNOWN.has(code);

export const countrySchema = z
  .string()
  .trim()
  .toUpperCase()
  .min(1)
  .refine(
    isCountryCode,
    rule('unknownCountry', 'must be a two-letter ISO country code'),
  );

/** `language` may carry a region, as in `de-CH`. */
export const countryName = (code: string, language: string) =>
  (NAMES[language.slice(0, 2)] ?? NAMES.en)?.[code] ??
  IN_EVERY_LANGUAGE[code] ??
  code;

/** Every name under which a search finds the country, folded. */
export const countrySearchText = (code: string) =>
  foldText(
    [
      ...new Set(Object.keys(NAMES).map(each => countryName(code, each))),
      ALSO_KNOWN_AS[code] ?? '',
    ].join(' '),
  );

/** The code of a country that is named in full, in any of the languages. */
export const countryNamed = (() => {
  let codes: Map<string, string> | undefined;
  return (name: string) =>
    (codes ??= new Map(
      COUNTRY_CODES.flatMap(code =>
        Object.keys(NAMES).map(
          language => [foldText(countryName(code, language)), code] as const,
        ),
      ),
    )).get(foldText(name.trim()));
})();

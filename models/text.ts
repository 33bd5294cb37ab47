import {z} from 'zod';

// NUL and unpaired surrogates, which PostgreSQL cannot store.
const UNSTORABLE = /[\0\ud800-\udfff]/gu;
const ACCENTS = /[\u0300-\u036f]/g;
const NOT_ASCII = /[^\0-\x7f]/;
const UNDECOMPOSED: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ł: 'l',
  ı: 'i',
  þ: 'th',
};

export const storable = (value: string) => value.replace(UNSTORABLE, '');

/** Any text that a diver types, possibly empty. */
export const text = (maxLength: number) =>
  z.string().overwrite(storable).trim().max(maxLength);

export const requiredText = (maxLength: number) => text(maxLength).min(1);

/** The form in which searches compare text: lower case, without accents. */
export function foldText(value: string) {
  const lower = value.toLowerCase();
  return NOT_ASCII.test(lower)
    ? lower
        .normalize('NFD')
        .replace(ACCENTS, '')
        .replace(/[ßæœøđðłıþ]/g, letter => UNDECOMPOSED[letter] ?? letter)
    : lower;
}

/** A form's values without the fields that were left blank. */
export const withoutBlanks = (values: object) =>
  Object.fromEntries(
    Object.entries(values).filter(([, value]) =>
      typeof value === 'string' ? value.trim() !== '' : value !== undefined,
    ),
  );

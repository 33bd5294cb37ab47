import {XMLBuilder} from 'fast-xml-parser';

// Control characters, unpaired surrogates and two non-characters.
// eslint-disable-next-line no-control-regex
const FORBIDDEN = /[\0-\x08\x0b\x0c\x0e-\x1f\ud800-\udfff\ufffe\uffff]/gu;
const ESCAPES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  // Written as itself, a parser would turn it into a line feed.
  '\r': '&#13;',
};

const builder = new XMLBuilder({
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  suppressEmptyNode: true,
  processEntities: false,
  tagValueProcessor: (_, value) =>
    String(value)
      .replace(FORBIDDEN, '\ufffd')
      .replace(/[&<>\r]/g, character => ESCAPES[character]!),
});

/**
 * Keys are elements, or with `@` attributes, which must never hold a user's
 * text. An undefined value or an empty list writes nothing.
 */
export const buildXml = (elements: object): string =>
  `${builder.build(elements)}\n`;

/** A number without an exponent or binary noise. */
export const decimal = (value: number | undefined, factor = 1, places = 9) =>
  value === undefined
    ? undefined
    : (value * factor).toFixed(places).replace(/\.?0+$/, '');

/** A container that is left out when nothing is in it. */
export const unlessEmpty = <Content extends object>(content: Content) =>
  Object.values(content).some(value =>
    Array.isArray(value) ? value.length : value !== undefined,
  )
    ? content
    : undefined;

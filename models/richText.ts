import {find} from 'linkifyjs';

export type TextPart =
  | {kind: 'plain'; text: string}
  | {kind: 'link'; text: string; url: string}
  | {kind: 'mention'; text: string; handle: string};

/** How many divers one text can notify. */
export const MAX_MENTIONS = 10;

const MENTION = /(^|[^\w@])@(\w{3,30})(?![\w@])/g;
const MENTION_BEING_TYPED = /(?:^|[^\w@])@(\w{0,30})$/;
// A name before the host, or a change of writing direction, hides where a link leads.
const HONEST_WEB_ADDRESS = /^https?:\/\/[^/?#@\\]+([/?#]|$)/i;
const DIRECTION_CONTROLS = /[\u202a-\u202e\u2066-\u2069]/;

function withMentions(text: string) {
  const parts: TextPart[] = [];
  let from = 0;
  for (const {index, 1: before = '', 2: name = ''} of text.matchAll(MENTION)) {
    const start = index + before.length;
    parts.push(
      {kind: 'plain', text: text.slice(from, start)},
      {kind: 'mention', text: `@${name}`, handle: name.toLowerCase()},
    );
    from = start + 1 + name.length;
  }
  parts.push({kind: 'plain', text: text.slice(from)});
  return parts;
}

const linksIn = (text: string) =>
  text.includes('.') && !DIRECTION_CONTROLS.test(text)
    ? find(text, 'url', {defaultProtocol: 'https'}).filter(
        ({href, start}) =>
          HONEST_WEB_ADDRESS.test(href) && text[start - 1] !== '@',
      )
    : [];

/** Splits what a diver wrote into parts whose texts join up to it again. */
export function parseRichText(text: string) {
  const parts: TextPart[] = [];
  let from = 0;
  for (const {start, end, href} of linksIn(text)) {
    parts.push(...withMentions(text.slice(from, start)), {
      kind: 'link',
      text: text.slice(start, end),
      url: href,
    });
    from = end;
  }
  parts.push(...withMentions(text.slice(from)));
  return parts.filter(part => part.text !== '');
}

export function mentionedHandles(text: string) {
  const handles = (text.includes('@') ? parseRichText(text) : []).flatMap(
    part => (part.kind === 'mention' ? [part.handle] : []),
  );
  return [...new Set(handles)].slice(0, MAX_MENTIONS);
}

/** What follows the `@` that is being typed at the caret, if one is. */
export const mentionAtCaret = (text: string, caret: number) =>
  MENTION_BEING_TYPED.exec(text.slice(0, caret))?.[1];

/** Completes the mention at the caret. */
export function completeMention(text: string, caret: number, handle: string) {
  const typed = mentionAtCaret(text, caret) ?? '';
  const rest = text.slice(caret).replace(/^\w* ?/, '');
  return `${text.slice(0, caret - typed.length)}${handle} ${rest}`;
}

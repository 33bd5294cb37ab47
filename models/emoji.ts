import emojiRegex from 'emoji-regex';
import {z} from 'zod';
import {rule} from './problem';

const MAX_EMOJI_LENGTH = 32;
const ONE_EMOJI = new RegExp(`^(?:${emojiRegex().source})$`);

export const isOneEmoji = (text: string) =>
  text.length <= MAX_EMOJI_LENGTH && ONE_EMOJI.test(text);

export const emojiSchema = z
  .string()
  .refine(isOneEmoji, rule('notOneEmoji', 'must be exactly one emoji'));

/** Keyboards differ on the variation selector, which changes only the look. */
export const emojiKey = (emoji: string) => emoji.replace(/\ufe0f/g, '');

export const sameEmoji = (a: string, b: string) => emojiKey(a) === emojiKey(b);

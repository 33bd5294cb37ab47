import {emojiKey} from '../../models/emoji';

const DRAWN_AS_TEXT =
  /(?=\p{Emoji})\P{Emoji_Presentation}(?!\p{Emoji_Modifier})/gu;

/** Unicode's fully qualified spelling, so that one emoji makes one chip. */
export const qualify = (emoji: string) =>
  emojiKey(emoji).replace(DRAWN_AS_TEXT, '$&\ufe0f');

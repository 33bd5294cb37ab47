import {createStore} from 'zustand/vanilla';
import {sameEmoji} from '../../models/emoji';
import {perWorkspace} from '../workspace';

const KEY = 'emojiHabits';
const MAX_RECENT = 7;

export const FAVOURITE_EMOJI = ['👌', '❤️', '🤿', '🐠', '🦈', '😂', '😮'];

interface Habits {
  /** Picks other than the favourites, newest first. */
  recent: string[];
  /** 0 for none, else 1 (light) to 5 (dark). */
  skinTone: number;
}

export const emojiHabitsOf = perWorkspace(({storage}) => {
  const state = createStore<Habits>(() => ({recent: [], skinTone: 0}));
  const loaded = storage
    .getItem(KEY)
    .then(saved => state.setState(JSON.parse(saved ?? '{}')))
    .catch(() => undefined);

  async function change(update: (habits: Habits) => Partial<Habits>) {
    await loaded;
    state.setState(update);
    await storage.setItem(KEY, JSON.stringify(state.getState()));
  }

  return {
    state,
    setSkinTone: (skinTone: number) => change(() => ({skinTone})),
    remember: (emoji: string) =>
      change(({recent}) => ({
        recent: [emoji, ...recent.filter(each => !sameEmoji(each, emoji))]
          .filter(each => !FAVOURITE_EMOJI.some(own => sameEmoji(own, each)))
          .slice(0, MAX_RECENT),
      })),
  };
});

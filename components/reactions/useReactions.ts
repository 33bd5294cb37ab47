import equal from 'fast-deep-equal';
import {useRef, useSyncExternalStore} from 'react';
import {isMine, type ReactionChip} from '../../models/reaction';
import {reactionsOf} from '../../services/reactions';
import {emojiHabitsOf} from '../../services/reactions/habits';
import {attempt, useWorkspace} from '../generic';
import type {Subject} from './sheets';

/** A target's live chips. Changes to other targets cause no render. */
export function useReactions({target, summary}: Subject) {
  const workspace = useWorkspace();
  const reactions = reactionsOf(workspace);
  const shown = useRef<ReactionChip[]>([]);
  const chips = useSyncExternalStore(reactions.subscribe, () => {
    const next = reactions.chipsOf(target, summary);
    shown.current = equal(next, shown.current) ? shown.current : next;
    return shown.current;
  });

  const toggle = (emoji: string) =>
    attempt(async () => {
      const on = !isMine(chips, emoji);
      await reactions.set({target, emoji, on});
      if (on) {
        await emojiHabitsOf(workspace).remember(emoji);
      }
    });
  return {chips, toggle};
}

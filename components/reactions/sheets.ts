import {createStore} from 'zustand/vanilla';
import type {ReactionSummary} from '../../models/reaction';
import type {ReactableTarget} from '../../models/target';
import {showActions, type SheetAction} from '../generic/overlays';

export interface Subject {
  target: ReactableTarget;
  summary: ReactionSummary;
}

export type Actions = (SheetAction | false | undefined)[];

export interface OpenSheet extends Subject {
  view: 'menu' | 'picker' | 'reactors';
  actions?: Actions;
}

/** One set of sheets serves every row, so that a row costs almost nothing. */
export const reactionSheets = createStore<{open?: OpenSheet}>(() => ({}));

export const showSheet = (open?: OpenSheet) => reactionSheets.setState({open});
export const closeSheet = () => showSheet(undefined);

/** The quick row above the given actions; without a target, only the actions. */
export function openReactionMenu({
  target,
  summary,
  actions = [],
}: Partial<Subject> & {actions?: Actions}) {
  if (target && summary) {
    showSheet({view: 'menu', target, summary, actions});
  } else if (actions.some(Boolean)) {
    showActions(actions);
  }
}

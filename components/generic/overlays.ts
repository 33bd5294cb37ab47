import {createStore} from 'zustand/vanilla';
import type {IconName} from '../../assets/icons';
import {describeError} from './describeError';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

export interface SheetAction {
  label: string;
  icon?: IconName;
  danger?: boolean;
  /** A rejected promise is shown as a toast. */
  onPress(): unknown;
}

export interface Toast {
  message: string;
  action?: {label: string; onPress(): unknown};
}

interface Overlays {
  question?: Question & {answer(confirmed: boolean): void};
  menu?: {title?: string; actions: SheetAction[]};
  toast?: Toast;
  /** The mounted `OverlayHost`s; the last is in front and does the showing. */
  hosts: string[];
}

export const overlays = createStore<Overlays>(() => ({hosts: []}));

/** Asks in a dialog, and resolves to whether the diver agreed. */
export const confirm = (question: Question) =>
  new Promise<boolean>(resolve => {
    overlays.getState().question?.answer(false);
    const answer = (confirmed: boolean) => {
      overlays.setState({question: undefined});
      resolve(confirmed);
    };
    overlays.setState({question: {...question, answer}});
  });

export const showActions = (
  actions: (SheetAction | false | undefined)[],
  title?: string,
) =>
  overlays.setState({menu: {title, actions: actions.filter(each => !!each)}});

export const showToast = (message: string, action?: Toast['action']) =>
  overlays.setState({toast: {message, action}});

export const showError = (error: unknown) => showToast(describeError(error));

/** Runs what a tap started, and shows its failure. */
export const attempt = (action: () => unknown) =>
  void (async () => action())().catch(showError);

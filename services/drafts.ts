import {createStore} from 'zustand/vanilla';
import {RetryingTask} from './retryingTask';
import {perWorkspace} from './workspace';

const storageKey = (key: string) => `draft:${key}`;

/** Text that was typed and not sent, by conversation or comment thread. */
export const draftsOf = perWorkspace(({storage, onClose}) => {
  const state = createStore<Record<string, string>>(() => ({}));
  const unsaved = new Set<string>();
  const saving = new RetryingTask(async () => {
    for (const key of [...unsaved]) {
      const text = state.getState()[key];
      await (text
        ? storage.setItem(storageKey(key), text)
        : storage.removeItem(storageKey(key)));
      if (text === state.getState()[key]) {
        unsaved.delete(key);
      }
    }
  });
  onClose(() => void saving.stop());

  return {
    state,
    async load(key: string) {
      if (!(key in state.getState())) {
        const stored = (await storage.getItem(storageKey(key))) ?? '';
        state.setState(drafts => ({[key]: drafts[key] ?? stored}));
      }
    },
    set(key: string, text: string) {
      state.setState({[key]: text});
      unsaved.add(key);
      saving.request();
    },
  };
});

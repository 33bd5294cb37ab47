import {createStore} from 'zustand/vanilla';
import type {DiveFormValues, DiveStart} from '../../models/diveForm/values';
import type {UnitSystem} from '../../models/units';
import {createSerial} from '../serial';
import {perWorkspace} from '../workspace';

const KEY = 'diveDrafts';

/** The key of a draft of a new dive; an edit's key is its dive's id. */
export const NEW_DIVE_DRAFT = 'new';

export interface DiveDraft {
  /** The version that the editor opened, so that only the changes are saved. */
  opened: DiveStart;
  values: DiveFormValues;
  /** The units that `values` was typed in. */
  system: UnitSystem;
}

type Drafts = Record<string, DiveDraft | undefined>;

/** What the Dive Editor holds, stored as it is typed, in case the app is killed. */
export const draftsOf = perWorkspace(({storage}) => {
  const state = createStore<{drafts?: Drafts}>(() => ({}));
  const inTurn = createSerial();
  let stored: Drafts | undefined;

  // A draft that cannot be read must not keep the diver from logging.
  void inTurn(async () => {
    const text = await storage.getItem(KEY).catch(() => null);
    state.setState({drafts: JSON.parse(text ?? '{}')});
  });

  /** Without a draft, it removes the one under the key. */
  function keep(key: string, draft?: DiveDraft) {
    const {drafts} = state.getState();
    if (drafts?.[key] !== draft) {
      state.setState({drafts: {...drafts, [key]: draft}});
    }
    return inTurn(async () => {
      const latest = state.getState().drafts;
      if (latest !== stored) {
        await storage.setItem(KEY, JSON.stringify(latest));
        stored = latest;
      }
    });
  }

  return {state, keep};
});

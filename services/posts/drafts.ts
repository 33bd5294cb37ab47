import {v4 as uuid} from 'uuid';
import {createStore} from 'zustand/vanilla';
import type {NewPost} from '../../models/api/posts';
import {uploadsOf} from '../media/uploads';
import {createSerial} from '../serial';
import {perWorkspace} from '../workspace';

const STORAGE_KEY = 'postDrafts';

/** Its id becomes the post's, so sending it again cannot post twice. */
export interface Draft extends NewPost {
  /** The diver has pressed Post. */
  submitted?: boolean;
}

export const blankDraft = (about: Pick<Draft, 'pageId' | 'diveId'>): Draft => ({
  ...about,
  id: uuid(),
  caption: '',
  mediaIds: [],
});

/** Posts that are being written or sent, kept across a restart. */
export const draftsOf = perWorkspace(workspace => {
  const {storage} = workspace;
  const state = createStore<{drafts?: Draft[]}>(() => ({}));
  const inTurn = createSerial();

  async function read() {
    const drafts: Draft[] =
      state.getState().drafts ??
      JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '[]');
    state.setState({drafts});
    return drafts;
  }

  /** Copies of media that leave the draft leave the device. */
  const replace = (id: string, next?: Draft) =>
    inTurn(async () => {
      const before = await read();
      const drafts = [
        ...before.filter(each => each.id !== id),
        ...(next ? [next] : []),
      ];
      await storage.setItem(STORAGE_KEY, JSON.stringify(drafts));
      state.setState({drafts});
      const dropped = before
        .find(each => each.id === id)
        ?.mediaIds.filter(mediaId => !next?.mediaIds.includes(mediaId));
      if (dropped?.length) {
        await uploadsOf(workspace).forget(dropped);
      }
    });

  return {
    state,
    all: () => inTurn(read),
    save: (draft: Draft) => replace(draft.id, draft),
    discard: (id: string) => replace(id),
  };
});

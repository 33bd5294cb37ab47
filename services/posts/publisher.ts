import {createStore} from 'zustand/vanilla';
import {deletePost, newPostSchema, publishPost} from '../../models/api/posts';
import {parseOrRefuse} from '../../models/api/refusal';
import {Unreachable} from '../api/errors';
import {uploadsOf} from '../media/uploads';
import {perWorkspace} from '../workspace';
import {draftsOf, type Draft} from './drafts';
import {refreshLists} from './lists';

export type Progress =
  {phase: 'sending' | 'waiting'} | {phase: 'failed'; error: unknown};

/** Publishes submitted drafts, each once all of its media is up. */
export const publisherOf = perWorkspace(workspace => {
  const {api, records, sync} = workspace;
  const drafts = draftsOf(workspace);
  const uploads = uploadsOf(workspace);
  const state = createStore<Record<string, Progress | undefined>>(() => ({}));

  const submitted = async () =>
    (await drafts.all()).filter(draft => draft.submitted);

  async function deliver(draft: Draft): Promise<Progress | undefined> {
    const isWanted = async () =>
      (await submitted()).some(({id}) => id === draft.id);
    await uploads.ready();
    for (const id of draft.mediaIds) {
      const outcome = await uploads.send(id);
      if (outcome.phase !== 'sent') {
        return 'error' in outcome ? outcome : {phase: 'waiting'};
      }
    }
    await records.ready();
    if (draft.diveId && records.pendingIds.has(draft.diveId)) {
      await sync.run();
    }
    if (await isWanted()) {
      await api.call(publishPost, newPostSchema.parse(draft));
      await refreshLists(workspace);
      await drafts.discard(draft.id);
    }
    return undefined;
  }

  async function send(draft: Draft) {
    if (state.getState()[draft.id]?.phase !== 'sending') {
      state.setState({[draft.id]: {phase: 'sending'}});
      const progress = await deliver(draft).catch((error): Progress =>
        error instanceof Unreachable
          ? {phase: 'waiting'}
          : {phase: 'failed', error},
      );
      state.setState({[draft.id]: progress});
    }
  }

  /** A draft that failed waits for Retry. */
  const resume = () =>
    void submitted().then(
      all =>
        all
          .filter(({id}) => state.getState()[id]?.phase !== 'failed')
          .forEach(send),
      // Unreadable drafts are tried again at the next reconnection.
      () => undefined,
    );
  workspace.onReconnect(resume);
  workspace.trackUnsent(async () => (await submitted()).length);
  resume();

  return {
    state,
    retry: send,

    /** Resolves once the draft is stored; `state` tells the rest. */
    async submit(draft: Draft) {
      parseOrRefuse(newPostSchema, draft);
      await drafts.save({...draft, submitted: true});
      void send(draft);
    },

    async remove(id: string) {
      // If the reply to publishing was lost, the draft would bring it back.
      await drafts.discard(id);
      await api.call(deletePost, {id});
      await refreshLists(workspace);
    },
  };
});

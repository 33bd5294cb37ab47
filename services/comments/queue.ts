import * as endpoints from '../../models/api/comments';
import {threadIdOf, type ThreadTarget} from '../../models/comments';
import type {CommentAction} from '../../models/comments/rows';
import {isFinalRefusal} from '../api/errors';
import {outboxQueue} from '../outbox';
import type {Workspace} from '../workspace';
import {threadCacheOf} from './cache';
import {isAwaitingFirstSync} from './ownDives';
import {ThreadReader} from './threadReader';

/** The server must have the diver's own dive, with its profile, before a comment on it. */
async function waitForOwnDive(
  {records, sync}: Workspace,
  {targetId}: ThreadTarget,
) {
  await records.ready();
  if (records.pendingIds.has(targetId)) {
    await sync.run();
  }
  if (isAwaitingFirstSync(records, targetId)) {
    throw new Error('The dive has not reached the server yet.');
  }
}

function call({api}: Workspace, payload: CommentAction) {
  const comment = {...payload.target, id: payload.id};
  switch (payload.action) {
    case 'add': {
      const {text, replyToId, tSec} = payload;
      return api.call(endpoints.addComment, {
        ...comment,
        text,
        replyToId,
        tSec,
      });
    }
    case 'edit':
      return api.call(endpoints.editComment, {...comment, text: payload.text});
    case 'delete':
      return api.call(endpoints.deleteComment, comment).catch(error => {
        // It has gone with its dive, which is what the diver wanted.
        if (!isFinalRefusal(error) || error.body.status !== 404) {
          throw error;
        }
      });
  }
}

export const commentQueue = outboxQueue<CommentAction>({
  name: 'comment',
  lane: ({target}) => `thread:${threadIdOf(target)}`,
  subject: ({action, id}) => (action === 'add' ? `add:${id}` : `change:${id}`),

  async send(workspace, {payload}) {
    const {target} = payload;
    await waitForOwnDive(workspace, target);
    const comment = await call(workspace, payload);
    const cache = threadCacheOf(workspace);
    if (comment) {
      cache.receive(target, comment);
    }
    if (!cache.read(target)) {
      // Otherwise the offline copy would lack what the diver has just sent.
      await workspace.queries.prefetchQuery(
        new ThreadReader(workspace, target).query,
      );
    }
  },
});

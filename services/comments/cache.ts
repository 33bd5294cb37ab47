import {
  commentChanged,
  getThread,
  locateComment,
} from '../../models/api/comments';
import {
  TOP_LEVEL,
  type CommentState,
  type Thread,
  type ThreadTarget,
} from '../../models/comments';
import {lacksParent, withChange, withPage} from '../../models/comments/changes';
import {Emitter} from '../emitter';
import {endpointKey} from '../queries';
import {perWorkspace} from '../workspace';
import {updateQuery} from './updateQuery';

export const threadKey = (target: ThreadTarget) =>
  endpointKey(getThread, target);

/** The device's copies of threads, kept up with live events and the diver's own writes. */
export const threadCacheOf = perWorkspace(workspace => {
  const {api, queries, realtime, diverId} = workspace;
  const received = new Emitter<[ThreadTarget, CommentState]>();
  const read = (target: ThreadTarget) =>
    queries.getQueryData<Thread>(threadKey(target));
  const update = (target: ThreadTarget, change: (thread: Thread) => Thread) =>
    updateQuery(workspace, threadKey(target), change);

  /** Loads a comment that the pages read so far do not hold. */
  async function locate(target: ThreadTarget, id: string) {
    const page = await api.call(locateComment, {...target, id});
    update(target, thread => withPage(thread, page));
  }

  function receive(target: ThreadTarget, comment: CommentState) {
    received.emit(target, comment);
    update(target, thread => withChange(thread, comment));
    const thread = read(target);
    // A parent that was left out as an empty placeholder is needed again.
    if (
      thread &&
      comment.content &&
      lacksParent(thread, comment) &&
      (comment.content.author.id === diverId || !(TOP_LEVEL in thread.earlier))
    ) {
      locate(target, comment.id).catch(() => undefined);
    }
  }

  realtime.on(commentChanged, ({comment, ...target}) =>
    receive(target, comment),
  );
  return {read, update, locate, receive, onReceived: received.on};
});

import {useQuery} from '@tanstack/react-query';
import {useEffect, useMemo, useSyncExternalStore} from 'react';
import {useStore} from 'zustand';
import {createStore} from 'zustand/vanilla';
import {
  threadIdOf,
  type Comment,
  type ThreadTarget,
} from '../../models/comments';
import {threadRows} from '../../models/comments/rows';
import {isFinalRefusal} from '../../services/api/errors';
import {isAwaitingFirstSync} from '../../services/comments/ownDives';
import {commentQueue} from '../../services/comments/queue';
import {ThreadReader} from '../../services/comments/threadReader';
import {useAccount, useWorkspace} from '../generic';
import {useScrollTo} from './useScrollTo';

/** What the list, the composer and the chart of one screen share. */
interface Focus {
  /** The comment that stands out, in the list and on the chart. */
  highlightedId?: string;
  /** The comment to scroll to once it is drawn. */
  soughtId?: string;
  answering?: {kind: 'reply' | 'edit'; comment: Comment};
  /** The moment that the next comment is pinned to. */
  pinSec?: number;
  isWriting?: boolean;
}

const NOTHING = {comments: [], earlier: {}};

export type ThreadView = ReturnType<typeof useThread>;
export type ThreadControls = ThreadView['controls'];

/** A live thread for `Comments` and `CommentComposer`, opened at `commentId` if given. */
export function useThread(
  {targetType, targetId}: ThreadTarget,
  commentId?: string,
) {
  const workspace = useWorkspace();
  const {records} = workspace;
  const me = useAccount().profile;
  const {scrollRef, scrollTo} = useScrollTo();

  const controls = useMemo(() => {
    const target = {targetType, targetId};
    const reader = new ThreadReader(workspace, target);
    const focus = createStore<Focus>(() => ({}));
    const show = (id: string) => {
      focus.setState({highlightedId: id, soughtId: id});
      return reader.reveal(id);
    };
    return {
      target,
      reader,
      focus,
      show,
      scrollTo,
      queue: commentQueue(workspace),
    };
  }, [workspace, targetType, targetId, scrollTo]);

  const isOnServer = useSyncExternalStore(
    records.of('dive').subscribe,
    () => !isAwaitingFirstSync(records, targetId),
  );
  const query = useQuery({...controls.reader.query, enabled: isOnServer});
  useEffect(
    () => (isOnServer ? controls.reader.watch() : undefined),
    [controls, isOnServer],
  );

  const {data} = query;
  const isLoaded = !!data;
  useEffect(() => {
    if (commentId && isLoaded) {
      // It may have been deleted since; the thread is still worth showing.
      controls.show(commentId).catch(() => undefined);
    }
  }, [controls, commentId, isLoaded]);

  const items = useStore(controls.queue.state, state => state.items);
  const queued = useMemo(
    () =>
      items.filter(
        ({payload}) =>
          threadIdOf(payload.target) === threadIdOf(controls.target),
      ),
    [items, controls],
  );
  const rows = useMemo(
    () => threadRows(data ?? NOTHING, queued, me),
    [data, queued, me],
  );

  return {
    controls,
    scrollRef,
    query,
    rows,
    queued,
    isOnServer,
    isGone: isFinalRefusal(query.error),
  };
}

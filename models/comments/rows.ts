import {
  TOP_LEVEL,
  listOf,
  type Comment,
  type Thread,
  type ThreadTarget,
} from '.';
import type {Diver} from '../account';
import type {RefusalBody} from '../api/contract';
import {NO_REACTIONS} from '../reaction';

/** What the diver did to a thread, as it waits in the outbox. */
export type CommentAction = {target: ThreadTarget; id: string} & (
  | {
      action: 'add';
      text: string;
      replyToId?: string;
      parentId?: string;
      tSec?: number;
    }
  | {action: 'edit'; text: string}
  | {action: 'delete'}
);

export interface QueuedAction {
  id: string;
  createdAt: string;
  payload: CommentAction;
  refusal?: RefusalBody;
}

export interface CommentRow {
  kind: 'comment';
  comment: Comment;
  /** The change to it that the server has not confirmed. */
  queued?: QueuedAction;
}

export type ThreadRow = CommentRow | {kind: 'earlier'; list: string};

const UNPLACED = Number.MAX_SAFE_INTEGER;

export const isUnsent = (comment: Comment) => comment.position === UNPLACED;

function withQueued(comments: Comment[], queue: QueuedAction[], author: Diver) {
  const rows = new Map(
    comments.map((comment): [string, CommentRow] => [
      comment.id,
      {kind: 'comment', comment},
    ]),
  );
  for (const queued of queue) {
    const {payload, createdAt} = queued;
    const known = rows.get(payload.id)?.comment;
    let comment: Comment | undefined;
    if (payload.action === 'add' && !known) {
      const {id, text, parentId = null, tSec = null} = payload;
      comment = {
        id,
        createdAt,
        parentId: parentId && rows.has(parentId) ? parentId : null,
        position: UNPLACED,
        version: 0,
        content: {author, text, tSec, edited: false},
        reactions: NO_REACTIONS,
      };
    } else if (payload.action === 'edit' && known?.content) {
      comment = {
        ...known,
        content: {...known.content, text: payload.text, edited: true},
      };
    } else if (payload.action === 'delete' && known) {
      comment = queued.refusal ? known : {...known, content: null};
    }
    if (comment) {
      rows.set(comment.id, {kind: 'comment', comment, queued});
    }
  }
  return [...rows.values()];
}

/**
 * A thread in reading order, oldest first, with what is queued already in it.
 * A deleted comment stays only to hold its replies.
 */
export function threadRows(
  {comments, earlier}: Pick<Thread, 'comments' | 'earlier'>,
  queue: QueuedAction[],
  me: Diver,
) {
  const lists = new Map<string, CommentRow[]>();
  const inOrder = withQueued(comments, queue, me).sort(
    (a, b) => a.comment.position - b.comment.position,
  );
  for (const row of inOrder) {
    const list = lists.get(listOf(row.comment)) ?? [];
    lists.set(listOf(row.comment), list);
    list.push(row);
  }

  function rowsOf(list: string): ThreadRow[] {
    const before = earlier[list];
    const members = lists.get(list) ?? [];
    const withReplies = (row: CommentRow) => {
      const replies = list === TOP_LEVEL ? rowsOf(row.comment.id) : [];
      return row.comment.content || replies.length > 0 ? [row, ...replies] : [];
    };
    if (before === undefined) {
      return members.flatMap(withReplies);
    }
    // A comment that was opened by itself may lie beyond those not yet read.
    return [
      ...members
        .filter(({comment}) => comment.position < before)
        .flatMap(withReplies),
      {kind: 'earlier', list},
      ...members
        .filter(({comment}) => comment.position >= before)
        .flatMap(withReplies),
    ];
  }
  return rowsOf(TOP_LEVEL);
}

import {
  listOf,
  type Comment,
  type CommentPage,
  type CommentState,
  type Thread,
} from '.';
import {NO_REACTIONS} from '../reaction';

const findIn = (thread: Thread, id: string | null) =>
  thread.comments.find(each => each.id === id);

const putIn = ({comments}: Thread, comment: Comment) => [
  ...comments.filter(({id}) => id !== comment.id),
  comment,
];

/** Folds in a comment's new state. Repeats and late arrivals change nothing. */
export function withChange(thread: Thread, changed: CommentState): Thread {
  const known = findIn(thread, changed.id);
  if (changed.version <= Math.max(thread.seq, known?.version ?? 0)) {
    return thread;
  }
  const {id, content} = changed;
  const wasCounted = known ? !!known.content : changed.position <= thread.seq;
  const isUnloadedEdit = !known && wasCounted && !!content;
  if (isUnloadedEdit) {
    return thread;
  }
  const pins = thread.pins.filter(pin => pin.id !== id);
  const tSec = content?.tSec ?? null;
  return {
    ...thread,
    count: thread.count + Number(!!content) - Number(wasCounted),
    pins: tSec === null ? pins : [{id, tSec}, ...pins],
    comments: putIn(thread, {
      reactions: known?.reactions ?? NO_REACTIONS,
      ...changed,
    }),
  };
}

/** Adds comments read later. `list` names the list that the page continues, if any. */
export function withPage(
  thread: Thread,
  page: CommentPage,
  list?: string,
): Thread {
  const changed = page.comments.reduce(withChange, thread);
  const byId = new Map(changed.comments.map(each => [each.id, each]));
  for (const comment of page.comments) {
    if (comment.version >= (byId.get(comment.id)?.version ?? 0)) {
      byId.set(comment.id, comment);
    }
  }
  // A list that was partly read before keeps its place.
  const earlier = {...page.earlier, ...thread.earlier};
  for (const comment of thread.comments) {
    if (
      comment.content &&
      comment.position <= thread.seq &&
      !(listOf(comment) in thread.earlier)
    ) {
      delete earlier[listOf(comment)];
    }
  }
  if (list !== undefined) {
    const before = page.earlier[list];
    if (before === undefined) {
      delete earlier[list];
    } else {
      earlier[list] = before;
    }
  }
  return {...changed, comments: [...byId.values()], earlier};
}

export const lacksParent = (thread: Thread, {parentId}: CommentState) =>
  parentId !== null && !findIn(thread, parentId);

import {sql, type Column, type SQL} from 'drizzle-orm';
import type {CommentState} from '../../models/comments';
import type {Diver} from '../../models/account';
import {blockedWith} from '../people/blocks';
import type {CommentRow} from './tables';

type Owner = string | Column | null;

/**
 * Whose comments a viewer does not get: anyone in a block with them, or with
 * the owner, who could otherwise neither see nor delete what stands under
 * their own dive.
 */
export const hiddenAuthors = (viewerId: string, ownerId: Owner): SQL =>
  ownerId === null || ownerId === viewerId
    ? blockedWith(viewerId)
    : sql`(${blockedWith(viewerId)} union all ${blockedWith(ownerId)})`;

export const isShown = (
  {viewerId, ownerId}: {viewerId: string; ownerId: Owner},
  comment: {deleted: Column; authorId: Column},
) =>
  sql<boolean>`(not ${comment.deleted} and ${comment.authorId} not in ${hiddenAuthors(viewerId, ownerId)})`;

/** Without an author, it is a placeholder. */
export function toCommentState(
  row: CommentRow,
  author?: Diver | null,
): CommentState {
  const {id, parentId, position, version, text, tSec, edited} = row;
  return {
    id,
    parentId,
    position,
    version,
    createdAt: row.createdAt.toISOString(),
    content: author && !row.deleted ? {author, text, tSec, edited} : null,
  };
}

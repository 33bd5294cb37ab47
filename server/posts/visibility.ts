import {eq, inArray, isNull, or, and, sql, type SQLWrapper} from 'drizzle-orm';
import {accounts} from '../accounts/tables';
import type {Db} from '../db';
import {pagesStaffedBy} from '../pages/roles';
import {blockedWith} from '../people/blocks';
import {posts} from './tables';

const notSuspended = (id: SQLWrapper) =>
  sql`not exists (select from ${accounts} where ${accounts.id} = ${id} and ${accounts.suspendedAt} is not null)`;

/** For the id of a diver or a page. */
export const sourceVisibleTo = (viewerId: string, id: SQLWrapper) =>
  sql`(${id} <> all(array${blockedWith(viewerId)}) and ${notSuspended(id)})`;

/**
 * Any diver may read a post, but for blocks. Blocking one of a page's staff
 * hides none of its posts, as that would tell who wrote them.
 */
export const postVisibleTo = (viewerId: string) =>
  sql`(${posts.sourceId} <> all(array${blockedWith(viewerId)}) and ${notSuspended(posts.writerId)})`;

/** Its author, or whoever runs its page today. */
export const mayDelete = (db: Db, viewerId: string) =>
  sql<boolean>`coalesce(${or(
    and(isNull(posts.pageId), eq(posts.writerId, viewerId)),
    inArray(posts.pageId, pagesStaffedBy(db, viewerId)),
  )}, false)`;

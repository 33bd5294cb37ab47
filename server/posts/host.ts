import {eq} from 'drizzle-orm';
import type {ThreadHost} from '../comments/hosts';
import {findVisiblePosts} from './queries';
import {posts} from './tables';

export const postPath = (id: string) => `/posts/${id}`;

export const postHost: ThreadHost = {
  async find(db, viewerId, ids) {
    const found = await findVisiblePosts(db, viewerId, ids);
    return found.map(({post, mayDelete}) => ({
      id: post.id,
      ownerId: post.pageId ? null : post.writerId,
      path: postPath(post.id),
      mayModerate: mayDelete,
      closed: false,
    }));
  },

  async audience(db, id) {
    const [post] = await db.select().from(posts).where(eq(posts.id, id));
    return post && {ownerId: post.pageId ? null : post.writerId, divers: 'all'};
  },
};

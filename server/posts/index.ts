import {eq, sql} from 'drizzle-orm';
import * as api from '../../models/api/posts';
import {forbidden, notFound} from '../../models/api/refusal';
import {reachWatchers} from '../comments/live';
import type {Feature} from '../context';
import type {Db} from '../db';
import {emptyTrash} from '../media/cleanUp';
import {postPath} from './host';
import {feedSources, findVisiblePosts, listPostsOf, toPosts} from './queries';
import {posts} from './tables';
import {deletePosts, publish, removePost} from './write';

async function readPost(db: Db, viewerId: string, id: string) {
  const [post] = await toPosts(
    db,
    viewerId,
    await findVisiblePosts(db, viewerId, [id]),
  );
  if (!post) {
    throw notFound('post');
  }
  return post;
}

export const postsFeature: Feature = {
  serve(context, router) {
    const {db} = context;

    router.diver(api.publishPost, async ({input, diverId}) => {
      await publish(context, diverId, input);
      return readPost(db, diverId, input.id);
    });

    router.diver(api.getPost, ({input, diverId}) =>
      readPost(db, diverId, input.id),
    );

    router.diver(api.deletePost, async ({input: {id}, diverId}) => {
      if (!(await readPost(db, diverId, id)).mayDelete) {
        throw forbidden('Only its author may delete a post.');
      }
      await removePost(context, id);
      return {};
    });

    router.diver(api.listFeed, ({input, diverId}) =>
      listPostsOf(db, diverId, feedSources(db, diverId), input.cursor),
    );

    router.diver(api.listPosts, ({input, diverId}) =>
      listPostsOf(db, diverId, sql`select ${input.by}::uuid`, input.cursor),
    );
  },

  async beforeAccountDeleted(context, tx, accountId) {
    await deletePosts(context, tx, eq(posts.writerId, accountId));
    return () => emptyTrash(context);
  },

  targets: {
    post: {
      async find(db, viewerId, ids) {
        const found = await findVisiblePosts(db, viewerId, ids);
        return found.map(({post}) => ({
          id: post.id,
          authorId: post.writerId,
          text: post.caption,
          path: postPath(post.id),
          snapshot: post,
        }));
      },
      remove: removePost,
      onReaction: (_context, tx, targetId) =>
        reachWatchers(tx, {targetType: 'post', targetId}),
    },
  },
};

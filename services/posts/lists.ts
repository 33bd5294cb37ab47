import type {InfiniteData} from '@tanstack/query-core';
import {listFeed, listPosts, type Post} from '../../models/api/posts';
import {endpointKey} from '../queries';
import type {Workspace} from '../workspace';

const LISTS = [endpointKey(listFeed), endpointKey(listPosts)];

export const refreshLists = ({queries}: Workspace) =>
  Promise.all(LISTS.map(queryKey => queries.invalidateQueries({queryKey})));

/** In place, so that going back to a long list neither reloads nor moves it. */
export function showCommentCount(
  {queries}: Workspace,
  id: string,
  commentCount: number,
) {
  const recount = (post: Post) =>
    post.id === id ? {...post, commentCount} : post;
  for (const queryKey of LISTS) {
    queries.setQueriesData<InfiniteData<{items: Post[]}>>(
      {queryKey},
      list =>
        list && {
          ...list,
          pages: list.pages.map(page => ({
            ...page,
            items: page.items.map(recount),
          })),
        },
    );
  }
}

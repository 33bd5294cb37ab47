import type {ScreenTable} from '../navigation/screenTable';

export type FeedParams = {
  Feed: undefined;
  Post: {id: string; commentId?: string};
  /** `by` is the id of a diver or a page. */
  Posts: {by: string};
  Compose: {pageId?: string; diveId?: string; draftId?: string} | undefined;
};

export const feedScreens: ScreenTable<FeedParams> = {
  Feed: {path: 'feed', screen: () => require('./FeedScreen').FeedScreen},
  Post: {path: 'posts/:id', screen: () => require('./PostScreen').PostScreen},
  Posts: {path: 'posts', screen: () => require('./PostList').PostsScreen},
  Compose: {
    path: 'compose',
    screen: () => require('./ComposeScreen').ComposeScreen,
    fullScreen: true,
  },
};

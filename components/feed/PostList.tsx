import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {listPosts, type Post} from '../../models/api/posts';
import {pagedQuery} from '../../services/queries';
import {
  EmptyState,
  ListRow,
  OfflineBanner,
  PagedList,
  Screen,
  SectionHeading,
  useWorkspace,
} from '../generic';
import {useAppNavigation, type ScreenProps} from '../navigation';
import {Drafts} from './Drafts';
import {PostCard} from './PostCard';

const SHOWN_IN_SECTION = 3;

interface Props {
  query: UseInfiniteQueryResult<InfiniteData<{items: Post[]}>, unknown>;
  header?: ReactElement;
  empty: ReactElement;
}

export function PagedPosts({query, header, empty}: Props) {
  return (
    <PagedList
      query={query}
      itemsOf={page => page.items}
      keyExtractor={post => post.id}
      renderItem={({item}) => <PostCard post={item} />}
      // Cards are tall and hold full-width pictures, so few are kept drawn.
      initialNumToRender={3}
      windowSize={5}
      ListHeaderComponent={header}
      empty={empty}
    />
  );
}

const usePostsBy = (by: string) =>
  useInfiniteQuery(pagedQuery(useWorkspace().api, listPosts, {by}));

/** The posts of a diver or a page, as a list that fills its screen. */
export function PostList({by, header}: {by: string; header?: ReactElement}) {
  const {t} = useTranslation();
  return (
    <PagedPosts
      query={usePostsBy(by)}
      header={
        <>
          {header}
          <Drafts by={by} />
        </>
      }
      empty={<EmptyState icon="feed" title={t('feed.none')} />}
    />
  );
}

/** The latest posts, for a screen that scrolls by itself. Nothing if there are none. */
export function PostsSection({by}: {by: string}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const posts = usePostsBy(by).data?.pages[0]?.items ?? [];
  return (
    <View>
      {posts.length > 0 && <SectionHeading inset title={t('feed.posts')} />}
      <Drafts by={by} />
      {posts.slice(0, SHOWN_IN_SECTION).map(post => (
        <PostCard key={post.id} post={post} />
      ))}
      {posts.length > SHOWN_IN_SECTION && (
        <ListRow
          icon="feed"
          title={t('feed.all')}
          onPress={() => navigation.push('Posts', {by})}
        />
      )}
    </View>
  );
}

export function PostsScreen({route}: ScreenProps<'Posts'>) {
  const {t} = useTranslation();
  return (
    <Screen title={t('feed.posts')} top={<OfflineBanner />}>
      <PostList by={route.params?.by} />
    </Screen>
  );
}

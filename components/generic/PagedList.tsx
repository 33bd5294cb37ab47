import type {InfiniteData, UseInfiniteQueryResult} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {FlatList, StyleSheet, type FlatListProps} from 'react-native';
import {QueryView} from './QueryView';
import {ErrorState, LoadingState} from './States';

interface Props<Page, Item> extends Omit<FlatListProps<Item>, 'data'> {
  query: UseInfiniteQueryResult<InfiniteData<Page, unknown>, unknown>;
  itemsOf(page: Page): readonly Item[];
  empty: ReactElement;
}

/** An infinite query as a list: its states, pull to refresh, and more at the end. */
export function PagedList<Page, Item>(props: Props<Page, Item>) {
  const {query, itemsOf, empty, ...list} = props;
  const [refreshing, setRefreshing] = useState(false);

  const refresh = () => {
    setRefreshing(true);
    void query.refetch().finally(() => setRefreshing(false));
  };
  const loadMore = () => {
    if (query.hasNextPage && !query.isFetching) {
      void query.fetchNextPage();
    }
  };
  const footer = query.isFetchNextPageError ? (
    <ErrorState error={query.error} onRetry={loadMore} />
  ) : (
    query.isFetchingNextPage && <LoadingState />
  );

  return (
    <FlatList
      data={query.data?.pages.flatMap(itemsOf)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      refreshing={refreshing}
      onRefresh={refresh}
      onEndReached={loadMore}
      ListEmptyComponent={<QueryView query={query}>{() => empty}</QueryView>}
      ListFooterComponent={footer || null}
      {...list}
    />
  );
}

const styles = StyleSheet.create({content: {flexGrow: 1}});

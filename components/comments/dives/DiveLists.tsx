import {useInfiniteQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {listDiverDives, listRecentDives} from '../../../models/api/dives';
import {pagedQuery} from '../../../services/queries';
import {
  Button,
  EmptyState,
  PagedList,
  QueryView,
  SectionHeading,
  Stack,
  Text,
  useWorkspace,
} from '../../generic';
import {DiveCardRow} from './DiveCardView';

/** Public dives worldwide, as a list that fills its screen. */
export function RecentDives() {
  const {t} = useTranslation();
  const query = useInfiniteQuery(
    pagedQuery(useWorkspace().api, listRecentDives, {}),
  );
  return (
    <PagedList
      query={query}
      itemsOf={page => page.items}
      keyExtractor={card => card.id}
      renderItem={({item}) => <DiveCardRow card={item} />}
      empty={
        <EmptyState
          icon="globe"
          title={t('comments.dive.recentEmpty')}
          message={t('comments.dive.recentEmptyMessage')}
        />
      }
    />
  );
}

/** A section of a diver's profile. */
export function DiverDives({diverId}: {diverId: string}) {
  const {t} = useTranslation();
  const query = useInfiniteQuery(
    pagedQuery(useWorkspace().api, listDiverDives, {id: diverId}),
  );
  const cards = query.data?.pages.flatMap(page => page.items) ?? [];
  return (
    <View>
      <SectionHeading inset title={t('comments.dive.list')} />
      <QueryView query={query}>
        {() =>
          cards.length > 0 ? (
            cards.map(card => (
              <DiveCardRow hideOwner key={card.id} card={card} />
            ))
          ) : (
            <Stack padded>
              <Text color="muted">{t('comments.dive.listEmpty')}</Text>
            </Stack>
          )
        }
      </QueryView>
      {query.hasNextPage && (
        <Button
          kind="plain"
          label={t('comments.dive.more')}
          busy={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </View>
  );
}

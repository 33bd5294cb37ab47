import {useInfiniteQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {listFeed} from '../../models/api/posts';
import {pagedQuery} from '../../services/queries';
import {themedStyles} from '../../stylesheets';
import {RecentDives} from '../comments/dives/DiveLists';
import {
  Button,
  EmptyState,
  OfflineBanner,
  Screen,
  Segmented,
  useWorkspace,
} from '../generic';
import {useAppNavigation} from '../navigation';
import {Drafts} from './Drafts';
import {PagedPosts} from './PostList';

const VIEWS = ['following', 'dives'] as const;
type FeedView = (typeof VIEWS)[number];

function Following() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const query = useInfiniteQuery(pagedQuery(useWorkspace().api, listFeed, {}));
  return (
    <PagedPosts
      query={query}
      header={<Drafts />}
      empty={
        <EmptyState
          icon="feed"
          title={t('feed.empty.title')}
          message={t('feed.empty.message')}>
          <Button
            label={t('feed.empty.find')}
            onPress={() => navigation.push('FindDivers')}
          />
          <Button
            kind="secondary"
            label={t('feed.empty.write')}
            onPress={() => navigation.push('Compose')}
          />
        </EmptyState>
      }
    />
  );
}

export function FeedScreen() {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const [view, setView] = useState<FeedView>('following');
  return (
    <Screen
      title={t('common.tabs.Feed')}
      actions={[
        {
          icon: 'search',
          label: t('feed.search'),
          onPress: () => navigation.push('FindDivers'),
        },
        {
          icon: 'add',
          label: t('feed.compose.title'),
          onPress: () => navigation.push('Compose'),
        },
      ]}
      top={
        <>
          <OfflineBanner />
          <View style={styles.views}>
            <Segmented<FeedView>
              label={t('feed.views.label')}
              options={VIEWS.map(value => ({
                value,
                label: t(`feed.views.${value}`),
              }))}
              value={view}
              onChange={setView}
            />
          </View>
        </>
      }>
      {view === 'following' ? <Following /> : <RecentDives />}
    </Screen>
  );
}

const useStyles = themedStyles(({space}) => ({
  views: {paddingHorizontal: space.lg, paddingVertical: space.sm},
}));

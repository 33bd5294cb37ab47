import {useInfiniteQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {listPageDives, unpublishDive, type Page} from '../../models/api/pages';
import {pagedQuery} from '../../services/queries';
import {DiveCardRow} from '../comments/dives/DiveCardView';
import {PostsSection} from '../feed/PostList';
import {
  Button,
  OfflineBanner,
  PagedList,
  QueryView,
  Screen,
  SectionHeading,
  Stack,
  Text,
  attempt,
  showActions,
  useWorkspace,
} from '../generic';
import {useAppNavigation, type ScreenProps} from '../navigation';
import {useSafetyActions} from '../people/safety';
import {PageContact} from './PageContact';
import {PageHeading} from './PageHeading';
import {usePage, usePageChange} from './usePage';

function PageContent({page}: {page: Page}) {
  const {t} = useTranslation();
  const {api, diverId} = useWorkspace();
  const change = usePageChange();
  const {id, role} = page;
  return (
    <PagedList
      query={useInfiniteQuery(pagedQuery(api, listPageDives, {id}))}
      itemsOf={({items}) => items}
      keyExtractor={card => card.id}
      ListHeaderComponent={
        <>
          <PageHeading page={page} />
          <PageContact page={page} />
          <PostsSection by={id} />
          <SectionHeading inset title={t('pages.dives.title')} />
        </>
      }
      empty={
        <Stack padded>
          <Text color="muted">
            {t(role ? 'pages.dives.howTo' : 'pages.dives.none')}
          </Text>
        </Stack>
      }
      renderItem={({item}) => (
        <>
          <DiveCardRow card={item} />
          {(role || item.owner.id === diverId) && (
            <Button
              kind="plain"
              label={t('pages.dives.unpublish')}
              onPress={() =>
                attempt(() => change(unpublishDive, {id, diveId: item.id}))
              }
            />
          )}
        </>
      )}
    />
  );
}

export function PageScreen({route: {params}}: ScreenProps<'Page'>) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const safetyActions = useSafetyActions();
  const {id} = params;
  const query = usePage(id);
  const action = query.data?.role
    ? {
        icon: 'settings' as const,
        label: t('pages.settings'),
        onPress: () => navigation.push('PageSettings', {id}),
      }
    : {
        icon: 'more' as const,
        label: t('common.more'),
        onPress: () => showActions(safetyActions({type: 'page', id})),
      };
  return (
    <Screen
      title={t('pages.page')}
      actions={[query.data && action]}
      top={<OfflineBanner />}>
      <QueryView query={query}>{page => <PageContent page={page} />}</QueryView>
    </Screen>
  );
}

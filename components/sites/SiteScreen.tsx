import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import type {Site} from '../../models/site';
import {
  Button,
  OfflineBanner,
  QueryView,
  Screen,
  SectionHeading,
  Stack,
  Text,
  showActions,
} from '../generic';
import {DiveRow} from '../logbook/list/DiveRow';
import {useDives} from '../logbook/useDives';
import {useAppNavigation, type ScreenProps} from '../navigation';
import {useSafetyActions} from '../people/safety';
import {SiteCredit, SiteFacts} from './SiteFacts';
import {useSite} from './useCatalogue';

function SiteWithDives({site}: {site: Site}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const dives = useDives().dives.filter(dive => dive.siteId === site.id);
  const logDive = () =>
    navigation.navigate('DiveEditor', {siteId: site.id, siteName: site.name});
  return (
    <FlatList
      data={dives}
      keyExtractor={dive => dive.id}
      ListHeaderComponent={
        <>
          <SiteFacts site={site} />
          <SectionHeading inset title={t('sites.detail.yourDives')} />
          <Stack padded gap="md">
            {dives.length === 0 && (
              <Text color="muted">{t('sites.detail.noDives')}</Text>
            )}
            <Button
              icon="add"
              label={t('sites.detail.logDive')}
              onPress={logDive}
            />
          </Stack>
        </>
      }
      ListFooterComponent={<SiteCredit site={site} />}
      renderItem={({item}) => (
        <DiveRow
          dive={item}
          onPress={() => navigation.push('Dive', {id: item.id})}
        />
      )}
    />
  );
}

export function SiteScreen({route: {params}}: ScreenProps<'Site'>) {
  const {t} = useTranslation();
  const query = useSite(params.id);
  const safetyActions = useSafetyActions();
  const showMore = () =>
    showActions(safetyActions({type: 'site', id: params.id}));
  return (
    <Screen
      title={t('sites.detail.title')}
      actions={[
        query.data && {
          icon: 'more',
          label: t('common.more'),
          onPress: showMore,
        },
      ]}
      top={<OfflineBanner />}>
      <QueryView query={query}>
        {site => <SiteWithDives site={site} />}
      </QueryView>
    </Screen>
  );
}

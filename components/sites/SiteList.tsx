import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {catalogueOf} from '../../services/sites';
import {
  Button,
  EmptyState,
  ErrorState,
  LoadingState,
  OfflineState,
  SectionHeading,
  useOnline,
  useWorkspace,
} from '../generic';
import {useAppNavigation} from '../navigation';
import {SiteRow} from './SiteRow';
import {useCatalogue, useSiteSearch} from './useCatalogue';
import {useWhereabouts} from './useWhereabouts';

function NoSites({typed}: {typed: string}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {refresh} = catalogueOf(useWorkspace());
  const {complete, error} = useCatalogue();
  const online = useOnline();
  if (!complete && !online) {
    return <OfflineState />;
  }
  if (!complete) {
    return error ? (
      <ErrorState error={error} onRetry={refresh} />
    ) : (
      <LoadingState />
    );
  }
  return (
    <EmptyState
      icon="pin"
      title={t('sites.none.title')}
      message={t('sites.none.message')}>
      <Button
        label={t('sites.none.add')}
        onPress={() => navigation.push('AddSite', {name: typed})}
      />
    </EmptyState>
  );
}

/** Search results, or with nothing typed the sites around the map's centre. */
export function SiteList({typed}: {typed: string}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {here, region} = useWhereabouts();
  const sites = useSiteSearch(typed, typed ? here : (here ?? region));
  const heading = t(here ? 'sites.nearYou' : 'sites.nearMap');
  return (
    <FlatList
      data={sites}
      keyExtractor={site => site.id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      initialNumToRender={14}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        !typed && sites.length > 0 ? (
          <SectionHeading inset title={heading} />
        ) : null
      }
      ListEmptyComponent={<NoSites typed={typed} />}
      renderItem={({item}) => (
        <SiteRow
          site={item}
          from={here}
          onPress={() => navigation.push('Site', {id: item.id})}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({content: {flexGrow: 1}});

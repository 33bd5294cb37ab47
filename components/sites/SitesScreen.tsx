import {useFocusEffect} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {canShowMap} from '../../platform/map';
import {catalogueOf} from '../../services/sites';
import {
  LoadingState,
  OfflineBanner,
  Screen,
  SearchBox,
  useFormat,
  useWorkspace,
} from '../generic';
import {useAppNavigation} from '../navigation';
import {SiteList} from './SiteList';
import {SitesMap} from './SitesMap';
import {useCatalogue} from './useCatalogue';
import {useWhereabouts} from './useWhereabouts';

export function SitesScreen() {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const {index, complete} = useCatalogue();
  const {region, locateQuietly} = useWhereabouts();
  const [typed, setTyped] = useState('');
  const [prefersMap, setPrefersMap] = useState(canShowMap);
  const showsMap = prefersMap && !typed.trim();
  const count = index?.size ?? 0;

  useFocusEffect(catalogueOf(useWorkspace()).refresh);
  useEffect(() => void locateQuietly(), [locateQuietly]);

  const switchView = () => {
    setPrefersMap(!showsMap);
    setTyped('');
  };
  const map = region ? <SitesMap region={region} /> : <LoadingState />;

  return (
    <Screen
      title={t('sites.title')}
      subtitle={
        complete
          ? t('sites.count', {count, shown: format.number(count)})
          : undefined
      }
      actions={[
        canShowMap() && {
          icon: showsMap ? 'list' : 'map',
          label: t(showsMap ? 'sites.showList' : 'sites.showMap'),
          onPress: switchView,
        },
        {
          icon: 'add',
          label: t('sites.add.title'),
          onPress: () => navigation.push('AddSite'),
        },
      ]}
      top={
        <>
          <OfflineBanner />
          <SearchBox
            label={t('sites.search')}
            value={typed}
            onChangeText={setTyped}
          />
        </>
      }>
      {showsMap ? map : <SiteList typed={typed.trim()} />}
    </Screen>
  );
}

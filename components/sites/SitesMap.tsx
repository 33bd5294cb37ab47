import {useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View, useWindowDimensions} from 'react-native';
import {regionAround, type Region} from '../../models/geo';
import type {Site} from '../../models/site';
import {PINS_THE_MAP_CLUSTERS} from '../../platform/map';
import {themedStyles} from '../../stylesheets';
import {useFormat} from '../generic';
import {useAppNavigation} from '../navigation';
import {MapFrame} from './MapFrame';
import {SiteRow} from './SiteRow';
import {useCatalogue} from './useCatalogue';
import {useWhereabouts} from './useWhereabouts';

const MARKER_SPACING = 64;
const AROUND_THE_DIVER = 1;
const ZOOM_STEP = 4;

export function SitesMap({region}: {region: Region}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {number} = useFormat();
  const navigation = useAppNavigation();
  const catalogue = useCatalogue();
  const {here, isNewFix, markFixShown, setRegion, locate} = useWhereabouts();
  const across = useWindowDimensions().width / MARKER_SPACING;
  const [focus, setFocus] = useState(region);
  const [chosen, setChosen] = useState<Site>();

  useEffect(() => {
    if (here && isNewFix) {
      setFocus(regionAround(here, AROUND_THE_DIVER));
      markFixShown();
    }
  }, [here, isNewFix, markFixShown]);

  const markers = useMemo(
    () =>
      (
        catalogue.index?.markersIn(region, across, PINS_THE_MAP_CLUSTERS) ?? []
      ).map(({site, count, ...position}) => ({
        ...position,
        key: `${site.id} ${count}`,
        ...(count > 1
          ? {
              label: t('sites.count', {count, shown: number(count)}),
              badge: number(count),
              onPress: () =>
                setFocus(regionAround(position, region.lngSpan / ZOOM_STEP)),
            }
          : {
              label: site.name,
              minor: site.evidence === 'feature',
              onPress: () => setChosen(site),
            }),
      })),
    [catalogue, region, across, t, number],
  );

  return (
    <MapFrame
      label={t('sites.map.label')}
      focus={focus}
      markers={markers}
      here={here}
      onMoved={setRegion}
      onLocate={locate}>
      {chosen && (
        <View style={styles.chosen}>
          <SiteRow
            site={chosen}
            from={here}
            onPress={() => navigation.push('Site', {id: chosen.id})}
          />
        </View>
      )}
    </MapFrame>
  );
}

const useStyles = themedStyles(({colors, space, radius}) => ({
  chosen: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    bottom: space.xxl,
    overflow: 'hidden',
    borderRadius: radius,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.raised,
  },
}));

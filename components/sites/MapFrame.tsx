import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {regionAround, type Position} from '../../models/geo';
import {WorldMap, canShowMap} from '../../platform/map';
import type {MapProps} from '../../platform/map/props';
import {themedStyles, useTheme} from '../../stylesheets';
import {IconButton} from '../generic';

const PREVIEW_SPAN = 2;

interface Props extends Omit<MapProps, 'dark' | 'colors' | 'zoomLabels'> {
  /** Without one, the map fills its parent. */
  height?: number;
  onLocate?(): void;
  children?: ReactNode;
}

/** The platform's map in the app's colours, or nothing where there is none. */
export function MapFrame({height, onLocate, children, ...map}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors, dark} = useTheme();
  return (
    canShowMap() && (
      <View style={height ? [styles.inset, {height}] : styles.fill}>
        <WorldMap
          {...map}
          dark={dark}
          colors={colors}
          zoomLabels={{in: t('sites.map.zoomIn'), out: t('sites.map.zoomOut')}}
        />
        {onLocate && (
          <View style={styles.locate}>
            <IconButton
              icon="locate"
              label={t('sites.map.locate')}
              onPress={onLocate}
            />
          </View>
        )}
        {children}
      </View>
    )
  );
}

/** A small still map with one pin. */
export function PinPreview({lat, lng, label}: Position & {label: string}) {
  const {t} = useTranslation();
  const view = useMemo(
    () => ({
      focus: regionAround({lat, lng}, PREVIEW_SPAN),
      markers: [{key: 'pin', label, lat, lng}],
    }),
    [lat, lng, label],
  );
  return (
    <MapFrame
      still
      height={170}
      label={t('sites.map.of', {name: label})}
      {...view}
    />
  );
}

const useStyles = themedStyles(({colors, space, radius}) => ({
  fill: {flex: 1, backgroundColor: colors.sea},
  inset: {
    borderRadius: radius,
    overflow: 'hidden',
    backgroundColor: colors.sea,
  },
  locate: {
    position: 'absolute',
    top: space.md,
    right: space.md,
    borderRadius: radius,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.page,
  },
}));

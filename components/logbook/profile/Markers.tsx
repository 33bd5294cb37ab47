import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Sample} from '../../../models/dive/profile';
import {sampleAt} from '../../../models/logbook/chart';
import {themedStyles, useTheme} from '../../../stylesheets';
import {Tappable, useFormat} from '../../generic';
import type {ProfileGeometry} from './geometry';

export interface MarkerProps {
  /** Moments of the dive to mark on the depth line. */
  markers?: readonly {id: string; tSec: number}[];
  highlightedId?: string;
  onPickMarker?(id: string): void;
}

export function Markers(
  props: MarkerProps & {samples: readonly Sample[]; geometry: ProfileGeometry},
) {
  const {markers = [], highlightedId, onPickMarker, samples, geometry} = props;
  const {t} = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const half = useTheme().touch / 2;
  return markers.map(({id, tSec}) => (
    <Tappable
      key={id}
      aria-label={t('logbook.profile.marker', {time: format.elapsed(tSec)})}
      aria-selected={id === highlightedId}
      pointerEvents={onPickMarker ? 'auto' : 'none'}
      onPress={() => onPickMarker?.(id)}
      style={[
        styles.target,
        {
          left: geometry.x(tSec) - half,
          top: geometry.y(sampleAt(samples, tSec)?.depthM ?? 0) - half,
        },
      ]}>
      <View style={[styles.dot, id === highlightedId && styles.highlighted]} />
    </Tappable>
  ));
}

const useStyles = themedStyles(({colors, touch}) => ({
  target: {
    position: 'absolute',
    width: touch,
    height: touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: {
    width: 14,
    height: 14,
    borderRadius: 11,
    borderWidth: 2,
    borderColor: colors.page,
    backgroundColor: colors.accent,
  },
  highlighted: {width: 22, height: 22, backgroundColor: colors.star},
}));

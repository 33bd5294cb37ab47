import {memo} from 'react';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from '../../../stylesheets';
import type {ProfileGeometry} from './geometry';

export const SvgProfile = memo(({geometry}: {geometry: ProfileGeometry}) => {
  const {colors} = useTheme();
  return (
    <Svg width="100%" height="100%" fill="none">
      <Path d={geometry.depthArea} fill={colors.profileBottom} opacity={0.5} />
      <Path d={geometry.grid} stroke={colors.grid} strokeWidth={0.75} />
      <Path d={geometry.depthLine} stroke={colors.accent} strokeWidth={1.75} />
      <Path
        d={geometry.temperatureLine}
        stroke={colors.temperature}
        strokeWidth={1.25}
      />
    </Svg>
  );
});

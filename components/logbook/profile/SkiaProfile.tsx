import {Canvas, LinearGradient, Path, vec} from '@shopify/react-native-skia';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {useTheme} from '../../../stylesheets';
import type {ProfileGeometry} from './geometry';

export const SkiaProfile = memo(({geometry}: {geometry: ProfileGeometry}) => {
  const {colors} = useTheme();
  const line = {style: 'stroke', strokeJoin: 'round'} as const;
  return (
    <Canvas style={styles.canvas}>
      <Path path={geometry.depthArea}>
        <LinearGradient
          start={vec(0, geometry.top)}
          end={vec(0, geometry.bottom)}
          colors={[colors.profileTop, colors.profileBottom]}
        />
      </Path>
      <Path
        {...line}
        path={geometry.grid}
        color={colors.grid}
        strokeWidth={0.75}
      />
      <Path
        {...line}
        path={geometry.depthLine}
        color={colors.accent}
        strokeWidth={1.75}
      />
      {geometry.temperatureRange && (
        <Path
          {...line}
          path={geometry.temperatureLine}
          color={colors.temperature}
          strokeWidth={1.25}
        />
      )}
    </Canvas>
  );
});

const styles = StyleSheet.create({canvas: {flex: 1}});

import {useMemo, useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Sample} from '../../../models/dive/profile';
import {themedStyles} from '../../../stylesheets';
import {Row, Text, useFormat} from '../../generic';
import {profileGeometry, type ProfileGeometry} from './geometry';
import {ProfileCanvas} from './ProfileCanvas';
import {useTranslation} from 'react-i18next';

interface Props {
  samples: readonly Sample[];
  /** What lies on top: touch areas, markers and the cursor. */
  children(geometry: ProfileGeometry): ReactNode;
}

function Axes({geometry}: {geometry: ProfileGeometry}) {
  const styles = useStyles();
  const tick = {
    variant: 'caption',
    color: 'muted',
    allowFontScaling: false,
  } as const;
  return (
    <>
      {geometry.depthTicks.map(({value, at}) => (
        <Text
          {...tick}
          key={`depth${value}`}
          style={[styles.depthTick, {top: at - 8}]}>
          {value}
        </Text>
      ))}
      {geometry.timeTicks.map(({value, at}) => (
        <Text
          {...tick}
          key={`time${value}`}
          style={[styles.timeTick, {left: at - 16}]}>
          {value}
        </Text>
      ))}
    </>
  );
}

function Legend({range}: {range: ProfileGeometry['temperatureRange']}) {
  const {t} = useTranslation();
  const {units, temperature} = useFormat();
  const styles = useStyles();
  const ends =
    range && new Set([range.coldestC, range.warmestC].map(temperature));
  return (
    <Row wrap style={styles.legend}>
      <Text variant="caption" color="accent">
        {t('common.withUnit', {
          label: t('logbook.profile.depth'),
          unit: units.depth.symbol,
        })}
      </Text>
      {ends && (
        <Text variant="caption" color="temperature">
          {[...ends].join(' – ')}
        </Text>
      )}
      <Text variant="caption" color="muted">
        {t('common.withUnit', {
          label: t('logbook.profile.elapsed'),
          unit: t('logbook.editor.minutes'),
        })}
      </Text>
    </Row>
  );
}

/** The chart with its axes, filling the room that it is given. */
export function ProfilePlot({samples, children}: Props) {
  const styles = useStyles();
  const {depth} = useFormat().units;
  const [{width, height}, setSize] = useState({width: 0, height: 0});
  const geometry = useMemo(
    () =>
      width > 0 ? profileGeometry(samples, width, height, depth) : undefined,
    [samples, width, height, depth],
  );
  return (
    <>
      <View
        testID="profile-plot"
        style={styles.plot}
        onLayout={event => setSize(event.nativeEvent.layout)}>
        {geometry && (
          <>
            <View
              aria-hidden
              pointerEvents="none"
              style={StyleSheet.absoluteFill}>
              <ProfileCanvas geometry={geometry} />
              <Axes geometry={geometry} />
            </View>
            {children(geometry)}
          </>
        )}
      </View>
      <Legend range={geometry?.temperatureRange} />
    </>
  );
}

const useStyles = themedStyles(({space}) => ({
  plot: {flex: 1, userSelect: 'none'},
  depthTick: {position: 'absolute', left: 0, width: 26, textAlign: 'right'},
  timeTick: {position: 'absolute', bottom: 0, width: 32, textAlign: 'center'},
  legend: {justifyContent: 'space-between', paddingHorizontal: space.sm},
}));

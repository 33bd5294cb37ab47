import {NavigationContext} from '@react-navigation/native';
import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Modal,
  StyleSheet,
  View,
  type GestureResponderEvent,
} from 'react-native';
import type {Sample} from '../../../models/dive/profile';
import {sampleAt} from '../../../models/logbook/chart';
import {themedStyles} from '../../../stylesheets';
import {
  Button,
  HeaderButton,
  Screen,
  Stack,
  Text,
  useFormat,
} from '../../generic';
import {Figures} from '../Figures';
import type {ProfileGeometry} from './geometry';
import {Markers, type MarkerProps} from './Markers';
import {ProfilePlot} from './ProfilePlot';

export interface ProfileProps extends MarkerProps {
  samples: readonly Sample[];
  /** Adds a button to the full-screen view that picks the moment under the cursor. */
  pickMoment?: {label: string; onPick(tSec: number): void};
}

const STEPS = [{name: 'increment'}, {name: 'decrement'}];
const ORIENTATIONS: ('portrait' | 'landscape')[] = ['portrait', 'landscape'];

const deepestOf = (samples: readonly Sample[]) =>
  samples.reduce((a, b) => (b.depthM > a.depthM ? b : a));

function Cursor({
  geometry,
  sample,
}: {
  geometry: ProfileGeometry;
  sample: Sample;
}) {
  const styles = useStyles();
  const {top, bottom} = geometry;
  return (
    <View
      pointerEvents="none"
      style={[
        styles.cursor,
        {left: geometry.x(sample.tSec), top, height: bottom - top},
      ]}>
      <View style={[styles.knob, {top: geometry.y(sample.depthM) - top - 6}]} />
    </View>
  );
}

/** The profile on the whole screen, reading out the moment under the finger. */
export function ProfileViewer(props: ProfileProps & {onClose(): void}) {
  const {samples, pickMoment, onClose, markers, highlightedId} = props;
  const {t} = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const [tSec, setTSec] = useState(() => deepestOf(samples).tSec);
  const sample = sampleAt(samples, tSec) as Sample;
  const figures = [
    {label: t('logbook.profile.elapsed'), value: format.elapsed(sample.tSec)},
    {label: t('logbook.profile.depth'), value: format.depth(sample.depthM)},
    {
      label: t('logbook.profile.temperature'),
      value:
        sample.tempC === undefined ? '–' : format.temperature(sample.tempC),
    },
  ];

  const overlay = (geometry: ProfileGeometry) => {
    const moveTo = (moment: number) =>
      setTSec(Math.min(geometry.spanSec, Math.max(0, moment)));
    const follow = (event: GestureResponderEvent) =>
      moveTo(geometry.timeAt(event.nativeEvent.locationX));
    return (
      <>
        <Markers {...{markers, highlightedId, samples, geometry}} />
        <Cursor geometry={geometry} sample={sample} />
        <View
          accessible
          role="slider"
          aria-label={t('logbook.profile.title')}
          aria-valuetext={figures.map(figure => figure.value).join(', ')}
          accessibilityActions={STEPS}
          onAccessibilityAction={({nativeEvent}) =>
            moveTo(tSec + (nativeEvent.actionName === 'increment' ? 60 : -60))
          }
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderGrant={follow}
          onResponderMove={follow}
        />
      </>
    );
  };

  return (
    <Modal
      animationType="slide"
      statusBarTranslucent
      supportedOrientations={ORIENTATIONS}
      onRequestClose={onClose}>
      <NavigationContext.Provider value={undefined}>
        <BottomTabBarHeightContext.Provider value={undefined}>
          <Screen
            title={t('logbook.profile.title')}
            leading={
              <HeaderButton
                icon="close"
                label={t('common.close')}
                onPress={onClose}
              />
            }>
            <Figures figures={figures} />
            <View style={styles.chart}>
              <ProfilePlot samples={samples}>{overlay}</ProfilePlot>
            </View>
            <Stack padded>
              {pickMoment ? (
                <Button
                  label={pickMoment.label}
                  onPress={() => {
                    onClose();
                    pickMoment.onPick(sample.tSec);
                  }}
                />
              ) : (
                <Text variant="small" color="muted" center>
                  {t('logbook.profile.hint')}
                </Text>
              )}
            </Stack>
          </Screen>
        </BottomTabBarHeightContext.Provider>
      </NavigationContext.Provider>
    </Modal>
  );
}

const useStyles = themedStyles(({colors, space}) => ({
  chart: {flex: 1, paddingHorizontal: space.sm, paddingTop: space.sm},
  cursor: {position: 'absolute', width: 1, backgroundColor: colors.text},
  knob: {
    position: 'absolute',
    left: -5.5,
    width: 12,
    height: 12,
    borderRadius: 6,
    backgroundColor: colors.text,
  },
}));

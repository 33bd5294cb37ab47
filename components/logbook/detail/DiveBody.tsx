import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {durationSeconds, type Dive} from '../../../models/dive';
import type {Sample} from '../../../models/dive/profile';
import {themedStyles} from '../../../stylesheets';
import {Row, Stack, Text, useFormat} from '../../generic';
import {DivePhotos} from '../../media/DivePhotos';
import {Figures} from '../Figures';
import type {RowDive} from '../list/DiveRow';
import {Outline} from '../profile/Outline';
import {CHART_HEIGHT, ProfileChart} from '../profile/ProfileChart';
import type {ProfileProps} from '../profile/ProfileViewer';
import {Stars} from '../Stars';
import {DiveFacts} from './DiveFacts';
import {TankCards} from './TankCards';

/** As much of a dive as its reader may see. */
export type ShownDive = Partial<Omit<Dive, 'profile'>> & RowDive;

interface Props {
  dive: ShownDive;
  /** Until they are given, the dive's outline stands in. */
  samples?: readonly Sample[];
  chart?: Omit<ProfileProps, 'samples'>;
  surfaceIntervalSec?: number;
  /** Further sections, spaced as the body's own. */
  children?: ReactNode;
}

function Heading({dive}: {dive: ShownDive}) {
  const {t} = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  return (
    <Row padded top gap="md">
      <Stack grow gap="xs">
        <Text variant="heading">
          {dive.siteNameFree ?? t('logbook.unnamedSite')}
        </Text>
        <Text color="muted">{format.longDate(dive.startAt)}</Text>
        {!!dive.rating && <Stars rating={dive.rating} />}
      </Stack>
      <View style={styles.badge}>
        <Text variant="title" color="onBrand">{`#${dive.diveNumber}`}</Text>
      </View>
    </Row>
  );
}

/** A dive to read, from plain data: the diver's own, or one that was shown to them. */
export function DiveBody({
  dive,
  samples,
  chart,
  surfaceIntervalSec,
  children,
}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const figures: {label: string; value: string}[] = [
    {label: t('logbook.fields.maxDepth'), value: format.depth(dive.maxDepthM)},
    {
      label: t('logbook.fields.duration'),
      value: format.minutes(Math.max(60, durationSeconds(dive))),
    },
  ];
  if (dive.waterTempC !== undefined) {
    figures.push({
      label: t('logbook.fields.waterTemp'),
      value: format.temperature(dive.waterTempC),
    });
  }
  return (
    <>
      <Heading dive={dive} />
      <Figures figures={figures} />
      {samples?.length ? (
        <View style={styles.chart}>
          <ProfileChart samples={samples} {...chart} />
        </View>
      ) : (
        dive.profile && (
          <Stack padded>
            <Outline
              outline={dive.profile.outline}
              width="100%"
              height={CHART_HEIGHT - 20}
            />
          </Stack>
        )
      )}
      <Stack padded gap="xl">
        <DiveFacts
          dive={dive}
          samples={samples}
          surfaceIntervalSec={surfaceIntervalSec}
        />
        <TankCards dive={dive} />
        <DivePhotos ids={dive.mediaIds} />
        {children}
      </Stack>
    </>
  );
}

const useStyles = themedStyles(({colors, space, radius}) => ({
  badge: {
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius,
    backgroundColor: colors.brand,
  },
  chart: {paddingHorizontal: space.sm, paddingTop: space.md},
}));

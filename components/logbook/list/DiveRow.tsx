import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Dive} from '../../../models/dive';
import {hairline, themedStyles} from '../../../stylesheets';
import {Row, Tappable, Text, useFormat} from '../../generic';
import {Outline} from '../profile/Outline';

const THUMBNAIL = {width: 72, height: 48};

export type RowDive = Pick<
  Dive,
  'diveNumber' | 'startAt' | 'maxDepthM' | 'durationMin'
> & {
  siteNameFree?: string | null;
  profile?: {outline: number[]} | null;
};

interface Props {
  dive: RowDive;
  onPress?(): void;
  /** Small things beside the date, such as counts and a sync state. */
  children?: ReactNode;
}

export function DiveRow({dive, onPress, children}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const site = dive.siteNameFree ?? t('logbook.unnamedSite');
  const date = format.dateTime(dive.startAt);
  const depth = format.depth(dive.maxDepthM);
  const duration = format.minutes(dive.durationMin * 60);
  const Frame = onPress ? Tappable : View;
  return (
    <Frame
      aria-label={t('logbook.rowLabel', {
        number: dive.diveNumber,
        site,
        date,
        depth,
        duration,
      })}
      onPress={onPress}
      style={styles.row}>
      <View style={styles.thumbnail}>
        {dive.profile && (
          <View style={StyleSheet.absoluteFill}>
            <Outline outline={dive.profile.outline} {...THUMBNAIL} />
          </View>
        )}
        <Text
          variant="title"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={styles.number}>
          {dive.diveNumber}
        </Text>
      </View>
      <View style={styles.middle}>
        <Text
          variant="strong"
          color={dive.siteNameFree ? 'text' : 'muted'}
          numberOfLines={1}>
          {site}
        </Text>
        <Row wrap style={styles.facts}>
          <Text variant="small" color="muted">
            {date}
          </Text>
          {children}
        </Row>
      </View>
      <View style={styles.end}>
        <Text variant="strong">{depth}</Text>
        <Text variant="small" color="muted">
          {duration}
        </Text>
      </View>
    </Frame>
  );
}

const useStyles = themedStyles(({colors, space, radius}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderBottomWidth: hairline,
    borderColor: colors.divider,
  },
  thumbnail: {
    ...THUMBNAIL,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius,
    backgroundColor: colors.profileTop,
  },
  number: {fontWeight: '900'},
  middle: {flex: 1},
  facts: {rowGap: 2},
  end: {alignItems: 'flex-end'},
}));

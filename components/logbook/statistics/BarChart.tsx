import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import type {Bar} from '../../../models/logbook/statistics';
import {hairline, themedStyles} from '../../../stylesheets';
import {SectionHeading, Stack, Text} from '../../generic';

const BAR_HEIGHT = 96;
const CHARACTER_WIDTH = 7.5;

interface Props {
  title: string;
  bars: Bar[];
  labelOf(value: number): string;
}

/** Columns with their counts; it scrolls sideways when they do not fit. */
export function BarChart({title, bars, labelOf}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const most = Math.max(1, ...bars.map(bar => bar.count));
  const labels = bars.map(bar => labelOf(bar.value));
  const characters = Math.max(
    String(most).length,
    ...labels.map(label => label.length),
  );
  const column = {minWidth: characters * CHARACTER_WIDTH + 4};
  const small = {
    variant: 'caption',
    center: true,
    maxFontSizeMultiplier: 1.2,
  } as const;
  return (
    <Stack gap="sm">
      <SectionHeading title={title} />
      <ScrollView horizontal contentContainerStyle={styles.columns}>
        {bars.map(({value, count}, index) => (
          <View
            key={value}
            accessible
            role="img"
            aria-label={t('logbook.statistics.bar', {
              label: labels[index] ?? '',
              count,
            })}
            style={[styles.column, column]}>
            <Text {...small}>{count || ''}</Text>
            <View
              style={[
                styles.bar,
                {height: count && Math.max(2, (count / most) * BAR_HEIGHT)},
              ]}
            />
            <Text {...small} color="muted" style={styles.label}>
              {labels[index]}
            </Text>
          </View>
        ))}
      </ScrollView>
    </Stack>
  );
}

const useStyles = themedStyles(({colors, space}) => ({
  columns: {flexGrow: 1, alignItems: 'flex-end'},
  column: {flexGrow: 1, flexBasis: 0, maxWidth: 72},
  bar: {
    marginHorizontal: 2,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    backgroundColor: colors.brand,
  },
  label: {
    paddingTop: space.xs,
    borderTopWidth: hairline,
    borderColor: colors.outline,
  },
}));

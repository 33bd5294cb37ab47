import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import type {Totals} from '../../models/logbook/totals';
import {themedStyles} from '../../stylesheets';
import {Text, useFormat} from '../generic';

/** A few large numbers side by side. */
export function Figures({
  figures,
}: {
  figures: {label: string; value: string}[];
}) {
  const styles = useStyles();
  return (
    <View style={styles.band}>
      {figures.map(({label, value}) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={styles.figure}>
          <Text variant="title" center style={styles.value}>
            {value}
          </Text>
          <Text variant="caption" color="accent" center>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function TotalsBand({totals}: {totals: Totals}) {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <Figures
      figures={[
        {label: t('logbook.totals.count'), value: format.number(totals.count)},
        {
          label: t('logbook.totals.bottomTime'),
          value: format.duration(totals.bottomTimeSec),
        },
        {
          label: t('logbook.totals.deepest'),
          value: format.depth(totals.deepestM),
        },
      ]}
    />
  );
}

const useStyles = themedStyles(({colors, space}) => ({
  band: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: space.sm,
    paddingVertical: space.md,
    backgroundColor: colors.tint,
  },
  figure: {flexGrow: 1, minWidth: '30%'},
  value: {fontVariant: ['tabular-nums']},
}));

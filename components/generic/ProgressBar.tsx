import {View} from 'react-native';
import {themedStyles} from '../../stylesheets';

/** `value` runs from 0 to 1. */
export function ProgressBar({value, label}: {value: number; label: string}) {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, value || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View style={[styles.bar, {width: `${percent}%`}]} />
    </View>
  );
}

const useStyles = themedStyles(({colors, radius}) => ({
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: radius,
    backgroundColor: colors.divider,
  },
  bar: {height: '100%', backgroundColor: colors.accent},
}));

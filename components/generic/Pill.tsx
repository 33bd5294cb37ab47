import {View} from 'react-native';
import type {IconName} from '../../assets/icons';
import {themedStyles, useTheme} from '../../stylesheets';
import {Icon} from './Icon';
import {Text} from './Text';

/** The ground and the text colour of each tone. */
export const TONES = {
  brand: ['brand', 'onBrand'],
  info: ['tint', 'accent'],
  neutral: ['surface', 'muted'],
  success: ['successTint', 'success'],
  warning: ['warningTint', 'warning'],
  danger: ['dangerTint', 'danger'],
} as const;
export type Tone = keyof typeof TONES;

interface Props {
  label: string | number;
  tone?: Tone;
  icon?: IconName;
}

/** A count or a short status. One that can be tapped is a `Chip`. */
export function Pill({label, tone = 'info', icon}: Props) {
  const styles = useStyles();
  const {colors} = useTheme();
  const [ground, color] = TONES[tone];
  return (
    <View style={[styles.pill, {backgroundColor: colors[ground]}]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({space}) => ({
  pill: {
    minWidth: 36,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: 12,
  },
  label: {flexShrink: 1},
}));

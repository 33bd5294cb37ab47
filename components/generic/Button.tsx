import {ActivityIndicator} from 'react-native';
import type {IconName} from '../../assets/icons';
import {themedStyles, useTheme} from '../../stylesheets';
import {Icon} from './Icon';
import {Tappable, type TappableProps} from './Tappable';
import {Text} from './Text';

const LABEL_COLORS = {
  primary: 'onBrand',
  secondary: 'accent',
  plain: 'accent',
  danger: 'onDanger',
} as const;

export interface ButtonProps extends TappableProps {
  label: string;
  kind?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  busy?: boolean;
}

export function Button(props: ButtonProps) {
  const {label, kind = 'primary', icon, busy, style, ...rest} = props;
  const styles = useStyles();
  const {colors} = useTheme();
  const color = LABEL_COLORS[kind];
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      {...rest}
      disabled={rest.disabled || busy}
      style={[styles.button, styles[kind], style]}>
      {busy && <ActivityIndicator color={colors[color]} />}
      {icon && !busy && <Icon name={icon} size={20} color={color} />}
      <Text variant="strong" color={color} center style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = themedStyles(({colors, space, radius, touch}) => ({
  button: {
    minHeight: touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius,
  },
  label: {flexShrink: 1},
  primary: {backgroundColor: colors.brand},
  secondary: {borderWidth: 1, borderColor: colors.accent},
  plain: {paddingHorizontal: space.sm},
  danger: {backgroundColor: colors.danger},
}));

import {View, type ViewProps} from 'react-native';
import type {IconName} from '../../assets/icons';
import {themedStyles} from '../../stylesheets';
import {Icon} from './Icon';
import {Tappable, type TappableProps} from './Tappable';
import {Text} from './Text';

interface Props extends TappableProps {
  label: string;
  selected?: boolean;
  icon?: IconName;
  /** After the label, such as the cross of a chip that a tap removes. */
  trailingIcon?: IconName;
}

export function Chip({label, selected, icon, trailingIcon, ...rest}: Props) {
  const styles = useStyles();
  const color = selected ? 'accent' : 'text';
  return (
    <Tappable aria-selected={selected} {...rest} style={styles.target}>
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} />}
        <Text
          variant="small"
          color={color}
          numberOfLines={1}
          style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </View>
    </Tappable>
  );
}

/** Chips that wrap; their own height spaces the lines. */
export function ChipRow(props: ViewProps) {
  return <View {...props} style={[useStyles().row, props.style]} />;
}

const useStyles = themedStyles(({colors, space, radius, touch}) => ({
  row: {flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm},
  target: {
    minHeight: touch,
    minWidth: touch,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  chip: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: radius,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  selected: {backgroundColor: colors.tint, borderColor: colors.accent},
  label: {flexShrink: 1},
}));

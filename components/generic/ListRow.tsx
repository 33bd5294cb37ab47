import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {IconName} from '../../assets/icons';
import {hairline, themedStyles} from '../../stylesheets';
import {Icon} from './Icon';
import {Tappable} from './Tappable';
import {Text} from './Text';

interface Props {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** In place of the icon, such as an avatar. */
  leading?: ReactNode;
  /** A value, pill or badge. */
  trailing?: ReactNode;
  /** A button of its own, outside the part that `onPress` covers. */
  action?: ReactNode;
  onPress?(): void;
  onLongPress?(): void;
  /** Makes the row a checkbox. */
  checked?: boolean;
  /** Shown by default on a row that only leads somewhere. */
  chevron?: boolean;
  danger?: boolean;
}

export function ListRow(props: Props) {
  const {title, subtitle, icon, onPress, checked, danger, action} = props;
  const {chevron = !!onPress && checked === undefined && !action} = props;
  const styles = useStyles();
  const content = (
    <>
      {props.leading}
      {icon && <Icon name={icon} color={danger ? 'danger' : 'accent'} />}
      <View style={styles.text}>
        <Text color={danger ? 'danger' : 'text'} numberOfLines={2}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="small" color="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      {props.trailing}
      {checked && <Icon name="check" />}
      {chevron && <Icon name="forward" size={16} color="muted" />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Tappable
          role={checked === undefined ? 'button' : 'checkbox'}
          aria-checked={checked}
          onPress={onPress}
          onLongPress={props.onLongPress}
          style={styles.main}>
          {content}
        </Tappable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {!!action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const useStyles = themedStyles(({colors, space}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: hairline,
    borderColor: colors.divider,
  },
  main: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  text: {flex: 1},
  action: {paddingRight: space.sm},
}));

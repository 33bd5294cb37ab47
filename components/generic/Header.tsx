import {
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native';
import {useContext, useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {IconName} from '../../assets/icons';
import {Mark} from '../../assets/Mark';
import {themedStyles, useTheme} from '../../stylesheets';
import {IconButton} from './IconButton';
import {Tappable} from './Tappable';
import {Text} from './Text';

export interface HeaderAction {
  label: string;
  /** Without an icon, the label is shown. */
  icon?: IconName;
  onPress(): void;
  disabled?: boolean;
}

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** At the right; two fit. */
  actions?: (HeaderAction | false | undefined)[];
  /** At the left, in place of the back button. */
  leading?: ReactNode;
  /** Shows a cross in place of the back arrow. */
  closes?: boolean;
}

export function HeaderButton({icon, ...action}: HeaderAction) {
  const styles = useStyles();
  if (icon) {
    return <IconButton {...action} icon={icon} color="onBrand" />;
  }
  return (
    <Tappable
      onPress={action.onPress}
      disabled={action.disabled}
      style={styles.textButton}>
      <Text variant="strong" color="onBrand">
        {action.label}
      </Text>
    </Tappable>
  );
}

export function Header({
  title,
  subtitle,
  actions,
  leading,
  closes,
}: HeaderProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = useTheme();
  const {top, left, right} = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const isFirst = navigation?.getState().routes[0]?.key === route?.key;

  // The browser's tab shows this title.
  useEffect(() => navigation?.setOptions({title}), [navigation, title]);

  return (
    <View
      style={[
        styles.bar,
        {paddingTop: top, paddingLeft: left, paddingRight: right},
      ]}>
      <View style={styles.side}>
        {leading ??
          (!isFirst && (
            <HeaderButton
              icon={closes ? 'close' : 'back'}
              label={t(closes ? 'common.close' : 'common.back')}
              onPress={() => navigation?.goBack()}
            />
          ))}
      </View>
      <View style={styles.middle}>
        {isFirst && <Mark size={26} color={colors.onBrand} />}
        <View style={styles.titles}>
          <Text
            role="heading"
            variant="title"
            color="onBrand"
            center
            numberOfLines={1}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="caption" color="onBrand" center numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </View>
      </View>
      <View style={[styles.side, styles.end]}>
        {actions?.map(
          action => action && <HeaderButton key={action.label} {...action} />,
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({colors, space, touch}) => ({
  bar: {flexDirection: 'row', backgroundColor: colors.brand},
  side: {
    flexGrow: 1,
    minWidth: 2 * touch + space.xs,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs / 2,
  },
  end: {justifyContent: 'flex-end'},
  middle: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  titles: {flexShrink: 1},
  textButton: {
    minHeight: touch,
    justifyContent: 'center',
    paddingHorizontal: space.md,
  },
}));

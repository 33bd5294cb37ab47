import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import {themedStyles} from '../../stylesheets';
import {Badge, Icon, Tappable, Text} from '../generic';
import {TABS, type RegisteredScreen} from './screens';
import {TAB_ICONS} from './tabs';

const useNoBadge = () => 0;

function TabButton(props: {
  tab: RegisteredScreen;
  active: boolean;
  onPress(): void;
}) {
  const {home, useBadge = useNoBadge} = props.tab;
  const {t} = useTranslation();
  const styles = useStyles();
  const count = useBadge();
  const name = t(`common.tabs.${home}`);
  return (
    <Tappable
      role="tab"
      aria-selected={props.active}
      aria-label={count > 0 ? t('common.tabs.withCount', {name, count}) : name}
      onPress={props.onPress}
      style={styles.tab}>
      <View style={[styles.icon, props.active && styles.active]}>
        <Icon
          name={TAB_ICONS[home]}
          size={22}
          color={props.active ? 'brand' : 'onBrand'}
        />
        <View style={styles.badge}>
          <Badge count={count} />
        </View>
      </View>
      <Text
        variant="caption"
        color="onBrand"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={props.active && styles.activeLabel}>
        {name}
      </Text>
    </Tappable>
  );
}

function useKeyboardOpen() {
  const [open, setOpen] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', () => setOpen(true)),
      Keyboard.addListener('keyboardDidHide', () => setOpen(false)),
    ];
    return () => listeners.forEach(listener => listener.remove());
  }, []);
  return open;
}

export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const styles = useStyles();
  const hidden = useKeyboardOpen();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {paddingBottom: insets.bottom},
        hidden && styles.hidden,
      ]}>
      {state.routes.map(({key, name}, index) => {
        const tab = TABS[index];
        const press = () => {
          // The active tab's stack answers this event by going to its first screen.
          navigation.emit({
            type: 'tabPress',
            target: key,
            canPreventDefault: true,
          });
          if (index !== state.index) {
            navigation.navigate(name);
          }
        };
        return (
          tab && (
            <TabButton
              key={key}
              tab={tab}
              active={index === state.index}
              onPress={press}
            />
          )
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({colors, radius}) => ({
  bar: {flexDirection: 'row', backgroundColor: colors.brand},
  hidden: {display: 'none'},
  tab: {flex: 1, alignItems: 'center', gap: 2, paddingTop: 6, paddingBottom: 4},
  icon: {paddingHorizontal: 14, paddingVertical: 4, borderRadius: radius},
  active: {backgroundColor: colors.onBrand},
  activeLabel: {fontWeight: '700'},
  badge: {position: 'absolute', top: -4, left: 30},
}));

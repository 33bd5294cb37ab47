import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {MenuAreaProps} from './menuAreaProps';

/** Offers the long press as a screen reader's action. */
export function MenuArea({label, onOpen, ref, style, children}: MenuAreaProps) {
  const {t} = useTranslation();
  return (
    <View
      ref={ref}
      style={style}
      collapsable={false}
      accessible
      accessibilityLabel={label}
      accessibilityActions={[{name: 'longpress', label: t('reactions.menu')}]}
      onAccessibilityAction={onOpen}>
      {children}
    </View>
  );
}

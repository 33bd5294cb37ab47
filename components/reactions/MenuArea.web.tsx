import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {themedStyles} from '../../stylesheets';
import {IconButton} from '../generic';
import type {MenuAreaProps} from './menuAreaProps';

/** Offers the long press as a right click, and as a button on hover or focus. */
export function MenuArea(props: MenuAreaProps) {
  const {label, onOpen, wasHeld, ref, style, children} = props;
  const {t} = useTranslation();
  const styles = useStyles();
  const [hovered, setHovered] = useState(false);
  const [focused, setFocused] = useState(false);
  const browserEvents = {
    onContextMenu(event: {preventDefault(): void}) {
      event.preventDefault();
      onOpen();
    },
  };
  return (
    <View
      {...browserEvents}
      ref={ref}
      style={style}
      role="group"
      aria-label={label}
      onPointerEnter={event =>
        setHovered(event.nativeEvent.pointerType === 'mouse')
      }
      onPointerLeave={() => setHovered(false)}
      // Else lifting the finger would click whatever has opened under it.
      onTouchEnd={event => wasHeld.current && event.preventDefault()}>
      {children}
      <IconButton
        icon="smile"
        size={20}
        label={t('reactions.menu')}
        onPress={onOpen}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[styles.button, !hovered && !focused && styles.hidden]}
      />
    </View>
  );
}

const useStyles = themedStyles(({colors, space, radius}) => ({
  button: {
    position: 'absolute',
    top: -space.xl,
    right: 0,
    borderRadius: radius,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.raised,
  },
  hidden: {opacity: 0, pointerEvents: 'none'},
}));

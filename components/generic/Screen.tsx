import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, type ReactNode, type Ref} from 'react';
import {KeyboardAvoidingView, Platform, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {themedStyles} from '../../stylesheets';
import {Header, type HeaderProps} from './Header';

// On Android the window itself makes room for the keyboard.
export const KEYBOARD_BEHAVIOR = Platform.OS === 'ios' ? 'padding' : undefined;

interface Props extends HeaderProps {
  children?: ReactNode;
  /** Leave off when the content is a list, which scrolls by itself. */
  scroll?: boolean;
  /** Adds the page's margin, and spaces the children. */
  padded?: boolean;
  /** Fixed below the header: an offline banner or a search box. */
  top?: ReactNode;
  /** Fixed above the keyboard: a composer or a main button. */
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
}

/** The frame of every screen: header, safe areas and room for the keyboard. */
export function Screen(props: Props) {
  const {children, scroll, padded, top, footer, scrollRef, ...header} = props;
  const styles = useStyles();
  const {left, right, bottom} = useSafeAreaInsets();
  const aboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const insets = {
    paddingLeft: left,
    paddingRight: right,
    paddingBottom: aboveTabBar ? 0 : bottom,
  };
  return (
    <KeyboardAvoidingView behavior={KEYBOARD_BEHAVIOR} style={styles.page}>
      <Header {...header} />
      <View style={[styles.fill, insets]}>
        {top}
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, padded && styles.padded]}>
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, padded && styles.padded]}>{children}</View>
        )}
        {footer}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(({colors, space}) => ({
  page: {flex: 1, backgroundColor: colors.page},
  fill: {flex: 1},
  content: {flexGrow: 1, paddingBottom: space.xl},
  padded: {padding: space.lg, gap: space.lg},
}));

import BottomSheet, {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {themedStyles} from '../../stylesheets';
import {IconButton} from './IconButton';
import {Text} from './Text';

const TALL = ['92%'];

export interface SheetProps {
  onClose(): void;
  title?: string;
  /** Nearly full height, for content that scrolls by itself. */
  tall?: boolean;
  children: ReactNode;
}

// A Modal rather than the library's portal, so that the content keeps its form
// and navigation contexts, and Back or Escape closes it.
export function SheetFrame(props: SheetProps & {overlay?: ReactNode}) {
  const {onClose, title, tall, children} = props;
  const {t} = useTranslation();
  const styles = useStyles();
  const {top, bottom} = useSafeAreaInsets();
  const heading = (
    <View style={styles.heading}>
      <Text
        role={title ? 'heading' : undefined}
        variant="title"
        numberOfLines={2}
        style={styles.fill}>
        {title}
      </Text>
      <IconButton
        icon="close"
        color="muted"
        label={t('common.close')}
        onPress={onClose}
      />
    </View>
  );
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}>
      <GestureHandlerRootView style={styles.scrim}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
        <KeyboardAvoidingView
          behavior="padding"
          pointerEvents="box-none"
          style={styles.column}>
          <View pointerEvents="box-none" style={styles.fill}>
            <BottomSheet
              accessible={false}
              accessibilityRole="none"
              accessibilityLabel={title ?? null}
              topInset={top}
              snapPoints={tall ? TALL : undefined}
              enableDynamicSizing={!tall}
              enablePanDownToClose
              enableContentPanningGesture={false}
              onClose={onClose}
              backgroundStyle={styles.sheet}
              handleIndicatorStyle={styles.handle}>
              {tall ? (
                <View style={[styles.fill, {paddingBottom: bottom}]}>
                  {heading}
                  {children}
                </View>
              ) : (
                <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                  {heading}
                  {children}
                  <View style={{height: bottom + 12}} />
                </BottomSheetScrollView>
              )}
            </BottomSheet>
          </View>
        </KeyboardAvoidingView>
        {props.overlay}
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = themedStyles(({colors, space, radius}) => ({
  scrim: {flex: 1, backgroundColor: colors.scrim},
  column: {flex: 1, width: '100%', maxWidth: 680, alignSelf: 'center'},
  fill: {flex: 1},
  sheet: {borderRadius: 2 * radius, backgroundColor: colors.raised},
  handle: {backgroundColor: colors.outline},
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
}));

import {useEffect} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SECOND} from '../../models/time';
import {themedStyles} from '../../stylesheets';
import {attempt, overlays, type Toast} from './overlays';
import {Tappable} from './Tappable';
import {Text} from './Text';

const ABOVE_TAB_BAR = 68;

const hide = () => overlays.setState({toast: undefined});

export function ToastBar({toast}: {toast: Toast}) {
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  const {message, action} = toast;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hide, (toast.action ? 10 : 4) * SECOND);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View
      role="status"
      pointerEvents={action ? 'auto' : 'none'}
      style={[styles.toast, {bottom: bottom + ABOVE_TAB_BAR}]}>
      <Text variant="small" color="onToast" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Tappable
          style={styles.action}
          onPress={() => {
            hide();
            attempt(action.onPress);
          }}>
          <Text variant="strong" color="brand">
            {action.label}
          </Text>
        </Tappable>
      )}
    </View>
  );
}

const useStyles = themedStyles(({colors, space, radius, touch}) => ({
  toast: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius,
    backgroundColor: colors.toast,
  },
  message: {flex: 1, paddingHorizontal: space.lg, paddingVertical: 14},
  action: {
    minHeight: touch,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
  },
}));

import {useRef, type ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {MenuArea} from './MenuArea';
import {openReactionMenu, type Actions, type Subject} from './sheets';

const LONG_PRESS_MS = 350;

interface Props extends Partial<Subject> {
  /** What a screen reader says for the content. */
  label?: string;
  actions?: Actions;
  /** Leaves only the actions, for what cannot be reacted to yet. */
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Opens the quick row and the content's actions on a long press. */
export function Reactable(props: Props) {
  const {target, summary, actions, disabled, ...area} = props;
  const wasHeld = useRef(false);
  const open = () =>
    openReactionMenu({target: disabled ? undefined : target, summary, actions});
  const longPress = Gesture.LongPress()
    .minDuration(LONG_PRESS_MS)
    .runOnJS(true)
    .onBegin(() => void (wasHeld.current = false))
    .onStart(() => {
      wasHeld.current = true;
      open();
    });
  return (
    <GestureDetector gesture={longPress} touchAction="manipulation">
      <MenuArea {...area} onOpen={open} wasHeld={wasHeld} />
    </GestureDetector>
  );
}

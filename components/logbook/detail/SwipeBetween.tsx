import type {ReactNode} from 'react';
import {
  Gesture,
  GestureDetector,
  PointerType,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

const TURN_DISTANCE = 70;

interface Props {
  onPrevious(): void;
  onNext(): void;
  children: ReactNode;
}

/** Follows a sideways swipe, and turns the page when it goes far enough. */
export function SwipeBetween({onPrevious, onNext, children}: Props) {
  const offset = useSharedValue(0);
  const following = useAnimatedStyle(() => ({
    transform: [{translateX: offset.value}],
  }));
  const turn = (distance: number) => (distance < 0 ? onNext : onPrevious)();
  const swipe = Gesture.Pan()
    .activeOffsetX([-24, 24])
    .failOffsetY([-12, 12])
    .onUpdate(({translationX, pointerType}) => {
      // A mouse drags to select text.
      offset.value = pointerType === PointerType.MOUSE ? 0 : translationX / 2;
    })
    .onEnd(() => {
      if (Math.abs(offset.value) * 2 > TURN_DISTANCE) {
        scheduleOnRN(turn, offset.value);
      }
      offset.value = withTiming(0, {duration: 150});
    });
  return (
    <GestureDetector gesture={swipe} touchAction="pan-y" userSelect="auto">
      <Animated.View style={following}>{children}</Animated.View>
    </GestureDetector>
  );
}

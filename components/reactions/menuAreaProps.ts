import type {Ref, RefObject} from 'react';
import type {View, ViewProps} from 'react-native';

export interface MenuAreaProps extends ViewProps {
  ref?: Ref<View>;
  label?: string;
  /** Whether the touch that is going on became a long press. */
  wasHeld: RefObject<boolean>;
  onOpen(): void;
}

// Stands in for the package's sources, which do not pass a strict type check.
import type {ReactElement, Ref} from 'react';
import type {FlatListProps} from 'react-native';

export interface SwiperHandle {
  scrollToIndex(target: {index: number; animated?: boolean}): void;
}

export function SwiperFlatList<Item>(
  props: FlatListProps<Item> & {index?: number; ref?: Ref<SwiperHandle>},
): ReactElement;

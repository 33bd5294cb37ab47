import {useCallback, useRef} from 'react';
import type {ScrollView, View} from 'react-native';

/** Leaves what comes just before in sight. */
const LEAD = 120;

type Scroller = ScrollView & {getInnerViewRef(): View | null};

/** Scrolls a screen to its top, or to a view anywhere inside it. */
export function useScrollTo() {
  const scrollRef = useRef<ScrollView>(null);
  const scrollTo = useCallback((view?: View | null) => {
    const scroller = scrollRef.current as Scroller | null;
    const content = scroller?.getInnerViewRef();
    if (view && content) {
      view.measureLayout(content, (_x, y) =>
        scroller?.scrollTo({y: Math.max(0, y - LEAD)}),
      );
    } else {
      scroller?.scrollTo({y: 0});
    }
  }, []);
  return {scrollRef, scrollTo};
}

import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  View,
  type LayoutRectangle,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {SwiperFlatList, type SwiperHandle} from 'react-native-swiper-flatlist';
import {themedStyles} from '../../stylesheets';
import {IconButton, Text} from '../generic';

interface Props<Item> {
  items: readonly Item[];
  firstIndex?: number;
  /** The slide fills its parent. */
  renderSlide(item: Item, index: number, inView: boolean): ReactElement;
  style: StyleProp<ViewStyle>;
}

/** Slides to swipe through, with buttons for a mouse or a screen reader. */
export function Slider<Item>(props: Props<Item>) {
  const {items, firstIndex = 0, renderSlide, style} = props;
  const {t} = useTranslation();
  const styles = useStyles();
  const swiper = useRef<SwiperHandle>(null);
  const [frame, setFrame] = useState<LayoutRectangle>();
  const [current, setCurrent] = useState(firstIndex);
  const {width = 0, height = 0} = frame ?? {};
  const step = (by: 1 | -1) =>
    items[current + by] !== undefined && (
      <IconButton
        icon={by > 0 ? 'forward' : 'back'}
        label={t(by > 0 ? 'media.next' : 'media.previous')}
        color="onMedia"
        onPress={() => swiper.current?.scrollToIndex({index: current + by})}
        style={[styles.step, by > 0 ? styles.next : styles.previous]}
      />
    );

  return (
    <View
      style={[styles.slider, style]}
      // A hidden screen measures nothing in a browser.
      onLayout={({nativeEvent: {layout}}) =>
        layout.width > 0 && setFrame(layout)
      }>
      {width > 0 && (
        <Slides key={width} index={current}>
          {index => (
            <SwiperFlatList
              ref={swiper}
              data={items}
              index={index}
              windowSize={3}
              extraData={`${current} ${height}`}
              getItemLayout={(_, i) => ({
                length: width,
                offset: width * i,
                index: i,
              })}
              scrollEventThrottle={50}
              // The swiper's own `onChangeIndex` stays silent in a browser.
              onScroll={({nativeEvent}) =>
                setCurrent(Math.round(nativeEvent.contentOffset.x / width))
              }
              renderItem={({item, index: i}) => (
                <View aria-hidden={i !== current} style={{width, height}}>
                  {renderSlide(item, i, i === current)}
                </View>
              )}
            />
          )}
        </Slides>
      )}
      {step(-1)}
      {step(1)}
      {items.length > 1 && (
        <Text variant="caption" color="onMedia" style={styles.counter}>
          {t('media.position', {number: current + 1, total: items.length})}
        </Text>
      )}
    </View>
  );
}

/** Holds the index that the list opens on still, until the width changes. */
function Slides(props: {index: number; children(index: number): ReactElement}) {
  return props.children(useState(props.index)[0]);
}

const useStyles = themedStyles(({colors, space, radius, touch}) => ({
  slider: {overflow: 'hidden', backgroundColor: colors.media},
  step: {
    position: 'absolute',
    top: '50%',
    marginTop: -touch / 2,
    borderRadius: touch / 2,
    backgroundColor: colors.scrim,
    opacity: 0.8,
  },
  previous: {left: space.xs},
  next: {right: space.xs},
  counter: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    overflow: 'hidden',
    borderRadius: radius,
    backgroundColor: colors.scrim,
  },
}));

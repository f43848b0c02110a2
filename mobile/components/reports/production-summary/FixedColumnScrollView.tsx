import {
  createContext,
  useContext,
  useEffect,
  useRef,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { LeftToRightView } from '@/components/ui';
import { useLanguage } from '@/hooks/useLanguage';

/** The horizontal distance from the start edge: positive left-to-right, negative right-to-left. */
const ScrollDistanceContext = createContext<SharedValue<number> | null>(null);

interface FixedColumnScrollViewProps extends PropsWithChildren {
  width: number;
  columnWidth: number;
  /** The number of columns that do not fit in `width`. */
  hiddenColumnCount: number;
}

/**
 * Scrolls its rows sideways while each `FixedCell` stays at the start edge. Platforms disagree on
 * right-to-left scroll offsets, so the scroll view stays left-to-right and opens at its right end.
 */
export function FixedColumnScrollView({
  width,
  columnWidth,
  hiddenColumnCount,
  children,
}: FixedColumnScrollViewProps): ReactElement {
  const { direction } = useLanguage();
  const scrollRef = useRef<Animated.ScrollView>(null);
  const scrollDistance = useSharedValue(0);
  const hiddenWidth = hiddenColumnCount * columnWidth;
  const startOffset = direction === 'rtl' ? hiddenWidth : 0;
  const handleScroll = useAnimatedScrollHandler((event) => {
    scrollDistance.set(event.contentOffset.x - startOffset);
  });

  useEffect(() => {
    scrollDistance.set(0);
    scrollRef.current?.scrollTo({ x: startOffset, animated: false });
  }, [scrollDistance, startOffset, hiddenWidth]);

  return (
    <LeftToRightView style={styles.viewport}>
      <Animated.ScrollView
        ref={scrollRef}
        horizontal
        contentOffset={{ x: startOffset, y: 0 }}
        snapToInterval={columnWidth}
        decelerationRate="fast"
        bounces={false}
        overScrollMode="never"
        scrollEventThrottle={16}
        onScroll={handleScroll}
      >
        <View style={{ direction, width: width + hiddenWidth }}>
          <ScrollDistanceContext value={scrollDistance}>{children}</ScrollDistanceContext>
        </View>
      </Animated.ScrollView>
    </LeftToRightView>
  );
}

/** Needs an opaque background, because the other cells scroll beneath it. */
export function FixedCell({ style, ...viewProps }: ViewProps): ReactElement {
  const scrollDistance = useContext(ScrollDistanceContext);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: scrollDistance?.get() ?? 0 }],
  }));
  return <Animated.View style={[styles.fixedCell, style, offsetStyle]} {...viewProps} />;
}

const styles = StyleSheet.create({
  viewport: { flexShrink: 1 },
  fixedCell: { zIndex: 1 },
});

import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { COLORS, RADIUS, SPACING } from '@/constants/theme';

interface SkeletonProps {
  height: number;
  style?: StyleProp<ViewStyle>;
}

/** A pulsing block in the shape of content that is loading. */
export function Skeleton({ height, style }: SkeletonProps): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.block, { height }, style, pulseStyle]}
    />
  );
}

export function SkeletonList({ rowHeight }: { rowHeight: number }): ReactElement {
  return (
    <View style={styles.list}>
      {[0, 1, 2, 3].map((index) => (
        <Skeleton key={index} height={rowHeight} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  block: { borderRadius: RADIUS.card, backgroundColor: COLORS.divider },
});

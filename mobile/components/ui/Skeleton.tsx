import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { COLORS, RADIUS } from '@/constants/theme';
import { useContentStyle } from '@/hooks/useContentStyle';

interface SkeletonProps {
  height: number;
  style?: StyleProp<ViewStyle>;
}

/** A pulsing block in the shape of content that is loading. */
export function Skeleton({ height, style }: SkeletonProps): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(0.7);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.35, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.block, { height }, style, pulseStyle]}
    />
  );
}

interface SkeletonListProps {
  rowHeight?: number;
  rowCount?: number;
}

export function SkeletonList({ rowHeight = 132, rowCount = 4 }: SkeletonListProps): ReactElement {
  const { gap } = useContentStyle();

  return (
    <View style={{ gap }}>
      {Array.from({ length: rowCount }, (_row, index) => (
        <Skeleton key={index} height={rowHeight} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: RADIUS.card, backgroundColor: COLORS.border },
});

import { clampValue } from '@topstitch/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADIUS } from '@/constants/theme';

interface ProgressBarProps {
  /** Clamped to the range 0 to 1. */
  fraction: number;
  color?: string;
  trackColor?: string;
}

/** Decorative: the text beside it must state the figure. */
export function ProgressBar({
  fraction,
  color = COLORS.accent,
  trackColor = COLORS.background,
}: ProgressBarProps): ReactElement {
  const percent = clampValue(fraction, 0, 1) * 100;

  return (
    <View aria-hidden style={[styles.track, { backgroundColor: trackColor }]}>
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, flexDirection: 'row', borderRadius: RADIUS.pill, overflow: 'hidden' },
  fill: { borderRadius: RADIUS.pill },
});

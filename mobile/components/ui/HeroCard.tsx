import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { COLORS, RADIUS, SPACING } from '@/constants/theme';

const STITCH_INSET = 6;

/** The navy card with a stitched border. Text on it uses `textOnDark`. */
export function HeroCard({ children, style, ...viewProps }: ViewProps): ReactElement {
  return (
    <View style={[styles.card, style]} {...viewProps}>
      <View style={styles.stitch} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: SPACING.lg + SPACING.xs,
    borderRadius: RADIUS.card,
    backgroundColor: COLORS.navy,
  },
  stitch: {
    position: 'absolute',
    inset: STITCH_INSET,
    borderRadius: RADIUS.card - STITCH_INSET,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: COLORS.accent,
    opacity: 0.7,
    pointerEvents: 'none',
  },
});

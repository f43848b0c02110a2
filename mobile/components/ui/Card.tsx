import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { COLORS, RADIUS, SHADOWS, SPACING } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  onPress?: () => void;
}

export function Card({ onPress, style, ...viewProps }: CardProps): ReactElement {
  const cardStyle = [styles.card, useLayout().isNarrow && styles.narrowCard, style];

  if (onPress) return <Touchable onPress={onPress} style={cardStyle} {...viewProps} />;
  return <View style={cardStyle} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: {
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: COLORS.surface,
    boxShadow: SHADOWS.card,
  },
  narrowCard: { padding: SPACING.md },
});

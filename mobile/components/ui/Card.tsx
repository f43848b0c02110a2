import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { COLORS, RADIUS, SHADOWS, SPACING } from '@/constants/theme';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  onPress?: () => void;
}

export function Card({ onPress, style, ...viewProps }: CardProps): ReactElement {
  if (onPress) return <Touchable onPress={onPress} style={[styles.card, style]} {...viewProps} />;
  return <View style={[styles.card, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: {
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: COLORS.surface,
    boxShadow: SHADOWS.card,
  },
});

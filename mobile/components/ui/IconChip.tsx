import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { COLORS, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const DIAMETER = TOUCH_TARGET_SIZE - 2 * SPACING.xs;

interface IconChipProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  isLoading?: boolean;
}

/** A round icon button for a row of chips. */
export function IconChip({ icon, label, onPress, isLoading }: IconChipProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading}
      hitSlop={SPACING.xs}
      onPress={() => onPress()}
      style={styles.chip}
    >
      {isLoading ? <ActivityIndicator color={COLORS.text} /> : <Icon name={icon} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.surface,
  },
});

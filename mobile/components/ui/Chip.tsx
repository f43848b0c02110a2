import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { COLORS, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  default: { fill: COLORS.surface, border: COLORS.border, content: COLORS.text },
  active: { fill: COLORS.accentTint, border: COLORS.accent, content: COLORS.text },
  onDark: { fill: COLORS.navyRaised, border: COLORS.navyRaised, content: COLORS.textOnDark },
};

interface ChipProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** `chevron-down` for a chip that opens a sheet, `close` for one that clears a filter. */
  trailingIcon?: IconName;
  /** Makes the chip a radio button. */
  isSelected?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  variant = isSelected ? 'active' : 'default',
  icon = isSelected ? 'checkmark' : undefined,
  trailingIcon,
  accessibilityLabel,
}: ChipProps): ReactElement {
  const { isNarrow } = useLayout();
  const { fill, border, content } = VARIANTS[variant];

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      hitSlop={SPACING.xs}
      aria-label={accessibilityLabel ?? label}
      style={[
        styles.chip,
        trailingIcon && (isNarrow && !icon ? styles.narrowMenuChip : styles.menuChip),
        { backgroundColor: fill, borderColor: border },
      ]}
    >
      {icon && <Icon name={icon} size={16} color={content} />}
      <AppText
        size="label"
        weight="semibold"
        color={content}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={content} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: TOUCH_TARGET_SIZE - 2 * SPACING.xs,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  menuChip: { paddingEnd: SPACING.sm },
  narrowMenuChip: { gap: 2, paddingStart: SPACING.sm + 2, paddingEnd: SPACING.xs + 2 },
  label: { flexShrink: 1 },
});

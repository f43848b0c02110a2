import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { BUTTON_HEIGHT, COLORS, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: COLORS.accent, border: COLORS.accent, content: COLORS.text },
  navy: { fill: COLORS.navy, border: COLORS.navy, content: COLORS.textOnDark },
  pass: { fill: COLORS.pass, border: COLORS.pass, content: COLORS.textOnDark },
  danger: { fill: COLORS.reject, border: COLORS.reject, content: COLORS.textOnDark },
  outline: { fill: COLORS.surface, border: COLORS.border, content: COLORS.text },
  passOutline: { fill: COLORS.surface, border: COLORS.border, content: COLORS.pass },
  alterOutline: { fill: COLORS.surface, border: COLORS.border, content: COLORS.alterText },
  dangerOutline: { fill: COLORS.surface, border: COLORS.border, content: COLORS.reject },
  plain: { fill: COLORS.transparent, border: COLORS.transparent, content: COLORS.accentText },
};
const DISABLED_COLORS = {
  fill: COLORS.divider,
  border: COLORS.divider,
  content: COLORS.textSecondary,
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  isLoading,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const { isNarrow } = useLayout();
  const { fill, border, content } = isDisabled ? DISABLED_COLORS : VARIANTS[variant];

  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      aria-label={accessibilityLabel ?? label}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: fill, borderColor: border },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={content} />}
      {icon && !isLoading && <Icon name={icon} color={content} size={isCompact ? 18 : 20} />}
      <AppText
        size={isCompact || isNarrow ? 'label' : 'body'}
        weight="semibold"
        color={content}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  compact: { minHeight: TOUCH_TARGET_SIZE },
  label: { flexShrink: 1 },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { COLORS, RADIUS, SPACING } from '@/constants/theme';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

const SELECTION_ICONS = {
  radio: { selected: 'checkmark-circle', unselected: 'ellipse-outline' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
} as const;

interface OptionRowProps {
  label: string;
  detail?: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
}

export function OptionRow({
  label,
  detail,
  isSelected,
  onPress,
  role = 'radio',
}: OptionRowProps): ReactElement {
  const icon = isSelected ? (
    <Icon name={SELECTION_ICONS[role].selected} size={24} color={COLORS.accentText} />
  ) : (
    <Icon name={SELECTION_ICONS[role].unselected} size={24} color={COLORS.switchTrack} />
  );

  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      aria-label={label}
      accessibilityHint={detail}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <ListRow title={label} subtitle={detail} trailing={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: COLORS.divider,
  },
  selectedOption: { borderColor: COLORS.accent, backgroundColor: COLORS.accentTint },
});

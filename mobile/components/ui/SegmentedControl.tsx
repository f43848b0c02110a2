import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { COLORS, RADIUS, SHADOWS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="tablist" style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={{ top: SPACING.xs, bottom: SPACING.xs }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <AppText
              size="label"
              weight="semibold"
              isCentered
              color={isSelected ? COLORS.text : COLORS.textSecondary}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: SPACING.xs,
    borderRadius: RADIUS.control,
    backgroundColor: COLORS.divider,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 60,
    minHeight: TOUCH_TARGET_SIZE - 2 * SPACING.xs,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm - 2,
    borderRadius: RADIUS.control - SPACING.xs,
  },
  selectedSegment: { backgroundColor: COLORS.surface, boxShadow: SHADOWS.card },
});

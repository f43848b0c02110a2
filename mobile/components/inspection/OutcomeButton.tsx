import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '@/components/ui';
import { OUTCOME_APPEARANCES } from '@/constants/outcomes';
import { COLORS, RADIUS, SPACING } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import type { Outcome } from '@/utils/outcomes';

const SHORT_SCREEN_HEIGHT = 60;
const LABEL_SIZES = {
  main: { tall: 'heading', short: 'title' },
  half: { tall: 'title', short: 'body' },
} as const;

interface OutcomeButtonProps {
  outcome: Outcome;
  label: string;
  hint?: string;
  height: number;
  isSelected?: boolean;
  onPress: () => void;
}

export function OutcomeButton({
  outcome,
  label,
  hint,
  height,
  isSelected,
  onPress,
}: OutcomeButtonProps): ReactElement {
  const { isShort } = useLayout();
  const { icon, fillColor, contentColor } = OUTCOME_APPEARANCES[outcome];
  const isMain = outcome === 'passed';

  return (
    <Touchable
      aria-label={label}
      accessibilityHint={hint}
      onPress={onPress}
      style={[
        styles.button,
        { minHeight: isShort ? SHORT_SCREEN_HEIGHT : height, backgroundColor: fillColor },
        !isMain && styles.halfWidth,
        isShort && styles.row,
        isSelected && styles.selected,
      ]}
    >
      <Icon name={icon} size={isShort ? 24 : 34} color={contentColor} />
      <View style={styles.texts}>
        <AppText
          size={LABEL_SIZES[isMain ? 'main' : 'half'][isShort ? 'short' : 'tall']}
          weight="bold"
          color={contentColor}
          isCentered={!isShort}
        >
          {label}
        </AppText>
        {hint ? (
          <AppText size="label" color={contentColor} isCentered={!isShort}>
            {hint}
          </AppText>
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  halfWidth: { flex: 1 },
  row: { flexDirection: 'row' },
  selected: { outlineStyle: 'solid', outlineWidth: 3, outlineOffset: 2, outlineColor: COLORS.navy },
  texts: { flexShrink: 1 },
});

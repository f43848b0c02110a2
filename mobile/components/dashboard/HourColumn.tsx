import type { HourTotals } from '@topstitch/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Touchable } from '@/components/ui';
import { COLORS, SPACING } from '@/constants/theme';
import { useHourDescription } from '@/hooks/dashboard/useHourDescription';
import { useFormatters } from '@/hooks/useFormatters';

export const PLOT_HEIGHT = 132;

interface HourColumnProps {
  hour: HourTotals;
  hasLabel: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function HourColumn({ hour, hasLabel, isSelected, onPress }: HourColumnProps): ReactElement {
  const { t } = useTranslation('dashboard');
  const { joinDetails } = useFormatters();
  const { timeRange, progress, figures } = useHourDescription(hour);
  const figureTexts = figures.map(({ name, value }) => t('hourly.figure', { name, value }));

  return (
    <Touchable
      aria-label={joinDetails(timeRange, progress, ...figureTexts)}
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      style={styles.column}
    >
      {hasLabel && (
        <AppText
          kind="figure"
          size="caption"
          isCentered
          weight={isSelected ? 'bold' : 'regular'}
          color={isSelected ? COLORS.text : COLORS.textSecondary}
          style={styles.label}
        >
          {hour.label.slice(0, 2)}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    alignItems: 'center',
    paddingTop: PLOT_HEIGHT + SPACING.xs,
    paddingBottom: SPACING.xs,
    borderRadius: SPACING.sm,
  },
  // Wider than a narrow column, so that the digits never wrap.
  label: { width: 32 },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui';
import { COLORS, RADIUS, SPACING } from '@/constants/theme';
import type { MeasurementPoint } from '@/hooks/inspection/useMeasurementForm';
import { useFormatters } from '@/hooks/useFormatters';
import { formatEntry, TONE_BY_STATE } from './pointAppearance';

/** Repeats the active row above a tablet's keypad. Screen readers read the row instead. */
export function ActivePointDisplay({ point }: { point: MeasurementPoint }): ReactElement {
  const { t } = useTranslation('measurement');
  const { formatName, formatSpecWithUnit } = useFormatters();
  const { state } = point.evaluation;
  const tone = TONE_BY_STATE[state];

  return (
    <View aria-hidden style={[styles.display, { backgroundColor: tone.background }]}>
      <AppText size="title" weight="bold" isCentered>
        {formatName(point.spec)}
      </AppText>
      <AppText color={COLORS.textSecondary}>{formatSpecWithUnit(point.spec)}</AppText>
      <AppText kind="code" size="display" weight="bold" color={tone.text}>
        {formatEntry(point, true) || '–'}
      </AppText>
      <AppText size="label" weight="semibold" color={tone.text} isCentered>
        {t(`states.${state}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  display: {
    alignItems: 'center',
    justifyContent: 'center',
    flexGrow: 1,
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
  },
});

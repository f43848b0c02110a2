import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, IconButton, LeftToRightView, type IconName } from '@/components/ui';
import { COLORS, RADIUS, SPACING } from '@/constants/theme';
import { useHourDescription } from '@/hooks/dashboard/useHourDescription';
import type { HourSelectionProps } from './HourlyChart';

/** The selected hour's figures, which are also the chart's legend. */
export function HourDetails({ hours, selectedHour, onSelect }: HourSelectionProps): ReactElement {
  const { t } = useTranslation('dashboard');
  const { timeRange, progress, figures } = useHourDescription(selectedHour);

  function renderStepButton(step: number, icon: IconName, label: string): ReactElement {
    const hour = hours[hours.indexOf(selectedHour) + step];
    return (
      <IconButton
        icon={icon}
        label={label}
        isDisabled={!hour}
        onPress={() => hour && onSelect(hour.hourStart)}
      />
    );
  }

  return (
    <View style={styles.panel}>
      <LeftToRightView style={styles.row}>
        {renderStepButton(-1, 'caret-back', t('hourly.previous'))}
        <View accessible style={styles.heading}>
          <AppText kind="figure" size="label" weight="semibold" isCentered>
            {timeRange}
          </AppText>
          <AppText size="caption" color={COLORS.textSecondary} isCentered>
            {progress}
          </AppText>
        </View>
        {renderStepButton(1, 'caret-forward', t('hourly.next'))}
      </LeftToRightView>
      <View style={styles.figures}>
        {figures.map(({ name, value, color }) => (
          <View key={name} accessible style={styles.figure}>
            <View style={styles.row}>
              {color ? <View style={[styles.swatch, { backgroundColor: color }]} /> : null}
              <AppText kind="figure" weight="bold">
                {value}
              </AppText>
            </View>
            <AppText size="caption" color={COLORS.textSecondary}>
              {name}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: RADIUS.control, backgroundColor: COLORS.input },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  heading: { flex: 1, paddingVertical: SPACING.sm },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.xs,
    padding: SPACING.sm,
    borderTopWidth: 1,
    borderColor: COLORS.divider,
  },
  figure: { flexGrow: 1, alignItems: 'center' },
  swatch: { width: 8, height: 8, borderRadius: 2 },
});

import type { Dashboard } from '@topstitch/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, SectionCard } from '@/components/ui';
import { COLORS, SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { HourDetails } from './HourDetails';
import { HourlyChart } from './HourlyChart';
import { TargetLine } from './TargetLine';

/** Shows the figures of the latest worked hour until the user picks another. */
export function HourlyCard({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const { t } = useTranslation('dashboard');
  const { formatCount } = useFormatters();
  const [selectedHourStart, setSelectedHourStart] = useState<string>();
  const { hourlyTotals: hours, hourlyTargetCount } = dashboard;
  const selectedHour =
    hours.find((hour) => hour.hourStart === selectedHourStart) ??
    hours.findLast((hour) => hour.inspectedCount > 0);

  const legend = hourlyTargetCount !== null && (
    <View style={styles.legend}>
      <TargetLine width={18} height={4} levels={[0.5]} />
      <AppText size="label" color={COLORS.textSecondary}>
        {t('hourly.target', { value: formatCount(hourlyTargetCount) })}
      </AppText>
    </View>
  );

  return (
    <SectionCard isStretched title={t('hourly.title')} control={legend}>
      {selectedHour && (
        <>
          <HourlyChart hours={hours} selectedHour={selectedHour} onSelect={setSelectedHourStart} />
          <HourDetails hours={hours} selectedHour={selectedHour} onSelect={setSelectedHourStart} />
        </>
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});

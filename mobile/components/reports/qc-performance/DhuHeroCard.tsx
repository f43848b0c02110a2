import type { QcPerformance } from '@topstitch/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, HeroCard } from '@/components/ui';
import { COLORS, SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useLayout } from '@/hooks/useLayout';
import { DhuTrendChart } from './DhuTrendChart';
import { FigureChange } from './FigureChange';
import { KeyFindings } from './KeyFindings';

interface DhuHeroCardProps {
  report: QcPerformance;
  dayCount: number;
  hasDefectTypeFilter: boolean;
}

/** A short screen omits the findings, so that the headline tiles stay on the first screen. */
export function DhuHeroCard({
  report,
  dayCount,
  hasDefectTypeFilter,
}: DhuHeroCardProps): ReactElement {
  const { t } = useTranslation(['reports', 'common']);
  const { formatPercent, joinDetails } = useFormatters();
  const { isShort } = useLayout();
  const { totals, previousTotals, dhuTrend } = report;
  const hasTrend = dhuTrend.points.length > 1;
  const comparisonLabel =
    dayCount === 1
      ? t('headline.versusPreviousDay')
      : t('headline.versusPreviousDays', { count: dayCount });

  return (
    <HeroCard style={styles.card}>
      <View style={styles.row}>
        <View accessible style={styles.figure}>
          <AppText size="label" weight="semibold" color={COLORS.textOnDarkSecondary}>
            {joinDetails(t('common:figures.dhu'), !hasTrend && t('headline.dhuMeaning'))}
          </AppText>
          <AppText size="display" weight="bold" kind="figure" color={COLORS.textOnDark}>
            {formatPercent(totals.dhuPercent)}
          </AppText>
          <FigureChange
            isBadge
            isPercent
            improvementDirection="decrease"
            value={totals.dhuPercent}
            previousValue={previousTotals.dhuPercent}
          />
          {previousTotals.inspectedCount > 0 && (
            <AppText size="caption" color={COLORS.textOnDarkSecondary} style={styles.comparison}>
              {comparisonLabel}
            </AppText>
          )}
        </View>
        {hasTrend && <DhuTrendChart trend={dhuTrend} />}
      </View>
      {!isShort && <KeyFindings report={report} hasDefectTypeFilter={hasDefectTypeFilter} />}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.lg },
  figure: { maxWidth: '100%', alignItems: 'flex-start' },
  comparison: { paddingTop: SPACING.xs },
});

import { calculatePercent, type Dashboard } from '@topstitch/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, HeroCard } from '@/components/ui';
import { COLORS, SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useLanguage } from '@/hooks/useLanguage';
import { PaceBadge } from './PaceBadge';
import { PaceBar } from './PaceBar';

interface ProgressCardProps {
  dashboard: Dashboard;
  targetControl: ReactNode;
}

export function ProgressCard({ dashboard, targetControl }: ProgressCardProps): ReactElement {
  const { t } = useTranslation(['dashboard', 'common']);
  const { formatCount, formatPercent } = useFormatters();
  const { direction } = useLanguage();
  const { targetCount, shiftStatus, lineTotals } = dashboard;
  const { inspectedCount } = dashboard.totals;
  const expectedCount = dashboard.expectedCount ?? 0;
  const linesWithoutTarget = lineTotals.filter(
    (line) => line.inspectedCount > 0 && line.targetCount === null,
  );

  function renderDetail(text: string): ReactElement {
    return (
      <AppText size="label" color={COLORS.textOnDarkSecondary}>
        {text}
      </AppText>
    );
  }

  return (
    <HeroCard style={styles.card}>
      <View style={styles.row}>
        <View accessible style={styles.heading}>
          {renderDetail(t(targetCount === null ? 'common:figures.inspected' : 'progress.title'))}
          <View style={styles.figures}>
            <AppText kind="figure" size="display" weight="bold" color={COLORS.textOnDark}>
              {formatCount(inspectedCount)}
            </AppText>
            {targetCount !== null && (
              <AppText kind="figure" size="title" color={COLORS.textOnDarkSecondary}>
                {direction === 'rtl'
                  ? `${formatCount(targetCount)} /`
                  : `/ ${formatCount(targetCount)}`}
              </AppText>
            )}
          </View>
        </View>
        {targetControl}
      </View>
      {targetCount === null ? (
        renderDetail(t(targetControl ? 'progress.noTarget' : 'progress.noTargetReadOnly'))
      ) : (
        <View style={styles.progress}>
          <PaceBar
            fraction={inspectedCount / targetCount}
            expectedFraction={expectedCount / targetCount}
          />
          <View style={[styles.row, styles.wrappingRow]}>
            <PaceBadge progress={dashboard} shiftStatus={shiftStatus} />
            {renderDetail(
              shiftStatus === 'running'
                ? t('progress.expectedByNow', { value: formatCount(expectedCount) })
                : t('progress.percentOfTarget', {
                    percent: formatPercent(calculatePercent(inspectedCount, targetCount)),
                  }),
            )}
          </View>
          {linesWithoutTarget.length > 0 &&
            renderDetail(t('progress.linesWithoutTarget', { count: linesWithoutTarget.length }))}
        </View>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-around', gap: SPACING.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  wrappingRow: { flexWrap: 'wrap' },
  heading: { flexShrink: 1, alignItems: 'flex-start' },
  figures: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.xs,
  },
  progress: { gap: SPACING.md },
});

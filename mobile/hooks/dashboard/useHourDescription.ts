import type { HourTotals } from '@topstitch/domain';
import { useTranslation } from 'react-i18next';
import { COLORS } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';

interface HourDescription {
  timeRange: string;
  progress: string;
  /** `color` is that of the figure's segment in the chart. */
  figures: { name: string; value: string; color?: string }[];
}

export function useHourDescription(hour: HourTotals): HourDescription {
  const { t } = useTranslation(['dashboard', 'common']);
  const { formatCount, formatPercent, joinDetails } = useFormatters();
  const nextHour = String((Number.parseInt(hour.label, 10) + 1) % 24).padStart(2, '0');

  return {
    timeRange: t('hourly.range', { start: hour.label, end: `${nextHour}:00` }),
    progress: joinDetails(
      hour.isOvertime && t('hourly.overtime'),
      t('hourly.inspected', { inspected: formatCount(hour.inspectedCount) }),
      hour.targetCount ? t('hourly.hourTarget', { value: formatCount(hour.targetCount) }) : null,
    ),
    figures: [
      {
        name: t('common:figures.passed'),
        value: formatCount(hour.passedCount),
        color: COLORS.pass,
      },
      {
        name: t('common:figures.defective'),
        value: formatCount(hour.defectiveCount),
        color: COLORS.alter,
      },
      {
        name: t('common:figures.rejected'),
        value: formatCount(hour.rejectedCount),
        color: COLORS.reject,
      },
      { name: t('common:figures.dhu'), value: formatPercent(hour.dhuPercent) },
    ],
  };
}

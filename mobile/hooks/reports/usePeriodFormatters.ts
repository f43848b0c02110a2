import type { DateRange } from '@topstitch/domain';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/hooks/useFormatters';
import { DATE_PRESETS, resolvePeriod } from '@/services/reports/reportSelection';
import { useCurrentProductionDate } from './useCurrentProductionDate';

interface PeriodFormatters {
  /** The dates of `range`. The year shows for a date that is not in the current one. */
  formatRange: (range: DateRange) => string;
  /** The name of the preset that equals `range`, or else its dates. */
  formatPeriod: (range: DateRange) => string;
}

export function usePeriodFormatters(): PeriodFormatters {
  const { t } = useTranslation('reports');
  const { formatDate } = useFormatters();
  const today = useCurrentProductionDate();

  function formatRangeDate(date: string): string {
    const year = date.startsWith(today.slice(0, 4)) ? undefined : 'numeric';
    return formatDate(date, { day: 'numeric', month: 'short', year });
  }

  function formatRange({ startDate, endDate }: DateRange): string {
    if (startDate === endDate) return formatRangeDate(startDate);
    return t('period.range', { start: formatRangeDate(startDate), end: formatRangeDate(endDate) });
  }

  function formatPeriod(range: DateRange): string {
    const matchingPreset = DATE_PRESETS.find((preset) => {
      const { startDate, endDate } = resolvePeriod(preset, today);
      return startDate === range.startDate && endDate === range.endDate;
    });
    return matchingPreset ? t(`period.${matchingPreset}`) : formatRange(range);
  }

  return { formatRange, formatPeriod };
}

import type { ReportFilters } from '@topstitch/domain';
import { useFormatters } from '@/hooks/useFormatters';
import { useFilterDefinitions } from './useFilterDefinitions';
import { usePeriodFormatters } from './usePeriodFormatters';

/** Returns a header's subtitle: the period, the lines and every other filter that is set. */
export function useFilterSummary(
  filters: ReportFilters,
  { hasPeriod } = { hasPeriod: true },
): string {
  const { joinDetails } = useFormatters();
  const { formatPeriod } = usePeriodFormatters();
  const labels = Object.values(useFilterDefinitions(filters))
    .filter(({ field, value }) => field === 'lineId' || value !== undefined)
    .map(({ valueLabel }) => valueLabel);
  return joinDetails(hasPeriod && formatPeriod(filters), ...labels);
}

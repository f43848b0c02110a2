import { calculatePercent, type Totals } from '@topstitch/domain';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/hooks/useFormatters';

/** Returns the caption of a reject count: the rejects after repair, or else the reject rate. */
export function useRejectDetail(totals: Totals): string {
  const { t } = useTranslation(['reports', 'dashboard']);
  const { formatCount, formatPercent } = useFormatters();
  const { inspectedCount, rejectedCount, rejectedAfterRepairCount } = totals;

  if (inspectedCount === 0) return t('dashboard:tiles.noPieces');
  if (rejectedAfterRepairCount > 0) {
    return t('headline.afterRepair', { value: formatCount(rejectedAfterRepairCount) });
  }
  const percent = formatPercent(calculatePercent(rejectedCount, inspectedCount));
  return t('headline.rejectRate', { percent });
}

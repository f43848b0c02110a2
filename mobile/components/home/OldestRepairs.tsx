import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RepairTicketCard } from '@/components/repairs/RepairTicketCard';
import { Grid, SectionTitle } from '@/components/ui';
import { useInspectionFlow } from '@/contexts/InspectionFlowContext';
import { useLayout } from '@/hooks/useLayout';
import type { OpenRepair } from '@/services/sync/loadOpenRepairs';
import { buildRepairSubject } from '@/store/draft/draftSubjects';

const ROW_COUNT = 2;
const PORTRAIT_TABLET_ROW_COUNT = 5;

/** The head of the Repair Queue. `repairs` is ordered oldest first. */
export function OldestRepairs({
  repairs,
}: {
  repairs: readonly OpenRepair[];
}): ReactElement | null {
  const { t } = useTranslation('home');
  const { openSubject } = useInspectionFlow();
  const { isTablet, isPortraitTablet } = useLayout();
  const columnCount = isTablet ? 2 : 1;
  const rowCount = isPortraitTablet ? PORTRAIT_TABLET_ROW_COUNT : ROW_COUNT;
  if (repairs.length === 0) return null;

  return (
    <>
      <SectionTitle title={t('oldestRepairs')} />
      <Grid columnCount={columnCount}>
        {repairs.slice(0, rowCount * columnCount).map((repair) => (
          <RepairTicketCard
            key={repair.ticket.id}
            repair={repair}
            onPress={() => openSubject(buildRepairSubject(repair))}
          />
        ))}
      </Grid>
    </>
  );
}

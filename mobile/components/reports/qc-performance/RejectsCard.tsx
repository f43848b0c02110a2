import type { QcPerformance, RejectReason } from '@topstitch/domain';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RankedBarList, SectionCard, SectionTitle } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import { useReportNames } from '@/hooks/reports/useReportNames';
import { useFormatters } from '@/hooks/useFormatters';
import { RepairFigures } from './RepairFigures';

interface RejectsCardProps extends PropsWithChildren {
  report: QcPerformance;
  selectedId?: string;
  /** Receives undefined when the selected reason is tapped again. */
  onSelect: (reason: RejectReason | undefined) => void;
}

/** `children` follow the reasons, and are hidden with them when nothing was rejected. */
export function RejectsCard({
  report,
  selectedId,
  onSelect,
  children,
}: RejectsCardProps): ReactElement {
  const { t } = useTranslation('reports');
  const { formatCount } = useFormatters();
  const { getDefectTypeName } = useReportNames();
  const { rejectReasons } = report;
  const rows = rejectReasons.map(({ defectTypeId, name, pieceCount }) => ({
    id: defectTypeId,
    label: getDefectTypeName(defectTypeId, name),
    value: pieceCount,
    figure: formatCount(pieceCount),
  }));

  function toggleReason(id: string): void {
    onSelect(
      id === selectedId ? undefined : rejectReasons.find(({ defectTypeId }) => defectTypeId === id),
    );
  }

  return (
    <SectionCard title={t('rejects.cardTitle')}>
      <RepairFigures report={report} />
      {rows.length > 0 && (
        <>
          <SectionTitle title={t('rejects.reasons')} />
          <RankedBarList
            rows={rows}
            collapsedRowCount={3}
            barColor={COLORS.reject}
            selectedId={selectedId}
            onPress={toggleReason}
          />
          {children}
        </>
      )}
    </SectionCard>
  );
}

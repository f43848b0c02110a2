import { useRoute, type RouteProp } from '@react-navigation/native';
import type { RejectedPiece } from '@topstitch/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedReportList } from '@/components/reports/PagedReportList';
import { ReportPieceCard } from '@/components/reports/pieces/ReportPieceCard';
import { RejectsCard } from '@/components/reports/qc-performance/RejectsCard';
import { RemovableFilterChip } from '@/components/reports/RemovableFilterChip';
import { ReportErrorState } from '@/components/reports/ReportErrorState';
import { Badge, CardHeader, EmptyState, Screen, Skeleton } from '@/components/ui';
import { useFilterSummary } from '@/hooks/reports/useFilterSummary';
import { useLiveReports } from '@/hooks/reports/useLiveReports';
import { useReportNames } from '@/hooks/reports/useReportNames';
import { useQcPerformance, useRejects } from '@/hooks/reports/useReportQueries';
import type { ReportParamList } from './reportScreens';

export function RejectsScreen(): ReactElement {
  const { t } = useTranslation(['reports', 'common']);
  const { getDefectTypeName } = useReportNames();
  const { filters, reason: initialReason } =
    useRoute<RouteProp<ReportParamList, 'Rejects'>>().params;
  const [reason, setReason] = useState(initialReason);
  const reportResult = useQcPerformance(filters);
  const rejectsResult = useRejects({ ...filters, defectTypeId: reason?.defectTypeId });
  const subtitle = useFilterSummary(filters);
  useLiveReports(filters);

  function renderSummary(): ReactElement | null {
    const { data, error, refetch } = reportResult;
    // The list shows its own error, and one is enough.
    if (error && rejectsResult.isError) return null;
    if (error) return <ReportErrorState error={error} onRetry={() => void refetch()} />;
    if (!data) return <Skeleton height={360} />;
    return <RejectsCard report={data} selectedId={reason?.defectTypeId} onSelect={setReason} />;
  }

  function renderPiece(piece: RejectedPiece): ReactElement {
    const label = piece.isAfterRepair ? t('rejects.afterRepair') : t('common:outcomes.rejected');
    const badge = <Badge tone="reject" icon="close-circle" label={label} />;
    return (
      <ReportPieceCard piece={piece} badge={badge} evidencePhotoIds={piece.evidencePhotoIds} />
    );
  }

  return (
    <Screen title={t('headline.rejects')} subtitle={subtitle}>
      <PagedReportList
        result={rejectsResult}
        getItems={(page) => page.pieces}
        getKey={(piece) => piece.recordId}
        renderItem={renderPiece}
        summary={renderSummary()}
        heading={
          <>
            <CardHeader titleSize="title" title={t('rejects.pieces')} />
            {reason && (
              <RemovableFilterChip
                label={getDefectTypeName(reason.defectTypeId, reason.name)}
                onRemove={() => setReason(undefined)}
              />
            )}
          </>
        }
        emptyState={
          <EmptyState
            isCompact
            icon="checkmark-done-outline"
            title={t('rejects.emptyTitle')}
            message={t('rejects.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedReportList } from '@/components/reports/PagedReportList';
import { GroupSummaryCard } from '@/components/reports/pieces/GroupSummaryCard';
import { ReportPieceCard } from '@/components/reports/pieces/ReportPieceCard';
import { AgeBadge, CardHeader, EmptyState, Screen } from '@/components/ui';
import { useLiveReports } from '@/hooks/reports/useLiveReports';
import { useUnresolvedPieces } from '@/hooks/reports/useReportQueries';
import { useFormatters } from '@/hooks/useFormatters';
import type { ReportParamList } from './reportScreens';

export function UnresolvedGroupScreen(): ReactElement {
  const { t } = useTranslation(['reports', 'common']);
  const navigation = useNavigation();
  const { joinDetails } = useFormatters();
  const { filters, group } = useRoute<RouteProp<ReportParamList, 'UnresolvedGroup'>>().params;
  const query = {
    ...filters,
    styleId: group.styleId,
    lineId: group.lineId,
    operation: group.operation,
    defectTypeId: group.defectTypeId,
    markerId: group.markerId ?? undefined,
    measurementPoint: group.measurementPoint ?? undefined,
  };
  const result = useUnresolvedPieces(query);
  const pieceCount = result.data?.pages[0]?.pieceCount ?? group.pieceCount;
  useLiveReports(query);

  return (
    <Screen title={t('group.title')} subtitle={joinDetails(group.lineName, group.operation)}>
      <PagedReportList
        result={result}
        getItems={(page) => page.pieces}
        getKey={(piece) => piece.pieceId}
        renderItem={(piece) => (
          <ReportPieceCard piece={piece} badge={<AgeBadge since={piece.createdAt} />} />
        )}
        summary={<GroupSummaryCard group={group} pieceCount={pieceCount} />}
        heading={
          <CardHeader
            titleSize="title"
            title={t('group.pieces')}
            detail={t('common:pieceCount', { count: pieceCount })}
          />
        }
        emptyState={
          <EmptyState
            isCompact
            icon="checkmark-done-outline"
            title={t('group.emptyTitle')}
            message={t('group.emptyMessage')}
            action={{ label: t('group.goBack'), onPress: navigation.goBack }}
          />
        }
      />
    </Screen>
  );
}

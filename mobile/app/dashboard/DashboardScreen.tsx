import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, type ScrollView } from 'react-native';
import { DashboardFilterChips } from '@/components/dashboard/DashboardFilterChips';
import { DashboardPlaceholder } from '@/components/dashboard/DashboardPlaceholder';
import { DashboardSections } from '@/components/dashboard/DashboardSections';
import { StaleFiguresNotice } from '@/components/dashboard/StaleFiguresNotice';
import { TargetControl } from '@/components/dashboard/TargetControl';
import { EmptyState, Screen, ScrollContent } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import { useDashboard } from '@/hooks/dashboard/useDashboard';
import { useDashboardFilters } from '@/hooks/dashboard/useDashboardFilters';
import { useFormatters } from '@/hooks/useFormatters';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useUser } from '@/hooks/useUser';

export function DashboardScreen(): ReactElement {
  const { t } = useTranslation(['dashboard', 'common']);
  const { formatTime } = useFormatters();
  const { role } = useUser();
  const filterControl = useDashboardFilters();
  const { dashboard, isLive, error, refetch } = useDashboard(filterControl.filters);
  const scrollRef = useRef<ScrollView>(null);
  const refreshProps = usePullToRefresh(refetch);
  const title = t('common:tabs.Dashboard');

  function openLine(lineId: string): void {
    filterControl.changeFilters({ lineId });
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  if (filterControl.lines.length === 0) {
    return (
      <Screen isTab title={title}>
        <EmptyState
          icon="business-outline"
          title={t('noLines.title')}
          message={t('noLines.message')}
        />
      </Screen>
    );
  }

  const lastUpdatedLabel =
    dashboard && t('lastUpdated', { time: formatTime(dashboard.generatedAt) });

  return (
    <Screen
      isTab
      title={title}
      subtitle={isLive ? t('live') : lastUpdatedLabel}
      statusColor={isLive ? COLORS.pass : COLORS.alter}
    >
      <ScrollContent ref={scrollRef} refreshControl={<RefreshControl {...refreshProps} />}>
        <DashboardFilterChips {...filterControl} />
        {dashboard && error && (
          <StaleFiguresNotice error={error} generatedAt={dashboard.generatedAt} />
        )}
        {dashboard ? (
          <DashboardSections
            dashboard={dashboard}
            filters={filterControl.filters}
            targetControl={
              role === 'supervisor' && (
                <TargetControl
                  dashboard={dashboard}
                  shiftId={filterControl.filters.shiftId}
                  onSaved={() => void refetch()}
                />
              )
            }
            onLinePress={openLine}
          />
        ) : (
          <DashboardPlaceholder error={error} onRetry={() => void refetch()} />
        )}
      </ScrollContent>
    </Screen>
  );
}

import { useRoute, type RouteProp } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UnresolvedGroupList } from '@/components/reports/qc-performance/UnresolvedGroupList';
import { Screen } from '@/components/ui';
import { useFilterSummary } from '@/hooks/reports/useFilterSummary';
import { useLiveReports } from '@/hooks/reports/useLiveReports';
import type { ReportParamList } from './reportScreens';

/** The unresolved groups of QC Performance on their own, as the Dashboard opens them. */
export function UnresolvedDefectsScreen(): ReactElement {
  const { t } = useTranslation('reports');
  const { filters } = useRoute<RouteProp<ReportParamList, 'UnresolvedDefects'>>().params;
  // The list includes the open tickets of earlier days.
  const subtitle = useFilterSummary(filters, { hasPeriod: false });
  useLiveReports(filters);

  return (
    <Screen title={t('group.title')} subtitle={subtitle}>
      <UnresolvedGroupList filters={filters} />
    </Screen>
  );
}

import type { ReportFilters } from '@topstitch/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui';

interface NoInspectionsStateProps {
  filters: ReportFilters;
  onClearFilters: () => void;
}

export function NoInspectionsState({
  filters,
  onClearFilters,
}: NoInspectionsStateProps): ReactElement {
  const { t } = useTranslation('reports');
  const { startDate, endDate, ...optionalFilters } = filters;

  if (!Object.values(optionalFilters).some(Boolean)) {
    return (
      <EmptyState
        isCompact
        icon="bar-chart-outline"
        title={t('empty.title')}
        message={t('empty.message')}
      />
    );
  }
  return (
    <EmptyState
      isCompact
      icon="search-outline"
      title={t('empty.filteredTitle')}
      message={t('empty.filteredMessage')}
      action={{ label: t('filters.clear'), onPress: onClearFilters }}
    />
  );
}

import type { ReportFilters } from '@topstitch/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChip, IconChip } from '@/components/ui';
import { useFilterDefinitions } from '@/hooks/reports/useFilterDefinitions';
import { usePeriodFormatters } from '@/hooks/reports/usePeriodFormatters';
import { useLayout } from '@/hooks/useLayout';
import type { FilterSheetName } from './FilterSheet';

interface FilterChipsProps {
  filters: ReportFilters;
  onOpenSheet: (sheetName: FilterSheetName) => void;
}

/** A tablet has a chip for each filter. A phone keeps the unset ones in the Filters sheet. */
export function FilterChips({ filters, onOpenSheet }: FilterChipsProps): ReactElement {
  const { t } = useTranslation(['reports', 'common']);
  const { isTablet, isShort, isNarrow } = useLayout();
  const showsEveryFilter = isTablet && !isShort;
  const periodLabel = usePeriodFormatters().formatPeriod(filters);
  const definitions = Object.values(useFilterDefinitions(filters)).filter(
    ({ field, value, hasChoice }) =>
      hasChoice && (showsEveryFilter || value !== undefined || (field === 'lineId' && !isNarrow)),
  );

  return (
    <>
      {!showsEveryFilter && (
        <IconChip
          icon="options-outline"
          label={t('filters.title')}
          onPress={() => onOpenSheet('overview')}
        />
      )}
      <FilterChip
        title={t('common:fields.date')}
        valueLabel={periodLabel}
        onPress={() => onOpenSheet('period')}
      />
      {definitions.map(({ field, title, value, valueLabel }) => (
        <FilterChip
          key={field}
          title={title}
          valueLabel={valueLabel}
          isActive={value !== undefined}
          onPress={() => onOpenSheet(field)}
        />
      ))}
    </>
  );
}

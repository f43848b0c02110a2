import type { ReportFilters } from '@topstitch/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui';
import { useFilterDefinitions } from '@/hooks/reports/useFilterDefinitions';
import { usePeriodFormatters } from '@/hooks/reports/usePeriodFormatters';
import { useLayout } from '@/hooks/useLayout';
import { IconChip } from '../IconChip';
import type { FilterSheetName } from './FilterSheet';

interface FilterChipsProps {
  filters: ReportFilters;
  onOpenSheet: (sheetName: FilterSheetName) => void;
}

/** A tablet has a chip for each filter. A phone keeps the unset ones in the Filters sheet. */
export function FilterChips({ filters, onOpenSheet }: FilterChipsProps): ReactElement {
  const { t } = useTranslation(['reports', 'common']);
  const { isTablet, isNarrow } = useLayout();
  const periodLabel = usePeriodFormatters().formatPeriod(filters);
  const definitions = Object.values(useFilterDefinitions(filters)).filter(
    ({ field, value, hasChoice }) =>
      hasChoice && (isTablet || value !== undefined || (field === 'lineId' && !isNarrow)),
  );

  return (
    <>
      <Chip
        label={periodLabel}
        trailingIcon="chevron-down"
        accessibilityLabel={t('filters.value', {
          field: t('common:fields.date'),
          value: periodLabel,
        })}
        onPress={() => onOpenSheet('period')}
      />
      {definitions.map(({ field, title, value, valueLabel }) => (
        <Chip
          key={field}
          label={valueLabel}
          variant={value === undefined ? 'default' : 'active'}
          trailingIcon="chevron-down"
          accessibilityLabel={t('filters.value', { field: title, value: valueLabel })}
          onPress={() => onOpenSheet(field)}
        />
      ))}
      {!isTablet && (
        <IconChip
          icon="options-outline"
          label={t('filters.title')}
          onPress={() => onOpenSheet('overview')}
        />
      )}
    </>
  );
}

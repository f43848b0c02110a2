import type { ReactElement } from 'react';
import { OptionSheet } from '@/components/ui';
import { useFilterDefinitions } from '@/hooks/reports/useFilterDefinitions';
import type { FilterField, ReportSelection } from '@/services/reports/reportSelection';
import { DateRangeSheet } from './DateRangeSheet';
import { FilterOverviewSheet } from './FilterOverviewSheet';
import { PeriodSheet } from './PeriodSheet';

export type FilterSheetName = FilterField | 'overview' | 'period' | 'calendar';

interface FilterSheetProps {
  sheetName: FilterSheetName;
  selection: ReportSelection;
  onChange: (selection: ReportSelection) => void;
  /** Receives the next sheet, or null to close. */
  onSheetChange: (sheetName: FilterSheetName | null) => void;
}

export function FilterSheet({
  sheetName,
  selection,
  onChange,
  onSheetChange,
}: FilterSheetProps): ReactElement {
  const definitions = useFilterDefinitions(selection);
  const closeSheet = (): void => onSheetChange(null);
  const periodProps = {
    period: selection.period,
    onSelect: (period: ReportSelection['period']): void => onChange({ ...selection, period }),
    onClose: closeSheet,
  };

  if (sheetName === 'period') {
    return <PeriodSheet {...periodProps} onOpenCalendar={() => onSheetChange('calendar')} />;
  }
  if (sheetName === 'calendar') return <DateRangeSheet {...periodProps} />;
  if (sheetName === 'overview') {
    return (
      <FilterOverviewSheet
        definitions={Object.values(definitions).filter((definition) => definition.hasChoice)}
        onOpenFilter={onSheetChange}
        onClear={() => onChange({ period: selection.period })}
        onClose={closeSheet}
      />
    );
  }

  const { title, options, value } = definitions[sheetName];
  // A line of the previous floor would match nothing on the new one.
  const baseSelection = sheetName === 'floorId' ? { ...selection, lineId: undefined } : selection;
  return (
    <OptionSheet
      title={title}
      options={options}
      value={value}
      onSelect={(selectedValue) => onChange({ ...baseSelection, [sheetName]: selectedValue })}
      onClose={closeSheet}
    />
  );
}

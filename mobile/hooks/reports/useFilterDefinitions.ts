import type { ReportFilters } from '@topstitch/domain';
import { useTranslation } from 'react-i18next';
import type { SheetOption } from '@/components/ui';
import { useCatalog } from '@/hooks/useCatalog';
import { useUser } from '@/hooks/useUser';
import type { FilterField } from '@/services/reports/reportSelection';

type FilterOption = SheetOption<string | undefined>;

export interface FilterDefinition {
  field: FilterField;
  title: string;
  /** The first option clears the filter. */
  options: FilterOption[];
  value: string | undefined;
  valueLabel: string;
  /** False when the factory or the user has only one value, which `valueLabel` then names. */
  hasChoice: boolean;
}

function toOption(row: { id: string; name: string }): FilterOption {
  return { value: row.id, label: row.name };
}

/** Archived rows come last. They stay selectable, because past dates still have their records. */
function sortArchivedLast<Row extends { isArchived: boolean }>(rows: Row[]): Row[] {
  return [...rows].sort((first, second) => Number(first.isArchived) - Number(second.isArchived));
}

/** Describes each filter, with the options that the user's role and the chosen floor leave. */
export function useFilterDefinitions(
  values: Pick<ReportFilters, FilterField>,
): Record<FilterField, FilterDefinition> {
  const { t } = useTranslation(['reports', 'common']);
  const { factory, floors, lines, shifts, styles } = useCatalog();
  const user = useUser();
  const isManager = user.role === 'manager';
  const userLines = lines.filter((line) => isManager || user.lineIds.includes(line.id));
  const userFloors = floors.filter((floor) => userLines.some((line) => line.floorId === floor.id));
  const floorLines = userLines.filter((line) => !values.floorId || line.floorId === values.floorId);

  function defineFilter(
    field: FilterField,
    title: string,
    choices: FilterOption[],
  ): FilterDefinition {
    const value = values[field];
    const allLabel =
      field === 'lineId' && !isManager ? t('filters.myLines') : t(`filters.all.${field}`);
    const hasChoice = choices.length > 1 || value !== undefined;
    const selectedChoice = hasChoice
      ? choices.find((choice) => choice.value === value)
      : choices[0];
    const options = [{ value: undefined, label: allLabel }, ...choices];
    return {
      field,
      title,
      options,
      value,
      hasChoice,
      valueLabel: selectedChoice?.label ?? allLabel,
    };
  }

  const styleOptions = sortArchivedLast(styles).map(({ id, code, name }) => ({
    value: id,
    label: code,
    detail: name,
  }));
  const operationOptions = factory.operations.map((value) => ({ value, label: value }));
  const typeOptions = factory.inspectionTypes.map((value) => ({
    value,
    label: t(`common:inspectionTypes.${value}`),
  }));

  return {
    floorId: defineFilter('floorId', t('common:fields.floor'), userFloors.map(toOption)),
    lineId: defineFilter(
      'lineId',
      t('common:fields.line'),
      sortArchivedLast(floorLines).map(toOption),
    ),
    shiftId: defineFilter(
      'shiftId',
      t('common:fields.shift'),
      sortArchivedLast(shifts).map(toOption),
    ),
    styleId: defineFilter('styleId', t('common:fields.style'), styleOptions),
    operation: defineFilter('operation', t('common:fields.operation'), operationOptions),
    type: defineFilter('type', t('common:fields.inspectionType'), typeOptions),
  };
}

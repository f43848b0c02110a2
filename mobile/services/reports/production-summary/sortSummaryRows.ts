import type { SummaryDimension, SummaryRow, Totals } from '@topstitch/domain';

export type SummaryColumnKey = 'label' | keyof Totals;

export interface SummarySort {
  columnKey: SummaryColumnKey;
  direction: 'ascending' | 'descending';
}

/** Dates and nested groups read in order. A flat list starts with its highest DHU. */
export function getDefaultSort(groupBy: SummaryDimension[]): SummarySort {
  return groupBy.length > 1 || groupBy.includes('date')
    ? { columnKey: 'label', direction: 'ascending' }
    : { columnKey: 'dhuPercent', direction: 'descending' };
}

/** Reverses the sorted column. Another column starts with its first name or its highest figure. */
export function getNextSort(sort: SummarySort, columnKey: SummaryColumnKey): SummarySort {
  const isAscending =
    columnKey === sort.columnKey ? sort.direction === 'descending' : columnKey === 'label';
  return { columnKey, direction: isAscending ? 'ascending' : 'descending' };
}

/** `rows` must be in the server's order, which is by label and which also breaks ties. */
export function sortSummaryRows(
  rows: SummaryRow[],
  { columnKey, direction }: SummarySort,
): SummaryRow[] {
  if (columnKey === 'label') return direction === 'ascending' ? rows : [...rows].reverse();
  const sign = direction === 'ascending' ? 1 : -1;
  return [...rows].sort(
    (first, second) => sign * ((first[columnKey] ?? 0) - (second[columnKey] ?? 0)),
  );
}

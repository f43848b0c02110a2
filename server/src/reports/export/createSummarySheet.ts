import {
  SUMMARY_LABEL_FIELDS,
  type Language,
  type ProductionSummary,
  type SummaryDimension,
  type SummaryRow,
} from '@topstitch/domain';
import { createDateCell, createTextCell } from './cells';
import { createSheet, type ReportSheet, type SheetColumns } from './createSheet';
import { createTotalsFooter, TOTALS_COLUMNS } from './totalsColumns';

export function createSummarySheet(
  language: Language,
  { rows, totals }: ProductionSummary,
  groupBy: SummaryDimension[],
): ReportSheet {
  const labelColumns: SheetColumns<SummaryRow> = {};
  for (const dimension of groupBy) {
    const createCell = dimension === 'date' ? createDateCell : createTextCell;
    labelColumns[dimension] = (row) => createCell(row[SUMMARY_LABEL_FIELDS[dimension]] ?? '');
  }

  return createSheet(language, {
    title: 'productionSummary',
    rows,
    columns: { ...labelColumns, ...TOTALS_COLUMNS },
    footerCells: createTotalsFooter(language, totals, groupBy.length),
  });
}

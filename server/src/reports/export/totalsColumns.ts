import type { Language, Totals } from '@topstitch/domain';
import type { CellObject } from 'write-excel-file/node';
import { createCountCell, createPercentCell, createTextCell } from './cells';
import { createRowCells, type SheetColumns } from './createSheet';
import { HEADINGS_BY_LANGUAGE } from './headings';

export const TOTALS_COLUMNS: SheetColumns<Totals> = {
  inspectedCount: (totals) => createCountCell(totals.inspectedCount),
  passedCount: (totals) => createCountCell(totals.passedCount),
  defectiveCount: (totals) => createCountCell(totals.defectiveCount),
  rejectedCount: (totals) => createCountCell(totals.rejectedCount),
  defectCount: (totals) => createCountCell(totals.defectCount),
  dhuPercent: (totals) => createPercentCell(totals.dhuPercent),
  rightFirstTimePercent: (totals) => createPercentCell(totals.rightFirstTimePercent),
  repairedCount: (totals) => createCountCell(totals.repairedCount),
  rejectedAfterRepairCount: (totals) => createCountCell(totals.rejectedAfterRepairCount),
};

/** Creates the footer of a table that has `labelColumnCount` columns before `TOTALS_COLUMNS`. */
export function createTotalsFooter(
  language: Language,
  totals: Totals,
  labelColumnCount: number,
): CellObject[] {
  const labelCells = Array.from({ length: labelColumnCount }, (_, index) =>
    createTextCell(index === 0 ? HEADINGS_BY_LANGUAGE[language].total : null),
  );
  return [...labelCells, ...createRowCells(TOTALS_COLUMNS, totals)];
}

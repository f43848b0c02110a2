import { formatCell, isFilled } from '../spreadsheet/sheet';
import type { SheetContext } from './parseRows';

/** Notes the columns that were not read: by header, or by number if they have only values. */
export function reportIgnoredColumns({ sheet, report }: SheetContext): void {
  const ignoredIndexes = new Set<number>();
  for (const { cells } of [sheet.header, ...sheet.rows]) {
    for (const [index, cell] of cells.entries()) {
      if (isFilled(cell)) ignoredIndexes.add(index);
    }
  }
  for (const index of sheet.columnIndexByName.values()) ignoredIndexes.delete(index);

  const names = [...ignoredIndexes].map(
    (index) => formatCell(sheet.header.cells[index] ?? '') || `column ${index + 1} (no header)`,
  );
  if (names.length > 0) report.addNote(`Ignored columns: ${names.join(', ')}.`);
}

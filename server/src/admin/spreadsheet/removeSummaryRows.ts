import type { ImportReport } from '../imports/ImportReport';
import {
  formatCell,
  getCell,
  isFilled,
  type ColumnLayout,
  type Sheet,
  type SheetRow,
} from './sheet';

const TOTAL_LABEL_PATTERN = /^(grand |g\. ?|sub[ -]?)?totals?:?$/i;
/** Matches any label that ends in the word, such as "CUT-14 Total". */
const SUBTOTAL_LABEL_PATTERN = /\b(sub)?totals?:?$/i;
const NUMBER_PATTERN = /^[\p{Nd}., ]+$/u;
const SIGNATURE_PATTERN =
  /^(prepared|checked|approved|printed|generated) (by|on) ?:|^(prepared|checked|approved) by$/i;
const FOOTER_PATTERN = /^(prepared|checked|approved|printed|generated|page)\b/i;

function isSummaryRow(sheet: Sheet, row: SheetRow, layout: ColumnLayout): boolean {
  const label = formatCell(row.cells.find(isFilled) ?? '');
  if (SIGNATURE_PATTERN.test(label)) return true;
  if (FOOTER_PATTERN.test(label)) return row.cells.filter(isFilled).length === 1;
  if (!SUBTOTAL_LABEL_PATTERN.test(label)) return false;

  const emptyColumnNames = layout.required.filter((name) => getCell(sheet, row, name) === '');
  if (TOTAL_LABEL_PATTERN.test(label)) {
    return emptyColumnNames.length > 0 || row === sheet.rows.at(-1);
  }

  // A point named "Length total" that lacks one value is a faulty data row, and must be reported.
  const values = row.cells.filter(isFilled).slice(1).map(formatCell);
  return emptyColumnNames.length > 1 && values.every((value) => NUMBER_PATTERN.test(value));
}

/** Removes the totals, subtotals and footers of a printed report, with a note for each. */
export function removeSummaryRows(sheet: Sheet, layout: ColumnLayout, report: ImportReport): Sheet {
  const rows = sheet.rows.filter((row) => {
    if (!isSummaryRow(sheet, row, layout)) return true;
    report.addNote(`Row ${row.rowNumber} is a total or a footer and was skipped.`);
    return false;
  });
  return { ...sheet, rows };
}

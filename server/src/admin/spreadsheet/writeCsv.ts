import Papa from 'papaparse';
import { FORMULA_PATTERN } from './formulaEscape';

export type OutputCell = string | number | boolean | null | undefined;

/** Returns `rows` as CSV lines, with every text that starts like a formula escaped. */
export function formatCsvRows(rows: OutputCell[][]): string {
  if (rows.length === 0) return '';
  return `${Papa.unparse(rows, { newline: '\n', escapeFormulae: FORMULA_PATTERN })}\n`;
}

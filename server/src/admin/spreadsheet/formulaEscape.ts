/**
 * Matches text that a spreadsheet would run as a formula. Exports put an apostrophe before it.
 * Leading apostrophes match too, so that text which only looks escaped survives a round trip.
 */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

export function removeFormulaEscape(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}

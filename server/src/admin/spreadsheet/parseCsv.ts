import Papa from 'papaparse';
import { AdminError } from '../AdminError';
import { compareHeaderMatches, findHeader, HEADER_SEARCH_ROW_COUNT } from './findHeader';
import { removeFormulaEscape } from './formulaEscape';
import { trimPadding, type ColumnLayout } from './sheet';

const DELIMITERS = [',', ';', '\t', '|'];

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new AdminError(
      'The file is not UTF-8 text. In Excel, use Save As with the type "CSV UTF-8" or "Excel Workbook (.xlsx)".',
    );
  }
}

function splitRows(text: string, delimiter: string, maxRowCount = 0): Papa.ParseResult<string[]> {
  return Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    preview: maxRowCount,
    transform: (field) => removeFormulaEscape(trimPadding(field)),
  });
}

/** Picks the delimiter by header match, because titles and decimal commas skew a character count. */
function chooseDelimiter(text: string, layout: ColumnLayout): string {
  const candidates = DELIMITERS.map((delimiter) => ({
    delimiter,
    match: findHeader(splitRows(text, delimiter, HEADER_SEARCH_ROW_COUNT).data, layout),
  }));
  candidates.sort((first, second) => compareHeaderMatches(first.match, second.match));
  return candidates[0]?.delimiter ?? ',';
}

/** Papa Parse recognizes an opening quote only as the first character of a field. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  if (!text.includes(' "')) return text;
  return text.replace(new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*")`, 'gm'), '$1$2');
}

/** Returns every row of a CSV file, including the titles and empty rows. */
export function parseCsv(bytes: Uint8Array, layout: ColumnLayout): string[][] {
  const text = decodeUtf8(bytes).replace(/\r\n?/g, '\n');
  const delimiter = chooseDelimiter(text, layout);
  const { data, errors } = splitRows(removeSpacesBeforeQuotes(text, delimiter), delimiter);
  const quoteError = errors.find((error) => error.type === 'Quotes');
  if (quoteError) {
    throw new AdminError(
      `Row ${(quoteError.row ?? 0) + 1} has a value that starts with a quote (") but does not end with one. Close the quote, and double any quote inside the value.`,
    );
  }
  return data;
}

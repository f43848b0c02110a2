import { strFromU8, unzipSync } from 'fflate';

/** Matches a cell of type `e`, and captures its attributes and its value, such as #N/A. */
const ERROR_CELL_PATTERN = /<c( [^>]*\bt="e"[^>/]*)>(?:<f[^>]*>[^<]*(?:<\/f>)?)?<v>([^<]+)/g;
/** Matches a formula cell that has no stored result, and captures its attributes. */
const EMPTY_FORMULA_PATTERN = /<c( [^>/]*)><f[^>]*>[^<]*(?:<\/f>)?(?:<v ?\/>|<v><\/v>)?<\/c>/g;
const MERGED_RANGE_PATTERN = /<mergeCell ref="(\w+):(\w+)"/g;
const UNCALCULATED_FORMULA_TEXT = '#ERROR: the formula has no saved result';
const CHARACTERS_BY_ENTITY: Record<string, string> = {
  amp: '&',
  lt: '<',
  gt: '>',
  quot: '"',
  apos: "'",
};

interface CellPosition {
  rowIndex: number;
  columnIndex: number;
}

export interface MergedRange {
  start: CellPosition;
  end: CellPosition;
}

function getAttribute(tag: string, name: string): string {
  return new RegExp(`[ :]${name}="([^"]*)"`).exec(tag)?.[1] ?? '';
}

function decodeEntities(text: string): string {
  return text.replace(
    /&#?(\w+);/g,
    (_, entity: string) =>
      CHARACTERS_BY_ENTITY[entity] ?? String.fromCodePoint(Number(`0${entity}`)),
  );
}

/** Converts a reference such as AB12 to zero-based indexes. */
function parseCellReference(reference: string): CellPosition {
  const columnNumber = [...reference.replace(/\d/g, '')].reduce(
    (number, letter) => number * 26 + letter.charCodeAt(0) - 'A'.charCodeAt(0) + 1,
    0,
  );
  return { rowIndex: Number(reference.replace(/\D/g, '')) - 1, columnIndex: columnNumber - 1 };
}

/** Returns the XML of each worksheet by its name, without indentation or tag namespace prefixes. */
export function readWorksheetXmls(bytes: Buffer): Map<string, string> {
  const files = unzipSync(bytes, { filter: ({ name }) => /workbook|worksheets/.test(name) });
  const readXml = (filePath: string): string =>
    strFromU8(files[`xl/${filePath}`] ?? new Uint8Array())
      .replace(/(<\/?)\w+:/g, '$1')
      .replace(/>\s+</g, '><');

  const relationshipTags = readXml('_rels/workbook.xml.rels').match(/<Relationship [^>]*/g) ?? [];
  const pathsById = new Map(
    relationshipTags.map((tag) => [
      getAttribute(tag, 'Id'),
      getAttribute(tag, 'Target').replace('/xl/', ''),
    ]),
  );
  const sheetTags = readXml('workbook.xml').match(/<sheet (?:"[^"]*"|[^">])*/g) ?? [];
  return new Map(
    sheetTags.map((tag) => [
      decodeEntities(getAttribute(tag, 'name')),
      readXml(pathsById.get(getAttribute(tag, 'id')) ?? ''),
    ]),
  );
}

/** Returns the cells that hold an error value or a formula that was never calculated. */
export function findErrorCells(worksheetXml: string): (CellPosition & { text: string })[] {
  // A formula of type `str` with an empty value was calculated, and its result is "".
  const uncalculatedMatches = [...worksheetXml.matchAll(EMPTY_FORMULA_PATTERN)].filter(
    ([, attributes = '']) => getAttribute(attributes, 't') !== 'str',
  );
  return [...worksheetXml.matchAll(ERROR_CELL_PATTERN), ...uncalculatedMatches].map(
    ([, attributes = '', text = UNCALCULATED_FORMULA_TEXT]) => ({
      ...parseCellReference(getAttribute(attributes, 'r')),
      text,
    }),
  );
}

export function findMergedRanges(worksheetXml: string): MergedRange[] {
  return [...worksheetXml.matchAll(MERGED_RANGE_PATTERN)].map(([, start = '', end = '']) => ({
    start: parseCellReference(start),
    end: parseCellReference(end),
  }));
}

import { strFromU8, unzipSync } from 'fflate';

/** Matches a cell of type `e`, and captures its attributes and its value, such as #N/A. */
const ERROR_CELL_PATTERN = /<c( [^>]*\bt="e"[^>/]*)>(?:<f[^>]*>[^<]*(?:<\/f>)?)?<v>([^<]+)/g;
/** Matches a formula cell that has no stored result, and captures its attributes. */
const EMPTY_FORMULA_PATTERN = /<c( [^>/]*)><f[^>]*>[^<]*(?:<\/f>)?(?:<v ?\/>|<v><\/v>)?<\/c>/g;
const MERGED_RANGE_PATTERN = /<mergeCell ref="(\w+):(\w+)"/g;
const UNCALCULATED_FORMULA_TEXT = '#ERROR: the formula has no saved result';
const BUILT_IN_FORMAT_CODES = { 9: '0%', 10: '0.00%' };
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

interface WorkbookXml {
  worksheetXmlsByName: Map<string, string>;
  stylesXml: string;
}

function getAttribute(tag: string, name: string): string {
  return new RegExp(`[ :]${name}="([^"]*)"`).exec(tag)?.[1] ?? '';
}

function findTags(xml: string, tagName: string): string[] {
  return xml.match(new RegExp(`<${tagName}\\b(?:"[^"]*"|[^">])*`, 'g')) ?? [];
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

/** Returns the workbook's XML files, without indentation or tag namespace prefixes. */
export function readWorkbookXml(bytes: Buffer): WorkbookXml {
  const files = unzipSync(bytes, { filter: ({ name }) => /workbook|worksheets|styles/.test(name) });
  const readXml = (filePath: string): string =>
    strFromU8(files[`xl/${filePath}`] ?? new Uint8Array())
      .replace(/(<\/?)\w+:/g, '$1')
      .replace(/>\s+</g, '><');

  const relationshipTags = findTags(readXml('_rels/workbook.xml.rels'), 'Relationship');
  const pathsById = new Map(
    relationshipTags.map((tag) => [
      getAttribute(tag, 'Id'),
      getAttribute(tag, 'Target').replace('/xl/', ''),
    ]),
  );
  const sheetTags = findTags(readXml('workbook.xml'), 'sheet');
  const worksheetXmlsByName = new Map(
    sheetTags.map((tag) => [
      decodeEntities(getAttribute(tag, 'name')),
      readXml(pathsById.get(getAttribute(tag, 'id')) ?? ''),
    ]),
  );
  return { worksheetXmlsByName, stylesXml: readXml('styles.xml') };
}

/** Returns the number format of each cell style. Built-in formats other than percentages are ''. */
function readFormatCodes(stylesXml: string): string[] {
  const formatTags = findTags(/<numFmts.*<\/numFmts>/s.exec(stylesXml)?.[0] ?? '', 'numFmt');
  const styleTags = findTags(/<cellXfs.*<\/cellXfs>/s.exec(stylesXml)?.[0] ?? '', 'xf');
  const formatCodesById = new Map(Object.entries(BUILT_IN_FORMAT_CODES));
  for (const tag of formatTags) {
    formatCodesById.set(
      getAttribute(tag, 'numFmtId'),
      decodeEntities(getAttribute(tag, 'formatCode')),
    );
  }
  return styleTags.map((tag) => formatCodesById.get(getAttribute(tag, 'numFmtId')) ?? '');
}

/** Returns the cells whose number format satisfies `isMatch`. */
export function findFormattedCells(
  worksheetXml: string,
  stylesXml: string,
  isMatch: (formatCode: string) => boolean,
): (CellPosition & { formatCode: string })[] {
  const formatCodes = readFormatCodes(stylesXml);
  if (!formatCodes.some(isMatch)) return [];
  return findTags(worksheetXml, 'c').flatMap((tag) => {
    const formatCode = formatCodes[Number(getAttribute(tag, 's'))] ?? '';
    return isMatch(formatCode) ? { ...parseCellReference(getAttribute(tag, 'r')), formatCode } : [];
  });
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

import { LANGUAGES, type Language } from '@topstitch/domain';
import { LANGUAGE_SPELLINGS } from '../cells/parseChoice';
import type { ColumnLayout } from './sheet';

function addIdentifierSuffixes(noun: string): string[] {
  return ['code', 'no', 'number', 'id', 'ref'].map((suffix) => `${noun} ${suffix}`);
}

/** Other headers for a column. When a file has several of them, the earliest listed is read. */
const SPELLINGS_BY_COLUMN: Record<string, readonly string[]> = {
  archived: ['archive', 'inactive', 'retired'],
  back_image_path: ['back image', 'back image file', 'back sketch'],
  break_end: ['break end time', 'break to', 'lunch end'],
  break_start: ['break start time', 'break from', 'lunch start'],
  bundle: ['bundle barcode', ...addIdentifierSuffixes('bundle')],
  category: ['defect category', 'defect group', 'group', 'type'],
  color: ['colour', 'color name', 'colour name', 'colorway', 'colourway'],
  date: ['production date', 'target date', 'start date', 'from', 'day'],
  end: ['end time', 'shift end', 'ends', 'finish', 'to', 'out time'],
  floor: ['floor name', ...addIdentifierSuffixes('floor')],
  group: ['bundle group', ...addIdentifierSuffixes('group'), 'cut no', 'cut', 'lot no', 'lot'],
  image_path: ['image', 'front image path', 'front image', 'image file', 'front sketch', 'sketch'],
  line: ['line name', 'sewing line', 'production line', ...addIdentifierSuffixes('line')],
  lines: ['assigned lines', 'line', 'line name', 'line no'],
  locale: ['language', 'lang'],
  marker: ['marker name', 'label', 'location', 'position', 'name'],
  operation: ['operation name', 'op', 'process'],
  password: ['initial password'],
  piece: ['piece code', 'piece barcode', 'barcode', 'qr code', 'piece id', 'code'],
  piece_number: ['piece no', 'ply no', 'ply', 'sequence', 'seq', 'number', 'no'],
  pieces: ['target', 'target pieces', 'target qty', 'target pcs', 'quantity', 'qty', 'pcs'],
  quantity: ['qty', 'bundle qty', 'bundle quantity', 'qty pcs', 'pcs', 'pieces', 'no of pieces'],
  role: ['user role', 'designation', 'position'],
  shift: ['shift name', ...addIdentifierSuffixes('shift')],
  side: ['view', 'garment side'],
  size: ['size name', 'size code'],
  start: ['start time', 'shift start', 'starts', 'from', 'in time'],
  style: addIdentifierSuffixes('style'),
  target: ['spec', 'target value', 'spec value', 'nominal'],
  template: ['garment template'],
  tolerance: ['tol', 'tolerances'],
  tolerance_minus: ['tol minus', 'minus tol', 'minus tolerance', 'lower tolerance', 'minus'],
  tolerance_plus: ['tol plus', 'plus tol', 'plus tolerance', 'upper tolerance', 'plus'],
  unit: ['units', 'uom', 'unit of measure'],
  user_id: [
    'login',
    'user',
    ...addIdentifierSuffixes('employee'),
    'emp id',
    'card no',
    'id',
    'id no',
  ],
  x: ['x position', 'position x'],
  y: ['y position', 'position y'],
};

/** Matches a unit in brackets, as in `Target (cm)`. */
export const HEADER_UNIT_PATTERN = /[([]\s*(cm|in|inch|inches)\s*[)\]]/i;

/** Reduces a header to its letters and digits. The sign of `Tol -` or `Tol +` becomes a word. */
export function getHeaderKey(header: string): string {
  return header
    .normalize('NFKD')
    .toLowerCase()
    .replace(HEADER_UNIT_PATTERN, '')
    .replace(/[−–]/g, '-')
    .replace(/\+ ?\/? ?-|- ?\/? ?\+/g, '')
    .replace(/\+/g, 'plus')
    .replace(/^\(?-|-\)?$/g, 'minus')
    .replace(/#/g, 'no')
    .replace(/[^\p{L}\p{N}]/gu, '');
}

export function getTranslationColumnName(columnName: string, language: Language): string {
  return `${columnName}_${language}`;
}

/** Returns the accepted headers of every column in `layout`, in order of preference. */
export function getHeaderSpellings(layout: ColumnLayout): Map<string, string[]> {
  const spellingsByColumn = new Map<string, string[]>();
  for (const name of [...layout.required, ...layout.optional]) {
    const spellings = [
      name,
      ...(SPELLINGS_BY_COLUMN[name] ?? []),
      ...(layout.spellings?.[name] ?? []),
    ];
    spellingsByColumn.set(name, spellings);
    if (name !== layout.translated) continue;

    for (const language of LANGUAGES) {
      // Only the column's own name takes a language code: "Defect ID" is not Indonesian.
      const columnName = getTranslationColumnName(name, language);
      const namedSpellings = LANGUAGE_SPELLINGS[language].flatMap((languageName) => [
        ...spellings.flatMap((text) => [`${text} ${languageName}`, `${languageName} ${text}`]),
        languageName,
      ]);
      spellingsByColumn.set(columnName, [columnName, ...namedSpellings]);
    }
  }
  return spellingsByColumn;
}

import type { MeasurementUnit } from '@topstitch/domain';
import { parseBoolean } from '../cells/parseChoice';
import {
  findStatedUnit,
  parseTargetLength,
  parseToleranceLimit,
  parseToleranceRange,
  parseUnit,
} from '../cells/parseLength';
import { parseSize, parseText } from '../cells/parseText';
import type { ImportContext } from '../imports/ImportContext';
import {
  createOptionalParser,
  parseRows,
  reportCellProblem,
  requireValue,
} from '../imports/parseRows';
import { createTranslationParsers } from '../imports/translations';
import { getCell, type SheetRow } from '../spreadsheet/sheet';

const LENGTH_COLUMN_NAMES = ['target', 'tolerance', 'tolerance_minus', 'tolerance_plus'];

/** One point of one size. Its other properties are the translation columns. */
export interface SpecRow extends SheetRow {
  styleId: string;
  size: string;
  point: string;
  target: string;
  toleranceMinus: string;
  tolerancePlus: string;
  unit: MeasurementUnit;
  archived: boolean | null | undefined;
}

/** Returns the unit that the row's cells and headers agree on, or else the `unit` option. */
function resolveUnit(
  context: ImportContext,
  row: SheetRow & { unit: MeasurementUnit | null | undefined },
): MeasurementUnit | undefined {
  const { sheet, options } = context;
  let unit = row.unit ?? undefined;
  for (const columnName of LENGTH_COLUMN_NAMES) {
    const statedUnit =
      findStatedUnit(getCell(sheet, row, columnName) ?? '') ??
      findStatedUnit(getCell(sheet, sheet.header, columnName) ?? '');
    unit ??= statedUnit;
    if (statedUnit && statedUnit !== unit) {
      reportCellProblem(
        context,
        row,
        columnName,
        `has the unit ${statedUnit}, but its row has the unit ${unit}`,
      );
    }
  }
  unit ??= options.unit;
  if (!unit) {
    const reportedRow = sheet.columnIndexByName.has('unit') ? row : sheet.header;
    reportCellProblem(
      context,
      reportedRow,
      'unit',
      'is missing. Add it, or pass --unit cm or --unit in',
    );
  }
  return unit;
}

/** Parses a sheet with one spec a row. `chartSize` is the size of a chart's `target` column. */
export function parseSpecRows(context: ImportContext, chartSize?: string): SpecRow[] {
  const parseStyleId = requireValue(context.styles.parseId);
  const rows = parseRows(context, {
    style: (cell) =>
      parseStyleId(cell === undefined || cell === '' ? context.options.styleCode : cell),
    size: chartSize === undefined ? requireValue(parseSize) : () => chartSize,
    point: requireValue(parseText),
    target: requireValue(parseTargetLength),
    tolerance: createOptionalParser(parseToleranceRange),
    tolerance_minus: createOptionalParser(parseToleranceLimit),
    tolerance_plus: createOptionalParser(parseToleranceLimit),
    unit: createOptionalParser(parseUnit),
    archived: createOptionalParser(parseBoolean),
    ...createTranslationParsers('point'),
  });

  return rows.flatMap((row) => {
    const unit = resolveUnit(context, row);
    const toleranceMinus = row.tolerance_minus ?? row.tolerance?.minus;
    const tolerancePlus = row.tolerance_plus ?? row.tolerance?.plus;
    if (toleranceMinus === undefined || tolerancePlus === undefined) {
      const limitColumnName = toleranceMinus === undefined ? 'tolerance_minus' : 'tolerance_plus';
      const columnName = row.tolerance === null ? 'tolerance' : limitColumnName;
      reportCellProblem(
        context,
        row,
        columnName,
        'gives no tolerance. Write 0 to allow no deviation',
      );
      return [];
    }
    return unit ? [{ ...row, styleId: row.style, toleranceMinus, tolerancePlus, unit }] : [];
  });
}

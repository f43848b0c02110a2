import { indexById, parseTimeOfDayMs } from '@topstitch/domain';
import { millisecondsInDay } from 'date-fns/constants';
import type { Row } from '../../database/tables';
import { createCatalogId, getNameKey } from '../catalogKeys';
import { parseBoolean } from '../cells/parseChoice';
import { normalizeNumerals } from '../cells/parseNumber';
import { parseText } from '../cells/parseText';
import { parseTime } from '../cells/parseTime';
import { loadCatalogRows, type FactoryContext } from '../factories/loadFactoryContext';
import type { ImportContext } from '../imports/ImportContext';
import {
  createOptionalParser,
  mergeFlag,
  mergeValue,
  parseRows,
  removeDuplicateRows,
  reportCellProblem,
  requireValue,
} from '../imports/parseRows';
import { reportRevisions, saveCatalogRows } from '../imports/saveCatalogRows';
import { getCell, type SheetRow } from '../spreadsheet/sheet';
import { sortFileRows, type FileRow } from './fileRows';
import type { TableDefinition } from './TableDefinition';

function toFileRow(shift: Row<'shifts'>): FileRow {
  return {
    shift: shift.name,
    start: shift.startTime,
    end: shift.endTime,
    break_start: shift.breakStartTime,
    break_end: shift.breakEndTime,
    archived: shift.isArchived,
  };
}

/** "8:00 to 5:00" is an afternoon without its PM far more often than a 21-hour shift. */
function validateEnd(context: ImportContext, row: SheetRow, shift: Row<'shifts'>): void {
  const { startTime, endTime } = shift;
  const canBeAfternoon = /^0[1-9]/.test(endTime) && endTime <= startTime && startTime < '13:00';
  if (!canBeAfternoon) return;

  const endCell = getCell(context.sheet, row, 'end') ?? '';
  const problem = `is ambiguous after a start at ${startTime}`;
  // A time cell does not record whether it was typed with AM or a leading zero.
  if (endCell instanceof Date) {
    const advice = `Add PM, or for the next morning format the cell as Text and enter ${endTime}`;
    reportCellProblem(context, row, 'end', `${problem}. ${advice}`);
  } else if (/^[1-9]([:.]\d\d)*$/.test(normalizeNumerals(endCell))) {
    const advice = 'Add AM or PM, or use the 24-hour form HH:mm';
    reportCellProblem(context, row, 'end', `${problem}. ${advice}`);
  }
}

function validateBreak(context: ImportContext, row: SheetRow, shift: Row<'shifts'>): void {
  const { startTime, endTime, breakStartTime, breakEndTime } = shift;
  if (breakStartTime === null && breakEndTime === null) return;
  if (breakStartTime === null || breakEndTime === null) {
    const columnName = breakStartTime === null ? 'break_start' : 'break_end';
    reportCellProblem(
      context,
      row,
      columnName,
      'gives no time, and a break needs a start and an end',
    );
    return;
  }

  const getElapsedMs = (time: string): number =>
    (parseTimeOfDayMs(time) - parseTimeOfDayMs(startTime) + millisecondsInDay) % millisecondsInDay;
  const durationMs = getElapsedMs(endTime) || millisecondsInDay;
  const breakEndMs = getElapsedMs(breakEndTime);
  if (getElapsedMs(breakStartTime) >= breakEndMs || breakEndMs > durationMs) {
    const message = `gives a break of ${breakStartTime}-${breakEndTime}, which is not within the shift of ${startTime}-${endTime}`;
    reportCellProblem(context, row, 'break_end', message);
  }
}

async function importShifts(context: ImportContext): Promise<void> {
  const parsedRows = parseRows(context, {
    shift: requireValue(parseText),
    start: requireValue(parseTime),
    end: requireValue(parseTime),
    break_start: createOptionalParser(parseTime),
    break_end: createOptionalParser(parseTime),
    archived: createOptionalParser(parseBoolean),
  });
  const rows = removeDuplicateRows(context, parsedRows, 'shift', (row) => getNameKey(row.shift));
  const storedShifts = indexById(await loadCatalogRows(context, 'shifts'));

  const revisions = rows.map((row) => {
    const id = createCatalogId(context.factory.id, 'shift', getNameKey(row.shift));
    const stored = storedShifts.get(id);
    const imported = {
      id,
      factoryId: context.factory.id,
      name: row.shift,
      startTime: row.start,
      endTime: row.end,
      breakStartTime: mergeValue(row.break_start, stored?.breakStartTime),
      breakEndTime: mergeValue(row.break_end, stored?.breakEndTime),
      isArchived: mergeFlag(row.archived, stored?.isArchived),
    };
    validateEnd(context, row, imported);
    validateBreak(context, row, imported);
    return { stored, imported };
  });

  await saveCatalogRows(context, 'shifts', revisions);
  reportRevisions(context, revisions, ['shift'], toFileRow);
}

async function exportShifts(context: FactoryContext): Promise<FileRow[]> {
  const shifts = await loadCatalogRows(context, 'shifts');
  return sortFileRows(shifts.map(toFileRow), ['start', 'shift']);
}

export const shiftsTable: TableDefinition = {
  required: ['shift', 'start', 'end'],
  optional: ['break_start', 'break_end', 'archived'],
  spellings: { shift: ['name'] },
  importRows: importShifts,
  exportRows: exportShifts,
};

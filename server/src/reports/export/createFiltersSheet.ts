import type { Language } from '@topstitch/domain';
import type { CellObject } from 'write-excel-file/node';
import type { ReportScope } from '../reportScope';
import { createDateCell, createTextCell } from './cells';
import { createSheet, type ReportSheet } from './createSheet';
import { HEADINGS_BY_LANGUAGE } from './headings';

/** States what the workbook covers. Its lines reflect the floor filter and the user's access. */
export function createFiltersSheet(language: Language, scope: ReportScope): ReportSheet {
  const { catalog, linesById, shiftsById, stylesById } = scope.factoryCatalog;
  const headings = HEADINGS_BY_LANGUAGE[language];
  const createFilterCell = (name: string | undefined): CellObject =>
    createTextCell(name ?? headings.all);

  return createSheet(language, {
    title: 'filters',
    rows: [scope],
    columns: {
      factory: () => createTextCell(catalog.factory.name),
      startDate: ({ startDate }) => createDateCell(startDate),
      endDate: ({ endDate }) => createDateCell(endDate),
      line: ({ lineIds }) =>
        createFilterCell(lineIds?.map((id) => linesById.get(id)?.name).join(', ')),
      shift: ({ shiftId }) =>
        createFilterCell(shiftId && (shiftsById.get(shiftId)?.name ?? shiftId)),
      style: ({ styleId }) =>
        createFilterCell(styleId && (stylesById.get(styleId)?.code ?? styleId)),
      operation: ({ operation }) => createFilterCell(operation),
      inspectionType: ({ type }) => createFilterCell(type && headings[type]),
    },
  });
}

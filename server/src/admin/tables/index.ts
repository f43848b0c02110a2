import { bundlesTable } from './bundlesTable';
import { defectTypesTable } from './defectTypesTable';
import { linesTable } from './linesTable';
import { markersTable } from './markersTable';
import { measurementSpecsTable } from './measurementSpecsTable';
import { piecesTable } from './piecesTable';
import { shiftsTable } from './shiftsTable';
import { stylesTable } from './stylesTable';
import { targetsTable } from './targetsTable';
import { usersTable } from './usersTable';

/** In import order: a table refers only to those before it. */
export const TABLES = {
  lines: linesTable,
  shifts: shiftsTable,
  users: usersTable,
  styles: stylesTable,
  markers: markersTable,
  'defect-types': defectTypesTable,
  'measurement-specs': measurementSpecsTable,
  bundles: bundlesTable,
  pieces: piecesTable,
  targets: targetsTable,
};

export type TableName = keyof typeof TABLES;

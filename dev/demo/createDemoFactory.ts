import { createFactory } from '@topstitch/server/admin/factories/createFactory';
import type { Database } from '@topstitch/server/database/createDatabase';
import { getLineName, LINE_PROFILES, SHIFT_NAMES } from './history/lineProfiles';
import { END_LINE_OPERATION, FIRST_PRODUCTION_DATE } from './history/scheduleShift';
import { importDemoTable } from './importDemoTable';
import { importDemoUsers } from './importDemoUsers';

const CSV_TABLES = [
  'lines',
  'shifts',
  'styles',
  'defect-types',
  'measurement-specs',
  'bundles',
] as const;

async function importTargets(database: Database, code: string): Promise<void> {
  const rows = LINE_PROFILES.flatMap((line) =>
    SHIFT_NAMES.map((shift) => ({
      line: getLineName(line),
      shift,
      date: FIRST_PRODUCTION_DATE,
      pieces: line.targetPieces[shift],
    })),
  );
  await importDemoTable(database, code, 'targets', rows);
}

/** Creates a factory with the demo's reference data and no inspections. */
export async function createDemoFactory(
  database: Database,
  { code, timeZone }: { code: string; timeZone: string },
): Promise<void> {
  const inlineOperations = new Set(LINE_PROFILES.flatMap((line) => line.style.inlineOperations));
  await createFactory(database, {
    code,
    name: 'Demo Apparel',
    timeZone,
    photoRequiredOnReject: true,
    labelPrintingEnabled: true,
    enabledModules: ['cut-plan', 'audits', 'packaging'],
    operations: [...inlineOperations, END_LINE_OPERATION],
  });
  for (const table of CSV_TABLES) await importDemoTable(database, code, table);
  await importTargets(database, code);
  await importDemoUsers(database, code);
}

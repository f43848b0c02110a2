import type { Database } from '@topstitch/server/database/createDatabase';
import { anyOf } from '@topstitch/server/database/sqlHelpers';
import { buildDueReinspections } from './history/buildDueReinspections';
import { buildInspection, getPieceCode } from './history/buildInspection';
import type { HistoryContext } from './history/historyContext';
import { getLineName } from './history/lineProfiles';
import { scheduleHistory } from './history/scheduleHistory';
import { BUNDLE_QUANTITY, type ScheduledInspection } from './history/scheduleShift';
import { uploadRecords } from './history/uploadRecords';
import { importDemoTable } from './importDemoTable';
import { loadDemoCatalog } from './loadDemoCatalog';

interface HistoryOptions {
  code: string;
  photoDirectory: string;
  /** Number of days before today. */
  dayCount?: number;
  /** Unix time at which the history ends. */
  nowMs?: number;
}

async function listMissingInspections(
  database: Database,
  context: HistoryContext,
  dayCount: number,
): Promise<ScheduledInspection[]> {
  const schedule = scheduleHistory(context, dayCount);
  const storedRows = await database
    .selectFrom('inspections')
    .select('pieceCode')
    .where('factoryId', '=', context.catalog.factory.id)
    .where('pieceCode', '=', anyOf(schedule.map(getPieceCode)))
    .execute();
  const inspectedCodes = new Set(storedRows.map((row) => row.pieceCode));
  return schedule.filter((scheduled) => !inspectedCodes.has(getPieceCode(scheduled)));
}

async function importBundles(
  database: Database,
  code: string,
  schedule: ScheduledInspection[],
): Promise<void> {
  const bundles = new Set(schedule.map((scheduled) => scheduled.bundle));
  const rows = [...bundles].map(({ code, line, color, size, groupCode, operation }) => ({
    bundle: code,
    style: line.style.code,
    color,
    size,
    group: groupCode,
    line: getLineName(line),
    quantity: BUNDLE_QUANTITY,
    operation,
  }));
  await importDemoTable(database, code, 'bundles', rows);
}

/** Adds the bundles, inspections, photos and repairs that the factory lacks up to `nowMs`. */
export async function seedDemoHistory(database: Database, options: HistoryOptions): Promise<void> {
  const { code, photoDirectory, dayCount = 14, nowMs = Date.now() } = options;
  const storage = { database, photoDirectory };
  const catalog = await loadDemoCatalog(database, code);
  const context: HistoryContext = { catalog, nowMs, pictures: new Map() };

  const schedule = await listMissingInspections(database, context, dayCount);
  await importBundles(database, code, schedule);
  const inspections = schedule.map((scheduled) => buildInspection(context, scheduled));
  await uploadRecords(storage, context, inspections);

  const reinspections = await buildDueReinspections(database, context);
  await uploadRecords(storage, context, reinspections);
}

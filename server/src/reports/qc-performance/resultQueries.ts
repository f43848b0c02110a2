import {
  calculateTotals,
  getPreviousRange,
  type LineDhu,
  type QcPerformance,
  type ResultCounts,
  type Totals,
} from '@topstitch/domain';
import { sql } from 'kysely';
import type { Database } from '../../database/createDatabase';
import { formatLocalTime } from '../localTime';
import { buildScopeCondition, type ReportScope } from '../reportScope';
import { selectResultCounts } from '../selectResultCounts';
import { getCatalogRow } from './catalogNames';

type LineCounts = ResultCounts & { lineId: string; intervalStart: null };
type IntervalCounts = ResultCounts & { lineId: null; intervalStart: string };
type DhuFigures = Pick<Totals, 'inspectedCount' | 'defectCount' | 'dhuPercent'>;

function calculateDhuFigures(counts: ResultCounts): DhuFigures {
  const { inspectedCount, defectCount, dhuPercent } = calculateTotals([counts]);
  return { inspectedCount, defectCount, dhuPercent };
}

function rankLines(scope: ReportScope, rows: LineCounts[]): LineDhu[] {
  return rows
    .map((row) => ({
      lineId: row.lineId,
      lineName: getCatalogRow(scope.factoryCatalog.linesById, row.lineId).name,
      ...calculateDhuFigures(row),
    }))
    .sort(
      (first, second) =>
        Number(second.dhuPercent) - Number(first.dhuPercent) ||
        first.lineName.localeCompare(second.lineName),
    );
}

/** Derives the totals, the line ranking and the trend from one scan of the roll-up. */
export async function getResultFigures(
  database: Database,
  scope: ReportScope,
): Promise<Pick<QcPerformance, 'totals' | 'lines' | 'dhuTrend'>> {
  const isHourly = scope.startDate === scope.endDate;
  const intervalColumn = isHourly ? 'hourStart' : 'productionDate';
  const { timeZone } = scope.factoryCatalog.catalog.factory;
  const rows = await selectResultCounts(database, buildScopeCondition('hourlyTotals', scope))
    .select([`${intervalColumn} as intervalStart`, 'lineId'])
    .groupBy(sql`grouping sets ((${sql.ref(intervalColumn)}), (line_id))`)
    .orderBy(intervalColumn)
    .$castTo<LineCounts | IntervalCounts>()
    .execute();
  const lineRows = rows.filter((row) => row.lineId !== null);
  const points = rows
    .filter((row) => row.intervalStart !== null)
    .map((row) => ({
      label: isHourly
        ? formatLocalTime(Date.parse(row.intervalStart), timeZone)
        : row.intervalStart,
      ...calculateDhuFigures(row),
    }));

  return {
    totals: calculateTotals(lineRows),
    lines: rankLines(scope, lineRows),
    dhuTrend: { interval: isHourly ? 'hour' : 'day', points },
  };
}

export async function getPreviousTotals(database: Database, scope: ReportScope): Promise<Totals> {
  const previousScope = { ...scope, ...getPreviousRange(scope) };
  return calculateTotals(
    await selectResultCounts(
      database,
      buildScopeCondition('hourlyTotals', previousScope),
    ).execute(),
  );
}

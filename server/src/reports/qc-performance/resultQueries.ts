import { tz } from '@date-fns/tz';
import {
  calculateTotals,
  getPreviousRange,
  type DhuTrend,
  type QcPerformance,
  type ResultCounts,
  type Totals,
} from '@topstitch/domain';
import { format } from 'date-fns';
import type { Database } from '../../database/createDatabase';
import type { ReportScope } from '../reportScope';
import { selectResultCounts } from '../selectResultCounts';
import { getCatalogRow } from './catalogNames';

type DhuFigures = Pick<Totals, 'inspectedCount' | 'defectCount' | 'dhuPercent'>;

function calculateDhuFigures(counts: ResultCounts): DhuFigures {
  const { inspectedCount, defectCount, dhuPercent } = calculateTotals([counts]);
  return { inspectedCount, defectCount, dhuPercent };
}

/** Returns the totals, and the lines with the highest DHU first. */
export async function getLineFigures(
  database: Database,
  scope: ReportScope,
): Promise<Pick<QcPerformance, 'totals' | 'lines'>> {
  const rows = await selectResultCounts(database, scope)
    .select('lineId')
    .groupBy('lineId')
    .execute();
  const lines = rows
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
  return { totals: calculateTotals(rows), lines };
}

export async function getPreviousTotals(database: Database, scope: ReportScope): Promise<Totals> {
  const previousScope = { ...scope, ...getPreviousRange(scope) };
  return calculateTotals(await selectResultCounts(database, previousScope).execute());
}

export async function getDhuTrend(database: Database, scope: ReportScope): Promise<DhuTrend> {
  const isHourly = scope.startDate === scope.endDate;
  const column = isHourly ? 'hourStart' : 'productionDate';
  const timeZone = tz(scope.factoryCatalog.catalog.factory.timeZone);
  const rows = await selectResultCounts(database, scope)
    .select(`${column} as intervalStart`)
    .groupBy(column)
    .orderBy(column)
    .execute();
  const points = rows.map((row) => ({
    label: isHourly ? format(row.intervalStart, 'HH:mm', { in: timeZone }) : row.intervalStart,
    ...calculateDhuFigures(row),
  }));
  return { interval: isHourly ? 'hour' : 'day', points };
}

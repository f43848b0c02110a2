import { tz } from '@date-fns/tz';
import {
  calculateTotals,
  getPreviousRange,
  type LineDhu,
  type QcPerformance,
  type ResultCounts,
  type Totals,
} from '@topstitch/domain';
import { format } from 'date-fns';
import { groupBy } from '../../collections';
import type { Database } from '../../database/createDatabase';
import type { ReportScope } from '../reportScope';
import { selectResultCounts } from '../selectResultCounts';
import { getCatalogRow } from './catalogNames';

type DhuFigures = Pick<Totals, 'inspectedCount' | 'defectCount' | 'dhuPercent'>;

function calculateDhuFigures(rows: ResultCounts[]): DhuFigures {
  const { inspectedCount, defectCount, dhuPercent } = calculateTotals(rows);
  return { inspectedCount, defectCount, dhuPercent };
}

function rankLines(scope: ReportScope, rows: (ResultCounts & { lineId: string })[]): LineDhu[] {
  return [...groupBy(rows, (row) => row.lineId)]
    .map(([lineId, lineRows]) => ({
      lineId,
      lineName: getCatalogRow(scope.factoryCatalog.linesById, lineId).name,
      ...calculateDhuFigures(lineRows),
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
  const timeZone = tz(scope.factoryCatalog.catalog.factory.timeZone);
  const rows = await selectResultCounts(database, scope)
    .select([`${intervalColumn} as intervalStart`, 'lineId'])
    .groupBy([intervalColumn, 'lineId'])
    .orderBy(intervalColumn)
    .execute();
  const points = [...groupBy(rows, (row) => row.intervalStart)].map(([start, intervalRows]) => ({
    label: isHourly ? format(start, 'HH:mm', { in: timeZone }) : start,
    ...calculateDhuFigures(intervalRows),
  }));

  return {
    totals: calculateTotals(rows),
    lines: rankLines(scope, rows),
    dhuTrend: { interval: isHourly ? 'hour' : 'day', points },
  };
}

export async function getPreviousTotals(database: Database, scope: ReportScope): Promise<Totals> {
  const previousScope = { ...scope, ...getPreviousRange(scope) };
  return calculateTotals(await selectResultCounts(database, previousScope).execute());
}

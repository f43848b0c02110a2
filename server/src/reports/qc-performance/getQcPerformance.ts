import type { QcPerformance } from '@topstitch/domain';
import type { Database } from '../../database/createDatabase';
import type { ReportScope } from '../reportScope';
import { getDefectFigures } from './getDefectFigures';
import { getMeasurementPoints } from './getMeasurementPoints';
import { getMedianRepairSeconds } from './getMedianRepairSeconds';
import { getRejectReasons } from './getRejectReasons';
import { getUnresolvedTotals } from './getUnresolvedTotals';
import { listUnresolvedGroups, type GroupListOptions } from './listUnresolvedGroups';
import { getPreviousTotals, getResultFigures } from './resultQueries';

type ResultField = 'totals' | 'lines' | 'dhuTrend' | 'previousTotals';
type DefectField = 'topDefectTypes' | 'defectCategories' | 'markerDefectCounts' | 'rejectReasons';

async function loadResultSections(
  database: Database,
  scope: ReportScope,
): Promise<Pick<QcPerformance, ResultField>> {
  return {
    ...(await getResultFigures(database, scope)),
    previousTotals: await getPreviousTotals(database, scope),
  };
}

async function loadDefectSections(
  database: Database,
  scope: ReportScope,
  { defectTypeId }: GroupListOptions,
): Promise<Pick<QcPerformance, DefectField>> {
  return {
    ...(await getDefectFigures(database, scope, defectTypeId)),
    rejectReasons: await getRejectReasons(database, scope),
  };
}

async function loadTicketSections(
  database: Database,
  scope: ReportScope,
  options: GroupListOptions,
): Promise<Omit<QcPerformance, ResultField | DefectField | 'measurementPoints'>> {
  return {
    ...(await listUnresolvedGroups(database, scope, options)),
    unresolvedTotals: await getUnresolvedTotals(database, scope),
    medianRepairSeconds: await getMedianRepairSeconds(database, scope),
  };
}

/** Runs the queries in four concurrent sequences, so one report holds at most 4 connections. */
export async function getQcPerformance(
  database: Database,
  scope: ReportScope,
  options: GroupListOptions,
): Promise<QcPerformance> {
  const [resultSections, defectSections, ticketSections, measurementPoints] = await Promise.all([
    loadResultSections(database, scope),
    loadDefectSections(database, scope, options),
    loadTicketSections(database, scope, options),
    getMeasurementPoints(database, scope),
  ]);
  return { ...resultSections, ...defectSections, ...ticketSections, measurementPoints };
}

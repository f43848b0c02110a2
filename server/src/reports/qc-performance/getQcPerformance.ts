import type { QcPerformance } from '@topstitch/domain';
import type { Database } from '../../database/createDatabase';
import type { ReportScope } from '../reportScope';
import { calculateCategoryShares, getMarkerDefectCounts, getTopDefectTypes } from './defectQueries';
import { getMeasurementPoints } from './getMeasurementPoints';
import { getUnresolvedTotals } from './getUnresolvedTotals';
import { listUnresolvedGroups, type GroupListOptions } from './listUnresolvedGroups';
import { getMedianRepairSeconds, getRejectReasons } from './repairQueries';
import { getPreviousTotals, getResultFigures } from './resultQueries';

type RollUpField = 'totals' | 'lines' | 'previousTotals' | 'dhuTrend' | 'measurementPoints';
type DefectField = 'topDefectTypes' | 'defectCategories' | 'markerDefectCounts' | 'rejectReasons';

async function loadRollUpSections(
  database: Database,
  scope: ReportScope,
): Promise<Pick<QcPerformance, RollUpField>> {
  return {
    ...(await getResultFigures(database, scope)),
    previousTotals: await getPreviousTotals(database, scope),
    measurementPoints: await getMeasurementPoints(database, scope),
  };
}

async function loadDefectSections(
  database: Database,
  scope: ReportScope,
  { defectTypeId }: GroupListOptions,
): Promise<Pick<QcPerformance, DefectField>> {
  const topDefectTypes = await getTopDefectTypes(database, scope);
  return {
    topDefectTypes,
    defectCategories: calculateCategoryShares(topDefectTypes),
    markerDefectCounts: await getMarkerDefectCounts(database, scope, defectTypeId),
    rejectReasons: await getRejectReasons(database, scope),
  };
}

async function loadTicketSections(
  database: Database,
  scope: ReportScope,
  options: GroupListOptions,
): Promise<Omit<QcPerformance, RollUpField | DefectField>> {
  return {
    ...(await listUnresolvedGroups(database, scope, options)),
    unresolvedTotals: await getUnresolvedTotals(database, scope),
    medianRepairSeconds: await getMedianRepairSeconds(database, scope),
  };
}

/** Runs the queries in three concurrent sequences, so one report holds at most 3 connections. */
export async function getQcPerformance(
  database: Database,
  scope: ReportScope,
  options: GroupListOptions,
): Promise<QcPerformance> {
  const [rollUpSections, defectSections, ticketSections] = await Promise.all([
    loadRollUpSections(database, scope),
    loadDefectSections(database, scope, options),
    loadTicketSections(database, scope, options),
  ]);
  return { ...rollUpSections, ...defectSections, ...ticketSections };
}

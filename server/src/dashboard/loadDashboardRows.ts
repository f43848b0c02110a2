import type { RepeatingDefect, SilentDevice, Target, TopDefect } from '@topstitch/domain';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../database/createDatabase';
import type { DashboardScope } from './dashboardScope';
import {
  buildOpenRepairCountQuery,
  buildResultCountsQuery,
  buildTopDefectTypesQuery,
  type HourCounts,
  type LineShiftCounts,
} from './figureQueries';
import { buildRepeatingDefectsQuery, buildSilentDevicesQuery } from './noticeQueries';
import { buildEffectiveTargetsQuery } from './targetQueries';

interface DashboardRows {
  lineRows: LineShiftCounts[];
  hourRows: HourCounts[];
  targets: Target[];
  openRepairCount: number;
  topDefectTypes: TopDefect[];
  repeatingDefects: RepeatingDefect[];
  silentDevices: SilentDevice[];
}

/** Runs two statements concurrently. The figures share one, and so come from one snapshot. */
export async function loadDashboardRows(
  database: Database,
  scope: DashboardScope,
): Promise<DashboardRows> {
  const figuresQuery = database.selectNoFrom([
    jsonArrayFrom(buildResultCountsQuery(database, scope)).as('resultRows'),
    buildOpenRepairCountQuery(scope).as('openRepairCount'),
    jsonArrayFrom(buildTopDefectTypesQuery(scope)).as('topDefectTypes'),
  ]);
  const targetsAndNoticesQuery = database.selectNoFrom([
    jsonArrayFrom(buildEffectiveTargetsQuery(scope)).as('targets'),
    jsonArrayFrom(buildRepeatingDefectsQuery(scope)).as('repeatingDefects'),
    jsonArrayFrom(buildSilentDevicesQuery(scope)).as('silentDevices'),
  ]);
  const [{ resultRows, ...otherFigures }, targetsAndNotices] = await Promise.all([
    figuresQuery.executeTakeFirstOrThrow(),
    targetsAndNoticesQuery.executeTakeFirstOrThrow(),
  ]);

  return {
    ...otherFigures,
    ...targetsAndNotices,
    lineRows: resultRows.filter((row) => row.hourStart === null),
    hourRows: resultRows.filter((row) => row.hourStart !== null),
  };
}

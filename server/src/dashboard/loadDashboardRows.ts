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

/** Uses one statement, so a request holds one connection and all rows come from one snapshot. */
export async function loadDashboardRows(
  database: Database,
  scope: DashboardScope,
): Promise<DashboardRows> {
  const { resultRows, ...otherRows } = await database
    .selectNoFrom([
      jsonArrayFrom(buildResultCountsQuery(database, scope)).as('resultRows'),
      jsonArrayFrom(buildEffectiveTargetsQuery(scope)).as('targets'),
      buildOpenRepairCountQuery(scope).as('openRepairCount'),
      jsonArrayFrom(buildTopDefectTypesQuery(scope)).as('topDefectTypes'),
      jsonArrayFrom(buildRepeatingDefectsQuery(scope)).as('repeatingDefects'),
      jsonArrayFrom(buildSilentDevicesQuery(scope)).as('silentDevices'),
    ])
    .executeTakeFirstOrThrow();

  return {
    ...otherRows,
    lineRows: resultRows.filter((row) => row.hourStart === null),
    hourRows: resultRows.filter((row) => row.hourStart !== null),
  };
}

import type { RepeatingDefect, SilentDevice } from '@topstitch/domain';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { subMinutes } from 'date-fns/subMinutes';
import { sql } from 'kysely';
import type { Database } from '../database/createDatabase';
import { buildDashboardCondition, type DashboardScope } from './dashboardScope';

const REPEAT_WINDOW_MINUTES = 60;
const MIN_REPEAT_PIECE_COUNT = 3;
const MIN_SILENT_MINUTES = 15;

/** Counts pieces over both inspection types, because the cause is on the line whoever finds it. */
export async function loadRepeatingDefects(
  database: Database,
  scope: DashboardScope,
): Promise<RepeatingDefect[]> {
  const { rows } = await sql<RepeatingDefect>`
    select line_id, defect_type_id, marker_id,
      min(measurement_spec_id::text) as measurement_spec_id,
      count(distinct piece_id) as piece_count
    from defects
    where ${buildDashboardCondition('defects', { ...scope, type: undefined })}
      and created_at >= ${subMinutes(scope.nowMs, REPEAT_WINDOW_MINUTES).toISOString()}
      and created_at <= ${new Date(scope.nowMs).toISOString()}
      and status != 'voided'
      and coalesce(marker_id, measurement_spec_id) is not null
    group by line_id, defect_type_id, marker_id,
      (select point from measurement_specs where id = measurement_spec_id)
    having count(distinct piece_id) >= ${MIN_REPEAT_PIECE_COUNT}
    order by piece_count desc, max(created_at) desc
  `.execute(database);
  return rows;
}

/** Returns the silent devices, oldest `lastContactAt` first. */
export async function loadSilentDevices(
  database: Database,
  scope: DashboardScope,
): Promise<SilentDevice[]> {
  const { rows } = await sql<Omit<SilentDevice, 'silentMinutes'> & { lastContactAt: string }>`
    select line_id, last_contact_at,
      (select name from users where id = inspector_id) as inspector_name
    from devices
    where ${buildDashboardCondition('devices', scope)}
      and signed_out_at is null
      and last_contact_at <= ${subMinutes(scope.nowMs, MIN_SILENT_MINUTES).toISOString()}
    order by last_contact_at
  `.execute(database);

  return rows.map(({ lastContactAt, ...device }) => ({
    ...device,
    silentMinutes: differenceInMinutes(scope.nowMs, lastContactAt),
  }));
}

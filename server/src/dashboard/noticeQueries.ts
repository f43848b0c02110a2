import type { RepeatingDefect, SilentDevice } from '@topstitch/domain';
import { subMinutes } from 'date-fns/subMinutes';
import { sql, type RawBuilder } from 'kysely';
import { buildDashboardCondition, type DashboardScope } from './dashboardScope';

const REPEAT_WINDOW_MINUTES = 60;
const MIN_REPEAT_PIECE_COUNT = 3;
const MIN_SILENT_MINUTES = 15;

/** Counts pieces over both inspection types, because a defect's cause does not depend on them. */
export function buildRepeatingDefectsQuery(scope: DashboardScope): RawBuilder<RepeatingDefect> {
  return sql`(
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
  )`;
}

/** The device with the oldest contact is first. */
export function buildSilentDevicesQuery(scope: DashboardScope): RawBuilder<SilentDevice> {
  const now = new Date(scope.nowMs).toISOString();
  return sql`(
    select line_id,
      (select name from users where id = inspector_id) as inspector_name,
      floor(extract(epoch from ${now} - last_contact_at) / 60) as silent_minutes
    from devices
    where ${buildDashboardCondition('devices', scope)}
      and signed_out_at is null
      and last_contact_at <= ${subMinutes(now, MIN_SILENT_MINUTES).toISOString()}
    order by last_contact_at
  )`;
}

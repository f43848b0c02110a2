import { sql, type RawBuilder } from 'kysely';
import { buildCumulativeScopeCondition, type ReportScope } from '../reportScope';

/**
 * Builds a subquery of the open defects reported on or before the end of `scope`, however old.
 * Its `reported_at` has the millisecond precision of a page cursor.
 */
export function buildOpenDefectsQuery(
  scope: ReportScope,
  defectTypeId?: string,
): RawBuilder<unknown> {
  return sql`(
    select defects.*, specs.point as measurement_point,
      date_trunc('milliseconds', defects.created_at) as reported_at,
      md5(row(
        defects.style_id, defects.defect_type_id, defects.marker_id, specs.point,
        defects.line_id, defects.operation
      )::text)::uuid as group_id
    from defects
    left join measurement_specs specs on specs.id = defects.measurement_spec_id
    where defects.status = 'open'
      and ${buildCumulativeScopeCondition('defects', scope)}
      and ${defectTypeId ? sql`defects.defect_type_id = ${defectTypeId}` : sql`true`}
  )`;
}

import { calculatePercent, type MeasurementPointSummary } from '@topstitch/domain';
import { sql } from 'kysely';
import type { Database } from '../../database/createDatabase';
import { buildScopeCondition, type ReportScope } from '../reportScope';

/** Returns the measured points of each style, in chart order. */
export async function getMeasurementPoints(
  database: Database,
  scope: ReportScope,
): Promise<MeasurementPointSummary[]> {
  const { rows } = await sql<Omit<MeasurementPointSummary, 'outOfTolerancePercent'>>`
    with spec_totals as (
      select spec_id, sum(sample_count) as sample_count,
        sum(out_of_tolerance_count) as out_of_tolerance_count, sum(deviation_sum) as deviation_sum
      from daily_measurement_totals
      where ${buildScopeCondition('dailyMeasurementTotals', scope)}
      group by spec_id
    )
    select specs.style_id, styles.code as style_code, specs.point, specs.unit,
      trim_scale(specs.tolerance_minus) as tolerance_minus,
      trim_scale(specs.tolerance_plus) as tolerance_plus,
      sum(sample_count)::integer as sample_count,
      sum(out_of_tolerance_count)::integer as out_of_tolerance_count,
      trim_scale(round(sum(deviation_sum) / sum(sample_count), 3)) as mean_deviation
    from spec_totals
    join measurement_specs specs on specs.id = spec_totals.spec_id
    join styles on styles.id = specs.style_id
    where sample_count > 0
    group by specs.style_id, styles.code, specs.point, specs.unit,
      specs.tolerance_minus, specs.tolerance_plus
    order by styles.code, min(specs.chart_position), specs.point
  `.execute(database);

  return rows.map((row) => ({
    ...row,
    outOfTolerancePercent: calculatePercent(row.outOfToleranceCount, row.sampleCount) ?? 0,
  }));
}

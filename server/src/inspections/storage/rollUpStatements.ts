import { sql } from 'kysely';
import { toRecordset, type Statement } from '../../database/sqlHelpers';
import type { HourlyDelta, MeasurementDelta } from '../rules/rollUpDeltas';

// Both upserts write in key order, so concurrent batches lock shared rows without deadlocking.
const dimensionColumns = sql`production_date, line_id, shift_id, style_id, operation, type`;

export function buildHourlyTotalsUpsert(
  factoryId: string,
  deltas: HourlyDelta[],
): Statement | null {
  if (deltas.length === 0) return null;
  return sql`
    insert into hourly_totals as totals (
      factory_id, ${dimensionColumns}, hour_start, passed_count, defective_count, rejected_count,
      defect_count, repaired_count, rejected_after_repair_count
    )
    select
      ${factoryId}::uuid, ${dimensionColumns}, hour_start, passed_count, defective_count,
      rejected_count, defect_count, repaired_count, rejected_after_repair_count
    from ${toRecordset('hourlyTotals', deltas)}
    order by ${dimensionColumns}, hour_start
    on conflict on constraint hourly_totals_pkey do update set
      passed_count = totals.passed_count + excluded.passed_count,
      defective_count = totals.defective_count + excluded.defective_count,
      rejected_count = totals.rejected_count + excluded.rejected_count,
      defect_count = totals.defect_count + excluded.defect_count,
      repaired_count = totals.repaired_count + excluded.repaired_count,
      rejected_after_repair_count =
        totals.rejected_after_repair_count + excluded.rejected_after_repair_count
  `;
}

export function buildMeasurementTotalsUpsert(
  factoryId: string,
  deltas: MeasurementDelta[],
): Statement | null {
  if (deltas.length === 0) return null;
  return sql`
    insert into daily_measurement_totals as totals (
      factory_id, ${dimensionColumns}, spec_id, sample_count, out_of_tolerance_count, deviation_sum
    )
    select
      ${factoryId}::uuid, ${dimensionColumns}, spec_id,
      sum(sample_count), sum(out_of_tolerance_count), sum(deviation_sum)
    from ${toRecordset('dailyMeasurementTotals', deltas)}
    group by ${dimensionColumns}, spec_id
    order by ${dimensionColumns}, spec_id
    on conflict on constraint daily_measurement_totals_pkey do update set
      sample_count = totals.sample_count + excluded.sample_count,
      out_of_tolerance_count = totals.out_of_tolerance_count + excluded.out_of_tolerance_count,
      deviation_sum = totals.deviation_sum + excluded.deviation_sum
  `;
}

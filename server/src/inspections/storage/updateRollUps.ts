import { sql, type RawBuilder } from 'kysely';
import type { InspectionEntry } from '../../bundles/bundleHistory';
import { groupBy } from '../../collections';
import type { Database } from '../../database/createDatabase';
import { anyOf, toRecordset } from '../../database/sqlHelpers';
import type { Row } from '../../database/tables';
import type { FactoryCatalog } from '../../reference-data/loadFactoryCatalog';
import type { PieceChange } from '../ingestTypes';
import { getVoidedInspections } from '../rules/pieceDiffs';
import { calculateHourlyDeltas, calculateMeasurementDelta } from '../rules/rollUpDeltas';

// Both upserts write in key order, so concurrent batches lock shared rows without deadlocking.
const dimensionColumns: RawBuilder<unknown> = sql`
  production_date, line_id, shift_id, style_id, operation, type
`;

export async function updateHourlyTotals(
  transaction: Database,
  factoryId: string,
  pieceChanges: PieceChange[],
): Promise<void> {
  const deltas = calculateHourlyDeltas(pieceChanges);
  if (deltas.length === 0) return;

  await sql`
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
  `.execute(transaction);
}

async function loadMeasurements(
  transaction: Database,
  inspections: InspectionEntry[],
): Promise<Row<'measurements'>[]> {
  if (inspections.length === 0) return [];
  return transaction
    .selectFrom('measurements')
    .selectAll()
    .where('inspectionId', '=', anyOf(inspections.map(({ id }) => id)))
    .execute();
}

/** Adds `newMeasurements`, which must already be inserted, and subtracts the voided ones. */
export async function updateMeasurementTotals(
  transaction: Database,
  factoryCatalog: FactoryCatalog,
  pieceChanges: PieceChange[],
  newMeasurements: Row<'measurements'>[],
): Promise<void> {
  const inspections = pieceChanges.flatMap(({ after }) => after.inspections);
  function calculateDeltas(measurements: Row<'measurements'>[], sign: 1 | -1): object[] {
    const measurementsByInspectionId = groupBy(measurements, (row) => row.inspectionId);
    return inspections.flatMap(({ id, dimensions }) =>
      (measurementsByInspectionId.get(id) ?? []).map((measurement) =>
        calculateMeasurementDelta(measurement, dimensions, sign, factoryCatalog),
      ),
    );
  }

  const voidedInspections = pieceChanges.flatMap(getVoidedInspections);
  const voidedMeasurements = await loadMeasurements(transaction, voidedInspections);
  const deltas = [
    ...calculateDeltas(newMeasurements, 1),
    ...calculateDeltas(voidedMeasurements, -1),
  ];
  if (deltas.length === 0) return;

  await sql`
    insert into daily_measurement_totals as totals (
      factory_id, ${dimensionColumns}, spec_id, sample_count, out_of_tolerance_count, deviation_sum
    )
    select
      ${factoryCatalog.catalog.factory.id}::uuid, ${dimensionColumns}, spec_id,
      sum(sample_count), sum(out_of_tolerance_count), sum(deviation_sum)
    from ${toRecordset('dailyMeasurementTotals', deltas)}
    group by ${dimensionColumns}, spec_id
    order by ${dimensionColumns}, spec_id
    on conflict on constraint daily_measurement_totals_pkey do update set
      sample_count = totals.sample_count + excluded.sample_count,
      out_of_tolerance_count = totals.out_of_tolerance_count + excluded.out_of_tolerance_count,
      deviation_sum = totals.deviation_sum + excluded.deviation_sum
  `.execute(transaction);
}

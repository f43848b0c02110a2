import { sql } from 'kysely';
import type { Database } from '../../database/createDatabase';
import { preparedMarker } from '../../database/preparedStatements';
import { buildInsert, type Statement } from '../../database/sqlHelpers';
import type { BatchChanges, StoredState, UploadContext } from '../ingestTypes';
import { getChangedInspections } from '../rules/pieceDiffs';
import { calculateHourlyDeltas, calculateMeasurementDeltas } from '../rules/rollUpDeltas';
import { buildRecordRows } from './buildRecordRows';
import { buildFailedRecordsDelete, buildFailedRecordsUpsert } from './failedRecordStatements';
import { buildHourlyTotalsUpsert, buildMeasurementTotalsUpsert } from './rollUpStatements';
import {
  buildBundlesUpdate,
  buildDefectsUpdate,
  buildDeviceUpdate,
  buildInspectionsUpdate,
  buildReinspectionsUpdate,
  buildTicketsUpsert,
} from './updateStatements';

/** New rows are inserted in their final state, so no statement depends on another's result. */
function buildStatements(
  context: UploadContext,
  state: StoredState,
  changes: BatchChanges,
): Statement[] {
  const { factoryCatalog } = context;
  const factoryId = factoryCatalog.catalog.factory.id;
  const { pieceChanges } = changes;
  const rows = buildRecordRows(context, changes);
  const changedInspections = pieceChanges.flatMap(getChangedInspections);
  const measurements = [...state.measurements, ...rows.measurements];
  const measurementDeltas = calculateMeasurementDeltas(pieceChanges, measurements, factoryCatalog);

  return [
    buildHourlyTotalsUpsert(factoryId, calculateHourlyDeltas(pieceChanges)),
    buildMeasurementTotalsUpsert(factoryId, measurementDeltas),
    buildInsert('inspections', rows.inspections),
    buildInsert('defects', rows.defects),
    buildInsert('measurements', rows.measurements),
    buildInsert('reinspections', rows.reinspections),
    buildInsert('voids', rows.voids),
    buildInspectionsUpdate(changedInspections),
    buildDefectsUpdate(changedInspections),
    buildReinspectionsUpdate(rows.voids),
    buildTicketsUpsert(factoryId, pieceChanges),
    buildBundlesUpdate(pieceChanges),
    buildDeviceUpdate(rows.inspections),
    buildFailedRecordsUpsert(context, changes.changedFailedRecords),
    buildFailedRecordsDelete(factoryId, changes.resolvedFailedRecordIds),
  ].filter((statement) => statement !== null);
}

/** Sends all of a batch's writes as one `with` query, which takes one round trip. */
export async function writeBatchChanges(
  transaction: Database,
  context: UploadContext,
  state: StoredState,
  changes: BatchChanges,
): Promise<void> {
  const clauses = buildStatements(context, state, changes).map(
    (statement, index) => sql`${sql.id(`write_${index}`)} as (${statement})`,
  );
  if (clauses.length === 0) return;
  await sql`${preparedMarker} with ${sql.join(clauses)} select`.execute(
    transaction.withoutPlugins(),
  );
}

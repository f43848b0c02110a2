import type { Database } from '../../database/createDatabase';
import { anyOf, buildBulkInsert, insertRows, takeExcluded } from '../../database/sqlHelpers';
import type { BatchChanges, UploadContext } from '../ingestTypes';
import { buildRecordRows, type RecordRows } from './buildRecordRows';
import { updateHourlyTotals, updateMeasurementTotals } from './updateRollUps';
import {
  markReinspectionsVoided,
  updateChangedBundles,
  updateChangedInspections,
  upsertChangedTickets,
} from './updateStoredRows';

async function writeFailedRecords(
  transaction: Database,
  { factoryCatalog, uploaderId, receivedAt }: UploadContext,
  { changedFailedRecords, resolvedFailedRecordIds }: BatchChanges,
): Promise<void> {
  const factoryId = factoryCatalog.catalog.factory.id;
  if (resolvedFailedRecordIds.length > 0) {
    await transaction
      .deleteFrom('failedRecords')
      .where('factoryId', '=', factoryId)
      .where('id', '=', anyOf(resolvedFailedRecordIds))
      .execute();
  }
  if (changedFailedRecords.length === 0) return;

  const upload = { factoryId, uploadedBy: uploaderId, failedAt: receivedAt.toISOString() };
  const rows = changedFailedRecords.map((entry) => ({ ...entry, ...upload }));
  await buildBulkInsert(transaction, 'failedRecords', rows)
    .onConflict((conflict) =>
      conflict
        .columns(['factoryId', 'id'])
        .doUpdateSet(takeExcluded(['lineId', 'record', 'state', 'errorCode', 'errorMessage']))
        .where('failedRecords.state', '=', 'failed'),
    )
    .execute();
}

/** Keeps the line and shift of the device's latest inspection, for the silent-device notice. */
async function updateDeviceActivity(
  transaction: Database,
  inspections: RecordRows['inspections'],
): Promise<void> {
  const latest = inspections.at(-1);
  if (!latest?.deviceId) return;
  const { createdAt, lineId, shiftId, productionDate, type, inspectorId } = latest;
  await transaction
    .updateTable('devices')
    .set({ lastRecordAt: createdAt, lineId, shiftId, productionDate, type, inspectorId })
    .where('factoryId', '=', latest.factoryId)
    .where('id', '=', latest.deviceId)
    .where((builder) => builder('lastRecordAt', 'is', null).or('lastRecordAt', '<=', createdAt))
    .execute();
}

/** Runs at most one statement per kind of change, whatever the size of the batch. */
export async function writeBatchChanges(
  transaction: Database,
  context: UploadContext,
  changes: BatchChanges,
): Promise<void> {
  const { factoryCatalog } = context;
  const factoryId = factoryCatalog.catalog.factory.id;
  const { pieceChanges } = changes;
  const rows = buildRecordRows(context, changes);

  await insertRows(transaction, 'inspections', rows.inspections);
  await insertRows(transaction, 'defects', rows.defects);
  await insertRows(transaction, 'measurements', rows.measurements);
  await insertRows(transaction, 'reinspections', rows.reinspections);
  await insertRows(transaction, 'voids', rows.voids);
  await updateChangedInspections(transaction, pieceChanges);
  await markReinspectionsVoided(transaction, rows.voids);
  await upsertChangedTickets(transaction, factoryId, pieceChanges);
  await updateChangedBundles(transaction, pieceChanges);
  await writeFailedRecords(transaction, context, changes);
  await updateDeviceActivity(transaction, rows.inspections);
  // All devices of a line share its roll-up rows, so those are locked last.
  await updateMeasurementTotals(transaction, factoryCatalog, pieceChanges, rows.measurements);
  await updateHourlyTotals(transaction, factoryId, pieceChanges);
}

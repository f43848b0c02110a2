import { ServerError } from '../api/apiErrors';
import { deleteRecords } from '../database/outbox';
import { findFailureStatus } from '../database/recordQueries';
import type { DeviceContext } from './syncContext';

/** Deletes a failed record on the server, which checks that the user may, and then on the device. */
export async function deleteFailedRecordEverywhere(
  { database, syncApi }: DeviceContext,
  recordId: string,
): Promise<void> {
  const localStatus = await database.runRead((sql) => findFailureStatus(sql, recordId));
  try {
    await syncApi.deleteFailedRecord(recordId);
  } catch (error) {
    // The server keeps only the records that it answered with 422. For one of those, 404 can mean
    // that it belongs to another supervisor's line.
    const isAbsent = error instanceof ServerError && error.status === 404 && localStatus !== 422;
    if (!isAbsent) throw error;
  }
  if (localStatus !== null) await database.runTransaction((sql) => deleteRecords(sql, [recordId]));
}

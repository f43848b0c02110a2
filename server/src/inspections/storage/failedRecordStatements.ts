import { sql } from 'kysely';
import { buildInsert, type Statement } from '../../database/sqlHelpers';
import type { FailedRecordEntry, UploadContext } from '../ingestTypes';

/** A row keeps the time of its first failure, and a deleted or voided row never changes. */
export function buildFailedRecordsUpsert(
  { factoryCatalog, uploaderId, receivedAt }: UploadContext,
  entries: FailedRecordEntry[],
): Statement | null {
  if (entries.length === 0) return null;
  const rows = entries.map((entry) => ({
    ...entry,
    factoryId: factoryCatalog.catalog.factory.id,
    uploadedBy: uploaderId,
    failedAt: receivedAt.toISOString(),
  }));
  return sql`
    ${buildInsert('failedRecords', rows)}
    on conflict (factory_id, id) do update set
      line_id = excluded.line_id,
      record = excluded.record,
      state = excluded.state,
      error_code = excluded.error_code,
      error_message = excluded.error_message
    where failed_records.state = 'failed'
  `;
}

export function buildFailedRecordsDelete(factoryId: string, recordIds: string[]): Statement | null {
  if (recordIds.length === 0) return null;
  return sql`delete from failed_records where factory_id = ${factoryId} and id = any(${recordIds})`;
}

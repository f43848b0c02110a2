import type { FailedRecord, User } from '@topstitch/domain';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Database } from '../database/createDatabase';

/** Older records appear as newer ones resolve or are deleted. */
const MAX_LISTED_RECORDS = 500;

/** A record that has no known line belongs to every supervisor of the factory. */
function isSupervisedBy({ factoryId, lineIds }: User): RawBuilder<SqlBool> {
  return sql`factory_id = ${factoryId} and (line_id is null or line_id = any(${lineIds}))`;
}

/** Returns the failed records of the supervisor's lines, newest first. */
export async function listFailedRecords(
  database: Database,
  supervisor: User,
): Promise<FailedRecord[]> {
  const rows = await database
    .selectFrom('failedRecords')
    .select(['id', 'lineId', 'record', 'errorCode', 'errorMessage', 'failedAt'])
    .where(isSupervisedBy(supervisor))
    .where('state', '=', 'failed')
    .orderBy('failedAt', 'desc')
    .orderBy('id')
    .limit(MAX_LISTED_RECORDS)
    .execute();
  return rows.map(({ errorCode, errorMessage, ...row }) => ({
    ...row,
    error: { code: errorCode, message: errorMessage },
  }));
}

/**
 * Marks a failed record, and the failed records that refer to it, as deleted. The rows stay so that
 * a resend answers 410. Returns false when the supervisor has no such record.
 */
export function deleteFailedRecord(
  database: Database,
  supervisor: User,
  recordId: string,
): Promise<boolean> {
  return database.transaction().execute(async (transaction) => {
    const record = await transaction
      .selectFrom('failedRecords')
      .select('id')
      .where(isSupervisedBy(supervisor))
      .where('id', '=', recordId)
      .forUpdate()
      .executeTakeFirst();
    if (!record) return false;

    await transaction
      .updateTable('failedRecords')
      .set({ state: 'deleted', deletedBy: supervisor.id })
      .where('factoryId', '=', supervisor.factoryId)
      .where((builder) => builder.or({ id: recordId, parentRecordId: recordId }))
      .where('state', '=', 'failed')
      .execute();
    return true;
  });
}

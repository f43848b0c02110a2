import type { Database } from '@topstitch/server/database/createDatabase';
import type { Tables } from '@topstitch/server/database/tables';

/** Changes one stored row directly. It increments no catalog or bundle version. */
export async function updateRow(
  database: Database,
  table: keyof Tables,
  id: string,
  changes: object,
): Promise<void> {
  await database.updateTable(table).set(changes).where('id', '=', id).execute();
}

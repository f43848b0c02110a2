import { getCodeKey } from '@topstitch/domain';
import type { Database } from '../../database/createDatabase';
import type { Row } from '../../database/tables';
import { AdminError } from '../AdminError';

/** Throws an `AdminError` when no factory has `code`. */
export async function findFactory(database: Database, code: string): Promise<Row<'factories'>> {
  const factory = await database
    .selectFrom('factories')
    .selectAll()
    .where('codeKey', '=', getCodeKey(code))
    .executeTakeFirst();
  if (factory) return factory;
  throw new AdminError(
    `There is no factory with the code "${code}". See "factory list", or add it with "factory create".`,
  );
}

export function listFactories(database: Database): Promise<Row<'factories'>[]> {
  return database.selectFrom('factories').selectAll().orderBy('codeKey').execute();
}

import { getCodeKey } from '@topstitch/domain';
import type { Database } from '../../database/createDatabase';
import type { Row } from '../../database/tables';
import { AdminError } from '../AdminError';

/** Throws an `AdminError` that lists the existing codes when `code` is not one of them. */
export async function findFactory(database: Database, code: string): Promise<Row<'factories'>> {
  const factories = await listFactories(database);
  const factory = factories.find(({ codeKey }) => codeKey === getCodeKey(code));
  if (factory) return factory;
  const advice =
    factories.length === 0
      ? 'Create it with "factory create".'
      : `The factories are ${factories.map((other) => other.code).join(', ')}.`;
  throw new AdminError(`There is no factory with the code "${code}". ${advice}`);
}

export function listFactories(database: Database): Promise<Row<'factories'>[]> {
  return database.selectFrom('factories').selectAll().orderBy('codeKey').execute();
}

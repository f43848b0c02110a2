import { getCodeKey } from '@topstitch/domain';
import { sql } from 'kysely';
import type { Database } from '../../database/createDatabase';
import type { Row } from '../../database/tables';
import { getNameKey } from '../catalogKeys';
import { findFactory } from './findFactory';
import { ReferenceIndex } from './ReferenceIndex';

/** The tables that are small enough to read whole. */
export type CatalogTable =
  | 'floors'
  | 'lines'
  | 'shifts'
  | 'users'
  | 'styles'
  | 'markers'
  | 'defectTypes'
  | 'measurementSpecs'
  | 'targets';

export interface FactoryContext {
  database: Database;
  factory: Row<'factories'>;
  floors: ReferenceIndex;
  lines: ReferenceIndex;
  shifts: ReferenceIndex;
  styles: ReferenceIndex;
}

/** Returns all of the factory's rows in `table`, including the archived ones. */
export async function loadCatalogRows<Table extends CatalogTable>(
  { database, factory }: Pick<FactoryContext, 'database' | 'factory'>,
  table: Table,
): Promise<Row<Table>[]> {
  const query = sql<Row<Table>>`select * from ${sql.table(table)} where factory_id = ${factory.id}`;
  return (await query.execute(database)).rows;
}

export async function loadFactoryContext(
  database: Database,
  factoryCode: string,
): Promise<FactoryContext> {
  const scope = { database, factory: await findFactory(database, factoryCode) };
  const styles = (await loadCatalogRows(scope, 'styles')).map(({ id, code }) => ({
    id,
    name: code,
  }));
  return {
    ...scope,
    floors: new ReferenceIndex('floor', await loadCatalogRows(scope, 'floors'), getNameKey),
    lines: new ReferenceIndex('line', await loadCatalogRows(scope, 'lines'), getNameKey),
    shifts: new ReferenceIndex('shift', await loadCatalogRows(scope, 'shifts'), getNameKey),
    styles: new ReferenceIndex('style', styles, getCodeKey),
  };
}

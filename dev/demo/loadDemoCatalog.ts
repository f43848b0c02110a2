import type { Catalog } from '@topstitch/domain';
import { findFactory } from '@topstitch/server/admin/factories/findFactory';
import type { Database } from '@topstitch/server/database/createDatabase';
import { loadFactoryCatalog } from '@topstitch/server/reference-data/loadFactoryCatalog';

export async function loadDemoCatalog(database: Database, code: string): Promise<Catalog> {
  const factory = await findFactory(database, code);
  const { catalog } = await loadFactoryCatalog(database, factory.id);
  return catalog;
}

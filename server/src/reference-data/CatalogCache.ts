import type { Session } from '../auth/sessions';
import type { Database } from '../database/createDatabase';
import { loadFactoryCatalog, type FactoryCatalog } from './loadFactoryCatalog';

interface CacheEntry {
  syncEpoch: string;
  catalogVersion: number;
  factoryCatalog: Promise<FactoryCatalog>;
}

/**
 * Keeps each factory's catalog in memory. Every request reads the current version with its session,
 * so an entry is never stale, whichever process changed the catalog.
 */
export class CatalogCache {
  private readonly database: Database;
  private readonly entriesByFactoryId = new Map<string, CacheEntry>();

  constructor(database: Database) {
    this.database = database;
  }

  getCatalog({ factory, syncEpoch }: Session): Promise<FactoryCatalog> {
    const { id, catalogVersion } = factory;
    const entry = this.entriesByFactoryId.get(id);
    if (entry?.syncEpoch === syncEpoch && entry.catalogVersion === catalogVersion) {
      return entry.factoryCatalog;
    }

    const factoryCatalog = loadFactoryCatalog(this.database, id);
    this.entriesByFactoryId.set(id, { syncEpoch, catalogVersion, factoryCatalog });
    factoryCatalog.catch(() => this.entriesByFactoryId.delete(id));
    return factoryCatalog;
  }

  /** Also sees a version that was committed after the request's session was read. */
  async getLatestCatalog(session: Session): Promise<FactoryCatalog> {
    const { catalogVersion } = await this.database
      .selectFrom('factories')
      .select('catalogVersion')
      .where('id', '=', session.factory.id)
      .executeTakeFirstOrThrow();
    return this.getCatalog({ ...session, factory: { ...session.factory, catalogVersion } });
  }
}

import { isDeepStrictEqual } from 'node:util';
import type { Database } from '../../database/createDatabase';
import type { Row } from '../../database/tables';
import { incrementCatalogVersion } from '../../reference-data/changeTracking';
import type { FactorySettings } from './factorySettings';
import { findFactory } from './findFactory';
import { lockFactory } from './lockFactory';

/** Applies `settings` and returns the factory. The catalog version rises only on a change. */
export function updateFactory(
  database: Database,
  code: string,
  settings: FactorySettings,
): Promise<Row<'factories'>> {
  return database.transaction().execute(async (transaction) => {
    await lockFactory(transaction, code);
    const factory = await findFactory(transaction, code);
    const hasChange = (Object.keys(settings) as (keyof FactorySettings)[]).some(
      (name) => settings[name] !== undefined && !isDeepStrictEqual(settings[name], factory[name]),
    );
    if (!hasChange) return factory;

    const catalogVersion = await incrementCatalogVersion(transaction, factory.id);
    const startsPhotoRule = settings.photoRequiredOnReject && !factory.photoRequiredOnReject;
    return transaction
      .updateTable('factories')
      .set({ ...settings, photoRequiredSinceVersion: startsPhotoRule ? catalogVersion : undefined })
      .where('id', '=', factory.id)
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}

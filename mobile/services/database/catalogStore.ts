import type { Catalog, Style } from '@topstitch/domain';
import type { SqlConnection } from '../device/types';
import { JSON_LIST, selectFirstBody, selectValues } from './selectRows';

export function findCatalog(sql: SqlConnection, factoryId: string): Promise<Catalog | null> {
  return selectFirstBody(sql, 'SELECT body FROM catalogs WHERE factory_id = ?', [factoryId]);
}

/** Replaces the factory's catalog and deletes the images that it no longer names. */
export async function storeCatalog(sql: SqlConnection, catalog: Catalog): Promise<void> {
  const factoryId = catalog.factory.id;
  await sql.runAsync('REPLACE INTO catalogs VALUES (?, ?)', [factoryId, JSON.stringify(catalog)]);
  await sql.runAsync(`DELETE FROM style_images WHERE factory_id = ? AND url NOT IN ${JSON_LIST}`, [
    factoryId,
    JSON.stringify(catalog.styles.flatMap(getImageUrls)),
  ]);
}

export async function findStyleImage(
  sql: SqlConnection,
  factoryId: string,
  url: string,
): Promise<string | null> {
  const query = 'SELECT data_uri FROM style_images WHERE factory_id = ? AND url = ?';
  const [dataUri] = await selectValues(sql, query, [factoryId, url]);
  return dataUri ?? null;
}

export async function storeStyleImage(
  sql: SqlConnection,
  factoryId: string,
  url: string,
  dataUri: string,
): Promise<void> {
  await sql.runAsync('REPLACE INTO style_images VALUES (?, ?, ?)', [factoryId, url, dataUri]);
}

/** Returns the URLs of the images that a cached bundle needs and the device lacks. */
export async function listMissingImageUrls(
  sql: SqlConnection,
  { factory, styles }: Catalog,
): Promise<string[]> {
  const images = styles.flatMap((style) =>
    getImageUrls(style).map((url) => ({ styleId: style.id, url })),
  );
  return selectValues(
    sql,
    `SELECT DISTINCT value ->> 'url' FROM json_each(?)
     WHERE EXISTS (SELECT 1 FROM bundles WHERE style_id = value ->> 'styleId')
       AND value ->> 'url' NOT IN (SELECT url FROM style_images WHERE factory_id = ?)`,
    [JSON.stringify(images), factory.id],
  );
}

function getImageUrls({ imageUrl, backImageUrl }: Style): string[] {
  return [imageUrl, backImageUrl].filter((url) => url !== null);
}

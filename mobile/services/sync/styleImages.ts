import type { Catalog } from '@topstitch/domain';
import { ServerError } from '../api/apiErrors';
import { findStyleImage, listMissingImageUrls, storeStyleImage } from '../database/catalogStore';
import type { DeviceContext, SyncContext } from './syncContext';

/** Returns the image as a data URI, downloading and storing it when the device lacks it. */
export async function loadStyleImage(
  { database, syncApi }: DeviceContext,
  factoryId: string,
  url: string,
): Promise<string> {
  const storedUri = await database.runRead((sql) => findStyleImage(sql, factoryId, url));
  if (storedUri) return storedUri;

  const dataUri = await syncApi.fetchImageDataUri(url);
  await database.runTransaction((sql) => storeStyleImage(sql, factoryId, url, dataUri));
  return dataUri;
}

/** Downloads the images of the cached bundles' styles, so that they show offline. */
export async function downloadMissingImages(
  context: SyncContext,
  catalog: Catalog,
  onImageStored: (url: string) => void,
): Promise<void> {
  for (const url of await context.database.runRead((sql) => listMissingImageUrls(sql, catalog))) {
    if (context.signal.aborted) return;
    try {
      await loadStyleImage(context, context.factoryId, url);
      onImageStored(url);
    } catch (error) {
      // An image that the server cannot serve must not block the others. The next run asks again.
      if (!(error instanceof ServerError)) throw error;
    }
  }
}

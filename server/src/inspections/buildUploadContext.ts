import type { Session } from '../auth/sessions';
import type { CatalogCache } from '../reference-data/CatalogCache';
import type { UploadContext } from './ingestTypes';

export async function buildUploadContext(
  catalogCache: CatalogCache,
  session: Session,
  receivedAt: Date,
): Promise<UploadContext> {
  return {
    factoryCatalog: await catalogCache.getCatalog(session),
    uploaderId: session.user.id,
    deviceId: session.deviceId,
    allowedInspectorIds: session.allowedInspectorIds,
    receivedAt,
  };
}

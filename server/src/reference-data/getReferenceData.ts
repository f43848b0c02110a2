import { tzOffset } from '@date-fns/tz';
import type { ReferenceData } from '@topstitch/domain';
import { NIL as NIL_UUID } from 'uuid';
import type { Session } from '../auth/sessions';
import { loadBundleHistories } from '../bundles/loadBundleHistories';
import { toBundleData } from '../bundles/toBundleData';
import type { RouteDependencies } from '../http/RouteDependencies';
import { countBundles, getOldestRunningXid, listChangedBundles } from './bundleChanges';
import { decodeSyncCursor, encodeSyncCursor, hashScope } from './syncCursor';

/** The first page is small because sign-in waits for it. */
const FIRST_PAGE_PIECE_LIMIT = 1_000;
const PAGE_PIECE_LIMIT = 4_000;

/** Returns the page of changes after `cursorText`, or the first page of a full download. */
export async function getReferenceData(
  { database, catalogCache, getCurrentTime }: RouteDependencies,
  session: Session,
  cursorText?: string,
): Promise<ReferenceData> {
  const { user, factory, syncEpoch } = session;
  const scopeHash = hashScope(syncEpoch, factory.id, user.lineIds);
  const receivedCursor = cursorText ? decodeSyncCursor(cursorText) : undefined;
  const cursor = receivedCursor?.scopeHash === scopeHash ? receivedCursor : undefined;
  const startsFullDownload = cursor === undefined;

  const pull = cursor?.pull ?? {
    isFullDownload: startsFullDownload,
    nextXid: await getOldestRunningXid(database),
  };
  const scope = {
    factoryId: factory.id,
    lineIds: user.lineIds,
    isFullDownload: pull.isFullDownload,
  };
  const { positions, hasMore } = await listChangedBundles(
    database,
    scope,
    cursor?.after ?? { changeXid: '0', id: NIL_UUID },
    startsFullDownload ? FIRST_PAGE_PIECE_LIMIT : PAGE_PIECE_LIMIT,
  );
  const bundleIds = positions.map(({ id }) => id);
  const histories = await loadBundleHistories(database, factory.id, bundleIds);

  // Read after the bundles, so that the catalog has every style and line that they refer to.
  const { catalog } = await catalogCache.getLatestCatalog(session);
  const { catalogVersion } = catalog;
  const lastPosition = positions.at(-1);
  const nextPosition =
    hasMore && lastPosition
      ? { after: lastPosition, pull }
      : { after: { changeXid: pull.nextXid, id: NIL_UUID } };
  const totalBundleCount = startsFullDownload ? await countBundles(database, scope) : null;
  const now = getCurrentTime();

  return {
    ...(cursor?.catalogVersion === catalogVersion ? {} : catalog),
    ...toBundleData(histories),
    user,
    catalogVersion,
    syncEpoch,
    cursor: encodeSyncCursor({ scopeHash, catalogVersion, ...nextPosition }),
    hasMore,
    startsFullDownload,
    totalBundleCount,
    serverTime: now.toISOString(),
    utcOffsetMinutes: tzOffset(factory.timeZone, now),
  };
}

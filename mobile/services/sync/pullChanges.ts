import { findDownloadState } from '../database/downloadStates';
import { storeReferencePage } from './storeReferencePage';
import type { SyncContext } from './syncContext';
import type { ReferenceUpdate, SyncSummary } from './syncEvents';

export interface PulledPage {
  update: ReferenceUpdate;
  download: SyncSummary['download'];
  /** A new sync epoch starts a full download, and has then queued every record again. */
  startsFullDownload: boolean;
  hasBundleChanges: boolean;
}

/** Fetches and stores the pages after the stored cursor, and calls `onPageStored` after each. */
export async function pullChanges(
  context: SyncContext,
  onPageStored: (page: PulledPage) => Promise<void>,
): Promise<void> {
  const { database, factoryId, syncApi, clock, signal } = context;

  while (true) {
    const state = await database.runRead((sql) => findDownloadState(sql, factoryId));
    if (signal.aborted) return;

    const sentAtMs = Date.now();
    const page = await syncApi.fetchReferenceData(state?.cursor ?? null);
    clock.recordContact(page.serverTime, sentAtMs);
    const { catalog, progress } = await storeReferencePage(context, page, signal);
    const { user, utcOffsetMinutes, startsFullDownload } = page;

    await onPageStored({
      update: { user, catalog, utcOffsetMinutes },
      download: progress,
      startsFullDownload,
      hasBundleChanges: page.bundles.length > 0 || startsFullDownload || Boolean(state?.progress),
    });
    if (!page.hasMore) return;
  }
}

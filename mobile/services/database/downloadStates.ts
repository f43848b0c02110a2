import type { SqlConnection } from '../device/types';
import { selectFirstBody } from './selectRows';

export interface DownloadProgress {
  bundleCount: number;
  totalBundleCount: number;
}

/** The last finished pull that covered a line. */
export interface LinePull {
  lineId: string;
  downloadNumber: number;
  pulledAtMs: number;
}

export interface DownloadState {
  /** Null until the first page of a full download is stored. */
  cursor: string | null;
  syncEpoch: string;
  utcOffsetMinutes: number;
  /** Counts full downloads. Pulls do not update a bundle with a lower number. */
  downloadNumber: number;
  /** Null unless a full download is unfinished. */
  progress: DownloadProgress | null;
  /** Absent until a pull has finished. */
  linePulls?: LinePull[];
}

export function findDownloadState(
  sql: SqlConnection,
  factoryId: string,
): Promise<DownloadState | null> {
  return selectFirstBody(sql, 'SELECT body FROM download_states WHERE factory_id = ?', [factoryId]);
}

export async function storeDownloadState(
  sql: SqlConnection,
  factoryId: string,
  state: DownloadState,
): Promise<void> {
  await sql.runAsync('REPLACE INTO download_states VALUES (?, ?)', [
    factoryId,
    JSON.stringify(state),
  ]);
}

export async function getDownloadNumber(sql: SqlConnection, factoryId: string): Promise<number> {
  const state = await findDownloadState(sql, factoryId);
  return state?.downloadNumber ?? 0;
}

import { createHash } from 'node:crypto';
import { z } from 'zod';
import { ApiError } from '../http/ApiError';

const xidSchema = z.string().regex(/^\d{1,19}$/);

const syncCursorSchema = z.object({
  /** Identifies the sync epoch and the set of lines for which the cursor is valid. */
  scopeHash: z.string(),
  catalogVersion: z.int(),
  /** The next page holds the bundles after this position in `(change_xid, id)` order. */
  after: z.object({ changeXid: xidSchema, id: z.uuid() }),
  /** Present between the pages of one pull. The pull after it starts at `nextXid`. */
  pull: z.object({ isFullDownload: z.boolean(), nextXid: xidSchema }).optional(),
});
export type SyncCursor = z.infer<typeof syncCursorSchema>;

export function hashScope(syncEpoch: string, factoryId: string, lineIds: string[]): string {
  const scope = [syncEpoch, factoryId, ...lineIds.toSorted()].join();
  return createHash('sha256').update(scope).digest('base64url');
}

export function encodeSyncCursor(cursor: SyncCursor): string {
  return Buffer.from(JSON.stringify(cursor)).toString('base64url');
}

export function decodeSyncCursor(text: string): SyncCursor {
  try {
    return syncCursorSchema.parse(JSON.parse(Buffer.from(text, 'base64url').toString()));
  } catch {
    throw new ApiError('invalid_request', 'cursor must be the cursor of an earlier response');
  }
}

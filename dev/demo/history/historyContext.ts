import type { Catalog } from '@topstitch/domain';
import { v5 as createNameBasedUuid } from 'uuid';
import type { DefectPicture } from '../pictures/renderDefectPicture';

export interface HistoryContext {
  catalog: Catalog;
  /** Unix time at which the history ends. */
  nowMs: number;
  /** Collects, by photo id, the pictures that the records built so far refer to. */
  pictures: Map<string, DefectPicture>;
}

/** Returns the same UUID for the same factory and `key`, which makes seeding idempotent. */
export function createStableId({ catalog }: HistoryContext, key: string): string {
  return createNameBasedUuid(key, catalog.factory.id);
}

export function getRow<Row, Key extends keyof Row>(rows: Row[], key: Key, value: Row[Key]): Row {
  const row = rows.find((candidate) => candidate[key] === value);
  if (!row) throw new Error(`the demo factory has no row with ${String(key)} "${String(value)}"`);
  return row;
}

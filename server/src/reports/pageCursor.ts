import type { PageQuery } from '@topstitch/domain';
import { z } from 'zod';
import { ApiError } from '../http/ApiError';

const DEFAULT_PAGE_SIZE = 20;
const FIELD_SEPARATOR = '_';

/** The sort key of a page's last row. Lists that sort by time and id only leave `rank` at 0. */
export interface PageCursor {
  rank?: number;
  time: string;
  id: string;
}

const cursorFieldsSchema = z.tuple([
  z.coerce.number().pipe(z.int32()),
  // PostgreSQL has no year 0.
  z.iso.datetime().refine((time) => !time.startsWith('0000')),
  z.guid(),
]);

function decodeCursor(cursor: string): PageCursor {
  const fields = Buffer.from(cursor, 'base64url').toString().split(FIELD_SEPARATOR);
  const result = cursorFieldsSchema.safeParse(fields);
  if (!result.success) {
    throw new ApiError('invalid_request', 'cursor must be the nextCursor of a previous page');
  }
  const [rank, time, id] = result.data;
  return { rank, time, id };
}

function encodeCursor({ rank = 0, time, id }: PageCursor): string {
  return Buffer.from([rank, time, id].join(FIELD_SEPARATOR)).toString('base64url');
}

/** Loads one page. `loadRows` returns up to `rowLimit` rows that sort after `cursor`. */
export async function loadPage<Row>(
  { cursor, limit = DEFAULT_PAGE_SIZE }: PageQuery,
  loadRows: (cursor: PageCursor | null, rowLimit: number) => Promise<Row[]>,
  getCursor: (row: Row) => PageCursor,
): Promise<{ rows: Row[]; nextCursor: string | null }> {
  const rows = await loadRows(cursor ? decodeCursor(cursor) : null, limit + 1);
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    rows: rows.slice(0, limit),
    nextCursor: lastRow ? encodeCursor(getCursor(lastRow)) : null,
  };
}

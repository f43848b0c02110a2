import { z } from 'zod';

const MAX_PAGE_SIZE = 100;
const MAX_CURSOR_LENGTH = 512;

/** `cursor` is the `nextCursor` of the previous page, requested with the same filters and sort. */
export const pageQuerySchema = z.object({
  cursor: z.string().max(MAX_CURSOR_LENGTH).optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).optional(),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

/** `nextCursor` is null on the last page. */
export const pageSchema = z.object({ nextCursor: z.string().nullable() });

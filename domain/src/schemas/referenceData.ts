import { z } from 'zod';
import { bundleDataSchema } from './bundles';
import { catalogSchema, type Catalog } from './catalog';
import { shortTextSchema, timestampSchema } from './primitives';
import { userSchema } from './user';

/** Without `cursor`, the response is the first page of a full download. */
export const referenceDataQuerySchema = z.object({ cursor: z.string().max(1024).optional() });

export const scanCodeQuerySchema = z.object({ code: shortTextSchema });

/**
 * One page of changes. The catalog's fields are all present when its version differs from the
 * cursor's, and all absent otherwise.
 */
export const referenceDataSchema = z.object({
  ...catalogSchema.partial().shape,
  ...bundleDataSchema.shape,
  user: userSchema,
  catalogVersion: z.int(),
  syncEpoch: z.string(),
  cursor: z.string(),
  hasMore: z.boolean(),
  /** True with no cursor, or a cursor of another sync epoch or another set of lines. */
  startsFullDownload: z.boolean(),
  /** Number of bundles in the full download that this page starts, otherwise null. */
  totalBundleCount: z.int().nullable(),
  serverTime: timestampSchema,
  /** Offset of the factory's time zone at `serverTime`, positive east of UTC. */
  utcOffsetMinutes: z.int(),
});
export type ReferenceData = z.infer<typeof referenceDataSchema>;

export function hasCatalog(page: ReferenceData): page is ReferenceData & Catalog {
  return page.factory !== undefined;
}

import { z } from 'zod';
import { idSchema } from '../schemas/primitives';
import { reportFiltersSchema } from './reportFilters';
import { pageQuerySchema, pageSchema } from './reportPaging';

/** `age` lists the oldest group first; `size` lists the group with the most pieces first. */
const groupSortSchema = z.enum(['age', 'size']);
export type GroupSort = z.infer<typeof groupSortSchema>;

/** `sort` defaults to `age`. */
export const unresolvedGroupsQuerySchema = reportFiltersSchema.safeExtend({
  ...pageQuerySchema.shape,
  defectTypeId: idSchema.optional(),
  sort: groupSortSchema.optional(),
});
export type UnresolvedGroupsQuery = z.infer<typeof unresolvedGroupsQuerySchema>;

/** The open defects of one style, defect type, location, line and operation. */
const unresolvedGroupSchema = z.object({
  /** Derived from the grouping fields, so it is stable between requests. */
  id: z.string(),
  styleId: z.string(),
  styleCode: z.string(),
  defectTypeId: z.string(),
  defectTypeName: z.string(),
  markerId: z.string().nullable(),
  /** A point groups the specs of every size. */
  measurementPoint: z.string().nullable(),
  locationName: z.string().nullable(),
  lineId: z.string(),
  lineName: z.string(),
  operation: z.string(),
  pieceCount: z.int(),
  defectCount: z.int(),
  oldestReportedAt: z.string(),
  photoCount: z.int(),
  /** The first photos of the group, oldest first. */
  photos: z.array(z.object({ id: z.string(), pieceCode: z.string() })),
});
export type UnresolvedGroup = z.infer<typeof unresolvedGroupSchema>;

export const unresolvedGroupsPageSchema = pageSchema.extend({
  unresolvedGroups: z.array(unresolvedGroupSchema),
  /** Counts over all pages. A piece that is in several groups counts once. */
  unresolvedGroupCount: z.int(),
  unresolvedPieceCount: z.int(),
});
export type UnresolvedGroupsPage = z.infer<typeof unresolvedGroupsPageSchema>;

import { z } from 'zod';
import { decimalSchema, idSchema, shortTextSchema } from '../schemas/primitives';
import { reportFiltersSchema } from './reportFilters';
import { pageQuerySchema, pageSchema } from './reportPaging';

const reportDefectSchema = z.object({
  id: z.string(),
  defectTypeId: z.string(),
  defectTypeName: z.string(),
  markerId: z.string().nullable(),
  measurementSpecId: z.string().nullable(),
  /** The marker's label or the measurement point. Null for a defect without a location. */
  locationName: z.string().nullable(),
  measuredValue: decimalSchema.nullable(),
  count: z.int(),
  photoIds: z.array(z.string()),
});
export type ReportDefect = z.infer<typeof reportDefectSchema>;

const reportPieceSchema = z.object({
  /** The inspection or reinspection that `inspectorName` and `createdAt` describe. */
  recordId: z.string(),
  pieceId: z.string(),
  pieceCode: z.string(),
  bundleCode: z.string(),
  color: z.string(),
  size: z.string(),
  styleCode: z.string(),
  lineName: z.string(),
  inspectorName: z.string(),
  createdAt: z.string(),
  defects: z.array(reportDefectSchema),
});
export type ReportPiece = z.infer<typeof reportPieceSchema>;

/** Selects one group. Without `markerId` and `measurementPoint`, its defects have no location. */
export const unresolvedPiecesQuerySchema = reportFiltersSchema.safeExtend({
  ...pageQuerySchema.shape,
  styleId: idSchema,
  lineId: idSchema,
  operation: shortTextSchema,
  defectTypeId: idSchema,
  markerId: idSchema.optional(),
  measurementPoint: shortTextSchema.optional(),
});
export type UnresolvedPiecesQuery = z.infer<typeof unresolvedPiecesQuerySchema>;

/** Oldest first. Each piece lists only the defects that belong to the group. */
export const unresolvedPiecesPageSchema = pageSchema.extend({
  pieceCount: z.int(),
  pieces: z.array(reportPieceSchema),
});
export type UnresolvedPiecesPage = z.infer<typeof unresolvedPiecesPageSchema>;

export const rejectsQuerySchema = reportFiltersSchema.safeExtend({
  ...pageQuerySchema.shape,
  defectTypeId: idSchema.optional(),
});
export type RejectsQuery = z.infer<typeof rejectsQuerySchema>;

const rejectedPieceSchema = reportPieceSchema.extend({
  isAfterRepair: z.boolean(),
  evidencePhotoIds: z.array(z.string()),
});
export type RejectedPiece = z.infer<typeof rejectedPieceSchema>;

/** Newest first. */
export const rejectsPageSchema = pageSchema.extend({ pieces: z.array(rejectedPieceSchema) });
export type RejectsPage = z.infer<typeof rejectsPageSchema>;

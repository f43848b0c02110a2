import { z } from 'zod';
import { defectCategorySchema, measurementUnitSchema } from '../schemas/catalog';
import { decimalSchema } from '../schemas/primitives';
import { totalsSchema } from '../schemas/totals';
import { unresolvedGroupsPageSchema } from './unresolvedGroups';

const dhuFiguresSchema = totalsSchema.pick({
  inspectedCount: true,
  defectCount: true,
  dhuPercent: true,
});

/** A one-day range has a point an hour, labeled `HH:mm`; a longer range has a point a date. */
const dhuTrendSchema = z.object({
  interval: z.enum(['hour', 'day']),
  points: z.array(dhuFiguresSchema.extend({ label: z.string() })),
});
export type DhuTrend = z.infer<typeof dhuTrendSchema>;

/** `previousPieceCount` is the part of `pieceCount` reported before the range's start. */
const unresolvedTotalsSchema = z.object({ pieceCount: z.int(), previousPieceCount: z.int() });
export type UnresolvedTotals = z.infer<typeof unresolvedTotalsSchema>;

const lineDhuSchema = dhuFiguresSchema.extend({ lineId: z.string(), lineName: z.string() });
export type LineDhu = z.infer<typeof lineDhuSchema>;

const defectTypeShareSchema = z.object({
  defectTypeId: z.string(),
  code: z.string(),
  name: z.string(),
  category: defectCategorySchema,
  count: z.int(),
  sharePercent: z.number(),
  cumulativeSharePercent: z.number(),
});
export type DefectTypeShare = z.infer<typeof defectTypeShareSchema>;

const defectCategoryShareSchema = defectTypeShareSchema.pick({
  category: true,
  count: true,
  sharePercent: true,
});
export type DefectCategoryShare = z.infer<typeof defectCategoryShareSchema>;

const markerDefectCountSchema = z.object({
  styleId: z.string(),
  styleCode: z.string(),
  markerId: z.string(),
  markerLabel: z.string(),
  count: z.int(),
});
export type MarkerDefectCount = z.infer<typeof markerDefectCountSchema>;

/** A rejected piece with several defect types counts under each of them. */
const rejectReasonSchema = z.object({
  defectTypeId: z.string(),
  name: z.string(),
  pieceCount: z.int(),
});
export type RejectReason = z.infer<typeof rejectReasonSchema>;

/** The samples of one point of a style, over the sizes that share a unit and a tolerance band. */
const measurementPointSummarySchema = z.object({
  styleId: z.string(),
  styleCode: z.string(),
  point: z.string(),
  unit: measurementUnitSchema,
  toleranceMinus: decimalSchema,
  tolerancePlus: decimalSchema,
  sampleCount: z.int(),
  outOfToleranceCount: z.int(),
  outOfTolerancePercent: z.number(),
  /** The mean of `value - target`, rounded to 3 decimals. */
  meanDeviation: decimalSchema,
});
export type MeasurementPointSummary = z.infer<typeof measurementPointSummarySchema>;

/**
 * The query is that of the unresolved groups. Its `defectTypeId` filters `markerDefectCounts` and
 * the page of groups only. Rankings are complete and in descending order.
 */
export const qcPerformanceSchema = unresolvedGroupsPageSchema.extend({
  totals: totalsSchema,
  previousTotals: totalsSchema,
  unresolvedTotals: unresolvedTotalsSchema,
  dhuTrend: dhuTrendSchema,
  lines: z.array(lineDhuSchema),
  topDefectTypes: z.array(defectTypeShareSchema),
  defectCategories: z.array(defectCategoryShareSchema),
  markerDefectCounts: z.array(markerDefectCountSchema),
  rejectReasons: z.array(rejectReasonSchema),
  /** From Alter to Close. Null when no ticket of the range is closed. */
  medianRepairSeconds: z.int().nullable(),
  measurementPoints: z.array(measurementPointSummarySchema),
});
export type QcPerformance = z.infer<typeof qcPerformanceSchema>;

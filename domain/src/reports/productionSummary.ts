import { z } from 'zod';
import { totalsSchema } from '../schemas/totals';
import { reportFiltersSchema } from './reportFilters';

export const MAX_SUMMARY_ROWS = 50_000;

export const SUMMARY_DIMENSIONS = ['date', 'floor', 'line', 'shift', 'style', 'operation'] as const;
export type SummaryDimension = (typeof SUMMARY_DIMENSIONS)[number];

/** The field of a row that names each dimension's value. */
export const SUMMARY_LABEL_FIELDS = {
  date: 'date',
  floor: 'floorName',
  line: 'lineName',
  shift: 'shiftName',
  style: 'styleCode',
  operation: 'operation',
} as const satisfies Record<SummaryDimension, keyof SummaryRow>;

/** Accepts `groupBy=line,style` and `groupBy=line&groupBy=style`. */
const groupBySchema = z
  .union([z.string(), z.array(z.string())])
  .transform((value) => [...new Set([value].flat().flatMap((names) => names.split(',')))])
  .pipe(z.array(z.enum(SUMMARY_DIMENSIONS)))
  .prefault('line');

export const productionSummaryQuerySchema = reportFiltersSchema.safeExtend({
  groupBy: groupBySchema,
});
export type ProductionSummaryQuery = z.infer<typeof productionSummaryQuerySchema>;

/** A row has the fields of the dimensions in `groupBy` only. */
const summaryRowSchema = z
  .object({
    date: z.string(),
    floorId: z.string(),
    floorName: z.string(),
    lineId: z.string(),
    lineName: z.string(),
    shiftId: z.string(),
    shiftName: z.string(),
    styleId: z.string(),
    styleCode: z.string(),
    operation: z.string(),
  })
  .partial()
  .extend(totalsSchema.shape);
export type SummaryRow = z.infer<typeof summaryRowSchema>;

/** `rows` are sorted by the names of the dimensions in `groupBy`. */
export const productionSummarySchema = z.object({
  totals: totalsSchema,
  rows: z.array(summaryRowSchema),
});
export type ProductionSummary = z.infer<typeof productionSummarySchema>;

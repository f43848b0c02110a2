import { z } from 'zod';
import { MAX_REPORT_DAYS } from '../limits';
import { dateSchema, idSchema, inspectionTypeSchema, shortTextSchema } from '../schemas/primitives';
import { countRangeDays } from './dateRange';

/** These keep a range, its previous range and its last night shift within four-digit years. */
const MIN_REPORT_DATE = '1970-01-01';
const MAX_REPORT_DATE = '2999-12-31';

export const reportDateSchema = dateSchema.refine(
  (date) => date >= MIN_REPORT_DATE && date <= MAX_REPORT_DATE,
  `must be between ${MIN_REPORT_DATE} and ${MAX_REPORT_DATE}`,
);

/** The filters that both reports share. Add fields with `safeExtend`, which keeps the checks. */
export const reportFiltersSchema = z
  .object({
    startDate: reportDateSchema,
    endDate: reportDateSchema,
    floorId: idSchema.optional(),
    lineId: idSchema.optional(),
    shiftId: idSchema.optional(),
    styleId: idSchema.optional(),
    operation: shortTextSchema.optional(),
    type: inspectionTypeSchema.optional(),
  })
  .superRefine((range, context) => {
    const dayCount = countRangeDays(range);
    const addIssue = (message: string): void =>
      context.addIssue({ code: 'custom', path: ['endDate'], message });
    if (dayCount < 1) addIssue('must be on or after startDate');
    if (dayCount > MAX_REPORT_DAYS) {
      addIssue(`range must have at most ${MAX_REPORT_DAYS} days, received ${dayCount}`);
    }
  });
export type ReportFilters = z.infer<typeof reportFiltersSchema>;

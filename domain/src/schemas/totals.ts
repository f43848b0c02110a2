import { z } from 'zod';

/** Percentages are null when nothing was inspected. */
export const totalsSchema = z.object({
  inspectedCount: z.int(),
  passedCount: z.int(),
  defectiveCount: z.int(),
  rejectedCount: z.int(),
  defectCount: z.int(),
  dhuPercent: z.number().nullable(),
  rightFirstTimePercent: z.number().nullable(),
  repairedCount: z.int(),
  rejectedAfterRepairCount: z.int(),
});
export type Totals = z.infer<typeof totalsSchema>;

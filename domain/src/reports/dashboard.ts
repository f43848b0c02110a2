import { z } from 'zod';
import {
  dateSchema,
  idSchema,
  inspectionTypeSchema,
  timeOfDaySchema,
  timestampSchema,
} from '../schemas/primitives';
import { totalsSchema } from '../schemas/totals';
import { reportDateSchema } from './reportFilters';

/**
 * An omitted `shiftId`, `lineId` or `type` matches all that the user may see, as in the reports.
 * Without `date`, each shift has the production date that a record made now would get.
 */
export const dashboardQuerySchema = z
  .object({
    date: reportDateSchema,
    shiftId: idSchema,
    lineId: idSchema,
    type: inspectionTypeSchema,
  })
  .partial();
export type DashboardQuery = z.infer<typeof dashboardQuerySchema>;

/** Every field is null when there is no target. */
const targetProgressSchema = z.object({
  targetCount: z.int().nullable(),
  /** The part of `targetCount` that is due by now, with breaks excluded. */
  expectedCount: z.int().nullable(),
  /** Pieces inspected minus `expectedCount`, over the lines and shifts that have a target. */
  paceDifference: z.int().nullable(),
});
export type TargetProgress = z.infer<typeof targetProgressSchema>;

const hourTotalsSchema = totalsSchema.extend({
  hourStart: z.string(),
  /** `hourStart` in the factory's time zone. It repeats when daylight saving ends. */
  label: timeOfDaySchema,
  /** The hour's share of the target: 0 in a break or in overtime, null with no target. */
  targetCount: z.int().nullable(),
  isOvertime: z.boolean(),
});
export type HourTotals = z.infer<typeof hourTotalsSchema>;

const lineTotalsSchema = totalsSchema.extend({
  ...targetProgressSchema.shape,
  lineId: z.string(),
  lineName: z.string(),
});
export type LineTotals = z.infer<typeof lineTotalsSchema>;

const topDefectSchema = z.object({ defectTypeId: z.string(), defectCount: z.int() });
export type TopDefect = z.infer<typeof topDefectSchema>;

/** One defect type at one location, found on `pieceCount` pieces of a line in the last hour. */
const repeatingDefectSchema = z.object({
  lineId: z.string(),
  defectTypeId: z.string(),
  markerId: z.string().nullable(),
  /** One of the specs of the measurement point, which covers every size. */
  measurementSpecId: z.string().nullable(),
  pieceCount: z.int(),
});
export type RepeatingDefect = z.infer<typeof repeatingDefectSchema>;

/** A device that worked in the shift and stopped contacting the server without signing out. */
const silentDeviceSchema = z.object({
  lineId: z.string(),
  inspectorName: z.string(),
  silentMinutes: z.int(),
});
export type SilentDevice = z.infer<typeof silentDeviceSchema>;

export const dashboardSchema = targetProgressSchema.extend({
  /** The production date; with several shifts, that of the one nearest to `generatedAt`. */
  date: dateSchema,
  generatedAt: timestampSchema,
  shiftStatus: z.enum(['upcoming', 'running', 'ended']),
  totals: totalsSchema,
  /** The target for one full working hour. */
  hourlyTargetCount: z.int().nullable(),
  openRepairCount: z.int(),
  /** Every scheduled hour and each overtime hour with inspections, in time order. */
  hourlyTotals: z.array(hourTotalsSchema),
  /** Ranked by DHU, highest first; lines with no inspections come last. */
  lineTotals: z.array(lineTotalsSchema),
  topDefectTypes: z.array(topDefectSchema),
  repeatingDefects: z.array(repeatingDefectSchema),
  silentDevices: z.array(silentDeviceSchema),
});
export type Dashboard = z.infer<typeof dashboardSchema>;

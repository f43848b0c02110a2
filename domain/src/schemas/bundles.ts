import { z } from 'zod';
import { decimalSchema, inspectionResultSchema, inspectionTypeSchema } from './primitives';

const bundleSchema = z.object({
  id: z.string(),
  code: z.string(),
  styleId: z.string(),
  color: z.string(),
  size: z.string(),
  groupCode: z.string(),
  lineId: z.string(),
  quantity: z.int(),
  /** Increases with every change to the bundle, its pieces or their tickets. */
  version: z.int(),
  /** The codes of an archived bundle and its pieces no longer match a scan. */
  isArchived: z.boolean(),
});
export type Bundle = z.infer<typeof bundleSchema>;

const ticketDefectSchema = z.object({
  id: z.string(),
  inspectionId: z.string(),
  defectTypeId: z.string(),
  markerId: z.string().nullable(),
  measurementSpecId: z.string().nullable(),
  measuredValue: decimalSchema.nullable(),
  count: z.int(),
  photoIds: z.array(z.string()),
});
export type TicketDefect = z.infer<typeof ticketDefectSchema>;

/**
 * `inspectionId`, `lineId`, `inspectorId` and `createdAt` are those of the ticket's first altered
 * inspection. `defects` covers every altered inspection that shares the ticket.
 */
const repairTicketSchema = z.object({
  id: z.string(),
  inspectionId: z.string(),
  pieceId: z.string(),
  lineId: z.string(),
  inspectorId: z.string(),
  createdAt: z.string(),
  state: z.enum(['open', 'closed', 'rejected']),
  reinspectionId: z.string().nullable(),
  closedBy: z.string().nullable(),
  closedAt: z.string().nullable(),
  defects: z.array(ticketDefectSchema),
});
export type RepairTicket = z.infer<typeof repairTicketSchema>;

const latestInspectionSchema = z.object({
  id: z.string(),
  type: inspectionTypeSchema,
  operation: z.string(),
  result: inspectionResultSchema,
  inspectorId: z.string(),
  createdAt: z.string(),
  /** The inspection's closed or rejected ticket, which an offline void has to reopen. */
  endedRepairTicket: repairTicketSchema.optional(),
  /** Set for a rejected inspection, so that any device can print its label. */
  rejection: z.object({ lineId: z.string(), defects: z.array(ticketDefectSchema) }).optional(),
});
export type LatestInspection = z.infer<typeof latestInspectionSchema>;

const pieceSchema = z.object({
  id: z.string(),
  code: z.string(),
  bundleId: z.string(),
  pieceNumber: z.int(),
  operation: z.string(),
  /** The latest non-voided inspection for each inspection type and operation. */
  latestInspections: z.array(latestInspectionSchema),
});
export type Piece = z.infer<typeof pieceSchema>;

/** Whole bundles, each with all of its pieces and open tickets. */
export const bundleDataSchema = z.object({
  bundles: z.array(bundleSchema),
  pieces: z.array(pieceSchema),
  repairTickets: z.array(repairTicketSchema),
});
export type BundleData = z.infer<typeof bundleDataSchema>;

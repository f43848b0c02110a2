import { z } from 'zod';
import { MAX_TARGET_PIECES } from '../limits';
import {
  dateSchema,
  decimalSchema,
  idSchema,
  inspectionTypeSchema,
  timeOfDaySchema,
  translationsSchema,
} from './primitives';
import { userSchema } from './user';

export const MODULE_IDS = [
  'cut-plan',
  'audits',
  'fabric-inspection',
  'packaging',
  'line-transfer',
  'made-to-measure',
  'vendor-tracking',
] as const;
export type ModuleId = (typeof MODULE_IDS)[number];

/** Code of the built-in defect type that a flagged measurement point gets. */
export const OUT_OF_TOLERANCE_CODE = 'OUT-OF-TOLERANCE';

const factorySchema = z.object({
  id: z.string(),
  code: z.string(),
  name: z.string(),
  timeZone: z.string(),
  photoRequiredOnReject: z.boolean(),
  labelPrintingEnabled: z.boolean(),
  enabledModules: z.array(z.string()),
  inspectionTypes: z.array(inspectionTypeSchema),
  /** The configured operations, then the others that imported pieces name. */
  operations: z.array(z.string()),
});
export type Factory = z.infer<typeof factorySchema>;

/** Archived rows stay in the catalog so that old records keep their names. Pickers hide them. */
const archivableSchema = z.object({ id: z.string(), isArchived: z.boolean() });

const floorSchema = z.object({ id: z.string(), name: z.string() });
export type Floor = z.infer<typeof floorSchema>;

const lineSchema = archivableSchema.extend({ floorId: z.string(), name: z.string() });
export type Line = z.infer<typeof lineSchema>;

const shiftSchema = archivableSchema.extend({
  name: z.string(),
  start: timeOfDaySchema,
  /** At or before `start` when the shift ends on the next day. */
  end: timeOfDaySchema,
  breakStart: timeOfDaySchema.nullable(),
  breakEnd: timeOfDaySchema.nullable(),
});
export type Shift = z.infer<typeof shiftSchema>;

export const garmentSideSchema = z.enum(['front', 'back']);
export type GarmentSide = z.infer<typeof garmentSideSchema>;

/** `x` and `y` run from 0 to 1, from the top left of the image of `side`. */
const markerSchema = archivableSchema.extend({
  label: z.string(),
  translations: translationsSchema,
  side: garmentSideSchema,
  x: z.number(),
  y: z.number(),
});
export type Marker = z.infer<typeof markerSchema>;

/** Image URLs are immutable server paths. An aspect ratio is width / height, or 1 with no image. */
const styleSchema = archivableSchema.extend({
  code: z.string(),
  name: z.string(),
  imageUrl: z.string().nullable(),
  imageAspectRatio: z.number(),
  backImageUrl: z.string().nullable(),
  backImageAspectRatio: z.number(),
  markers: z.array(markerSchema),
});
export type Style = z.infer<typeof styleSchema>;

export const defectCategorySchema = z.enum(['workmanship', 'fabric', 'measurement']);
export type DefectCategory = z.infer<typeof defectCategorySchema>;

const defectTypeSchema = archivableSchema.extend({
  code: z.string(),
  name: z.string(),
  translations: translationsSchema,
  category: defectCategorySchema,
});
export type DefectType = z.infer<typeof defectTypeSchema>;

export const measurementUnitSchema = z.enum(['cm', 'in']);
export type MeasurementUnit = z.infer<typeof measurementUnitSchema>;

const measurementSpecSchema = archivableSchema.extend({
  styleId: z.string(),
  size: z.string(),
  point: z.string(),
  translations: translationsSchema,
  target: decimalSchema,
  toleranceMinus: decimalSchema,
  tolerancePlus: decimalSchema,
  unit: measurementUnitSchema,
});
export type MeasurementSpec = z.infer<typeof measurementSpecSchema>;

const TARGET_RANGE_MESSAGE = `must be an integer between 0 and ${MAX_TARGET_PIECES}`;

/** Applies from `date` until the line and shift's next target. Zero pieces means no target. */
export const targetSchema = z.object({
  lineId: idSchema,
  shiftId: idSchema,
  date: dateSchema,
  pieces: z.int(TARGET_RANGE_MESSAGE).min(0).max(MAX_TARGET_PIECES),
});
export type Target = z.infer<typeof targetSchema>;

const inspectorSchema = userSchema.pick({ id: true, displayCode: true, name: true });
export type Inspector = z.infer<typeof inspectorSchema>;

/** All reference data except bundles. `measurementSpecs` is in chart order. */
export const catalogSchema = z.object({
  factory: factorySchema,
  floors: z.array(floorSchema),
  lines: z.array(lineSchema),
  shifts: z.array(shiftSchema),
  styles: z.array(styleSchema),
  defectTypes: z.array(defectTypeSchema),
  measurementSpecs: z.array(measurementSpecSchema),
  targets: z.array(targetSchema),
  inspectors: z.array(inspectorSchema),
  catalogVersion: z.int(),
});
export type Catalog = z.infer<typeof catalogSchema>;

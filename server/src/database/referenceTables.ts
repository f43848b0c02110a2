import type {
  DefectCategory,
  GarmentSide,
  InspectionType,
  MeasurementUnit,
  Translations,
} from '@topstitch/domain';
import type { Generated } from 'kysely';

export interface FactoryOwnedColumns {
  id: string;
  factoryId: string;
}

export interface ArchivableColumns extends FactoryOwnedColumns {
  isArchived: Generated<boolean>;
}

interface CodeColumns {
  code: string;
  /** `getCodeKey(code)`. Unique among the rows that are not archived. */
  codeKey: string;
}

interface FactoriesTable extends CodeColumns {
  id: string;
  name: string;
  timeZone: string;
  photoRequiredOnReject: Generated<boolean>;
  /** The catalog version at which `photoRequiredOnReject` was last turned on. */
  photoRequiredSinceVersion: Generated<number>;
  labelPrintingEnabled: Generated<boolean>;
  enabledModules: Generated<string[]>;
  inspectionTypes: Generated<InspectionType[]>;
  operations: Generated<string[]>;
  /** The operations that imported bundles and pieces name. */
  importedOperations: Generated<string[]>;
  catalogVersion: Generated<number>;
}

/** Times are `HH:mm`. */
interface ShiftsTable extends ArchivableColumns {
  name: string;
  startTime: string;
  endTime: string;
  breakStartTime: string | null;
  breakEndTime: string | null;
}

interface TargetsTable {
  factoryId: string;
  lineId: string;
  shiftId: string;
  date: string;
  pieces: number;
}

/** Immutable: a changed image is a new row, so devices cache it by URL. */
interface StyleImagesTable extends FactoryOwnedColumns {
  contentType: string;
  content: Buffer;
  width: number;
  height: number;
}

interface StylesTable extends ArchivableColumns, CodeColumns {
  name: string;
  imageId: string | null;
  backImageId: string | null;
}

interface MarkersTable extends ArchivableColumns {
  styleId: string;
  label: string;
  translations: Generated<Translations>;
  side: GarmentSide;
  x: number;
  y: number;
}

interface DefectTypesTable extends ArchivableColumns, CodeColumns {
  name: string;
  translations: Generated<Translations>;
  category: DefectCategory;
}

/** The target, tolerances and unit are immutable: a changed spec is a new row. */
interface MeasurementSpecsTable extends ArchivableColumns {
  styleId: string;
  size: string;
  point: string;
  translations: Generated<Translations>;
  chartPosition: number;
  target: string;
  toleranceMinus: string;
  tolerancePlus: string;
  unit: MeasurementUnit;
}

interface BundlesTable extends ArchivableColumns, CodeColumns {
  styleId: string;
  color: string;
  size: string;
  groupCode: string;
  lineId: string;
  quantity: number;
  /** The default operation of the bundle's pieces. */
  operation: string;
  /** Every line that the bundle was assigned to or inspected on. Starts as `[lineId]`. */
  scopeLineIds: string[];
  version: Generated<number>;
  /** Id of the transaction that last changed the bundle, its pieces or their records. */
  changeXid: Generated<string>;
  changedAt: Generated<string>;
}

/** A piece is archived with its bundle, or alone when the bundle's quantity is lowered. */
interface PiecesTable extends ArchivableColumns, CodeColumns {
  bundleId: string;
  pieceNumber: number;
  operation: string;
}

export interface ReferenceTables {
  serverState: { syncEpoch: string };
  factories: FactoriesTable;
  floors: FactoryOwnedColumns & { name: string };
  lines: ArchivableColumns & { floorId: string; name: string };
  shifts: ShiftsTable;
  targets: TargetsTable;
  styleImages: StyleImagesTable;
  styles: StylesTable;
  markers: MarkersTable;
  defectTypes: DefectTypesTable;
  measurementSpecs: MeasurementSpecsTable;
  bundles: BundlesTable;
  pieces: PiecesTable;
}

import type { Bundle, Piece, TicketDefect } from '@topstitch/domain';
import type { DimensionColumns } from '../database/recordTables';
import type { Row } from '../database/tables';

type EntryColumn = 'id' | 'inspectorId' | 'createdAt' | 'isVoided';

type Dimensions = Omit<DimensionColumns, 'factoryId'>;

export interface InspectionEntry extends Pick<
  Row<'inspections'>,
  EntryColumn | 'hourStart' | 'result' | 'repairTicketId' | 'isBundleScan' | 'replacedRecordId'
> {
  dimensions: Dimensions;
  defects: TicketDefect[];
}

export type ReinspectionEntry = Pick<
  Row<'reinspections'>,
  EntryColumn | 'inspectionId' | 'outcome' | 'isRedundant'
>;

/** A piece with its records in order of arrival. Its tickets and figures all derive from this. */
export interface PieceHistory extends Omit<Piece, 'latestInspections'> {
  isArchived: boolean;
  inspections: InspectionEntry[];
  reinspections: ReinspectionEntry[];
}

export interface BundleHistory extends Bundle {
  /** In order of piece number. */
  pieces: PieceHistory[];
}

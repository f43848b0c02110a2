import type { ReportDefect, ReportPiece } from '@topstitch/domain';
import { sql, type RawBuilder } from 'kysely';
import { groupBy } from '../../collections';
import type { Database } from '../../database/createDatabase';
import type { FactoryCatalog } from '../../reference-data/loadFactoryCatalog';
import { getCatalogRow, getLocationName } from './catalogNames';

export type PieceRow = Omit<ReportPiece, 'defects'>;

type DefectRow = Omit<ReportDefect, 'defectTypeName' | 'locationName'> & {
  ownerId: string;
  measurementPoint: string | null;
};

/**
 * Builds a query that adds the labels of a `PieceRow` to the subquery `records`, which has the
 * columns `piece_id`, `style_id`, `line_id` and `inspector_id`.
 */
export function buildPieceRowsQuery(records: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`
    select records.*, pieces.code as piece_code, bundles.code as bundle_code, bundles.color,
      bundles.size, styles.code as style_code, lines.name as line_name, users.name as inspector_name
    from ${records} records
    join pieces on pieces.id = records.piece_id
    join bundles on bundles.id = pieces.bundle_id
    join styles on styles.id = records.style_id
    join lines on lines.id = records.line_id
    join users on users.id = records.inspector_id
  `;
}

/** Loads the subquery `defects`, which has the columns of that table, keyed by its `owner_id`. */
export async function loadDefectsByOwnerId(
  database: Database,
  factoryCatalog: FactoryCatalog,
  defects: RawBuilder<unknown>,
): Promise<Map<string, ReportDefect[]>> {
  const { rows } = await sql<DefectRow>`
    select defects.id, owner_id, defect_type_id, marker_id, measurement_spec_id, measured_value,
      count, photo_ids, specs.point as measurement_point
    from ${defects} defects
    left join measurement_specs specs on specs.id = defects.measurement_spec_id
    order by created_at, inspection_id, position
  `.execute(database);
  const namedRows = rows.map((row) => ({
    ...row,
    defectTypeName: getCatalogRow(factoryCatalog.defectTypesById, row.defectTypeId).name,
    locationName: getLocationName(factoryCatalog, row),
  }));
  return groupBy(namedRows, (row) => row.ownerId);
}

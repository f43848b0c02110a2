import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/createDatabase';
import type { BundleHistory } from './bundleHistory';

/** Formats as `Date.toISOString` does, so that timestamps compare as strings. */
function formatTimestamp(column: string): RawBuilder<string> {
  return sql`to_char(${sql.ref(column)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

const defectsOfInspection = sql`
  select json_agg(json_build_object(
    'id', id, 'inspectionId', inspection_id, 'defectTypeId', defect_type_id, 'markerId', marker_id,
    'measurementSpecId', measurement_spec_id, 'measuredValue', measured_value::text,
    'count', count, 'photoIds', photo_ids
  ) order by position)
  from defects
  where inspection_id = inspections.id and inspections.defect_count > 0
`;

const inspectionsOfPiece = sql`
  select json_agg(json_build_object(
    'id', id, 'inspectorId', inspector_id, 'createdAt', ${formatTimestamp('created_at')},
    'isVoided', is_voided, 'hourStart', ${formatTimestamp('hour_start')}, 'result', result,
    'repairTicketId', repair_ticket_id, 'isBundleScan', is_bundle_scan,
    'replacedRecordId', replaced_record_id,
    'dimensions', json_build_object(
      'productionDate', production_date, 'lineId', line_id, 'shiftId', shift_id,
      'styleId', style_id, 'operation', operation, 'type', type
    ),
    'defects', coalesce((${defectsOfInspection}), '[]')
  ) order by sequence_number)
  from inspections
  where piece_id = pieces.id
`;

const reinspectionsOfPiece = sql`
  select json_agg(json_build_object(
    'id', id, 'inspectorId', inspector_id, 'createdAt', ${formatTimestamp('created_at')},
    'isVoided', is_voided, 'inspectionId', inspection_id, 'outcome', outcome,
    'isRedundant', is_redundant
  ) order by sequence_number)
  from reinspections
  where piece_id = pieces.id
`;

const piecesOfBundle = sql`
  select json_agg(json_build_object(
    'id', id, 'code', code, 'bundleId', bundle_id, 'pieceNumber', piece_number,
    'operation', operation, 'isArchived', is_archived,
    'inspections', coalesce((${inspectionsOfPiece}), '[]'),
    'reinspections', coalesce((${reinspectionsOfPiece}), '[]')
  ) order by piece_number)
  from pieces
  where bundle_id = bundles.id
`;

/**
 * Returns an expression for the bundles' histories. Being one statement, it reads each bundle's
 * version and contents from one snapshot. Run it without the camel-case plugin, which would copy
 * every nested object.
 */
export function selectBundleHistories(
  factoryId: string,
  bundleIds: string[],
): RawBuilder<BundleHistory[]> {
  return sql`(
    select coalesce(json_agg(json_build_object(
      'id', id, 'code', code, 'styleId', style_id, 'color', color, 'size', size,
      'groupCode', group_code, 'lineId', line_id, 'quantity', quantity, 'version', version,
      'isArchived', is_archived, 'pieces', coalesce((${piecesOfBundle}), '[]')
    )), '[]')
    from bundles
    where factory_id = ${factoryId} and id = any(${bundleIds})
  )`;
}

export async function loadBundleHistories(
  database: Database,
  factoryId: string,
  bundleIds: string[],
): Promise<BundleHistory[]> {
  if (bundleIds.length === 0) return [];
  const { histories } = await database
    .withoutPlugins()
    .selectNoFrom(selectBundleHistories(factoryId, bundleIds).as('histories'))
    .executeTakeFirstOrThrow();
  return histories;
}

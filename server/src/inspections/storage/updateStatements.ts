import { sql } from 'kysely';
import { groupBy } from '../../collections';
import { buildInsert, toRecordset, type Statement } from '../../database/sqlHelpers';
import type { NewRow } from '../../database/tables';
import { bundleChangeAssignments } from '../../reference-data/changeTracking';
import type { PieceChange } from '../ingestTypes';
import { getChangedTickets, type InspectionState } from '../rules/pieceDiffs';

// The planner cannot count a recordset's rows, so each join repeats its ids to get an index scan.

export function buildInspectionsUpdate(states: InspectionState[]): Statement | null {
  if (states.length === 0) return null;
  const rows = states.map(({ inspection: { id, isVoided, repairTicketId } }) => ({
    id,
    isVoided,
    repairTicketId,
  }));
  return sql`
    update inspections
    set is_voided = changes.is_voided, repair_ticket_id = changes.repair_ticket_id
    from ${toRecordset('inspections', rows)} as changes
    where inspections.id = changes.id and inspections.id = any(${rows.map(({ id }) => id)})
  `;
}

export function buildDefectsUpdate(states: InspectionState[]): Statement | null {
  if (states.length === 0) return null;
  const rows = states.map(({ inspection, defectState }) => ({
    inspectionId: inspection.id,
    repairTicketId: inspection.repairTicketId,
    ...defectState,
  }));
  return sql`
    update defects
    set status = changes.status,
      resolved_at = changes.resolved_at,
      repair_ticket_id = changes.repair_ticket_id
    from ${toRecordset('defects', rows)} as changes
    where defects.inspection_id = changes.inspection_id
      and defects.inspection_id = any(${rows.map(({ inspectionId }) => inspectionId)})
  `;
}

export function buildReinspectionsUpdate(voids: NewRow<'voids'>[]): Statement | null {
  if (voids.length === 0) return null;
  const voidedRecordIds = voids.map(({ voidedRecordId }) => voidedRecordId);
  return sql`update reinspections set is_voided = true where id = any(${voidedRecordIds})`;
}

export function buildTicketsUpsert(
  factoryId: string,
  pieceChanges: PieceChange[],
): Statement | null {
  // The index that allows one open ticket per piece is checked row by row, so open ones go last.
  const rows = pieceChanges
    .flatMap(getChangedTickets)
    .map((ticket) => ({ factoryId, ...ticket }))
    .sort((first, second) => Number(first.state === 'open') - Number(second.state === 'open'));
  if (rows.length === 0) return null;
  return sql`
    ${buildInsert('repairTickets', rows)}
    on conflict (id) do update set
      inspection_id = excluded.inspection_id,
      inspector_id = excluded.inspector_id,
      created_at = excluded.created_at,
      production_date = excluded.production_date,
      line_id = excluded.line_id,
      shift_id = excluded.shift_id,
      operation = excluded.operation,
      type = excluded.type,
      state = excluded.state,
      reinspection_id = excluded.reinspection_id,
      closed_by = excluded.closed_by,
      closed_at = excluded.closed_at
  `;
}

/** Increments each changed bundle's version and adds the lines of its inspections to its scope. */
export function buildBundlesUpdate(pieceChanges: PieceChange[]): Statement | null {
  if (pieceChanges.length === 0) return null;
  const rows = [...groupBy(pieceChanges, ({ after }) => after.bundleId)].map(([id, changes]) => {
    const inspections = changes.flatMap(({ after }) => after.inspections);
    return { id, scopeLineIds: [...new Set(inspections.map((entry) => entry.dimensions.lineId))] };
  });
  return sql`
    update bundles
    set ${bundleChangeAssignments},
      scope_line_ids = array(
        select distinct unnest(bundles.scope_line_ids || changes.scope_line_ids)
      )
    from ${toRecordset('bundles', rows)} as changes
    where bundles.id = changes.id and bundles.id = any(${rows.map(({ id }) => id)})
  `;
}

/** Keeps the line and shift of the device's latest inspection, for the silent-device notice. */
export function buildDeviceUpdate(inspections: NewRow<'inspections'>[]): Statement | null {
  const latest = inspections.at(-1);
  if (!latest?.deviceId) return null;
  return sql`
    update devices
    set last_record_at = ${latest.createdAt},
      line_id = ${latest.lineId},
      shift_id = ${latest.shiftId},
      production_date = ${latest.productionDate},
      type = ${latest.type},
      inspector_id = ${latest.inspectorId}
    where factory_id = ${latest.factoryId}
      and id = ${latest.deviceId}
      and (last_record_at is null or last_record_at <= ${latest.createdAt})
  `;
}

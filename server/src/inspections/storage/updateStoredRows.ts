import { sql } from 'kysely';
import { groupBy } from '../../collections';
import type { Database } from '../../database/createDatabase';
import { anyOf, buildBulkInsert, takeExcluded, toRecordset } from '../../database/sqlHelpers';
import type { NewRow } from '../../database/tables';
import { BUNDLE_CHANGE } from '../../reference-data/changeTracking';
import type { PieceChange } from '../ingestTypes';
import { getChangedInspections, getChangedTickets } from '../rules/pieceDiffs';

export async function updateChangedInspections(
  transaction: Database,
  pieceChanges: PieceChange[],
): Promise<void> {
  const states = pieceChanges.flatMap(getChangedInspections);
  if (states.length === 0) return;

  const inspectionRows = states.map(({ inspection: { id, isVoided, repairTicketId } }) => ({
    id,
    isVoided,
    repairTicketId,
  }));
  await sql`
    update inspections
    set is_voided = changes.is_voided, repair_ticket_id = changes.repair_ticket_id
    from ${toRecordset('inspections', inspectionRows)} as changes
    where inspections.id = changes.id
      and (inspections.is_voided, inspections.repair_ticket_id)
        is distinct from (changes.is_voided, changes.repair_ticket_id)
  `.execute(transaction);

  const defectRows = states.map(({ inspection, defectState }) => ({
    inspectionId: inspection.id,
    repairTicketId: inspection.repairTicketId,
    ...defectState,
  }));
  await sql`
    update defects
    set status = changes.status,
      resolved_at = changes.resolved_at,
      repair_ticket_id = changes.repair_ticket_id
    from ${toRecordset('defects', defectRows)} as changes
    where defects.inspection_id = changes.inspection_id
  `.execute(transaction);
}

export async function markReinspectionsVoided(
  transaction: Database,
  voids: NewRow<'voids'>[],
): Promise<void> {
  if (voids.length === 0) return;
  await transaction
    .updateTable('reinspections')
    .set({ isVoided: true })
    .where('id', '=', anyOf(voids.map(({ voidedRecordId }) => voidedRecordId)))
    .execute();
}

export async function upsertChangedTickets(
  transaction: Database,
  factoryId: string,
  pieceChanges: PieceChange[],
): Promise<void> {
  // The index that allows one open ticket per piece is checked row by row, so open ones go last.
  const rows = pieceChanges
    .flatMap(getChangedTickets)
    .map((ticket) => ({ factoryId, ...ticket }))
    .sort((first, second) => Number(first.state === 'open') - Number(second.state === 'open'));
  const [firstRow] = rows;
  if (!firstRow) return;

  await buildBulkInsert(transaction, 'repairTickets', rows)
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet(takeExcluded(Object.keys(firstRow))),
    )
    .execute();
}

/** Increments each changed bundle's version and adds the lines of its inspections to its scope. */
export async function updateChangedBundles(
  transaction: Database,
  pieceChanges: PieceChange[],
): Promise<void> {
  if (pieceChanges.length === 0) return;
  const rows = [...groupBy(pieceChanges, ({ after }) => after.bundleId)].map(([id, changes]) => {
    const inspections = changes.flatMap(({ after }) => after.inspections);
    return { id, scopeLineIds: [...new Set(inspections.map((entry) => entry.dimensions.lineId))] };
  });

  await transaction
    .updateTable('bundles')
    .from(toRecordset('bundles', rows).as('changes'))
    .set({
      ...BUNDLE_CHANGE,
      scopeLineIds: sql`array(select distinct unnest(bundles.scope_line_ids || changes.scope_line_ids))`,
    })
    .whereRef('bundles.id', '=', 'changes.id')
    // Redundant, but the planner cannot count a recordset's rows and would scan the table.
    .where('bundles.id', '=', anyOf(rows.map(({ id }) => id)))
    .execute();
}

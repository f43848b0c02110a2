import type { RejectedPiece, RejectsPage, RejectsQuery } from '@topstitch/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/createDatabase';
import { anyOf } from '../../database/sqlHelpers';
import { loadPage, type PageCursor } from '../pageCursor';
import { buildScopeCondition, type ReportScope } from '../reportScope';
import { buildPieceRowsQuery, loadDefectsByOwnerId } from './pieceQueries';

/** `rejectId` is the id of the rejected inspection or ticket. */
type RejectRow = Omit<RejectedPiece, 'defects'> & { rejectId: string };

/** The `rejectId` of a row of `defects` whose status is `rejected`. */
export const defectRejectId = sql`coalesce(defects.repair_ticket_id, defects.inspection_id)`;

/** A ticket counts under its altered inspection's dimensions, with its reinspection's time. */
function buildRejectsQuery(scope: ReportScope, defectTypeId?: string): RawBuilder<unknown> {
  const hasDefectType = sql`reject_id in (
    select ${defectRejectId} from defects
    where status = 'rejected' and defect_type_id = ${defectTypeId}
      and ${buildScopeCondition('defects', scope)}
  )`;
  return sql`(
    select * from (
      select id as reject_id, id as record_id, false as is_after_repair, piece_id, style_id,
        line_id, inspector_id, date_trunc('milliseconds', created_at) as created_at
      from inspections
      where result = 'rejected' and not is_voided and ${buildScopeCondition('inspections', scope)}
      union all
      select id, reinspection_id, true, piece_id, style_id,
        line_id, closed_by, date_trunc('milliseconds', closed_at)
      from repair_tickets
      where state = 'rejected' and ${buildScopeCondition('repairTickets', scope)}
    ) all_rejects
    where ${defectTypeId ? hasDefectType : sql`true`}
  )`;
}

async function loadRejectRows(
  database: Database,
  rejects: RawBuilder<unknown>,
  cursor: PageCursor | null,
  rowLimit: number,
): Promise<RejectRow[]> {
  const records = sql`(
    select *, case when is_after_repair
      then (select photo_ids from reinspections where id = record_id)
      else (select photo_ids from inspections where id = record_id)
    end as evidence_photo_ids
    from ${rejects} rejects
    where ${cursor ? sql`(created_at, record_id) < (${cursor.time}, ${cursor.id})` : sql`true`}
    order by created_at desc, record_id desc
    limit ${rowLimit}
  )`;
  const { rows } = await sql<RejectRow>`
    ${buildPieceRowsQuery(records)}
    order by records.created_at desc, record_id desc
  `.execute(database);
  return rows;
}

/** Lists rejected inspections together with the tickets that were rejected after repair. */
export async function listRejects(
  database: Database,
  scope: ReportScope,
  options: Pick<RejectsQuery, 'defectTypeId' | 'cursor' | 'limit'>,
): Promise<RejectsPage> {
  const rejects = buildRejectsQuery(scope, options.defectTypeId);
  const { rows, nextCursor } = await loadPage(
    options,
    (cursor, rowLimit) => loadRejectRows(database, rejects, cursor, rowLimit),
    (row) => ({ time: row.createdAt, id: row.recordId }),
  );
  const pageDefects = sql`(
    select defects.*, ${defectRejectId} as owner_id
    from inspections
    join defects on defects.inspection_id = inspections.id
    where inspections.piece_id = ${anyOf(rows.map((row) => row.pieceId))}
      and defects.status = 'rejected'
  )`;
  const defectsByRejectId = await loadDefectsByOwnerId(database, scope.factoryCatalog, pageDefects);

  const pieces = rows.map((row) => ({
    ...row,
    defects: defectsByRejectId.get(row.rejectId) ?? [],
  }));
  return { pieces, nextCursor };
}

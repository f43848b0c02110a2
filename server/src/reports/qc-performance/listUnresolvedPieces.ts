import type { UnresolvedPiecesPage, UnresolvedPiecesQuery } from '@topstitch/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/createDatabase';
import { anyOf } from '../../database/sqlHelpers';
import { loadPage, type PageCursor } from '../pageCursor';
import type { ReportScope } from '../reportScope';
import { buildOpenDefectsQuery } from './openDefects';
import { buildPieceRowsQuery, loadDefectsByOwnerId, type PieceRow } from './pieceQueries';

/** A piece that several inspections reported is listed once, under the first of them. */
async function loadPieceRows(
  database: Database,
  groupDefects: RawBuilder<unknown>,
  cursor: PageCursor | null,
  rowLimit: number,
): Promise<PieceRow[]> {
  const records = sql`(
    select * from (
      select distinct on (piece_id) inspection_id as record_id, reported_at as created_at,
        piece_id, style_id, line_id, inspector_id
      from ${groupDefects} group_defects
      order by piece_id, reported_at, inspection_id
    ) first_reports
    where ${cursor ? sql`(created_at, record_id) > (${cursor.time}, ${cursor.id})` : sql`true`}
    order by created_at, record_id
    limit ${rowLimit}
  )`;
  const query = sql<PieceRow>`${buildPieceRowsQuery(records)} order by records.created_at, record_id`;
  return (await query.execute(database)).rows;
}

/** Lists the pieces of one group. `scope` holds the group's style, line and operation. */
export async function listUnresolvedPieces(
  database: Database,
  scope: ReportScope,
  query: UnresolvedPiecesQuery,
): Promise<UnresolvedPiecesPage> {
  const groupDefects = sql`(
    select * from ${buildOpenDefectsQuery(scope, query.defectTypeId)} open_defects
    where marker_id is not distinct from ${query.markerId ?? null}
      and measurement_point is not distinct from ${query.measurementPoint ?? null}
  )`;
  const { rows, nextCursor } = await loadPage(
    query,
    (cursor, rowLimit) => loadPieceRows(database, groupDefects, cursor, rowLimit),
    (row) => ({ time: row.createdAt, id: row.recordId }),
  );
  const { pieceCount } = await database
    .selectFrom(groupDefects.as('groupDefects'))
    .select(sql<number>`count(distinct piece_id)`.as('pieceCount'))
    .executeTakeFirstOrThrow();
  const pageDefects = sql`(
    select *, piece_id as owner_id from ${groupDefects} group_defects
    where piece_id = ${anyOf(rows.map((row) => row.pieceId))}
  )`;
  const defectsByPieceId = await loadDefectsByOwnerId(database, scope.factoryCatalog, pageDefects);

  const pieces = rows.map((row) => ({ ...row, defects: defectsByPieceId.get(row.pieceId) ?? [] }));
  return { pieces, pieceCount, nextCursor };
}

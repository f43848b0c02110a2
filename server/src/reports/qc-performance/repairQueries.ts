import type { RejectReason } from '@topstitch/domain';
import { sql } from 'kysely';
import type { Database } from '../../database/createDatabase';
import { buildScopeCondition, type ReportScope } from '../reportScope';
import { getCatalogRow } from './catalogNames';
import { defectRejectId } from './listRejects';

/** Covers rejected inspections and tickets that were rejected after repair. */
export async function getRejectReasons(
  database: Database,
  scope: ReportScope,
): Promise<RejectReason[]> {
  const rows = await database
    .selectFrom('defects')
    .select(['defectTypeId', sql<number>`count(distinct ${defectRejectId})`.as('pieceCount')])
    .where(buildScopeCondition('defects', scope))
    .where('status', '=', 'rejected')
    .groupBy('defectTypeId')
    .orderBy('pieceCount', 'desc')
    .orderBy('defectTypeId')
    .execute();
  return rows.map((row) => ({
    ...row,
    name: getCatalogRow(scope.factoryCatalog.defectTypesById, row.defectTypeId).name,
  }));
}

/** Device clocks can put a Close before its Alter; that repair counts as 0 seconds. */
export async function getMedianRepairSeconds(
  database: Database,
  scope: ReportScope,
): Promise<number | null> {
  const repairSeconds = sql`greatest(date_part('epoch', closed_at - created_at), 0)`;
  const { medianSeconds } = await database
    .selectFrom('repairTickets')
    .select(
      sql<number | null>`percentile_cont(0.5) within group (order by ${repairSeconds})`.as(
        'medianSeconds',
      ),
    )
    .where(buildScopeCondition('repairTickets', scope))
    .where('state', '=', 'closed')
    .executeTakeFirstOrThrow();
  return medianSeconds === null ? null : Math.round(medianSeconds);
}

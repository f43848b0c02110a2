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
  // `count(distinct ...)` always sorts, while a `distinct` subquery can use a hash table.
  const { rows } = await sql<Omit<RejectReason, 'name'>>`
    select defect_type_id, count(*) as piece_count
    from (
      select distinct defect_type_id, ${defectRejectId} from defects
      where ${buildScopeCondition('defects', scope)} and status = 'rejected'
    ) reasons
    group by defect_type_id
    order by piece_count desc, defect_type_id
  `.execute(database);
  return rows.map((row) => ({
    ...row,
    name: getCatalogRow(scope.factoryCatalog.defectTypesById, row.defectTypeId).name,
  }));
}

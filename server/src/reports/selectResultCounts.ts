import type { ResultCounts } from '@topstitch/domain';
import { sql, type AliasedRawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../database/createDatabase';
import type { Tables } from '../database/tables';
import { buildScopeCondition, type ReportScope } from './reportScope';

/** False for a roll-up row whose inspections are all voided. */
const hasInspections = sql<boolean>`passed_count + defective_count + rejected_count > 0`;

function sumColumn<Column extends keyof ResultCounts>(
  column: Column,
): AliasedRawBuilder<number, Column> {
  return sql<number>`coalesce(sum(${sql.ref(column)}), 0)`.as(column);
}

/** Starts a query that sums the hourly roll-up over `scope`. Callers add their own grouping. */
export function selectResultCounts(
  database: Database,
  scope: ReportScope,
): SelectQueryBuilder<Tables, 'hourlyTotals', ResultCounts> {
  return database
    .selectFrom('hourlyTotals')
    .select([
      sumColumn('passedCount'),
      sumColumn('defectiveCount'),
      sumColumn('rejectedCount'),
      sumColumn('defectCount'),
      sumColumn('repairedCount'),
      sumColumn('rejectedAfterRepairCount'),
    ])
    .where(buildScopeCondition('hourlyTotals', scope))
    .where(hasInspections);
}

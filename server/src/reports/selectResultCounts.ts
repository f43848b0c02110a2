import type { ResultCounts } from '@topstitch/domain';
import {
  sql,
  type AliasedRawBuilder,
  type Expression,
  type SelectQueryBuilder,
  type SqlBool,
} from 'kysely';
import type { Database } from '../database/createDatabase';
import type { Tables } from '../database/tables';

/** False for a roll-up row whose inspections are all voided. */
const hasInspections = sql<boolean>`passed_count + defective_count + rejected_count > 0`;

function sumColumn<Column extends keyof ResultCounts>(
  column: Column,
): AliasedRawBuilder<number, Column> {
  return sql<number>`coalesce(sum(${sql.ref(column)}), 0)`.as(column);
}

/** Starts a query that sums the `hourlyTotals` rows matching `condition`. Callers add grouping. */
export function selectResultCounts(
  database: Database,
  condition: Expression<SqlBool>,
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
    .where(condition)
    .where(hasInspections);
}

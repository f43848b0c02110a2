import type { Target } from '@topstitch/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/createDatabase';
import { incrementCatalogVersion } from '../reference-data/changeTracking';
import type { DashboardScope } from './dashboardScope';

/** Selects the latest target of each line and shift on or before the shift's production date. */
export function buildEffectiveTargetsQuery(scope: DashboardScope): RawBuilder<Target> {
  const lineIds = scope.lineIds ?? [...scope.factoryCatalog.linesById.keys()];
  const shiftIds = scope.schedules.map((schedule) => schedule.shiftId);
  const dates = scope.schedules.map((schedule) => schedule.productionDate);
  return sql`(
    select target.*
    from unnest(${lineIds}::uuid[]) as line (id),
      unnest(${shiftIds}::uuid[], ${dates}::date[]) as shift (id, production_date),
      lateral (
        select line_id, shift_id, date, pieces from targets
        where line_id = line.id and shift_id = shift.id and date <= shift.production_date
        order by date desc
        limit 1
      ) as target
    where target.pieces > 0
  )`;
}

export async function saveTarget(
  database: Database,
  factoryId: string,
  target: Target,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await incrementCatalogVersion(transaction, factoryId);
    await transaction
      .insertInto('targets')
      .values({ factoryId, ...target })
      .onConflict((conflict) =>
        conflict.columns(['lineId', 'shiftId', 'date']).doUpdateSet({ pieces: target.pieces }),
      )
      .execute();
  });
}

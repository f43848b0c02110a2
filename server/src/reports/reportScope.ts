import type { Catalog, ReportFilters, User } from '@topstitch/domain';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { assertLineAccess, hasLineAccess } from '../auth/lineAccess';
import type { Session } from '../auth/sessions';
import { anyOf } from '../database/sqlHelpers';
import type { CatalogCache } from '../reference-data/CatalogCache';
import type { FactoryCatalog } from '../reference-data/loadFactoryCatalog';

/** A report's filters, limited to what the user may see. */
export interface ReportScope extends Omit<ReportFilters, 'floorId' | 'lineId'> {
  factoryCatalog: FactoryCatalog;
  /** Null for every line of the factory. */
  lineIds: string[] | null;
}

function resolveLineIds(catalog: Catalog, user: User, filters: ReportFilters): string[] | null {
  const { floorId, lineId } = filters;
  if (lineId) assertLineAccess(user, lineId);
  const lines = catalog.lines.filter(
    (line) =>
      hasLineAccess(user, line.id) &&
      (!floorId || line.floorId === floorId) &&
      (!lineId || line.id === lineId),
  );
  return lines.length === catalog.lines.length ? null : lines.map((line) => line.id);
}

/** Throws 403 when `filters.lineId` is a line to which the user has no access. */
export async function resolveReportScope(
  catalogCache: CatalogCache,
  session: Session,
  filters: ReportFilters,
): Promise<ReportScope> {
  const { startDate, endDate, shiftId, styleId, operation, type } = filters;
  const factoryCatalog = await catalogCache.getCatalog(session);
  const lineIds = resolveLineIds(factoryCatalog.catalog, session.user, filters);
  return { factoryCatalog, lineIds, startDate, endDate, shiftId, styleId, operation, type };
}

/** Like `buildScopeCondition`, but also matches every date before `scope.startDate`. */
export function buildCumulativeScopeCondition(
  table: string,
  scope: ReportScope,
): RawBuilder<SqlBool> {
  const valuesByColumn = {
    factoryId: scope.factoryCatalog.catalog.factory.id,
    lineId: scope.lineIds ? anyOf(scope.lineIds) : undefined,
    shiftId: scope.shiftId,
    styleId: scope.styleId,
    operation: scope.operation,
    type: scope.type,
  };
  const conditions = Object.entries(valuesByColumn)
    .filter(([, value]) => value !== undefined)
    .map(([column, value]) => sql`${sql.ref(`${table}.${column}`)} = ${value}`);
  const endCondition = sql`${sql.ref(`${table}.productionDate`)} <= ${scope.endDate}`;
  return sql`(${sql.join([...conditions, endCondition], sql` and `)})`;
}

/** Matches the rows of `scope` in `table`, which must have the dimension columns. */
export function buildScopeCondition(table: string, scope: ReportScope): RawBuilder<SqlBool> {
  const startCondition = sql`${sql.ref(`${table}.productionDate`)} >= ${scope.startDate}`;
  return sql`(${buildCumulativeScopeCondition(table, scope)} and ${startCondition})`;
}

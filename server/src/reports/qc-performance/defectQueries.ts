import {
  calculatePercent,
  type DefectCategoryShare,
  type DefectTypeShare,
  type MarkerDefectCount,
} from '@topstitch/domain';
import { indexById } from '../../collections';
import type { Database } from '../../database/createDatabase';
import { buildScopeCondition, type ReportScope } from '../reportScope';
import { getCatalogRow } from './catalogNames';

function sumCounts(rows: readonly { count: number }[]): number {
  return rows.reduce((sum, row) => sum + row.count, 0);
}

export async function getTopDefectTypes(
  database: Database,
  scope: ReportScope,
): Promise<DefectTypeShare[]> {
  const rows = await database
    .selectFrom('defects')
    .select(({ fn }) => ['defectTypeId', fn.sum<number>('count').as('count')])
    .where(buildScopeCondition('defects', scope))
    .where('status', '!=', 'voided')
    .groupBy('defectTypeId')
    .execute();
  const totalCount = sumCounts(rows);

  return rows
    .map((row) => {
      const { defectTypesById } = scope.factoryCatalog;
      const { code, name, category } = getCatalogRow(defectTypesById, row.defectTypeId);
      return { ...row, code, name, category };
    })
    .sort((first, second) => second.count - first.count || first.code.localeCompare(second.code))
    .map((row, index, ranking) => ({
      ...row,
      sharePercent: calculatePercent(row.count, totalCount) ?? 0,
      cumulativeSharePercent:
        calculatePercent(sumCounts(ranking.slice(0, index + 1)), totalCount) ?? 0,
    }));
}

export function calculateCategoryShares(defectTypes: DefectTypeShare[]): DefectCategoryShare[] {
  const totalCount = sumCounts(defectTypes);
  return [...new Set(defectTypes.map((defectType) => defectType.category))]
    .map((category) => {
      const count = sumCounts(defectTypes.filter((defectType) => defectType.category === category));
      return { category, count, sharePercent: calculatePercent(count, totalCount) ?? 0 };
    })
    .sort((first, second) => second.count - first.count);
}

export async function getMarkerDefectCounts(
  database: Database,
  scope: ReportScope,
  defectTypeId: string | undefined,
): Promise<MarkerDefectCount[]> {
  let query = database
    .selectFrom('defects')
    .select(({ fn }) => ['styleId', 'markerId', fn.sum<number>('count').as('count')])
    .where(buildScopeCondition('defects', scope))
    .where('status', '!=', 'voided')
    .where('markerId', 'is not', null)
    .groupBy(['styleId', 'markerId'])
    .orderBy('count', 'desc')
    .orderBy('markerId')
    .$narrowType<{ markerId: string }>();
  if (defectTypeId) query = query.where('defectTypeId', '=', defectTypeId);

  const { catalog, markersById } = scope.factoryCatalog;
  const stylesById = indexById(catalog.styles);
  return (await query.execute()).map((row) => ({
    ...row,
    styleCode: getCatalogRow(stylesById, row.styleId).code,
    markerLabel: getCatalogRow(markersById, row.markerId).label,
  }));
}

import {
  calculatePercent,
  sumDefectCounts,
  type DefectCategoryShare,
  type DefectTypeShare,
  type MarkerDefectCount,
  type QcPerformance,
} from '@topstitch/domain';
import { sql } from 'kysely';
import type { Database } from '../../database/createDatabase';
import { buildScopeCondition, type ReportScope } from '../reportScope';
import { getCatalogRow } from './catalogNames';

type DefectTypeRow = Pick<DefectTypeShare, 'defectTypeId' | 'count'>;
type MarkerRow = Pick<MarkerDefectCount, 'markerId' | 'count'>;
type DefectCountRow = (DefectTypeRow & { markerId: null }) | (MarkerRow & { defectTypeId: null });

function rankDefectTypes(scope: ReportScope, rows: DefectTypeRow[]): DefectTypeShare[] {
  const totalCount = sumDefectCounts(rows);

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
        calculatePercent(sumDefectCounts(ranking.slice(0, index + 1)), totalCount) ?? 0,
    }));
}

function calculateCategoryShares(defectTypes: DefectTypeShare[]): DefectCategoryShare[] {
  const totalCount = sumDefectCounts(defectTypes);
  return [...new Set(defectTypes.map((defectType) => defectType.category))]
    .map((category) => {
      const count = sumDefectCounts(
        defectTypes.filter((defectType) => defectType.category === category),
      );
      return { category, count, sharePercent: calculatePercent(count, totalCount) ?? 0 };
    })
    .sort((first, second) => second.count - first.count);
}

function rankMarkers(scope: ReportScope, rows: MarkerRow[]): MarkerDefectCount[] {
  const countsByMarkerId = new Map(rows.map((row) => [row.markerId, row.count]));
  return scope.factoryCatalog.catalog.styles
    .flatMap((style) =>
      style.markers.map((marker) => ({
        styleId: style.id,
        styleCode: style.code,
        markerId: marker.id,
        markerLabel: marker.label,
        count: countsByMarkerId.get(marker.id) ?? 0,
      })),
    )
    .filter((marker) => marker.count > 0)
    .sort((first, second) => second.count - first.count);
}

/** Counts by defect type and by marker in one scan. `defectTypeId` filters the markers only. */
export async function getDefectFigures(
  database: Database,
  scope: ReportScope,
  defectTypeId: string | undefined,
): Promise<Pick<QcPerformance, 'topDefectTypes' | 'defectCategories' | 'markerDefectCounts'>> {
  const countSum = defectTypeId
    ? sql`case when marker_id is null then sum(count)
        else sum(count) filter (where defect_type_id = ${defectTypeId}) end`
    : sql`sum(count)`;
  const { rows } = await sql<DefectCountRow>`
    select defect_type_id, marker_id, ${countSum} as count
    from defects
    where ${buildScopeCondition('defects', scope)} and status != 'voided'
    group by grouping sets ((defect_type_id), (marker_id))
    having coalesce(defect_type_id, marker_id) is not null and ${countSum} > 0
  `.execute(database);
  const defectTypeRows = rows.filter((row) => row.defectTypeId !== null);
  const markerRows = rows.filter((row) => row.markerId !== null);
  const topDefectTypes = rankDefectTypes(scope, defectTypeRows);

  return {
    topDefectTypes,
    defectCategories: calculateCategoryShares(topDefectTypes),
    markerDefectCounts: rankMarkers(scope, markerRows),
  };
}

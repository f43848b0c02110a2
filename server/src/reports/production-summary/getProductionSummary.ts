import {
  calculateTotals,
  indexById,
  MAX_SUMMARY_ROWS,
  SUMMARY_LABEL_FIELDS,
  type ProductionSummary,
  type ResultCounts,
  type SummaryDimension,
  type SummaryRow,
} from '@topstitch/domain';
import { naturalCollator } from '../../collections';
import type { Database } from '../../database/createDatabase';
import { ApiError } from '../../http/ApiError';
import type { FactoryCatalog } from '../../reference-data/loadFactoryCatalog';
import { buildScopeCondition, type ReportScope } from '../reportScope';
import { selectResultCounts } from '../selectResultCounts';

const COLUMNS_BY_DIMENSION = {
  date: 'productionDate',
  floor: 'floorId',
  line: 'lineId',
  shift: 'shiftId',
  style: 'styleId',
  operation: 'operation',
} as const;

/** Has the columns of the dimensions in `groupBy` only. */
type GroupCounts = ResultCounts &
  Partial<Record<(typeof COLUMNS_BY_DIMENSION)[SummaryDimension], string>>;

async function loadGroupCounts(
  database: Database,
  scope: ReportScope,
  groupBy: SummaryDimension[],
): Promise<GroupCounts[]> {
  const columns = groupBy.map((dimension) => COLUMNS_BY_DIMENSION[dimension]);
  const groups = await selectResultCounts(database, buildScopeCondition('hourlyTotals', scope))
    .innerJoin('lines', 'lines.id', 'hourlyTotals.lineId')
    .select(columns)
    .groupBy(columns)
    .limit(MAX_SUMMARY_ROWS + 1)
    .execute();
  if (groups.length > MAX_SUMMARY_ROWS) {
    throw new ApiError(
      'invalid_request',
      `the summary must have at most ${MAX_SUMMARY_ROWS} rows: narrow the filters or groupBy`,
    );
  }
  return groups;
}

function buildSummaryRows(
  groups: GroupCounts[],
  { catalog, stylesById }: FactoryCatalog,
): SummaryRow[] {
  const namedRowsById = indexById([...catalog.floors, ...catalog.lines, ...catalog.shifts]);
  const findName = (id?: string): string | undefined => id && namedRowsById.get(id)?.name;

  return groups.map(({ productionDate, ...group }) => ({
    ...group,
    ...calculateTotals([group]),
    date: productionDate,
    floorName: findName(group.floorId),
    lineName: findName(group.lineId),
    shiftName: findName(group.shiftId),
    styleCode: group.styleId && stylesById.get(group.styleId)?.code,
  }));
}

function compareLabels(first: SummaryRow, second: SummaryRow, groupBy: SummaryDimension[]): number {
  const fields = groupBy.map((dimension) => SUMMARY_LABEL_FIELDS[dimension]);
  const field = fields.find((labelField) => first[labelField] !== second[labelField]);
  return field ? naturalCollator.compare(first[field] ?? '', second[field] ?? '') : 0;
}

export async function getProductionSummary(
  database: Database,
  scope: ReportScope,
  groupBy: SummaryDimension[],
): Promise<ProductionSummary> {
  const groups = await loadGroupCounts(database, scope, groupBy);
  const rows = buildSummaryRows(groups, scope.factoryCatalog);
  rows.sort((first, second) => compareLabels(first, second, groupBy));
  return { totals: calculateTotals(groups), rows };
}

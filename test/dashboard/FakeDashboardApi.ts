import {
  calculateTotals,
  sumDefectCounts,
  type Dashboard,
  type DashboardQuery,
  type InspectionRecord,
  type ProductionSummary,
  type ProductionSummaryQuery,
  type QualityRecord,
  type ReportName,
  type ResultCounts,
  type SummaryRow,
  type Target,
} from '@topstitch/domain';
import type { DashboardApi, ExportQuery } from '@/services/dashboard/dashboardApi';
import { TEST_CATALOG } from '../sync/testCatalog';
import { buildLineTotals } from './figureBuilders';

/** Calculates the dashboard's totals from the stored records. A test assigns everything else. */
export class FakeDashboardApi implements DashboardApi {
  dashboardOverrides: Partial<Dashboard> = {};
  /** Keyed by `groupBy`, joined with commas. */
  summaryRowsByGrouping: Record<string, SummaryRow[]> = {};
  /** While set, every request rejects with it. */
  error: Error | null = null;
  readonly savedTargets: Target[] = [];

  constructor(private readonly getStoredRecords: () => readonly QualityRecord[]) {}

  async getDashboard(query: DashboardQuery): Promise<Dashboard> {
    if (this.error) throw this.error;
    const totals = calculateTotals(this.listResultCounts(query));
    const lineTotals = TEST_CATALOG.lines
      .filter((line) => !query.lineId || line.id === query.lineId)
      .map((line) => {
        const lineQuery = { ...query, lineId: line.id };
        const counts = calculateTotals(this.listResultCounts(lineQuery));
        return buildLineTotals(line, { ...counts, targetCount: this.findTargetCount(lineQuery) });
      });
    const generatedAt = new Date().toISOString();

    return {
      date: generatedAt.slice(0, 10),
      generatedAt,
      shiftStatus: 'running',
      totals,
      targetCount: this.findTargetCount(query),
      expectedCount: null,
      paceDifference: null,
      hourlyTargetCount: null,
      openRepairCount:
        totals.defectiveCount - totals.repairedCount - totals.rejectedAfterRepairCount,
      hourlyTotals: [],
      lineTotals,
      topDefectTypes: [],
      repeatingDefects: [],
      silentDevices: [],
      ...this.dashboardOverrides,
    };
  }

  async saveTarget(target: Target): Promise<Target> {
    if (this.error) throw this.error;
    this.savedTargets.push(target);
    return target;
  }

  async getProductionSummary({ groupBy }: ProductionSummaryQuery): Promise<ProductionSummary> {
    if (this.error) throw this.error;
    const rows = this.summaryRowsByGrouping[groupBy.join(',')] ?? [];
    return { totals: calculateTotals(rows), rows };
  }

  /** The file's content is the request, as JSON. */
  async exportReport(report: ReportName, query: ExportQuery): Promise<Uint8Array> {
    if (this.error) throw this.error;
    return Buffer.from(JSON.stringify({ report, ...query }));
  }

  private findTargetCount(query: DashboardQuery): number | null {
    const target = this.savedTargets.findLast(
      ({ lineId, shiftId }) => lineId === query.lineId && shiftId === query.shiftId,
    );
    return target?.pieces || null;
  }

  private listResultCounts(query: DashboardQuery): ResultCounts[] {
    const storedRecords = this.getStoredRecords();
    const voidedIds = new Set(
      storedRecords.map((record) => record.recordType === 'void' && record.voidedRecordId),
    );
    const records = storedRecords.filter((record) => !voidedIds.has(record.id));
    const reinspections = records.filter((record) => record.recordType === 'reinspection');

    return records
      .filter((record) => record.recordType === 'inspection')
      .filter((inspection) => matchesQuery(inspection, query))
      .map(({ id, result, defects }) => {
        const outcome = reinspections.find(({ inspectionId }) => inspectionId === id)?.outcome;
        return {
          passedCount: Number(result === 'passed'),
          defectiveCount: Number(result === 'altered'),
          rejectedCount: Number(result === 'rejected'),
          defectCount: sumDefectCounts(defects),
          repairedCount: Number(outcome === 'closed'),
          rejectedAfterRepairCount: Number(outcome === 'rejected'),
        };
      });
  }
}

function matchesQuery(inspection: InspectionRecord, query: DashboardQuery): boolean {
  const fields = ['lineId', 'shiftId', 'type'] as const;
  return fields.every((field) => !query[field] || query[field] === inspection[field]);
}

import {
  dashboardSchema,
  productionSummarySchema,
  targetSchema,
  XLSX_MIME_TYPE,
  type Dashboard,
  type DashboardQuery,
  type Language,
  type ProductionSummary,
  type ProductionSummaryQuery,
  type ReportFilters,
  type ReportName,
  type SummaryDimension,
  type Target,
} from '@topstitch/domain';
import type { HttpClient } from '@/services/api/httpClient';

const EXPORT_TIMEOUT_MS = 120_000;

export interface ExportQuery extends ReportFilters {
  groupBy?: SummaryDimension[];
  language: Language;
}

export interface DashboardApi {
  getDashboard(query: DashboardQuery, signal?: AbortSignal): Promise<Dashboard>;
  saveTarget(target: Target): Promise<Target>;
  getProductionSummary(
    query: ProductionSummaryQuery,
    signal?: AbortSignal,
  ): Promise<ProductionSummary>;
  /** Resolves to the bytes of an .xlsx workbook. */
  exportReport(report: ReportName, query: ExportQuery): Promise<Uint8Array>;
}

export function createDashboardApi(httpClient: HttpClient): DashboardApi {
  return {
    getDashboard: (params, signal) =>
      httpClient.getJson('/dashboard', dashboardSchema, { params, signal }),

    saveTarget: (target) => httpClient.putJson('/targets', target, targetSchema),

    getProductionSummary: (query, signal) =>
      httpClient.getJson('/reports/production-summary', productionSummarySchema, {
        params: { ...query, groupBy: query.groupBy.join(',') },
        signal,
      }),

    async exportReport(report, query) {
      const { bytes } = await httpClient.getBytes(`/reports/${report}/export`, XLSX_MIME_TYPE, {
        params: { ...query, groupBy: query.groupBy?.join(',') },
        timeoutMs: EXPORT_TIMEOUT_MS,
      });
      return bytes;
    },
  };
}

import type { DateRange } from './dateRange';
import { languageSchema } from '../schemas/primitives';
import { productionSummaryQuerySchema } from './productionSummary';
import { reportFiltersSchema } from './reportFilters';

export const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export type ReportName = 'production-summary' | 'qc-performance';

/** `language` defaults to the user's locale, then to English. */
const exportOptionsShape = { language: languageSchema.optional() };

export const productionSummaryExportQuerySchema =
  productionSummaryQuerySchema.safeExtend(exportOptionsShape);
export const qcPerformanceExportQuerySchema = reportFiltersSchema.safeExtend(exportOptionsShape);

/** The name is ASCII and holds no user text, so it is safe in a header and as a file name. */
export function getExportFileName(report: ReportName, { startDate, endDate }: DateRange): string {
  const dates = startDate === endDate ? startDate : `${startDate}_${endDate}`;
  return `${report}_${dates}.xlsx`;
}

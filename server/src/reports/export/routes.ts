import {
  getExportFileName,
  productionSummaryExportQuerySchema,
  qcPerformanceExportQuerySchema,
  XLSX_MIME_TYPE,
} from '@topstitch/domain';
import type { FastifyReply } from 'fastify';
import writeExcelFile from 'write-excel-file/node';
import type { RoutePlugin } from '../../http/RouteDependencies';
import { getProductionSummary } from '../production-summary/getProductionSummary';
import { getQcPerformance } from '../qc-performance/getQcPerformance';
import { resolveReportScope } from '../reportScope';
import { createFiltersSheet } from './createFiltersSheet';
import { createQcPerformanceSheets } from './createQcPerformanceSheets';
import type { ReportSheet } from './createSheet';
import { createSummarySheet } from './createSummarySheet';
import { HEADINGS_BY_LANGUAGE } from './headings';

/** The .xlsx format's row limit, without the header row. */
const MAX_SHEET_ROWS = 1_048_575;

async function sendWorkbook(
  reply: FastifyReply,
  fileName: string,
  sheets: ReportSheet[],
): Promise<FastifyReply> {
  const workbook = await writeExcelFile(sheets).toBuffer();
  return reply
    .type(XLSX_MIME_TYPE)
    .header('content-disposition', `attachment; filename="${fileName}"`)
    .send(workbook);
}

export const exportRoutes: RoutePlugin = async (server, { database, catalogCache }) => {
  server.get('/reports/production-summary/export', {
    schema: {
      summary: 'Download the Production Summary as an .xlsx workbook',
      querystring: productionSummaryExportQuerySchema,
    },
    async handler({ session, query }, reply) {
      const { groupBy, language = session.user.locale ?? 'en' } = query;
      const scope = await resolveReportScope(catalogCache, session, query);
      const summary = await getProductionSummary(database, scope, groupBy);
      return sendWorkbook(reply, getExportFileName('production-summary', query), [
        createSummarySheet(language, summary, groupBy),
        createFiltersSheet(language, scope),
      ]);
    },
  });

  server.get('/reports/qc-performance/export', {
    schema: {
      summary: 'Download the QC Performance report as an .xlsx workbook',
      querystring: qcPerformanceExportQuerySchema,
    },
    async handler({ session, query }, reply) {
      const { language = session.user.locale ?? 'en' } = query;
      const scope = await resolveReportScope(catalogCache, session, query);
      const lineSummary = await getProductionSummary(database, scope, ['line']);
      const report = await getQcPerformance(database, scope, { limit: MAX_SHEET_ROWS });
      const lineSheet = createSummarySheet(language, lineSummary, ['line']);
      return sendWorkbook(reply, getExportFileName('qc-performance', query), [
        { ...lineSheet, sheet: HEADINGS_BY_LANGUAGE[language].qcPerformance },
        ...createQcPerformanceSheets({ language, factoryCatalog: scope.factoryCatalog, report }),
        createFiltersSheet(language, scope),
      ]);
    },
  });
};

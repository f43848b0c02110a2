import type { Language, QcPerformance } from '@topstitch/domain';
import type { CellObject } from 'write-excel-file/node';
import type { FactoryCatalog } from '../../reference-data/loadFactoryCatalog';
import {
  createCountCell,
  createDecimalCell,
  createPercentCell,
  createTextCell,
  createTimeCell,
} from './cells';
import { createSheet, type ReportSheet } from './createSheet';
import { HEADINGS_BY_LANGUAGE } from './headings';

interface SheetContext {
  language: Language;
  factoryCatalog: FactoryCatalog;
  report: QcPerformance;
}

function createDefectCell(
  { language, factoryCatalog }: SheetContext,
  defectTypeId: string,
): CellObject {
  const defectType = factoryCatalog.defectTypesById.get(defectTypeId);
  return createTextCell(defectType?.translations[language] ?? defectType?.name);
}

function createMarkerCell(
  { language, factoryCatalog }: SheetContext,
  markerId: string,
): CellObject {
  const marker = factoryCatalog.markersById.get(markerId);
  return createTextCell(marker?.translations[language] ?? marker?.label);
}

function createPointCell(
  { language, factoryCatalog }: SheetContext,
  styleId: string,
  point: string | null,
): CellObject {
  const translatedSpec = factoryCatalog.catalog.measurementSpecs.find(
    (spec) => spec.point === point && spec.styleId === styleId && spec.translations[language],
  );
  return createTextCell(translatedSpec?.translations[language] ?? point);
}

function createDefectTypesSheet(context: SheetContext): ReportSheet {
  return createSheet(context.language, {
    title: 'defectTypes',
    rows: context.report.topDefectTypes,
    columns: {
      code: (row) => createTextCell(row.code),
      defect: (row) => createDefectCell(context, row.defectTypeId),
      category: (row) => createTextCell(HEADINGS_BY_LANGUAGE[context.language][row.category]),
      defectCount: (row) => createCountCell(row.count),
      sharePercent: (row) => createPercentCell(row.sharePercent),
    },
  });
}

function createLocationsSheet(context: SheetContext): ReportSheet {
  return createSheet(context.language, {
    title: 'defectLocations',
    rows: context.report.markerDefectCounts,
    columns: {
      style: (row) => createTextCell(row.styleCode),
      location: (row) => createMarkerCell(context, row.markerId),
      defectCount: (row) => createCountCell(row.count),
    },
  });
}

function createRejectsSheet(context: SheetContext): ReportSheet {
  return createSheet(context.language, {
    title: 'rejects',
    rows: context.report.rejectReasons,
    columns: {
      defect: (row) => createDefectCell(context, row.defectTypeId),
      pieceCount: (row) => createCountCell(row.pieceCount),
    },
  });
}

function createUnresolvedSheet(context: SheetContext): ReportSheet {
  const { timeZone } = context.factoryCatalog.catalog.factory;
  return createSheet(context.language, {
    title: 'unresolvedDefects',
    rows: context.report.unresolvedGroups,
    columns: {
      defect: (group) => createDefectCell(context, group.defectTypeId),
      location: ({ markerId, styleId, measurementPoint }) =>
        markerId
          ? createMarkerCell(context, markerId)
          : createPointCell(context, styleId, measurementPoint),
      style: (group) => createTextCell(group.styleCode),
      line: (group) => createTextCell(group.lineName),
      operation: (group) => createTextCell(group.operation),
      pieceCount: (group) => createCountCell(group.pieceCount),
      defectCount: (group) => createCountCell(group.defectCount),
      photoCount: (group) => createCountCell(group.photoCount),
      oldestReportedAt: (group) => createTimeCell(group.oldestReportedAt, timeZone),
    },
  });
}

function createMeasurementsSheet(context: SheetContext): ReportSheet {
  return createSheet(context.language, {
    title: 'measurements',
    rows: context.report.measurementPoints,
    columns: {
      style: (row) => createTextCell(row.styleCode),
      point: (row) => createPointCell(context, row.styleId, row.point),
      unit: (row) => createTextCell(row.unit),
      toleranceMinus: (row) => createDecimalCell(row.toleranceMinus),
      tolerancePlus: (row) => createDecimalCell(row.tolerancePlus),
      sampleCount: (row) => createCountCell(row.sampleCount),
      outOfToleranceCount: (row) => createCountCell(row.outOfToleranceCount),
      meanDeviation: (row) => createDecimalCell(row.meanDeviation),
    },
  });
}

/** Defect, marker and point names use the factory's translations where it has them. */
export function createQcPerformanceSheets(context: SheetContext): ReportSheet[] {
  return [
    createDefectTypesSheet(context),
    createLocationsSheet(context),
    createRejectsSheet(context),
    createUnresolvedSheet(context),
    createMeasurementsSheet(context),
  ];
}

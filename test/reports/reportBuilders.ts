import { randomUUID } from 'node:crypto';
import type {
  DefectType,
  DefectTypeShare,
  Marker,
  MarkerDefectCount,
  MeasurementPointSummary,
  RejectedPiece,
  ReportDefect,
  UnresolvedGroup,
} from '@topstitch/domain';
import { TEST_DEFECT_TYPES, TEST_LINES, TEST_STYLES } from '@test/sync/testCatalog';

const STYLE = TEST_STYLES.centimeter;
const STYLE_FIELDS = { styleId: STYLE.id, styleCode: STYLE.code };
/** 2 hours before the time at which screen tests start. */
const REPORTED_AT = '2026-07-13T08:42:00.000Z';

function getMarker(label: string): Marker {
  const marker = STYLE.markers.find((candidate) => candidate.label === label);
  if (!marker) throw new Error(`style ${STYLE.code} has no marker with label ${label}`);
  return marker;
}

export function buildDefectTypeShare(
  { id, code, name, category }: DefectType,
  figures: Pick<DefectTypeShare, 'count' | 'sharePercent' | 'cumulativeSharePercent'>,
): DefectTypeShare {
  return { defectTypeId: id, code, name, category, ...figures };
}

export function buildMarkerDefectCount(markerLabel: string, count: number): MarkerDefectCount {
  return { ...STYLE_FIELDS, markerId: getMarker(markerLabel).id, markerLabel, count };
}

/** Builds one defect of `defectType` at the collar. */
export function buildReportDefect(
  defectType = TEST_DEFECT_TYPES.skippedStitch,
  photoIds: string[] = [],
): ReportDefect {
  return {
    id: randomUUID(),
    defectTypeId: defectType.id,
    defectTypeName: defectType.name,
    markerId: getMarker('Collar').id,
    measurementSpecId: null,
    locationName: 'Collar',
    measuredValue: null,
    count: 1,
    photoIds,
  };
}

export function buildUnresolvedGroup(
  defectType = TEST_DEFECT_TYPES.skippedStitch,
  overrides: Partial<UnresolvedGroup> = {},
): UnresolvedGroup {
  const { id, defectTypeId, defectTypeName, markerId, locationName } =
    buildReportDefect(defectType);
  return {
    ...STYLE_FIELDS,
    id,
    defectTypeId,
    defectTypeName,
    markerId,
    locationName,
    measurementPoint: null,
    lineId: TEST_LINES.line4.id,
    lineName: TEST_LINES.line4.name,
    operation: 'Final check',
    pieceCount: 1,
    defectCount: 1,
    oldestReportedAt: REPORTED_AT,
    photoCount: 0,
    photos: [],
    ...overrides,
  };
}

export function buildReportPiece(
  pieceCode: string,
  overrides: Partial<RejectedPiece> = {},
): RejectedPiece {
  return {
    recordId: randomUUID(),
    pieceId: randomUUID(),
    pieceCode,
    bundleCode: 'B1',
    color: 'White',
    size: 'M',
    styleCode: STYLE.code,
    lineName: TEST_LINES.line4.name,
    inspectorName: 'Rina Akter',
    createdAt: REPORTED_AT,
    defects: [buildReportDefect()],
    isAfterRepair: false,
    evidencePhotoIds: [],
    ...overrides,
  };
}

/** Builds 20 samples in a band of ±1 cm, none of them out of tolerance. */
export function buildMeasurementPoint(
  point: string,
  meanDeviation: string,
): MeasurementPointSummary {
  const band = { unit: 'cm', toleranceMinus: '1', tolerancePlus: '1' } as const;
  const samples = { sampleCount: 20, outOfToleranceCount: 0, outOfTolerancePercent: 0 };
  return { ...STYLE_FIELDS, ...band, ...samples, point, meanDeviation };
}

import type { ReportDefect, UnresolvedGroup } from '@topstitch/domain';
import { useCatalog } from '@/hooks/useCatalog';
import { useDefectNames } from '@/hooks/useDefectNames';
import { useFormatters } from '@/hooks/useFormatters';

interface ReportNames {
  getDefectTypeName: (defectTypeId: string, serverName: string) => string;
  getPointName: (styleId: string, point: string) => string;
  /** The defect type and its location. */
  getDefectTitle: (defect: ReportDefect | UnresolvedGroup) => string;
}

/** Prefers the catalog's translated names. The server's name covers a row not yet downloaded. */
export function useReportNames(): ReportNames {
  const { measurementSpecs } = useCatalog();
  const defectNames = useDefectNames();
  const { formatName, joinDetails } = useFormatters();

  const getDefectTypeName: ReportNames['getDefectTypeName'] = (defectTypeId, serverName) =>
    defectNames.getTypeName({ defectTypeId }) || serverName;

  const getPointName: ReportNames['getPointName'] = (styleId, point) =>
    formatName(measurementSpecs.find((spec) => spec.styleId === styleId && spec.point === point)) ||
    point;

  function getLocationName(defect: ReportDefect | UnresolvedGroup): string {
    if (!defect.markerId && 'measurementPoint' in defect && defect.measurementPoint) {
      return getPointName(defect.styleId, defect.measurementPoint);
    }
    return defectNames.getLocationName(defect);
  }

  const getDefectTitle: ReportNames['getDefectTitle'] = (defect) =>
    joinDetails(
      getDefectTypeName(defect.defectTypeId, defect.defectTypeName),
      getLocationName(defect) || defect.locationName,
    );

  return { getDefectTypeName, getPointName, getDefectTitle };
}

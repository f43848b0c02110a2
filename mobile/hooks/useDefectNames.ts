import type { Defect } from '@topstitch/domain';
import { useTranslation } from 'react-i18next';
import { useCatalogIndex } from './useCatalogIndex';
import { useFormatters } from './useFormatters';

interface DefectNames {
  getTypeName: (defect: Pick<Defect, 'defectTypeId'>) => string;
  /** "Open seam ×2". */
  getCountedName: (defect: Pick<Defect, 'defectTypeId' | 'count'>) => string;
  /** The marker or the measurement point, or an empty string when the defect has neither. */
  getLocationName: (defect: Pick<Defect, 'markerId' | 'measurementSpecId'>) => string;
}

export function useDefectNames(): DefectNames {
  const { t } = useTranslation('defects');
  const { formatName } = useFormatters();
  const { defectTypes, markers, measurementSpecs } = useCatalogIndex();
  const getTypeName: DefectNames['getTypeName'] = ({ defectTypeId }) =>
    formatName(defectTypes.get(defectTypeId));

  return {
    getTypeName,
    getCountedName: (defect) =>
      t('countedName', { name: getTypeName(defect), total: defect.count }),
    getLocationName: ({ markerId, measurementSpecId }) =>
      formatName(markers.get(markerId ?? '') ?? measurementSpecs.get(measurementSpecId ?? '')),
  };
}

import type { CatalogIndex } from '@/store/catalog/catalogSlice';
import type { Formatters } from '@/utils/createFormatters';
import type { DefectText, LabelContent, LabelDefect, LabelText } from './labelContent';

function resolveDefectText(
  defect: LabelDefect,
  catalogIndex: CatalogIndex,
  { formatName }: Formatters,
): DefectText {
  const marker = catalogIndex.markers.get(defect.markerId ?? '');
  const measurementSpec = catalogIndex.measurementSpecs.get(defect.measurementSpecId ?? '');
  return {
    count: defect.count,
    name: formatName(catalogIndex.defectTypes.get(defect.defectTypeId)),
    location: formatName(marker ?? measurementSpec),
  };
}

export function resolveLabelText(
  content: LabelContent,
  catalogIndex: CatalogIndex,
  formatters: Formatters,
): LabelText {
  const style = catalogIndex.styles.get(content.styleId ?? '');
  const line = catalogIndex.lines.get(content.lineId);
  const inspector = catalogIndex.inspectors.get(content.inspectorId);
  return {
    kind: content.kind,
    code: content.pieceCode,
    styleAndColor: formatters.joinDetails(style?.code, content.color),
    size: content.size ?? '',
    defects: content.defects.map((defect) => resolveDefectText(defect, catalogIndex, formatters)),
    lineAndInspector: formatters.joinDetails(line?.name, inspector?.displayCode),
    time: formatters.formatDateTime(content.createdAt),
  };
}

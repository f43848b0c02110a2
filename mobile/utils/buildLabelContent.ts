import type { LabelContent } from '@/services/printing/label/labelContent';
import type { DraftSubject } from '@/store/draft/draft';

type LabelSource = Pick<LabelContent, 'lineId' | 'defects' | 'inspectorId' | 'createdAt'>;

export function buildLabelContent(
  kind: LabelContent['kind'],
  { pieceCode, bundle }: DraftSubject,
  { lineId, defects, inspectorId, createdAt }: LabelSource,
): LabelContent {
  return {
    kind,
    pieceCode,
    styleId: bundle?.styleId,
    color: bundle?.color,
    size: bundle?.size,
    lineId,
    defects,
    inspectorId,
    createdAt,
  };
}

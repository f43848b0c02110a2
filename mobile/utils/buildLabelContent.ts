import type { LatestInspection } from '@topstitch/domain';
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

/** `inspection` is a reject, or an alter whose repair was rejected. */
export function buildRejectLabel(
  subject: DraftSubject,
  inspection: LatestInspection,
): LabelContent {
  const ticket = inspection.endedRepairTicket;
  // A bundle that version 1.0.0 cached has no `rejection`.
  const { lineId, defects } = ticket ?? inspection.rejection ?? { lineId: '', defects: [] };
  return buildLabelContent('reject', subject, {
    lineId,
    defects,
    inspectorId: ticket?.closedBy ?? inspection.inspectorId,
    createdAt: ticket?.closedAt ?? inspection.createdAt,
  });
}

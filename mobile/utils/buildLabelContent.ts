import type { LabelContent } from '@/services/printing/label/labelContent';
import type { DraftSubject } from '@/store/draft/draft';
import { findRejection } from './pieceProgress';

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

/** Returns the label for the piece's current state, or null unless it is in repair or rejected. */
export function findCurrentLabel(subject: DraftSubject): LabelContent | null {
  const { openRepairTicket } = subject.pieceState;
  if (openRepairTicket) return buildLabelContent('repair', subject, openRepairTicket);

  const inspection = findRejection(subject.pieceState);
  if (!inspection) return null;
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

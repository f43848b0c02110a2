import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/ui';
import { OUTCOME_APPEARANCES } from '@/constants/outcomes';
import { useLabelPrinting } from '@/hooks/printing/useLabelPrinting';
import { playHaptic } from '@/services/device/playHaptic';
import type { Draft } from '@/store/draft/draft';
import type { ResultRecord } from '@/store/draft/saveThunks';
import { buildLabelContent } from '@/utils/buildLabelContent';
import { getRecordOutcome, type Outcome } from '@/utils/outcomes';

const CONFIRMATION_DURATION_MS = 1600;

interface ResultFeedback {
  confirmOutcome: (outcome: Outcome, message: string) => void;
  /** Confirms a saved record, and offers its label after an alter or a reject. */
  confirmRecord: (record: ResultRecord, draft: Draft) => void;
}

export function useResultFeedback(): ResultFeedback {
  const { t } = useTranslation();
  const { offerLabel, withdrawLabel } = useLabelPrinting();

  function confirmOutcome(outcome: Outcome, message: string): void {
    const { icon, tone } = OUTCOME_APPEARANCES[outcome];
    playHaptic('saved');
    showToast({
      icon,
      tone,
      title: t(`outcomes.${outcome}`),
      message,
      durationMs: CONFIRMATION_DURATION_MS,
    });
  }

  function confirmRecord(record: ResultRecord, draft: Draft): void {
    const outcome = getRecordOutcome(record);
    confirmOutcome(outcome, record.pieceCode);
    withdrawLabel(record.pieceCode);

    const source = record.recordType === 'inspection' ? record : draft.pieceState.openRepairTicket;
    if (!source || (outcome !== 'altered' && outcome !== 'rejected')) return;
    const { inspectorId, createdAt } = record;
    offerLabel(
      buildLabelContent(outcome === 'altered' ? 'repair' : 'reject', draft, {
        ...source,
        inspectorId,
        createdAt,
      }),
    );
  }

  return { confirmOutcome, confirmRecord };
}

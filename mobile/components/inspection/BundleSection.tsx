import type { Bundle, PieceWithState } from '@topstitch/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Skeleton } from '@/components/ui';
import { useInspectionFlow } from '@/contexts/InspectionFlowContext';
import { useDiscardConfirmation } from '@/hooks/inspection/useDiscardConfirmation';
import { useDraftState } from '@/hooks/inspection/useDraftState';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useBundleState } from '@/hooks/useBundleState';
import { useWorkContext } from '@/hooks/useWorkContext';
import { hasEntries, shouldContinueBundle, type Draft } from '@/store/draft/draft';
import { buildPieceSubject } from '@/store/draft/draftSubjects';
import { closeDraft, editDraft, openDraft } from '@/store/draft/draftThunks';
import { listRemainingPieces } from '@/utils/pieceProgress';
import { BundleProgressCard } from './BundleProgressCard';
import { PassRemainingDialog } from './PassRemainingDialog';
import { PiecePickerSheet } from './PiecePickerSheet';

interface BundleSectionProps {
  draft: Draft;
  bundle: Bundle;
}

/** The bundle's progress, with its piece picker and "Pass remaining". */
export function BundleSection({ draft, bundle }: BundleSectionProps): ReactElement | null {
  const { t } = useTranslation('inspection');
  const dispatch = useAppDispatch();
  const stage = useWorkContext();
  const { passPieces } = useInspectionFlow();
  const { confirmDiscard, discardDialog } = useDiscardConfirmation();
  const { data: bundleState, isPending } = useBundleState(bundle.id);
  const [isPassDialogOpen, setIsPassDialogOpen] = useDraftState<boolean>();
  if (!bundleState) return isPending ? <Skeleton height={76} /> : null;

  const remainingPieces = listRemainingPieces(bundleState.pieces, stage, draft.piece?.pieceNumber);

  function setPickerOpen(isPiecePickerOpen: boolean): void {
    dispatch(editDraft(() => ({ isPiecePickerOpen })));
  }

  function selectPiece(piece: PieceWithState): void {
    setPickerOpen(false);
    if (piece.id === draft.piece?.id) return;
    confirmDiscard(hasEntries(draft), () =>
      dispatch(openDraft(buildPieceSubject(bundle, piece, draft.isBundleScan))),
    );
  }

  function openPassDialog(): void {
    setPickerOpen(false);
    confirmDiscard(hasEntries(draft), () => setIsPassDialogOpen(true));
  }

  function closePicker(): void {
    const isBundleFinished = draft.isBundleScan && remainingPieces.length === 0;
    if (isBundleFinished && !hasEntries(draft)) dispatch(closeDraft());
    else setPickerOpen(false);
  }

  return (
    <>
      <BundleProgressCard
        bundleState={bundleState}
        currentPieceId={draft.piece?.id}
        onPress={() => setPickerOpen(true)}
      >
        {shouldContinueBundle(draft) &&
          remainingPieces.length > 1 &&
          remainingPieces[0]?.id === draft.piece?.id && (
            <Button
              label={t('passRemaining.action', { total: remainingPieces.length })}
              icon="checkmark-done"
              variant="passOutline"
              isCompact
              onPress={openPassDialog}
            />
          )}
      </BundleProgressCard>
      {draft.isPiecePickerOpen && (
        <PiecePickerSheet
          bundleState={bundleState}
          remainingPieces={remainingPieces}
          onSelect={selectPiece}
          onPassRemaining={openPassDialog}
          onClose={closePicker}
        />
      )}
      {isPassDialogOpen && (
        <PassRemainingDialog
          bundleCode={bundle.code}
          remainingCount={remainingPieces.length}
          onClose={() => setIsPassDialogOpen(false)}
          onConfirm={(count) => {
            setIsPassDialogOpen(false);
            passPieces(remainingPieces.slice(0, count));
          }}
        />
      )}
      {discardDialog}
    </>
  );
}

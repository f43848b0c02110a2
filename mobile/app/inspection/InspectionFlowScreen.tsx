import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useLayoutEffect, type ComponentType, type ReactElement } from 'react';
import { HiddenScannerInput } from '@/components/scan/HiddenScannerInput';
import { useTouchGuard } from '@/contexts/TouchGuardContext';
import { useDiscardConfirmation } from '@/hooks/inspection/useDiscardConfirmation';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useKeepAwakeWhileFocused } from '@/hooks/useKeepAwakeWhileFocused';
import { useLayout } from '@/hooks/useLayout';
import {
  getCurrentStep,
  hasDefectsOrPhotos,
  hasEntries,
  hasMeasurements,
  type Draft,
  type DraftStep,
} from '@/store/draft/draft';
import { popStep } from '@/store/draft/draftEdits';
import { selectDraft } from '@/store/draft/draftSlice';
import { closeDraft, editDraft } from '@/store/draft/draftThunks';
import { DefectEntryScreen } from './DefectEntryScreen';
import { InspectionScreen } from './InspectionScreen';
import { MeasurementScreen } from './MeasurementScreen';
import { ReinspectionScreen } from './ReinspectionScreen';
import { RejectEvidenceScreen } from './RejectEvidenceScreen';

interface StepDefinition {
  StepScreen: ComponentType<{ draft: Draft }>;
  losesEntriesOnBack: (draft: Draft) => boolean;
}

const STEPS: Record<DraftStep, StepDefinition> = {
  inspection: { StepScreen: InspectionScreen, losesEntriesOnBack: hasEntries },
  measurement: { StepScreen: MeasurementScreen, losesEntriesOnBack: hasMeasurements },
  defects: { StepScreen: DefectEntryScreen, losesEntriesOnBack: hasDefectsOrPhotos },
  evidence: { StepScreen: RejectEvidenceScreen, losesEntriesOnBack: () => false },
  reinspection: { StepScreen: ReinspectionScreen, losesEntriesOnBack: hasEntries },
};

/**
 * Shows the current step of the user's draft. The steps share this one route, so one scanner input
 * keeps the focus throughout, and a restored draft reopens on the step where it was left.
 */
export function InspectionFlowScreen(): ReactElement | null {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { isTablet } = useLayout();
  const guardTouches = useTouchGuard();
  const { confirmDiscard, discardDialog } = useDiscardConfirmation();
  const draft = useAppSelector(selectDraft);
  const step = draft ? getCurrentStep(draft) : 'inspection';
  useKeepAwakeWhileFocused();

  usePreventRemove(draft !== undefined, () => {
    if (!draft) return;
    confirmDiscard(STEPS[step].losesEntriesOnBack(draft), () =>
      dispatch(draft.steps.length > 1 ? editDraft(popStep) : closeDraft()),
    );
  });

  useEffect(() => {
    if (!draft && isFocused) navigation.goBack();
  }, [draft, isFocused, navigation]);

  useLayoutEffect(guardTouches, [guardTouches, step, draft?.recordId, draft?.pendingVoid]);

  if (!draft) return null;
  const { StepScreen } = STEPS[isTablet && step === 'defects' ? 'inspection' : step];

  return (
    <>
      <StepScreen key={draft.recordId} draft={draft} />
      <HiddenScannerInput />
      {discardDialog}
    </>
  );
}

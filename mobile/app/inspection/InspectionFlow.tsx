import { useNavigation } from '@react-navigation/native';
import { useContext, useLayoutEffect, type ComponentType, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IsOverlayOpenContext } from '@/contexts/OverlayContext';
import { useTouchGuard } from '@/contexts/TouchGuardContext';
import { useDiscardConfirmation } from '@/hooks/inspection/useDiscardConfirmation';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useBackButton } from '@/hooks/useBackButton';
import { useKeepAwakeWhileFocused } from '@/hooks/useKeepAwakeWhileFocused';
import { useLayout } from '@/hooks/useLayout';
import { useRuntime } from '@/hooks/useRuntime';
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
import { RetainedStep } from './RetainedStep';
import type { StepScreenProps } from './stepScreenProps';

interface StepDefinition {
  StepScreen: ComponentType<StepScreenProps>;
  losesEntriesOnBack: (draft: Draft) => boolean;
}

const STEP_DEFINITIONS: Record<DraftStep, StepDefinition> = {
  inspection: { StepScreen: InspectionScreen, losesEntriesOnBack: hasEntries },
  measurement: { StepScreen: MeasurementScreen, losesEntriesOnBack: hasMeasurements },
  defects: { StepScreen: DefectEntryScreen, losesEntriesOnBack: hasDefectsOrPhotos },
  evidence: { StepScreen: RejectEvidenceScreen, losesEntriesOnBack: () => false },
  reinspection: { StepScreen: ReinspectionScreen, losesEntriesOnBack: hasEntries },
};

/** The steps of a pass and of an alter, which nearly every piece goes through. */
const RETAINED_STEPS: DraftStep[] = ['inspection', 'measurement', 'defects'];

/** Shows the current step of the user's draft, and steps back on the header's and Android's back button. */
export function InspectionFlow(): ReactElement {
  const dispatch = useAppDispatch();
  const { store } = useRuntime();
  const navigation = useNavigation();
  const { isTablet } = useLayout();
  const isOverlayOpen = useContext(IsOverlayOpenContext);
  const guardTouches = useTouchGuard();
  const { confirmDiscard, discardDialog } = useDiscardConfirmation();
  const draft = useAppSelector(selectDraft);
  const hasDraft = draft !== undefined;
  const step = draft ? getCurrentStep(draft) : 'inspection';
  const shownStep = isTablet && step === 'defects' ? 'inspection' : step;
  const { StepScreen } = STEP_DEFINITIONS[shownStep];
  useKeepAwakeWhileFocused(hasDraft);

  function goBack(): void {
    const currentDraft = selectDraft(store.getState());
    if (!currentDraft) return;
    const { losesEntriesOnBack } = STEP_DEFINITIONS[getCurrentStep(currentDraft)];
    confirmDiscard(losesEntriesOnBack(currentDraft), () =>
      dispatch(currentDraft.steps.length > 1 ? editDraft(popStep) : closeDraft()),
    );
  }

  useBackButton(() => {
    if (isOverlayOpen || !navigation.isFocused()) return false;
    goBack();
    return true;
  }, hasDraft);

  useLayoutEffect(() => {
    if (!hasDraft) return undefined;
    guardTouches();
    return guardTouches;
  }, [guardTouches, hasDraft, step, draft?.recordId, draft?.pendingVoid]);

  return (
    <>
      {RETAINED_STEPS.map((retainedStep) => (
        <RetainedStep
          key={retainedStep}
          StepScreen={STEP_DEFINITIONS[retainedStep].StepScreen}
          draft={retainedStep === shownStep ? draft : undefined}
          onBack={goBack}
        />
      ))}
      {draft && !RETAINED_STEPS.includes(shownStep) && (
        <View style={StyleSheet.absoluteFill}>
          <StepScreen key={draft.recordId} draft={draft} onBack={goBack} />
        </View>
      )}
      {discardDialog}
    </>
  );
}

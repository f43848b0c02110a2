import type { InspectionResult } from '@topstitch/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivePointDisplay } from '@/components/measurement/ActivePointDisplay';
import { ImplausibleValuesDialog } from '@/components/measurement/ImplausibleValuesDialog';
import { MeasurementActions } from '@/components/measurement/MeasurementActions';
import { MeasurementKeypad } from '@/components/measurement/MeasurementKeypad';
import { MeasurementList } from '@/components/measurement/MeasurementList';
import { EmptyState, Screen, ScrollContent } from '@/components/ui';
import { COLORS, SPACING } from '@/constants/theme';
import { useInspectionFlow } from '@/contexts/InspectionFlowContext';
import { useDraftState } from '@/hooks/inspection/useDraftState';
import { useMeasurementForm } from '@/hooks/inspection/useMeasurementForm';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useFormatters } from '@/hooks/useFormatters';
import { useLayout } from '@/hooks/useLayout';
import { startDefectEntry } from '@/store/draft/draftEdits';
import { editDraft } from '@/store/draft/draftThunks';
import { selectPoint } from '@/store/draft/measurementEdits';
import type { StepScreenProps } from './stepScreenProps';

export function MeasurementScreen({ draft, onBack }: StepScreenProps): ReactElement {
  const { t } = useTranslation('measurement');
  const dispatch = useAppDispatch();
  const { joinDetails } = useFormatters();
  const { isWide, isShort } = useLayout();
  const { saveResult } = useInspectionFlow();
  const { points, activeIndex, implausiblePoints, submitPoints } = useMeasurementForm(draft);
  const [resultToConfirm, setResultToConfirm] = useDraftState<InspectionResult>();
  const activePoint = points[activeIndex];

  function applyResult(result: InspectionResult): void {
    setResultToConfirm(null);
    if (result === 'passed') saveResult(result);
    else dispatch(editDraft(startDefectEntry(result)));
  }

  function submitResult(result: InspectionResult): void {
    submitPoints(() =>
      implausiblePoints.length > 0 ? setResultToConfirm(result) : applyResult(result),
    );
  }

  const measuredCount = points.filter(({ text }) => text !== '').length;
  const subtitle = joinDetails(
    draft.pieceCode,
    draft.bundle?.size,
    activePoint && t('progress', { measured: measuredCount, total: points.length }),
  );
  const actions = (
    <MeasurementActions
      hasOutOfTolerancePoint={points.some(({ evaluation }) => evaluation.state === 'outside')}
      onPress={submitResult}
    />
  );

  if (!activePoint) {
    const title = draft.bundle ? t('noSpecs', { size: draft.bundle.size }) : t('unknownStyle');
    return (
      <Screen title={t('title')} onBack={onBack} subtitle={subtitle} footer={actions}>
        <ScrollContent>
          <EmptyState icon="resize-outline" title={title} message={t('noSpecsMessage')} />
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <Screen title={t('title')} onBack={onBack} subtitle={subtitle}>
      <View style={[styles.panes, isWide && styles.widePanes]}>
        <MeasurementList recordId={draft.recordId} points={points} activeIndex={activeIndex} />
        <View
          style={[
            styles.keypadPane,
            isShort && styles.shortKeypadPane,
            isWide && styles.sideKeypadPane,
          ]}
        >
          {isWide && !isShort && <ActivePointDisplay point={activePoint} />}
          <MeasurementKeypad unit={activePoint.spec.unit} />
          {actions}
        </View>
      </View>
      {resultToConfirm && (
        <ImplausibleValuesDialog
          points={implausiblePoints}
          onConfirm={() => applyResult(resultToConfirm)}
          onClose={() => {
            setResultToConfirm(null);
            const firstIndex = points.findIndex((point) => implausiblePoints.includes(point));
            dispatch(editDraft(selectPoint(firstIndex)));
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1 },
  widePanes: { flexDirection: 'row' },
  keypadPane: {
    gap: SPACING.md,
    padding: SPACING.md,
    borderTopWidth: 1,
    borderColor: COLORS.divider,
    backgroundColor: COLORS.surface,
  },
  shortKeypadPane: { gap: SPACING.sm, padding: SPACING.sm },
  sideKeypadPane: {
    flex: 1,
    maxWidth: 460,
    justifyContent: 'flex-end',
    borderTopWidth: 0,
    borderStartWidth: 1,
  },
});

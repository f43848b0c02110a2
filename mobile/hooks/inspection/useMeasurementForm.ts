import { zodResolver } from '@hookform/resolvers/zod';
import { parseMeasurement } from '@topstitch/domain';
import { useEffect, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { playHaptic } from '@/services/device/playHaptic';
import { isOutOfTolerance, type Draft, type MeasurementEntry } from '@/store/draft/draft';
import { editDraft } from '@/store/draft/draftThunks';
import { getMeasurementCursor, selectPoint } from '@/store/draft/measurementEdits';
import {
  evaluateMeasurement,
  evaluatePartialMeasurement,
  type MeasurementEvaluation,
} from '@/utils/evaluateMeasurement';

const resolver = zodResolver(
  z.object({
    texts: z.array(z.string().refine((text) => parseMeasurement(text).status !== 'invalid')),
  }),
);

export interface MeasurementPoint extends MeasurementEntry {
  evaluation: MeasurementEvaluation;
}

interface MeasurementForm {
  points: MeasurementPoint[];
  implausiblePoints: MeasurementPoint[];
  activeIndex: number;
  /** Calls `onValid` unless a point is invalid, or the partial entry of the active point is out of tolerance. */
  submitPoints: (onValid: () => void) => void;
}

function isImplausible({ text, spec }: MeasurementEntry): boolean {
  const evaluation = evaluateMeasurement(text, spec);
  return evaluation.state === 'outside' && !evaluation.isPlausible;
}

function useErrorHaptic(points: readonly MeasurementPoint[]): void {
  const errorCount = points.filter(({ evaluation }) =>
    ['outside', 'invalid'].includes(evaluation.state),
  ).length;
  const previousErrorCount = useRef(errorCount);

  useEffect(() => {
    if (errorCount > previousErrorCount.current) playHaptic('warning');
    previousErrorCount.current = errorCount;
  }, [errorCount]);
}

/** The form's values live in `draft`, so that they survive an app kill and belong to one piece. */
export function useMeasurementForm(draft: Draft): MeasurementForm {
  const dispatch = useAppDispatch();
  const entries = draft.measurementEntries;
  const { handleSubmit } = useForm({
    resolver,
    values: { texts: entries.map(({ text }) => text) },
  });
  const { index: activeIndex, isEditing } = getMeasurementCursor(draft);
  const points = entries.map((entry, index) => {
    const evaluate =
      isEditing && index === activeIndex ? evaluatePartialMeasurement : evaluateMeasurement;
    return { ...entry, evaluation: evaluate(entry.text, entry.spec) };
  });
  useErrorHaptic(points);

  function submitPoints(onValid: () => void): void {
    if (isEditing) dispatch(editDraft(selectPoint(activeIndex)));
    const activePoint = points[activeIndex];
    if (
      activePoint?.evaluation.state === 'typing' &&
      isOutOfTolerance(activePoint) &&
      !isImplausible(activePoint)
    ) {
      return;
    }
    void handleSubmit(onValid, (errors) => {
      const invalidIndex = points.findIndex((_point, index) => errors.texts?.[index]);
      dispatch(editDraft(selectPoint(invalidIndex)));
    })();
  }

  return { points, implausiblePoints: points.filter(isImplausible), activeIndex, submitPoints };
}

import { zodResolver } from '@hookform/resolvers/zod';
import { parseMeasurement } from '@topstitch/domain';
import { useEffect, useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { playHaptic } from '@/services/device/playHaptic';
import { isOutOfTolerance, type MeasurementEntry } from '@/store/draft/draft';
import { editDraft } from '@/store/draft/draftThunks';
import { applyKeypadKey } from '@/utils/applyKeypadKey';
import {
  evaluateMeasurement,
  evaluatePartialMeasurement,
  type MeasurementEvaluation,
} from '@/utils/evaluateMeasurement';

const formSchema = z.object({
  fields: z.array(
    z.object({
      text: z.string().refine((text) => parseMeasurement(text).status !== 'invalid'),
      isFlagged: z.boolean(),
    }),
  ),
});

export interface MeasurementPoint extends MeasurementEntry {
  evaluation: MeasurementEvaluation;
}

interface MeasurementForm {
  points: MeasurementPoint[];
  implausiblePoints: MeasurementPoint[];
  activeIndex: number;
  selectPoint: (index: number) => void;
  selectNextPoint: () => void;
  pressKey: (key: string) => void;
  enterTarget: () => void;
  setFlag: (index: number, isFlagged: boolean) => void;
  /** Calls `onValid` unless a point is invalid, or the partial entry of the active point is out of tolerance. */
  submitPoints: (onValid: () => void) => void;
}

function isImplausible({ text, spec }: MeasurementEntry): boolean {
  const evaluation = evaluateMeasurement(text, spec);
  return evaluation.state === 'outside' && !evaluation.isPlausible;
}

/** Holds the form of `entries`, and copies each change to the draft so that it survives an app kill. */
export function useMeasurementForm(entries: readonly MeasurementEntry[]): MeasurementForm {
  const dispatch = useAppDispatch();
  const [activeIndex, setActiveIndex] = useState(0);
  const [isEditing, setIsEditing] = useState(false);
  const { control, getValues, setValue, handleSubmit, subscribe } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { fields: entries.map(({ text, isFlagged }) => ({ text, isFlagged })) },
  });
  const fields = useWatch({ control, name: 'fields' });

  const points = entries.map((entry, index) => {
    const point = { ...entry, ...fields[index] };
    const evaluate =
      isEditing && index === activeIndex ? evaluatePartialMeasurement : evaluateMeasurement;
    return { ...point, evaluation: evaluate(point.text, point.spec) };
  });
  const activePoint = points[activeIndex];

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) =>
          dispatch(
            editDraft((draft) => ({
              measurementEntries: draft.measurementEntries.map((entry, index) => ({
                ...entry,
                ...values.fields[index],
              })),
            })),
          ),
      }),
    [dispatch, subscribe],
  );

  const errorCount = points.filter(({ evaluation }) =>
    ['outside', 'invalid'].includes(evaluation.state),
  ).length;
  const previousErrorCount = useRef(errorCount);
  useEffect(() => {
    if (errorCount > previousErrorCount.current) playHaptic('warning');
    previousErrorCount.current = errorCount;
  }, [errorCount]);

  function selectPoint(index: number): void {
    setActiveIndex(index);
    setIsEditing(false);
  }

  function selectNextPoint(): void {
    selectPoint(Math.min(activeIndex + 1, points.length - 1));
  }

  return {
    points,
    implausiblePoints: points.filter(isImplausible),
    activeIndex,
    selectPoint,
    selectNextPoint,
    setFlag: (index, isFlagged) => setValue(`fields.${index}.isFlagged`, isFlagged),

    pressKey(key) {
      const name = `fields.${activeIndex}.text` as const;
      setValue(name, applyKeypadKey(getValues(name), key, isEditing));
      setIsEditing(true);
    },

    enterTarget() {
      setValue(`fields.${activeIndex}.text`, activePoint?.spec.target ?? '');
      selectNextPoint();
    },

    submitPoints(onValid) {
      setIsEditing(false);
      if (
        activePoint?.evaluation.state === 'typing' &&
        isOutOfTolerance(activePoint) &&
        !isImplausible(activePoint)
      ) {
        return;
      }
      void handleSubmit(onValid, (errors) =>
        selectPoint(points.findIndex((_point, index) => errors.fields?.[index])),
      )();
    },
  };
}

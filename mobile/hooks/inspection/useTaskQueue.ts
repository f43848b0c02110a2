import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/ui';
import { playHaptic } from '@/services/device/playHaptic';

/** `failure` selects the message that the user sees when `task` throws. */
export type EnqueueTask = (failure: 'lookup' | 'save' | 'photo', task: () => Promise<void>) => void;

/** Runs scans, captures and saves one at a time, so that each sees the result of the one before. */
export function useTaskQueue(): EnqueueTask {
  const { t } = useTranslation('inspection');
  const lastTask = useRef(Promise.resolve());

  return useCallback(
    (failure, task) => {
      lastTask.current = lastTask.current.then(task).catch((error: unknown) => {
        console.warn(`${failure} task failed`, error);
        playHaptic('error');
        showToast({
          tone: 'reject',
          title: t(`failures.${failure}.title`),
          message: t(`failures.${failure}.message`),
          durationMs: 8000,
        });
      });
    },
    [t],
  );
}

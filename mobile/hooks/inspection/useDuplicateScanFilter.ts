import { useEffect, useState } from 'react';
import { useRuntime } from '@/hooks/useRuntime';
import { selectScannedCode } from '@/store/draft/draftSlice';
import { DuplicateScanFilter } from '@/utils/DuplicateScanFilter';

/** Restarts a code's window when its draft closes, because its label is still in front of the camera. */
export function useDuplicateScanFilter(): DuplicateScanFilter {
  const { store } = useRuntime();
  const [filter] = useState(() => new DuplicateScanFilter());

  useEffect(() => {
    let previousCode = selectScannedCode(store.getState());
    return store.subscribe(() => {
      const code = selectScannedCode(store.getState());
      if (previousCode !== undefined && code !== previousCode) filter.restartWindow(previousCode);
      previousCode = code;
    });
  }, [filter, store]);

  return filter;
}

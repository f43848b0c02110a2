import { useState } from 'react';
import { selectDraft } from '@/store/draft/draftSlice';
import { useAppSelector } from '../useAppSelector';
import { useRuntime } from '../useRuntime';

/** Like `useState`, but the value reads as null once its draft is closed or replaced. */
export function useDraftState<Value>(): [Value | null, (value: Value | null) => void] {
  const { store } = useRuntime();
  const [entry, setEntry] = useState<{ recordId?: string; value: Value | null }>({ value: null });
  const currentValue = useAppSelector((state) =>
    selectDraft(state)?.recordId === entry.recordId ? entry.value : null,
  );

  function setValue(value: Value | null): void {
    setEntry({ recordId: selectDraft(store.getState())?.recordId, value });
  }

  return [currentValue, setValue];
}

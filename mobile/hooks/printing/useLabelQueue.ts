import { createContext, useContext, type Dispatch } from 'react';
import type { LabelEntry, LabelQueueAction } from '@/services/printing/labelQueue';

/** Separate from the dispatch context, so that a job's progress re-renders only its observers. */
export const LabelEntriesContext = createContext<LabelEntry[]>([]);
export const LabelDispatchContext = createContext<Dispatch<LabelQueueAction> | null>(null);

export function useLabelEntries(): LabelEntry[] {
  return useContext(LabelEntriesContext);
}

export function useLabelDispatch(): Dispatch<LabelQueueAction> {
  const dispatch = useContext(LabelDispatchContext);
  if (!dispatch) throw new Error('useLabelDispatch must be called inside LabelPrintProvider');
  return dispatch;
}

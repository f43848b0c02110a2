import { useEffect } from 'react';
import type { LabelStatus } from '@/services/printing/labelQueue';
import { useLabelDispatch, useLabelEntries } from './useLabelQueue';

/** Removes the labels with `status` once the newest of them has had it for `timeoutMs`. */
export function useLabelExpiry(status: LabelStatus, timeoutMs: number): void {
  const dispatch = useLabelDispatch();
  const newestId = useLabelEntries().findLast((entry) => entry.status === status)?.id;

  useEffect(() => {
    if (newestId === undefined) return;
    const timer = setTimeout(() => dispatch({ type: 'removeByStatus', status }), timeoutMs);
    return () => clearTimeout(timer);
  }, [newestId, status, timeoutMs, dispatch]);
}

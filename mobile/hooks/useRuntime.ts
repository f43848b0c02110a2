import { useContext } from 'react';
import { RuntimeContext } from '@/contexts/RuntimeContext';
import type { AppRuntime } from '@/store/types';

export function useRuntime(): AppRuntime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime must be called inside a RuntimeProvider');
  return runtime;
}

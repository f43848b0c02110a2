import type { AppServices } from '@/services/AppServices';
import { useRuntime } from './useRuntime';

export function useServices(): AppServices {
  return useRuntime().services;
}

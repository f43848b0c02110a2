import { selectWorkContext, type WorkContext } from '@/store/settings/settingsSelectors';
import { useAppSelector } from './useAppSelector';

export function useWorkContext(): WorkContext {
  return useAppSelector(selectWorkContext);
}

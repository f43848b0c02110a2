import type { User } from '@topstitch/domain';
import { selectLastUser } from '@/store/session/sessionSlice';
import { useAppSelector } from './useAppSelector';

/** For signed-in screens. While a sign-out unmounts them, it still returns their user. */
export function useUser(): User {
  return useAppSelector(selectLastUser);
}

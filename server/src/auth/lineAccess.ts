import type { User } from '@topstitch/domain';
import { ApiError } from '../http/ApiError';

/** A manager has access to every line; any other user to the assigned lines. */
export function hasLineAccess(user: User, lineId: string): boolean {
  return user.role === 'manager' || user.lineIds.includes(lineId);
}

export function assertLineAccess(user: User, lineId: string): void {
  if (!hasLineAccess(user, lineId)) {
    throw new ApiError('forbidden', `lineId ${lineId} is not one of the user's lines`);
  }
}

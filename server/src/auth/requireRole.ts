import type { Role } from '@topstitch/domain';
import type { FastifyRequest } from 'fastify';
import { ApiError } from '../http/ApiError';

/** Returns an `onRequest` hook that answers 403 to every other role. */
export function requireRole(...roles: Role[]): (request: FastifyRequest) => Promise<void> {
  return async (request) => {
    const { role } = request.session.user;
    if (!roles.includes(role)) {
      throw new ApiError('forbidden', `role must be ${roles.join(' or ')}, received ${role}`);
    }
  };
}

/** An `onRequest` hook. A manager passes only on a device that inspectors have also used. */
export async function requireUploader(request: FastifyRequest): Promise<void> {
  if (request.session.allowedInspectorIds.length === 0) {
    throw new ApiError('forbidden', 'role manager cannot create records or photos');
  }
}

import type { FastifyRequest } from 'fastify';
import { ApiError } from '../http/ApiError';
import type { RouteDependencies } from '../http/RouteDependencies';
import { recordDeviceContact } from './devices';
import { parseBearerToken } from './parseBearerToken';
import { findSession } from './sessions';

/** Sets `request.session` from the bearer token, or throws 401. */
export async function authenticateRequest(
  request: FastifyRequest,
  { database, getCurrentTime }: RouteDependencies,
): Promise<void> {
  const now = getCurrentTime();
  const token = parseBearerToken(request.headers.authorization);
  const session = token && (await findSession(database, token, now));
  if (!session) {
    throw new ApiError('unauthenticated', 'the bearer token is missing, expired or revoked');
  }
  request.session = session;
  await recordDeviceContact(database, session, now);
}

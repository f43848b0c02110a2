import { loginRequestSchema, loginResponseSchema } from '@topstitch/domain';
import { z } from 'zod';
import type { RoutePlugin } from '../http/RouteDependencies';
import { getReferenceData } from '../reference-data/getReferenceData';
import { recordDeviceSignOut } from './devices';
import { endSession } from './sessions';
import { signIn } from './signIn';

const MAX_LOGIN_BODY_BYTES = 8 * 1024;

export const loginRoutes: RoutePlugin = async (server, dependencies) => {
  const { database, getCurrentTime } = dependencies;

  server.post(
    '/auth/login',
    {
      bodyLimit: MAX_LOGIN_BODY_BYTES,
      schema: {
        summary: 'Sign in and get the first page of reference data',
        security: [],
        body: loginRequestSchema,
        response: { 200: loginResponseSchema },
      },
    },
    async (request) => {
      const { token, expiresAt, session } = await signIn(database, request.body, getCurrentTime());
      const referenceData = await getReferenceData(dependencies, session);
      return { token, expiresAt, user: session.user, referenceData };
    },
  );
};

export const logoutRoutes: RoutePlugin = async (server, { database, getCurrentTime }) => {
  server.post(
    '/auth/logout',
    { schema: { summary: 'End the session', response: { 204: z.undefined() } } },
    async ({ session }, reply) => {
      await recordDeviceSignOut(database, session, getCurrentTime());
      await endSession(database, session.tokenHash);
      return reply.code(204).send();
    },
  );
};

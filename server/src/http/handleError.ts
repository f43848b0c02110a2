import { hasZodFastifySchemaValidationErrors } from '@fastify/type-provider-zod';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseUnavailable } from '../database/databaseErrors';
import { ApiError } from './ApiError';
import { createValidationError } from './createValidationError';

function toApiError(error: FastifyError | ApiError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500, message, validationContext = 'request' } = error;

  if (hasZodFastifySchemaValidationErrors(error)) {
    const issues = error.validation.map((issue) => ({
      path: issue.instancePath.split('/').filter(Boolean),
      message: issue.message ?? 'is invalid',
    }));
    return createValidationError(validationContext, issues);
  }
  if (statusCode === 413) {
    const { bodyLimit } = request.routeOptions;
    return new ApiError('payload_too_large', `body must have at most ${bodyLimit} bytes`);
  }
  if (statusCode === 415) return new ApiError('unsupported_media_type', message);
  if (statusCode < 500) return new ApiError('invalid_request', message);
  if (isDatabaseUnavailable(error)) {
    return new ApiError('database_unavailable', 'the database is unavailable');
  }
  return new ApiError('internal_error', `request ${request.id} failed; see the server log`);
}

/** Answers every error as `{error: {code, message}}` and logs those that the server caused. */
export function handleError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const apiError = toApiError(error, request);
  const isClientDisconnected = error.code === 'ERR_STREAM_PREMATURE_CLOSE';
  if (apiError.status >= 500 && !isClientDisconnected) {
    request.log.error({ err: error }, 'request failed');
  }
  void reply.code(apiError.status).type('application/json').send({ error: apiError.toBody() });
}

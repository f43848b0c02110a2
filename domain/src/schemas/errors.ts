import { z } from 'zod';

/** Every error code that the server sends, with its HTTP status. */
export const ERROR_STATUS_BY_CODE = {
  invalid_request: 400,
  invalid_credentials: 401,
  unauthenticated: 401,
  account_disabled: 403,
  forbidden: 403,
  inspector_not_allowed: 403,
  not_found: 404,
  record_conflict: 409,
  record_deleted: 410,
  payload_too_large: 413,
  unsupported_media_type: 415,
  piece_not_found: 422,
  bundle_finished: 422,
  defects_required: 422,
  photo_required: 422,
  photo_not_found: 422,
  reference_not_found: 422,
  record_not_found: 422,
  supervisor_required: 422,
  result_conflict: 422,
  too_many_attempts: 429,
  internal_error: 500,
  database_unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS_BY_CODE;

/** `code` is any string, so an app can parse a code that a newer server added. */
export const apiErrorSchema = z.object({ code: z.string(), message: z.string() });
export type ApiErrorBody = z.infer<typeof apiErrorSchema>;

export const errorResponseSchema = z.object({ error: apiErrorSchema });

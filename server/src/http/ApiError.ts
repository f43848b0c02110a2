import { ERROR_STATUS_BY_CODE, type ApiErrorBody, type ErrorCode } from '@topstitch/domain';

/** Thrown in a route, it becomes the response `{error: {code, message}}` with the code's status. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly status: number;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = ERROR_STATUS_BY_CODE[code];
  }

  toBody(): ApiErrorBody {
    return { code: this.code, message: this.message };
  }
}

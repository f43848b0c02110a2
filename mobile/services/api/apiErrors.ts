/** Our server answered with an error body. */
export class ServerError extends Error {
  override readonly name = 'ServerError';
  readonly status: number;
  readonly code: string;

  constructor(status: number, body: { code: string; message: string }) {
    super(body.message);
    this.status = status;
    this.code = body.code;
  }
}

/** No response arrived, or the response is not our server's, such as a captive portal's page. */
export class UnreachableError extends Error {
  override readonly name = 'UnreachableError';
}

/** Returns whether sending the same request again, with a valid session, cannot succeed. */
export function isPermanentStatus(status: number): boolean {
  return status >= 400 && status < 500 && ![401, 408, 429].includes(status);
}

export function isApiError(error: unknown): error is ServerError | UnreachableError {
  return error instanceof ServerError || error instanceof UnreachableError;
}

export function isPermanentError(error: unknown): error is ServerError {
  return error instanceof ServerError && isPermanentStatus(error.status);
}

const NETWORK_ERROR_CODES = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
];
/** SQLSTATE: connection exception, insufficient resources, shutdown, connections not allowed. */
const UNAVAILABLE_SQL_STATE_PATTERN = /^(08|53|57P|55000$)/;
/** pg reports these failures without a code. */
const LOST_CONNECTION_PATTERN = /^(Connection terminated|timeout exceeded)|is not queryable$/;

/** Returns the SQLSTATE or the system error code of `error`, or an empty string. */
export function getErrorCode(error: unknown): string {
  return error instanceof Error && 'code' in error ? String(error.code) : '';
}

export function isDatabaseUnavailable(error: unknown): boolean {
  const code = getErrorCode(error);
  return (
    NETWORK_ERROR_CODES.includes(code) ||
    UNAVAILABLE_SQL_STATE_PATTERN.test(code) ||
    (error instanceof Error && LOST_CONNECTION_PATTERN.test(error.message))
  );
}

function describeConnectionFailure(databaseUrl: string, cause: unknown): string {
  if (!URL.canParse(databaseUrl)) {
    return 'DATABASE_URL must have the form postgres://user:password@host:5432/database.';
  }
  const { host, username, pathname } = new URL(databaseUrl);
  const databaseName = pathname.slice(1);
  const code = getErrorCode(cause);
  const reason = (cause instanceof Error && cause.message) || code;

  if (code.startsWith('28') || reason.startsWith('SASL')) {
    return `PostgreSQL at ${host} refused the login of user "${username}". Correct the user and password in DATABASE_URL.`;
  }
  if (code === '3D000') {
    return `PostgreSQL at ${host} has no database "${databaseName}". Create it with "createdb ${databaseName}", or correct DATABASE_URL.`;
  }
  return `Cannot connect to PostgreSQL at ${host} (${reason}). Start PostgreSQL, or correct DATABASE_URL.`;
}

/** Its message says what to do and never contains the password. */
export class DatabaseConnectionError extends Error {
  constructor(databaseUrl: string, cause: unknown) {
    super(describeConnectionFailure(databaseUrl, cause), { cause });
    this.name = 'DatabaseConnectionError';
  }
}

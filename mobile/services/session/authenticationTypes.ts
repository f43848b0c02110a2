import type { LoginRequest, User } from '@topstitch/domain';
import type { StoredSession } from './credentialStore';

export type Credentials = Omit<LoginRequest, 'deviceId'>;

export type SignInFailure =
  | 'invalidCredentials'
  | 'accountDisabled'
  | 'tooManyAttempts'
  | 'unreachable'
  | 'serverError'
  | 'deviceError';

export type Authentication =
  { failure: null; user: User; session: StoredSession } | { failure: SignInFailure };

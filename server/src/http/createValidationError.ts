import { ApiError } from './ApiError';

const MAX_LISTED_ISSUES = 5;

interface ValidationIssue {
  path: PropertyKey[];
  message: string;
}

/** Lists the first issues by path. `rootName` names the value for an issue with an empty path. */
export function createValidationError(rootName: string, issues: ValidationIssue[]): ApiError {
  const descriptions = issues
    .slice(0, MAX_LISTED_ISSUES)
    .map(({ path, message }) => `${path.map(String).join('.') || rootName}: ${message}`);
  return new ApiError('invalid_request', descriptions.join('; '));
}

import { DomainError, type ErrorBody } from '@bargemark/domain';

/** No valid response arrived, so the server may or may not have applied the request. */
export class NetworkError extends Error {
  constructor(message: string) {
    super(message);
    this.name = 'NetworkError';
  }
}

/** A coded error response from the API. */
export class ApiError extends DomainError {
  readonly status: number;
  readonly responseBody: Record<string, unknown>;

  constructor(status: number, responseBody: { error: ErrorBody }) {
    super(responseBody.error.code, responseBody.error.message, responseBody.error.details);
    this.name = 'ApiError';
    this.status = status;
    this.responseBody = responseBody;
  }
}

// A 401 concerns the session, not the request: the same request succeeds after signing in.
const TRANSIENT_CLIENT_STATUSES = [401, 408, 429];

/** Returns whether the request that failed with `error` can succeed unchanged later. */
export function isTransientError(error: unknown): boolean {
  if (error instanceof NetworkError) return true;
  return (
    error instanceof ApiError &&
    (error.status >= 500 || TRANSIENT_CLIENT_STATUSES.includes(error.status))
  );
}

export function hasErrorCode(error: unknown, code: ErrorBody['code']): error is DomainError {
  return error instanceof DomainError && error.code === code;
}

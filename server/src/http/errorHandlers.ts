import { DomainError, ERROR_STATUSES } from '@bargemark/domain';
import type { NextFunction, Request, Response } from 'express';

import { RateLimitError, VersionConflictError } from '../errors';

// Socket errors, and the SQLSTATE classes for connections, resources and operator intervention.
const OUTAGE_CODE_PATTERN = /^(ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN|08|53|57)/;
// pg gives its own connection errors no code.
const OUTAGE_MESSAGE_PATTERN = /connection (terminated|error)|timeout/i;

/** Express and its body parsers set `status` on the errors that a request causes. */
interface RequestFailure extends NodeJS.ErrnoException {
  status?: number;
  limit?: number;
}

function toDomainError(error: RequestFailure): DomainError {
  if (error instanceof DomainError) return error;
  if (error.status === ERROR_STATUSES.payload_too_large) {
    return new DomainError('payload_too_large', `request body exceeds ${error.limit} bytes`);
  }
  if (error.status !== undefined && error.status < ERROR_STATUSES.internal_error) {
    return new DomainError('invalid_request', `request is malformed: ${error.message}`);
  }
  if (OUTAGE_CODE_PATTERN.test(error.code ?? '') || OUTAGE_MESSAGE_PATTERN.test(error.message)) {
    return new DomainError('service_unavailable', 'the database is unavailable');
  }
  return new DomainError('internal_error', 'the server failed to handle the request');
}

export function handleUnknownRoute(request: Request): never {
  throw new DomainError('not_found', `route ${request.method} ${request.path} does not exist`);
}

export function handleError(
  error: Error,
  _request: Request,
  response: Response,
  next: NextFunction,
): void {
  if (response.headersSent) return next(error);

  const domainError = toDomainError(error);
  const status = ERROR_STATUSES[domainError.code];
  // pino-http logs `err`. Refusals stay out of the log, because their messages quote the input.
  if (status >= ERROR_STATUSES.internal_error) response.err = error;
  if (error instanceof RateLimitError) response.set('Retry-After', `${error.retryAfterSeconds}`);

  const survey = error instanceof VersionConflictError ? error.survey : undefined;
  response.status(status).json({ error: domainError, survey });
}

import { DomainError, type Survey } from '@bargemark/domain';

export class NotFoundError extends DomainError {
  constructor(entity: string, id: string) {
    super('not_found', `${entity} ${id} was not found`);
  }
}

export class VersionConflictError extends DomainError {
  constructor(
    message: string,
    readonly survey: Survey,
  ) {
    super('version_conflict', message);
  }
}

export class RateLimitError extends DomainError {
  constructor(
    limitName: string,
    readonly retryAfterSeconds: number,
  ) {
    super('rate_limited', `too many ${limitName}; retry after ${retryAfterSeconds} s`);
  }
}

import { DomainError, type ErrorDetails, type Survey } from '@bargemark/domain';

export type RecordUsage = NonNullable<ErrorDetails['usage']>;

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

export function assertUnused(entity: string, id: string, usage: RecordUsage): void {
  if (usage.surveyCount === 0 && usage.memberCount === 0) return;
  throw new DomainError(
    'record_in_use',
    `${entity} ${id} is used by ${usage.surveyCount} surveys and ${usage.memberCount} members`,
    { usage },
  );
}

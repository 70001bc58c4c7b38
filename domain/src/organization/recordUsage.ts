import { DomainError, type ErrorDetails } from '../errors';

/** How many surveys, and members who are not removed, refer to a client or a barge. */
export type RecordUsage = NonNullable<ErrorDetails['usage']>;

export function assertUnused(entity: 'client' | 'barge', id: string, usage: RecordUsage): void {
  if (usage.surveyCount === 0 && usage.memberCount === 0) return;
  throw new DomainError(
    'record_in_use',
    `${entity} ${id} is used by ${usage.surveyCount} surveys and ${usage.memberCount} members`,
    { usage },
  );
}

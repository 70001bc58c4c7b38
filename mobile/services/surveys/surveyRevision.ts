import { DomainError, pickSurveyFields, type Survey, type SurveyFields } from '@bargemark/domain';
import isDeepEqual from 'fast-deep-equal';

import type { SqlReader } from '../../core/database/database';
import { findRecord } from '../../core/database/records';

export function hasSameFields(left: SurveyFields, right: SurveyFields): boolean {
  return isDeepEqual(pickSurveyFields(left), pickSurveyFields(right));
}

/**
 * Returns whether `left` and `right` are the same state of a survey. The version alone cannot
 * tell: two phones that each edit version 3 both hold a version 4.
 */
export function isSameRevision(left: Survey | null, right: Survey | null): boolean {
  if (!left || !right) return left === right;
  return (
    left.version === right.version && left.status === right.status && hasSameFields(left, right)
  );
}

export function createStaleRevisionError(surveyId: string): DomainError {
  return new DomainError('version_conflict', `survey ${surveyId} changed after it was displayed`);
}

export async function assertDisplayedRevision(
  reader: SqlReader,
  displayedSurvey: Survey,
): Promise<void> {
  const storedSurvey = await findRecord(reader, 'survey', displayedSurvey.id);
  if (!isSameRevision(storedSurvey, displayedSurvey))
    throw createStaleRevisionError(displayedSurvey.id);
}

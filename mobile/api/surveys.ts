import type { OutboxResponse, Survey, SurveyCommand } from '@bargemark/domain';

import { ApiError } from '../core/http/errors';
import type { HttpClient } from '../core/http/httpClient';
import { isJsonObject } from '../core/http/responseChecks';

export function postSurveyCommand(
  http: HttpClient,
  command: SurveyCommand,
): Promise<OutboxResponse> {
  return http.sendRequest({
    kind: 'push',
    method: 'POST',
    path: '/outbox',
    body: command,
    isValidResponse: ({ data }) => isJsonObject(data) && data.itemId === command.id,
  });
}

/** Returns the server's survey if `error` is a version conflict, and null otherwise. */
export function getConflictingSurvey(error: unknown): Survey | null {
  const isConflict = error instanceof ApiError && error.code === 'version_conflict';
  return isConflict ? (error.responseBody.survey as Survey) : null;
}

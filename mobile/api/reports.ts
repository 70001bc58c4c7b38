import type { ActivityReport, ActivityReportQuery } from '@bargemark/domain';

import type { HttpClient } from '../core/http/httpClient';
import { hasBodyKeys } from '../core/http/responseChecks';

export function fetchActivityReport(
  http: HttpClient,
  { groupBy, from, to }: ActivityReportQuery,
): Promise<ActivityReport> {
  return http.sendRequest({
    kind: 'interactive',
    method: 'GET',
    path: '/reports',
    query: { groupBy, from: from ?? null, to: to ?? null },
    isValidResponse: hasBodyKeys('rows'),
  });
}

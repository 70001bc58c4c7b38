import type { DisplacementTable } from '@bargemark/domain';

import type { HttpClient } from '../core/http/httpClient';
import { hasBodyKeys } from '../core/http/responseChecks';

export function putBargeTable(
  http: HttpClient,
  bargeId: string,
  table: DisplacementTable,
): Promise<DisplacementTable> {
  return http.sendRequest({
    kind: 'push',
    method: 'PUT',
    path: `/barges/${bargeId}/table`,
    body: table,
    isValidResponse: hasBodyKeys('rows'),
  });
}

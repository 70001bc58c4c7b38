import type { SyncPage } from '@bargemark/domain';

import type { HttpClient } from '../core/http/httpClient';
import { hasBodyKeys } from '../core/http/responseChecks';

export function fetchSyncPage(http: HttpClient, cursor: string | null): Promise<SyncPage> {
  return http.sendRequest({
    kind: 'pull',
    method: 'GET',
    path: '/sync',
    query: { since: cursor },
    isValidResponse: hasBodyKeys('cursor', 'hasMore', 'surveys'),
  });
}

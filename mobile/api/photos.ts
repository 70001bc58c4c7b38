import type { HttpClient } from '../core/http/httpClient';
import { hasBodyKeys } from '../core/http/responseChecks';

export function postPhoto(
  http: HttpClient,
  ids: { surveyId: string; photoId: string },
  bytes: Uint8Array,
): Promise<{ remoteKey: string }> {
  return http.sendRequest({
    kind: 'photo',
    method: 'POST',
    path: '/photos',
    query: ids,
    headers: { 'Content-Type': 'image/jpeg' },
    // axios sends a typed array's whole backing buffer, so it gets an exact copy.
    body: new Uint8Array(bytes).buffer,
    isValidResponse: hasBodyKeys('remoteKey'),
  });
}

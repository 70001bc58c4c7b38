import type { HttpClient } from '../core/http/httpClient';
import { hasBodyKeys, isNoContent } from '../core/http/responseChecks';

/** Sends a request that answers with the record as the server stored it. */
export function sendRecord<StoredRecord>(
  http: HttpClient,
  method: 'PUT' | 'POST',
  path: string,
  body?: object,
): Promise<StoredRecord> {
  return http.sendRequest({ kind: 'push', method, path, body, isValidResponse: hasBodyKeys('id') });
}

export function deleteRecord(http: HttpClient, path: string): Promise<void> {
  return http.sendRequest({ kind: 'push', method: 'DELETE', path, isValidResponse: isNoContent });
}

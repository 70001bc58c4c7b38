import type { HttpClient } from '../core/http/httpClient';
import { hasBodyKeys, type HttpResponse } from '../core/http/responseChecks';

const JPEG_START_MARKER = [0xff, 0xd8];

function hasJpegBody({ data }: HttpResponse): boolean {
  const bytes = new Uint8Array(data as ArrayBuffer);
  return JPEG_START_MARKER.every((byte, index) => bytes[index] === byte);
}

export async function fetchPhoto(http: HttpClient, photoId: string): Promise<Uint8Array> {
  const body = await http.sendRequest<ArrayBuffer>({
    kind: 'photo',
    method: 'GET',
    path: `/photos/${photoId}`,
    responseType: 'arraybuffer',
    isValidResponse: hasJpegBody,
  });
  return new Uint8Array(body);
}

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

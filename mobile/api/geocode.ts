import type { HttpClient } from '../core/http/httpClient';
import { hasBodyKeys } from '../core/http/responseChecks';

/** Resolves to null for a position that is far from every listed place. */
export async function getPlaceName(
  http: HttpClient,
  lat: number,
  lng: number,
): Promise<string | null> {
  const { placeName } = await http.sendRequest<{ placeName: string | null }>({
    kind: 'interactive',
    method: 'GET',
    path: '/geocode',
    query: { lat, lng },
    isValidResponse: hasBodyKeys('placeName'),
  });
  return placeName;
}

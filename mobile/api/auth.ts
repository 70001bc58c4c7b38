import type { SessionResponse, SignInRequest, SignUpRequest } from '@bargemark/domain';

import type { HttpClient } from '../core/http/httpClient';
import { hasBodyKeys, isNoContent } from '../core/http/responseChecks';

export const isSessionResponse = hasBodyKeys('accessToken', 'refreshToken', 'member');

export function postSignUp(http: HttpClient, body: SignUpRequest): Promise<SessionResponse> {
  return http.sendRequest({
    kind: 'interactive',
    method: 'POST',
    path: '/auth/signup',
    body,
    isValidResponse: isSessionResponse,
  });
}

export function postSignIn(http: HttpClient, body: SignInRequest): Promise<SessionResponse> {
  return http.sendRequest({
    kind: 'interactive',
    method: 'POST',
    path: '/auth/login',
    body,
    isValidResponse: isSessionResponse,
  });
}

export function postRefresh(
  http: HttpClient,
  body: { refreshToken: string; cursor: string | null },
  signal: AbortSignal,
): Promise<{ accessToken: string }> {
  return http.sendRequest({
    kind: 'interactive',
    method: 'POST',
    path: '/auth/refresh',
    body,
    signal,
    isValidResponse: hasBodyKeys('accessToken'),
  });
}

export function postSignOut(http: HttpClient, refreshToken: string): Promise<void> {
  return http.sendRequest({
    kind: 'interactive',
    method: 'POST',
    path: '/auth/logout',
    body: { refreshToken },
    isValidResponse: isNoContent,
  });
}

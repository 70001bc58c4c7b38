import type {
  Member,
  Membership,
  PasswordChangeRequest,
  PasswordResetConfirmation,
  SessionResponse,
} from '@bargemark/domain';

import type { HttpClient, HttpRequest } from '../core/http/httpClient';
import { hasBodyKeys, isNoContent } from '../core/http/responseChecks';

import { isSessionResponse } from './auth';

type AccountRequest = Pick<HttpRequest, 'method' | 'path' | 'body'>;

function sendNoContentRequest(http: HttpClient, request: AccountRequest): Promise<void> {
  return http.sendRequest({ ...request, kind: 'interactive', isValidResponse: isNoContent });
}

function sendMemberRequest(http: HttpClient, request: AccountRequest): Promise<Member> {
  return http.sendRequest({ ...request, kind: 'interactive', isValidResponse: hasBodyKeys('id') });
}

export function postPasswordReset(http: HttpClient, body: { email: string }): Promise<void> {
  return sendNoContentRequest(http, { method: 'POST', path: '/auth/password-reset', body });
}

export function postPasswordResetConfirmation(
  http: HttpClient,
  body: PasswordResetConfirmation,
): Promise<void> {
  return sendNoContentRequest(http, { method: 'POST', path: '/auth/password-reset/confirm', body });
}

export function putAccountName(http: HttpClient, body: Pick<Member, 'name'>): Promise<Member> {
  return sendMemberRequest(http, { method: 'PUT', path: '/account', body });
}

export function putPassword(http: HttpClient, body: PasswordChangeRequest): Promise<void> {
  return sendNoContentRequest(http, { method: 'PUT', path: '/account/password', body });
}

export function putPreferences(
  http: HttpClient,
  body: Pick<Member, 'emailNotifications'>,
): Promise<Member> {
  return sendMemberRequest(http, { method: 'PUT', path: '/account/preferences', body });
}

export function putPushToken(http: HttpClient, body: Pick<Member, 'pushToken'>): Promise<Member> {
  return sendMemberRequest(http, { method: 'PUT', path: '/account/push-token', body });
}

export function deleteOtherSessions(http: HttpClient): Promise<void> {
  return sendNoContentRequest(http, { method: 'DELETE', path: '/account/other-sessions' });
}

export function postAccountDeletion(http: HttpClient, body: { password: string }): Promise<void> {
  return sendNoContentRequest(http, { method: 'POST', path: '/account/delete', body });
}

export function fetchMemberships(http: HttpClient): Promise<Membership[]> {
  return http.sendRequest({
    kind: 'interactive',
    method: 'GET',
    path: '/account/memberships',
    isValidResponse: ({ data }) => Array.isArray(data),
  });
}

export function postMembership(
  http: HttpClient,
  body: { invitationCode: string },
): Promise<Member> {
  return sendMemberRequest(http, { method: 'POST', path: '/account/memberships', body });
}

export function postMembershipSwitch(
  http: HttpClient,
  body: { memberId: string },
): Promise<SessionResponse> {
  return http.sendRequest({
    kind: 'interactive',
    method: 'POST',
    path: '/account/switch',
    body,
    isValidResponse: isSessionResponse,
  });
}

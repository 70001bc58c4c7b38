import type { Member } from './organization';

/** The response of sign-up and sign-in. */
export interface SessionResponse {
  accessToken: string;
  refreshToken: string;
  member: Member;
}

export interface SignInRequest {
  email: string;
  password: string;
  invitationCode?: string;
}

/** Has exactly one of `organizationName` and `invitationCode`. */
export interface SignUpRequest extends SignInRequest {
  name: string;
  organizationName?: string;
}

import type { Member, Role } from './organization';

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

/** An active membership of the signed-in account, as the membership switcher lists it. */
export interface Membership {
  memberId: string;
  orgId: string;
  organizationName: string;
  role: Role;
  /** Null unless `role` is `client`. */
  clientName: string | null;
}

export interface PasswordChangeRequest {
  currentPassword: string;
  newPassword: string;
}

export interface PasswordResetConfirmation {
  email: string;
  /** The code from the password reset e-mail. */
  code: string;
  password: string;
}

/** The values of an invitation link, or what was typed on the previous screen. */
type InvitationParams = { code?: string; email?: string };

export type AccountParamList = {
  SignIn: undefined;
  /** With a `code`, even an empty one, it opens on joining an organization. */
  CreateAccount: InvitationParams;
  /** Create account, opened by an invitation link. */
  Invitation: InvitationParams;
  SignInToJoin: InvitationParams;
  ForgotPassword: { email: string };
  ResetPassword: { email: string };
  ChangeName: undefined;
  ChangePassword: undefined;
  Memberships: undefined;
  AddMembership: InvitationParams;
  DeleteAccount: undefined;
};

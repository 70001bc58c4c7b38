import { TEST_PASSWORD } from '../../../dev/seed/testLogins';
import { createId } from '../../../domain/__tests__/builders';

import { getCode } from './apiClient';

export function createEmail() {
  return `${createId()}@example.com`;
}

/** Signs up with a new organization, unless `overrides` has an `invitationCode`. */
export function signUp(server, overrides = {}) {
  return server.api.post('/auth/signup').send({
    email: createEmail(),
    password: TEST_PASSWORD,
    name: 'Ada Visser',
    organizationName: overrides.invitationCode ? undefined : 'Visser Surveys',
    ...overrides,
  });
}

export function signIn(server, { email, password = TEST_PASSWORD, invitationCode }) {
  return server.api.post('/auth/login').send({ email, password, invitationCode });
}

/** Returns another signed-in session of `account`, as a second phone would hold it. */
export async function startSecondSession(server, account) {
  const { body } = await signIn(server, account).expect(200);
  return server.connect(body);
}

export function refreshSession(server, { refreshToken }) {
  return server.api.post('/auth/refresh').send({ refreshToken });
}

export function signOut(server, { refreshToken }) {
  return server.api.post('/auth/logout').send({ refreshToken });
}

export function putMember(admin, { id, email, role, clientId }) {
  return admin.api.put(`/members/${id}`).send({ email, role, clientId });
}

/** Invites a member, and returns the record together with the code from its e-mail. */
export async function inviteMember(server, admin, overrides = {}) {
  const fields = { id: createId(), email: createEmail(), role: 'surveyor', ...overrides };
  const { body: member } = await putMember(admin, fields).expect(200);
  const [mail] = await server.takeMails(member.email);
  return { member, email: member.email, invitationCode: getCode(mail) };
}

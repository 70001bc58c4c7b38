import type { Member, MemberFields } from '@bargemark/domain';
import { deleteClient, saveClient } from '@bargemark/mobile/services/organization/clientCommands';
import {
  removeMember,
  resendInvitation,
  restoreMember,
  saveMember,
} from '@bargemark/mobile/services/organization/memberCommands';

import { createFirm, type Firm } from '../support/firm';
import { createEmailAddress, waitForInvitation } from '../support/mailedCodes';
import { respondWithError } from '../sync/support/network';
import { closePhones, startOfflinePhone, type Phone } from '../sync/support/phone';

let firm: Firm;
let phone: Phone;

beforeEach(async () => {
  firm = await createFirm();
  phone = await startOfflinePhone(firm.admin);
});

afterEach(closePhones);

function inviteMember(overrides: Partial<MemberFields> = {}) {
  const email = createEmailAddress();
  return saveMember(phone.context, null, { email, role: 'surveyor', clientId: null, ...overrides });
}

async function fetchMember(memberId: string) {
  const { data } = await firm.adminApi.get<Member[]>('/members');
  return data.find(({ id }) => id === memberId);
}

test('shows an offline invitation as the server later stores it', async () => {
  await inviteMember({ email: ` ${createEmailAddress().toUpperCase()} ` });
  const offlineMembers = await phone.listRecords('member');

  await phone.syncNow();

  expect(await phone.listOutbox()).toEqual([]);
  expect(await phone.listRecords('member')).toEqual(offlineMembers);
});

test('holds an approver’s invitation until the server has their new client', async () => {
  const clientId = await saveClient(phone.context, null, { name: 'Quarry Line' });
  await inviteMember({ role: 'client', clientId });
  await phone.waitUntilIdle();
  phone.network.interceptNext(`PUT /clients/${clientId}`, respondWithError(500, 'internal_error'));

  await phone.syncNow();

  expect(await phone.listOutbox()).toMatchObject([
    { kind: 'client.save' },
    { kind: 'member.save', attempts: 0 },
  ]);
});

test('refuses a second invitation of an address to the same role', async () => {
  const invitation = inviteMember({ email: firm.surveyor.email.toUpperCase() });

  await expect(invitation).rejects.toMatchObject({ code: 'email_in_use' });
});

test('invites the admin’s own address to another role', async () => {
  const memberId = await inviteMember({ email: firm.admin.email });

  await phone.syncNow();

  expect(await fetchMember(memberId)).toMatchObject({ role: 'surveyor', status: 'invited' });
});

test('mails a new code when an invitation is resent', async () => {
  const email = createEmailAddress();
  const memberId = await inviteMember({ email });

  await resendInvitation(phone.context, memberId);
  await phone.syncNow();

  const firstInvitation = await waitForInvitation(email);
  expect((await waitForInvitation(email)).code).not.toBe(firstInvitation.code);
});

test('refuses to demote the last admin', async () => {
  const { member } = firm.admin;

  const demotion = saveMember(phone.context, member.id, { ...member, role: 'broker' });

  await expect(demotion).rejects.toMatchObject({ code: 'last_admin' });
});

test('refuses to remove the last admin while another one is only invited', async () => {
  await inviteMember({ role: 'admin' });

  const removal = removeMember(phone.context, firm.admin.member.id);

  await expect(removal).rejects.toMatchObject({ code: 'last_admin' });
});

test('holds an admin’s own demotion until their earlier changes are accepted', async () => {
  const [admin, broker] = [firm.admin.member, firm.broker.member];
  await saveMember(phone.context, broker.id, { ...broker, role: 'admin' });
  const clientId = await saveClient(phone.context, null, { name: 'Quarry Line' });
  await saveMember(phone.context, admin.id, { ...admin, role: 'broker' });
  await phone.waitUntilIdle();
  phone.network.interceptNext(`PUT /clients/${clientId}`, respondWithError(500, 'internal_error'));

  await phone.syncNow();
  await phone.syncNow();

  expect(await phone.listOutbox()).toEqual([]);
  expect(await fetchMember(admin.id)).toMatchObject({ role: 'broker' });
});

test('restores a removed member with an account as active', async () => {
  const memberId = firm.surveyor.member.id;
  await removeMember(phone.context, memberId);
  await phone.syncNow();

  await restoreMember(phone.context, memberId);
  await phone.syncNow();

  expect(await fetchMember(memberId)).toMatchObject({ status: 'active' });
});

test('restores a removed member without an account as invited', async () => {
  const memberId = await inviteMember();
  await removeMember(phone.context, memberId);

  await restoreMember(phone.context, memberId);

  expect(await phone.listRecords('member')).toContainEqual(
    expect.objectContaining({ id: memberId, status: 'invited' }),
  );
});

test('refuses to restore an approver whose client was deleted', async () => {
  await removeMember(phone.context, firm.approver.member.id);
  await deleteClient(phone.context, firm.clientId);

  const restoration = restoreMember(phone.context, firm.approver.member.id);

  await expect(restoration).rejects.toMatchObject({ code: 'invalid_reference' });
});

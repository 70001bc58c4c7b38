import { deleteOtherSessions, postMembership } from '@bargemark/mobile/api/account';
import { openMemberDatabase } from '@bargemark/mobile/core/database/database';
import { listOutboxEntries } from '@bargemark/mobile/core/database/outbox';
import { deleteAccount } from '@bargemark/mobile/services/account/deleteAccount';
import { switchMembership } from '@bargemark/mobile/services/account/switchMembership';

import { createFirm, fetchServerSurveys } from '../support/firm';
import { createInvitation } from '../support/mailedCodes';
import { dropRequest, dropResponse, respondWithError } from '../sync/support/network';
import { closePhones, startPhone, type Phone } from '../sync/support/phone';
import { addPhoto, createDraft, signSurvey } from '../sync/support/surveyActions';

afterEach(closePhones);

/** Returns a surveyor's phone that is online again, but has not uploaded a survey and its photo. */
async function startPhoneWithPendingSurvey() {
  const firm = await createFirm();
  const phone = await startPhone(firm.surveyor);
  phone.setOnline(false);
  const surveyId = await createDraft(phone, firm);
  await addPhoto(phone, surveyId);
  await signSurvey(phone, surveyId);
  await phone.waitUntilIdle();
  phone.setOnline(true);

  async function addBrokerMembership() {
    const { code } = await createInvitation(firm.admin, firm.surveyor.email, 'broker');
    return (await postMembership(phone.context.http, { invitationCode: code })).id;
  }

  return { firm, phone, session: phone.services.session, surveyId, addBrokerMembership };
}

function refuseNextUpload({ network }: Phone) {
  network.interceptNext('POST /outbox', respondWithError(403, 'forbidden'));
}

async function syncAfterRevocation(phone: Phone) {
  await phone.syncUntilSignedOut();
  // The fake storages resolve in microtasks, so the clean-up that follows ends within this turn.
  await new Promise(setImmediate);
}

async function listStoredOutbox({ device }: Phone, memberId: string) {
  return (await openMemberDatabase(device.sqlite, memberId)).read(listOutboxEntries);
}

describe('switchMembership', () => {
  test('uploads pending changes before the session changes', async () => {
    const { phone, session, addBrokerMembership } = await startPhoneWithPendingSurvey();
    const brokerId = await addBrokerMembership();

    await switchMembership(session, phone.context, brokerId);

    await phone.syncNow();
    expect(phone.context.memberId).toBe(brokerId);
    expect(await phone.listSurveys()).toMatchObject([{ status: 'submitted' }]);
  });

  test('keeps a refused change for the membership that made it', async () => {
    const { firm, phone, session, surveyId, addBrokerMembership } =
      await startPhoneWithPendingSurvey();
    refuseNextUpload(phone);

    await switchMembership(session, phone.context, await addBrokerMembership());
    const brokerOutbox = await phone.listOutbox();
    await switchMembership(session, phone.context, firm.surveyor.member.id);

    expect(brokerOutbox).toEqual([]);
    expect(await phone.listRefusals()).toMatchObject([{ recordId: surveyId }]);
  });

  test('keeps a working session when the response is lost', async () => {
    const { firm, phone, session, addBrokerMembership } = await startPhoneWithPendingSurvey();
    phone.network.interceptNext('POST /account/switch', dropResponse);

    const switching = switchMembership(session, phone.context, await addBrokerMembership());

    await expect(switching).rejects.toMatchObject({ name: 'NetworkError' });
    await phone.syncNow();
    expect(phone.context.memberId).toBe(firm.surveyor.member.id);
    expect(phone.context.sync.statusStore.getState().failure).toBeNull();
  });
});

describe('deleteAccount', () => {
  test('uploads a signed survey first, which keeps the name of its signer', async () => {
    const { firm, phone, session } = await startPhoneWithPendingSurvey();

    await deleteAccount(session, phone.context, firm.surveyor.password);

    expect(await fetchServerSurveys(firm)).toMatchObject([
      { signatures: [{ memberName: 'Sam Surveyor' }] },
    ]);
  });

  test('deletes the pending changes and photos of every membership', async () => {
    const { firm, phone, session, addBrokerMembership } = await startPhoneWithPendingSurvey();
    refuseNextUpload(phone);
    await switchMembership(session, phone.context, await addBrokerMembership());

    await deleteAccount(session, phone.context, firm.surveyor.password);

    expect(await listStoredOutbox(phone, firm.surveyor.member.id)).toEqual([]);
    expect(phone.device.photoStorage.files.size).toBe(0);
    expect(phone.device.secureStorage.items.size).toBe(0);
  });

  test('deletes the pending changes at the next start if the response is lost', async () => {
    const { firm, phone, session } = await startPhoneWithPendingSurvey();
    refuseNextUpload(phone);
    phone.network.interceptNext('POST /account/delete', (...parameters) =>
      dropResponse(...parameters).finally(() => phone.setOnline(false)),
    );
    await expect(deleteAccount(session, phone.context, firm.surveyor.password)).rejects.toThrow();
    await phone.waitUntilIdle();

    await phone.restartApp();
    await syncAfterRevocation(phone);

    expect(await listStoredOutbox(phone, firm.surveyor.member.id)).toEqual([]);
    expect(phone.device.photoStorage.files.size).toBe(0);
  });

  test('keeps the pending changes at a later revocation if the request is lost', async () => {
    const { firm, phone, session } = await startPhoneWithPendingSurvey();
    refuseNextUpload(phone);
    phone.network.interceptNext('POST /account/delete', dropRequest);
    await expect(deleteAccount(session, phone.context, firm.surveyor.password)).rejects.toThrow();
    await phone.waitUntilIdle();

    await deleteOtherSessions((await startPhone(firm.surveyor)).context.http);
    await syncAfterRevocation(phone);

    expect(await listStoredOutbox(phone, firm.surveyor.member.id)).not.toEqual([]);
  });

  test('deletes nothing if the password is wrong', async () => {
    const { phone, session, surveyId } = await startPhoneWithPendingSurvey();
    refuseNextUpload(phone);

    const deletion = deleteAccount(session, phone.context, 'a wrong password');

    await expect(deletion).rejects.toMatchObject({ code: 'invalid_credentials' });
    expect(await phone.listRefusals()).toMatchObject([{ recordId: surveyId }]);
    expect(phone.device.photoStorage.files.size).toBe(1);
  });
});

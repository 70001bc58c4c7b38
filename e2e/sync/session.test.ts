import { fetchSyncPage } from '@bargemark/mobile/api/sync';

import { createFirm, createServerSurvey, fetchServerSurveys, type Firm } from '../support/firm';
import { createAxios } from '../support/http';
import { createAccount, createExpiredAccessToken } from '../support/server/testControl';

import { dropResponse, respondWith, respondWithError, runBeforeResponse } from './support/network';
import { closePhones, Phone, startOfflinePhone, startPhone } from './support/phone';
import { editServerSurvey, revokeSessions, UPLOADED_PHOTO } from './support/serverActions';
import { addPhoto, createDraft, editSurvey } from './support/surveyActions';

let firm: Firm;
beforeEach(async () => {
  firm = await createFirm();
});
afterEach(closePhones);

async function startPhoneWithExpiredToken() {
  const phone = new Phone();
  const accessToken = await createExpiredAccessToken(firm.surveyor.refreshToken);
  await phone.services.session.startSession({ ...firm.surveyor, accessToken });
  return phone;
}

/** Reads the surveyor's database file, as it remains after a session. */
async function countStoredRows(phone: Phone, table: string) {
  const connection = await phone.device.sqlite.openConnection(
    `member-${firm.surveyor.member.id}.db`,
  );
  const rows = await connection.selectRows(`SELECT 1 FROM ${table}`);
  await connection.close();
  return rows.length;
}

describe('an expired access token', () => {
  test('is refreshed once for concurrent requests', async () => {
    const phone = await startPhoneWithExpiredToken();

    await Promise.all([1, 2, 3].map(() => fetchSyncPage(phone.context.http, null)));

    expect(phone.network.listRequests('POST /auth/refresh')).toHaveLength(1);
  });

  test('causes one retry only', async () => {
    const phone = await startPhone(firm.surveyor);
    const refuseToken = respondWithError(401, 'invalid_access_token');
    phone.network.interceptNext('GET /sync', refuseToken, refuseToken);

    const request = fetchSyncPage(phone.context.http, null);

    await expect(request).rejects.toMatchObject({ code: 'invalid_access_token' });
  });

  test('does not keep the app from opening offline', async () => {
    const phone = await startPhoneWithExpiredToken();
    phone.setOnline(false);
    await createDraft(phone, firm);

    await phone.restartApp();

    expect(await phone.listSurveys()).toHaveLength(1);
  });

  test.each([
    ['a lost response', dropResponse],
    ['a 503', respondWithError(503, 'service_unavailable')],
    ['a proxy’s 401', respondWith(401, 'Unauthorized')],
  ])('keeps the session when its refresh ends in %s', async (_description, interceptor) => {
    const phone = await startPhoneWithExpiredToken();
    phone.network.interceptNext('POST /auth/refresh', interceptor);
    await createDraft(phone, firm);

    await phone.advanceTime(5_000);

    expect(await phone.listSurveys()).toMatchObject([{ syncState: 'synced' }]);
  });
});

describe('a revoked session', () => {
  async function revokeWithPendingDraft() {
    await createServerSurvey(firm, 'draft');
    const phone = await startOfflinePhone(firm.surveyor);
    await addPhoto(phone, await createDraft(phone, firm, { remarks: 'Pending' }));
    await revokeSessions(firm, firm.surveyor);
    await phone.syncUntilSignedOut();
    return phone;
  }

  test('deletes the tokens and the synced survey', async () => {
    const phone = await revokeWithPendingDraft();

    expect(phone.sessionState).toEqual({ status: 'signedOut', wasRevoked: true });
    expect(phone.device.secureStorage.items.size).toBe(0);
    expect(await countStoredRows(phone, 'survey')).toBe(1);
    expect(await countStoredRows(phone, 'held_survey')).toBe(0);
  });

  test('uploads its pending changes at that member’s next sign-in', async () => {
    const phone = await revokeWithPendingDraft();

    await phone.signIn(firm.surveyor);
    await phone.syncNow();

    expect(await fetchServerSurveys(firm)).toMatchObject([
      {},
      { remarks: 'Pending', photos: [UPLOADED_PHOTO] },
    ]);
  });

  test('lets no other member see or upload its pending changes', async () => {
    const phone = await revokeWithPendingDraft();
    const colleague = await createAccount({ orgId: firm.orgId, role: 'surveyor', name: 'Sol' });

    await phone.signIn(colleague);
    await phone.syncNow();

    expect(await phone.listSurveys()).toEqual([]);
    expect(await fetchServerSurveys(firm)).toMatchObject([{ remarks: null }]);
  });
});

describe('the keychain', () => {
  async function restartWithUnreadableKeychain() {
    const phone = await startOfflinePhone(firm.surveyor);
    await createDraft(phone, firm);
    phone.device.secureStorage.setReadError(new Error('The keychain is locked'));
    await phone.restartApp();
    phone.device.crashReporter.reportedErrors.length = 0;
    return phone;
  }

  test('signs nobody out while it is unreadable', async () => {
    const phone = await restartWithUnreadableKeychain();
    const lockedState = phone.sessionState;

    phone.device.secureStorage.setReadError(null);
    await phone.services.session.restoreSession();

    expect(lockedState).toEqual({ status: 'unreadable' });
    expect(await phone.listSurveys()).toHaveLength(1);
  });

  test('allows a new sign-in with the pending changes if it stays unreadable', async () => {
    const phone = await restartWithUnreadableKeychain();

    await phone.services.session.signOut();

    expect(phone.sessionState.status).toBe('signedOut');
    expect(await countStoredRows(phone, 'outbox_item')).toBe(1);
  });

  test('restores no session after a reinstall', async () => {
    const phone = await startPhone(firm.surveyor);
    phone.device.flagStorage.items.clear();

    await phone.restartApp();

    expect(phone.sessionState).toEqual({ status: 'signedOut', wasRevoked: false });
  });
});

describe('sign-out', () => {
  test('deletes the tokens, synced records, photos and exports, even offline', async () => {
    const phone = await startPhone(firm.surveyor);
    const { photoStorage, secureStorage, shareSheet } = phone.device;
    await addPhoto(phone, await createDraft(phone, firm));
    await shareSheet.shareFile({ fileName: 'a.pdf', format: 'pdf', bytes: new Uint8Array() });
    await phone.waitUntilIdle();
    phone.setOnline(false);

    await phone.services.session.signOut();

    for (const table of ['organization', 'member', 'client', 'barge', 'survey']) {
      expect(await countStoredRows(phone, table)).toBe(0);
    }
    expect([...secureStorage.items, ...photoStorage.files, ...shareSheet.sharedFiles]).toEqual([]);
  });

  test('revokes the session on the server', async () => {
    const phone = await startPhoneWithExpiredToken();
    const revocation = new Promise<void>((resolve) => {
      phone.network.interceptNext(
        'POST /auth/logout',
        runBeforeResponse(async () => resolve()),
      );
    });

    await Promise.all([phone.services.session.signOut(), revocation]);

    await expect(createAxios(firm.surveyor).get('/sync')).rejects.toMatchObject({ status: 401 });
  });

  test('keeps a conflict copy and its photo', async () => {
    const survey = await createServerSurvey(firm, 'draft');
    const phone = await startPhone(firm.surveyor);
    await editServerSurvey(firm, survey, { remarks: 'Other phone' });
    await addPhoto(phone, survey.id);
    await phone.waitUntilIdle();

    await phone.services.session.signOut();

    expect(await countStoredRows(phone, 'conflict_copy')).toBe(1);
    expect(phone.device.photoStorage.files.size).toBe(1);
  });

  test('first stores the input of an open editor', async () => {
    const { id } = await createServerSurvey(firm, 'draft');
    const phone = await startOfflinePhone(firm.surveyor);
    phone.context.beforeCloseHandlers.add(() => editSurvey(phone, id, { remarks: 'Typed' }));

    await phone.services.session.signOut();

    expect(await countStoredRows(phone, 'outbox_item')).toBe(1);
  });
});

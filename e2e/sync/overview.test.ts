import { markNotificationsRead } from '@bargemark/mobile/services/notifications/markNotificationsRead';
import { getSyncOverview } from '@bargemark/mobile/services/sync/syncOverview';

import { createFirm, createServerSurvey, type Firm } from '../support/firm';

import { respondWithError } from './support/network';
import { closePhones, startOfflinePhone, startPhone } from './support/phone';
import { changeMember, createSpareClient } from './support/serverActions';
import { addPhoto, createDraft, LIGHT_FIELDS } from './support/surveyActions';

let firm: Firm;
beforeEach(async () => {
  firm = await createFirm();
});
afterEach(closePhones);

test('lists the waiting photos of a survey as one entry', async () => {
  const phone = await startOfflinePhone(firm.surveyor);
  const surveyId = await createDraft(phone, firm);
  await addPhoto(phone, surveyId, 1);
  await addPhoto(phone, surveyId, 2);

  const { waitingEntries } = await phone.context.database.read(getSyncOverview);

  expect(waitingEntries).toMatchObject([
    { kind: 'survey.save' },
    { kind: 'photo.upload', itemCount: 2, isBehindRefusal: false },
  ]);
});

test('marks a survey that waits for its refused light survey', async () => {
  const phone = await startPhone(firm.surveyor);
  phone.network.interceptNext('POST /outbox', respondWithError(403, 'forbidden'));
  await createDraft(phone, firm, { linkedSurveyId: await createDraft(phone, firm, LIGHT_FIELDS) });
  await phone.waitUntilIdle();

  const { waitingEntries } = await phone.context.database.read(getSyncOverview);

  expect(waitingEntries).toMatchObject([{ isBehindRefusal: true }]);
});

describe('notifications marked as read offline', () => {
  async function markTwoNotifications() {
    await createServerSurvey(firm, 'forwarded');
    await createServerSurvey(firm, 'forwarded');
    const phone = await startOfflinePhone(firm.approver);
    await markNotificationsRead(phone.context);
    return phone;
  }

  test('are one entry', async () => {
    const phone = await markTwoNotifications();

    const { waitingEntries } = await phone.context.database.read(getSyncOverview);

    expect(waitingEntries).toMatchObject([{ kind: 'notification.read', itemCount: 2 }]);
  });

  test('show no error if the server has hidden them meanwhile', async () => {
    const phone = await markTwoNotifications();
    await changeMember(firm, firm.approver, { clientId: await createSpareClient(firm) });

    await phone.syncNow();

    expect(await phone.listOutbox()).toEqual([]);
  });
});

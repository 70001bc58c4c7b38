import type { Survey } from '@bargemark/domain';
import { SVG_PATH } from '@bargemark/domain/__tests__/builders';
import { markNotificationsRead } from '@bargemark/mobile/services/notifications/markNotificationsRead';
import {
  countUnreadNotifications,
  listNotifications,
} from '@bargemark/mobile/services/notifications/notificationQueries';
import { startPushRegistration } from '@bargemark/mobile/services/notifications/pushRegistration';

import { createFirm, createServerSurvey, postCommand, type Firm } from '../support/firm';
import { createAxios } from '../support/http';
import { createAccount, type Account } from '../support/server/testControl';
import { dropRequest, forwardRequest } from '../sync/support/network';
import { closePhones, startOfflinePhone, startPhone, type Phone } from '../sync/support/phone';

const PUSH_TOKEN_ROUTE = 'PUT /account/push-token';

afterEach(closePhones);

function resubmitSurvey(firm: Firm, survey: Survey) {
  const payload = { svgPath: SVG_PATH, signedCargoTonnes: survey.cargoTonnes };
  return postCommand(firm.surveyor, survey, 'survey.submit', payload);
}

/** Resolves when `interceptor` has handled the next request to `route`. */
function waitForRequest({ network }: Phone, route: string, interceptor = forwardRequest) {
  return new Promise<void>((resolve) => {
    network.interceptNext(route, (...parameters) => interceptor(...parameters).finally(resolve));
  });
}

async function fetchPushToken(account: Account) {
  return (await createAxios(account).get('/members')).data[0].pushToken;
}

describe('the list', () => {
  test('names the broker and the comment of each return of one survey, newest first', async () => {
    const firm = await createFirm();
    const otherBroker = await createAccount({
      orgId: firm.orgId,
      role: 'broker',
      name: 'Bea Berg',
    });
    const survey = await resubmitSurvey(firm, await createServerSurvey(firm, 'returned'));
    await postCommand(otherBroker, survey, 'survey.return', { comment: 'Still wrong.' });
    const { context } = await startPhone(firm.surveyor);

    const notifications = await context.database.read((reader) => listNotifications(reader, 10));

    expect(notifications).toMatchObject([
      { statusEvent: { actorName: 'Bea Berg', comment: 'Still wrong.' } },
      { statusEvent: { actorName: 'Bo Broker', comment: 'Read the aft marks again.' } },
    ]);
  });

  test('leaves out the oldest notifications beyond the limit', async () => {
    const firm = await createFirm();
    await createServerSurvey(firm, 'approved');
    const { context } = await startPhone(firm.broker);

    const notifications = await context.database.read((reader) => listNotifications(reader, 1));

    expect(notifications).toMatchObject([{ event: 'approved' }]);
  });

  test('keeps a notification unread that the phone did not have when all were marked', async () => {
    const firm = await createFirm();
    await createServerSurvey(firm, 'submitted');
    const phone = await startOfflinePhone(firm.broker);
    await createServerSurvey(firm, 'submitted');

    await markNotificationsRead(phone.context);
    await phone.syncNow();

    expect(await phone.context.database.read(countUnreadNotifications)).toBe(1);
  });
});

describe('the push token', () => {
  let broker: Account;
  beforeEach(async () => {
    broker = await createAccount({ role: 'broker', name: 'Bo Broker' });
  });

  test('reaches the server after a phone that started offline has synced', async () => {
    const phone = await startOfflinePhone(broker);
    await phone.context.sync.syncAllItems();
    const registration = waitForRequest(phone, PUSH_TOKEN_ROUTE);

    startPushRegistration(phone.context);
    await phone.syncNow();

    await registration;
    expect(await fetchPushToken(broker)).toBe(phone.device.pushGateway.token);
  });

  test('is sent again after a lost request', async () => {
    const phone = await startPhone(broker);
    startPushRegistration(phone.context);
    await waitForRequest(phone, PUSH_TOKEN_ROUTE, dropRequest);

    await Promise.all([waitForRequest(phone, PUSH_TOKEN_ROUTE), phone.syncNow()]);

    expect(await fetchPushToken(broker)).toBe(phone.device.pushGateway.token);
  });

  test('is requested only once on a phone that denies push', async () => {
    const phone = await startPhone(broker);
    const register = jest.spyOn(phone.device.pushGateway, 'register').mockResolvedValue(null);

    startPushRegistration(phone.context);
    await phone.syncNow();

    expect(register).toHaveBeenCalledTimes(1);
    expect(phone.network.listRequests(PUSH_TOKEN_ROUTE)).toEqual([]);
  });

  test('is cleared at sign-out', async () => {
    const phone = await startPhone(broker);
    startPushRegistration(phone.context);
    await waitForRequest(phone, PUSH_TOKEN_ROUTE);

    await Promise.all([
      waitForRequest(phone, 'POST /auth/logout'),
      phone.services.session.signOut(),
    ]);

    expect(await fetchPushToken(broker)).toBeNull();
  });
});

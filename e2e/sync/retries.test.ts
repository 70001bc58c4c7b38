import { runBackgroundSync } from '@bargemark/mobile/services/appServices';
import { startSyncTriggers } from '@bargemark/mobile/services/sync/syncTriggers';

import { createFirm, createServerSurvey, fetchServerSurveys, type Firm } from '../support/firm';

import {
  dropRequest,
  forwardRequest,
  respondWithError,
  runBeforeResponse,
} from './support/network';
import { closePhones, Phone, startOfflinePhone, startPhone } from './support/phone';
import { addPhoto, createDraft } from './support/surveyActions';

let firm: Firm;
beforeEach(async () => {
  firm = await createFirm();
});
afterEach(closePhones);

/** Queues a draft whose first attempt has failed, so its next one is due in 5 s. */
async function queueFailedDraft(phone: Phone) {
  await phone.waitUntilIdle();
  phone.network.interceptNext('POST /outbox', dropRequest);
  await createDraft(phone, firm);
  await phone.waitUntilIdle();
}

/** Advances the clock by `delayMs`, and expects one attempt at its very end. */
async function expectAttemptAfter(phone: Phone, delayMs: number) {
  phone.network.requests = [];
  await phone.advanceTime(delayMs - 1);
  expect(phone.network.listRequests('POST /outbox')).toHaveLength(0);
  await phone.advanceTime(1);
  expect(phone.network.listRequests('POST /outbox')).toHaveLength(1);
}

describe('sync rule 7', () => {
  test('retries after 5 s, 30 s, 2 min and then every 10 min', async () => {
    const phone = await startPhone(firm.surveyor);
    phone.network.defaultInterceptor = dropRequest;

    await queueFailedDraft(phone);

    for (const delayMs of [5_000, 30_000, 120_000, 600_000, 600_000]) {
      await expectAttemptAfter(phone, delayMs);
    }
  });

  test('continues the schedule after a restart', async () => {
    const phone = await startPhone(firm.surveyor);
    phone.network.defaultInterceptor = dropRequest;
    await queueFailedDraft(phone);
    await phone.advanceTime(5_000);
    await phone.advanceTime(10_000);

    await phone.killApp();
    await runBackgroundSync(phone.services);

    await expectAttemptAfter(phone, 20_000);
    await expectAttemptAfter(phone, 120_000);
  });

  test.each([
    [408, 'request_timeout'],
    [429, 'rate_limited'],
    [503, 'service_unavailable'],
  ])('retries a %i by itself', async (status, code) => {
    const phone = await startPhone(firm.surveyor);
    phone.network.interceptNext('POST /outbox', respondWithError(status, code));
    const surveyId = await createDraft(phone, firm);

    await phone.advanceTime(5_000);

    expect(await phone.findSurvey(surveyId)).toMatchObject({ syncState: 'synced' });
  });

  test('aborts a request after 30 s, and keeps its item for a retry', async () => {
    const phone = await startPhone(firm.surveyor);
    phone.network.interceptNext('POST /outbox', (sendRequest) => {
      const response = sendRequest();
      phone.device.clock.advanceTime(30_000);
      return response;
    });

    await createDraft(phone, firm);

    await phone.waitUntilIdle();
    expect(await phone.listOutbox()).toMatchObject([{ attempts: 1, lastError: null }]);
    await expectAttemptAfter(phone, 5_000);
  });

  test.each<[string, (phone: Phone) => unknown]>([
    ['reconnecting', (phone) => phone.setOnline(true)],
    ['returning to the foreground', (phone) => phone.device.lifecycle.setForeground(true)],
    ['"Sync now"', (phone) => phone.context.sync.syncAllItems()],
  ])('retries at once on %s', async (_description, triggerSync) => {
    const phone = await startPhone(firm.surveyor);
    startSyncTriggers(phone.context);
    await queueFailedDraft(phone);

    triggerSync(phone);

    await phone.waitUntilIdle();
    expect(await fetchServerSurveys(firm)).toHaveLength(1);
  });
});

describe('triggers', () => {
  test('uploads after a write', async () => {
    const phone = await startPhone(firm.surveyor);

    await createDraft(phone, firm);

    await phone.waitUntilIdle();
    expect(await fetchServerSurveys(firm)).toHaveLength(1);
  });

  test('uploads a write that was made during a pull', async () => {
    const phone = await startPhone(firm.surveyor);
    phone.network.interceptNext(
      'GET /sync',
      runBeforeResponse(() => createDraft(phone, firm)),
    );

    await phone.syncNow();

    expect(await fetchServerSurveys(firm)).toHaveLength(1);
  });

  test('uploads when the app opens, even if the phone wrongly reports no connection', async () => {
    const phone = await startPhone(firm.surveyor);
    await queueFailedDraft(phone);
    phone.setOnline(false);
    phone.device.axios.interceptors.request.clear();

    startSyncTriggers(phone.context);

    await phone.waitUntilIdle();
    expect(await fetchServerSurveys(firm)).toHaveLength(1);
  });

  test('pulls every 30 s in the foreground', async () => {
    const phone = await startPhone(firm.broker);
    startSyncTriggers(phone.context);
    await phone.advanceTime(30_000);
    await createServerSurvey(firm, 'submitted');

    await phone.advanceTime(30_000);

    expect(await phone.listSurveys()).toHaveLength(1);
  });

  test('does not poll in the background', async () => {
    const phone = await startPhone(firm.broker);
    startSyncTriggers(phone.context);
    await phone.waitUntilIdle();
    phone.network.requests = [];

    phone.device.lifecycle.setForeground(false);
    await phone.advanceTime(600_000);

    expect(phone.network.requests).toEqual([]);
  });

  test('merges the requests made during a sync into one further sync', async () => {
    const phone = await startPhone(firm.surveyor);
    const events: string[] = [];
    phone.network.defaultInterceptor = (sendRequest, request) => {
      events.push('start');
      return forwardRequest(sendRequest, request).finally(() => events.push('end'));
    };

    await Promise.all(Array.from({ length: 5 }, () => phone.context.sync.syncAllItems()));

    expect(events).toEqual(['start', 'end', 'start', 'end']);
  });
});

test('stops reporting Offline with the first delivered item of a long push', async () => {
  const phone = await startOfflinePhone(firm.surveyor);
  await addPhoto(phone, await createDraft(phone, firm));
  const failures: unknown[] = [];
  const recordFailure = async () =>
    failures.push(phone.context.sync.statusStore.getState().failure);
  phone.network.interceptNext('POST /photos', runBeforeResponse(recordFailure));

  await phone.syncNow();

  expect(failures).toEqual([null]);
});

describe('the background task', () => {
  test('uploads due items in a process without screens', async () => {
    const phone = await startPhone(firm.surveyor);
    await queueFailedDraft(phone);
    await phone.killApp();
    phone.device.clock.advanceTime(5_000);

    await runBackgroundSync(phone.services);

    expect(await fetchServerSurveys(firm)).toHaveLength(1);
  });

  test('sends nothing while nobody is signed in', async () => {
    const phone = new Phone();

    await runBackgroundSync(phone.services);

    expect(phone.network.requests).toEqual([]);
  });
});

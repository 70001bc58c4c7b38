import {
  dropRequest,
  dropResponse,
  forwardRequest,
  replaceAccessToken,
  respondWith,
  respondWithError,
  runBeforeResponse,
  type Interceptor,
} from '../support/network';
import { createSpareClient, scaleTable } from '../support/serverActions';

import { RECOVERY_ACTIONS } from './recoveryActions';
import type { AdminActionName, FaultName, PhoneActionName, PhoneStep, Step } from './schedule';
import { WORKFLOW_ACTIONS } from './workflowActions';
import { selectItem, selectVariant, type ActionInput, type World } from './world';

const PHONE_ACTIONS: Record<PhoneActionName, (input: ActionInput) => unknown> = {
  ...WORKFLOW_ACTIONS,
  ...RECOVERY_ACTIONS,
  syncNow: ({ phone }) => phone.syncNow(),
  goOffline: ({ phone }) => phone.setOnline(false),
  advanceTime: ({ phone, choice }) => phone.advanceTime(selectVariant([5_000, 600_000], choice)),
  restartApp: ({ phone }) => phone.restartApp(),
  async signOutAndIn({ phone, account }) {
    await phone.services.session.signOut();
    phone.setOnline(true);
    phone.network.interceptNext('POST /auth/login', forwardRequest);
    await phone.signIn(account);
    await phone.syncNow();
  },
};

const ADMIN_ACTIONS: Record<AdminActionName, (world: World, choice: number) => Promise<unknown>> = {
  changeMode: ({ firm }, choice) =>
    firm.adminApi.put('/organization', { sendBackMode: selectItem(['reject', 'return'], choice) }),
  changeTable: ({ firm }, choice) => scaleTable(firm, selectItem([1.1, 1.2, 1], choice)!),
  async deleteClient(world) {
    const path = `/clients/${world.spareClientId}`;
    const { status } = await world.firm.adminApi.delete(path, { validateStatus: null });
    // A client that a survey on the server uses is refused with `record_in_use`.
    expect([204, 422]).toContain(status);
    world.spareClientId = await createSpareClient(world.firm);
    world.recordIds.push(world.spareClientId);
  },
};

/** Wraps `interceptor`, and records what the server answers to each survey command. */
function recordResults(world: World, interceptor: Interceptor): Interceptor {
  return (sendRequest, request) =>
    interceptor(async () => {
      const response = await sendRequest();
      const { status, data } = response;
      if (request.route === 'POST /outbox' && status !== 401) {
        world.outboxResults.push({
          itemId: request.body.id,
          surveyId: request.body.surveyId,
          status,
        });
        world.addCount(`response: ${JSON.parse(data).error?.code ?? 'accepted'}`);
      }
      return response;
    }, request);
}

function createFaults(input: ActionInput, actionErrors: unknown[]): Record<FaultName, Interceptor> {
  const { world, phone, account, choice } = input;
  const concurrentAction =
    account.member.role === 'surveyor'
      ? selectVariant(
          ['editSurvey', 'addPhoto', 'removePhoto', 'signSurvey', 'deleteSurvey', 'resolveRefusal'],
          choice,
        )
      : 'signSurvey';
  return {
    none: forwardRequest,
    dropRequest,
    dropResponse,
    delayRequest: (sendRequest, request) => {
      world.delayedRequests.push(sendRequest);
      return dropRequest(sendRequest, request);
    },
    serverError: respondWithError(503, 'service_unavailable'),
    captivePortal: respondWith(200, '<html>Harbour Wi-Fi</html>'),
    expireToken: replaceAccessToken(world.expiredAccessToken),
    killApp: runBeforeResponse(() => phone.restartApp()),
    actDuringRequest: runBeforeResponse(async () => {
      try {
        await PHONE_ACTIONS[concurrentAction](input);
      } catch (error) {
        // The HTTP client would take a rejection for a network failure.
        actionErrors.push(error);
      }
    }),
  };
}

async function runPhoneStep(world: World, { actor, action, choice, faults }: PhoneStep) {
  const phone = world.phones[actor];
  const input = { world, phone, account: world.accounts[actor], choice };
  // An open app polls, so half of the actions start from the server's current state.
  if (selectVariant([false, true], choice * 7)) await phone.context.sync.syncDueItems();

  const actionErrors: unknown[] = [];
  const interceptors = createFaults(input, actionErrors);
  const remainingFaults = [...faults];
  phone.network.defaultInterceptor = recordResults(world, (sendRequest, request) => {
    // Nothing awaits a sign-out request, so a fault in it would outlast the step.
    const fault = (request.route !== 'POST /auth/logout' && remainingFaults.shift()) || 'none';
    if (fault !== 'none') world.addCount(`fault: ${fault}`);
    return interceptors[fault](sendRequest, request);
  });

  await PHONE_ACTIONS[action](input);
  await phone.waitUntilIdle();
  remainingFaults.length = 0;
  expect(actionErrors).toEqual([]);
}

export async function deliverDelayedRequests(world: World) {
  for (const sendRequest of world.delayedRequests.splice(0)) await sendRequest();
}

export async function runStep(world: World, step: Step) {
  if (step.actor !== 'admin') return runPhoneStep(world, step);
  await ADMIN_ACTIONS[step.action](world, step.choice);
  await deliverDelayedRequests(world);
}

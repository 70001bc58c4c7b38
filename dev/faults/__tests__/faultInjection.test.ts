import {
  createApiClient,
  getIds,
  getRefusal,
  pullPage,
} from '@bargemark/server/__tests__/support/apiClient';
import { buildSave, createFirm } from '@bargemark/server/__tests__/support/firm';
import { setUpServer } from '@bargemark/server/__tests__/support/testServer';
import { createApp } from '@bargemark/server/src/app';
import express from 'express';

import { createFaultInjection } from '../faultInjection';

const server = setUpServer();

let firm;
let save;
let faultyApi;
beforeEach(async () => {
  firm = await createFirm(server);
  save = buildSave(firm);
  const app = express().use(createFaultInjection(), createApp(server.dependencies));
  faultyApi = createApiClient(app, firm.surveyor);
});

afterEach(() => jest.restoreAllMocks());

function setFault(fault) {
  return faultyApi.put('/dev/faults').send(fault);
}

function postSave() {
  return faultyApi.post('/outbox').send(save);
}

async function pullSurveyIds() {
  return getIds((await pullPage(firm.surveyor)).surveys);
}

test('offline closes the connection before the server sees the request', async () => {
  await setFault({ mode: 'offline' });

  await expect(postSave()).rejects.toThrow('socket hang up');

  expect(await pullSurveyIds()).toEqual([]);
});

test('drop_response commits the write and then closes the connection', async () => {
  await setFault({ mode: 'drop_response' });

  await expect(postSave()).rejects.toThrow('socket hang up');

  expect(await pullSurveyIds()).toEqual([save.surveyId]);
});

test('refuse answers uploads with 403 and lets pulls through', async () => {
  await setFault({ mode: 'refuse' });

  expect(getRefusal(await postSave())).toBe('403 forbidden');
  expect((await faultyApi.get('/sync')).status).toBe(200);
});

test('delay passes the request on after delayMs', async () => {
  await setFault({ mode: 'delay', delayMs: 7 });
  const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');

  await postSave().expect(200);

  expect(setTimeoutSpy).toHaveBeenCalledWith(expect.any(Function), 7);
});

test.each([{ mode: 'none' }, { mode: 'offline', probability: 0 }])(
  '%j ends an outage',
  async (fault) => {
    await setFault({ mode: 'offline' });

    await setFault(fault);

    expect((await postSave()).status).toBe(200);
  },
);

test('refuses an unknown mode', async () => {
  const response = await setFault({ mode: 'slow' });

  expect(getRefusal(response)).toBe('400 invalid_request');
});

import { LIMITS } from '@bargemark/domain';
import { gzipSync } from 'node:zlib';

import { buildTank, createId } from '../../../domain/__tests__/builders';
import { getRefusal } from '../support/apiClient';
import { buildSave, createFirm, postCommand } from '../support/firm';
import { setUpServer } from '../support/testServer';

const server = setUpServer();

let firm;
beforeAll(async () => {
  firm = await createFirm(server);
});

const JSON_ROUTES = [
  ['post', '/auth/signup', 'email'],
  ['post', '/auth/login', 'password'],
  ['post', '/auth/refresh', 'refreshToken'],
  ['post', '/auth/logout', 'refreshToken'],
  ['post', '/auth/password-reset', 'email'],
  ['post', '/auth/password-reset/confirm', 'code'],
  ['put', '/account', 'name'],
  ['put', '/account/password', 'newPassword'],
  ['put', '/account/preferences', 'emailNotifications'],
  ['put', '/account/push-token', 'pushToken'],
  ['post', '/account/delete', 'password'],
  ['post', '/account/memberships', 'invitationCode'],
  ['post', '/account/switch', 'memberId'],
  ['put', '/organization', 'address'],
  ['put', '/clients/:id', 'name'],
  ['put', '/barges/:id', 'depth'],
  ['put', '/barges/:id/table', 'rows'],
  ['put', '/members/:id', 'role'],
  ['post', '/members/:id/resend', 'invitationId'],
  ['put', '/notifications/:id', 'read'],
  ['post', '/outbox', 'kind'],
];

const NESTED_JSON = '['.repeat(20_000) + ']'.repeat(20_000);
const INVALID_VALUES = [NESTED_JSON, '"a\\u0000b"', '"\\ud800"', '1e999', '{"toString":1}'];

test.each(JSON_ROUTES)(
  'answers malformed bodies of %s %s with 400',
  async (method, route, field) => {
    const path = route.replace(':id', createId());
    const bodies = ['{', '[]', 'null', ...INVALID_VALUES.map((value) => `{"${field}":${value}}`)];

    const responses = await Promise.all([
      firm.admin.api[method](path).type('text').send('text'),
      ...bodies.map((body) => firm.admin.api[method](path).type('json').send(body)),
    ]);

    expect(responses.map(getRefusal)).toEqual(responses.map(() => '400 invalid_request'));
  },
);

test.each([
  ['an impossible date', { surveyDate: '2027-02-30' }],
  ['a year before 2000', { surveyDate: '1999-12-31' }],
  ['a number as text', { fwdP: '1.5' }],
  ['a length above 1,000 m', { lengthM: 1000.1 }],
  ['more than 1,000,000 t', { declaredTonnes: 1_000_001 }],
  ['a water density above 1.05', { waterDensity: 1.06 }],
  ['a tank density below 0.5', { tanks: [buildTank({ liquidDensity: 0.4 })] }],
  ['a name of 201 characters', { cargoName: 'a'.repeat(201) }],
  ['remarks of 2,001 characters', { remarks: 'a'.repeat(2001) }],
  ['a NUL character', { remarks: 'a\0b' }],
  ['51 tanks', { tanks: Array.from({ length: 51 }, () => buildTank()) }],
  ['a repeated tank id', { tanks: Array(2).fill(buildTank()) }],
  ['a malformed UUID', { bargeId: 'barge-1' }],
])('refuses a survey with %s', async (_description, fields) => {
  const response = await postCommand(firm.surveyor, buildSave(firm, fields));

  expect(getRefusal(response)).toBe('400 invalid_request');
});

test('refuses a table of 5,001 rows', async () => {
  const rows = Array.from({ length: 5001 }, (_, index) => ({ draftM: index / 100, tonnes: index }));

  const response = await firm.admin.api.put(`/barges/${firm.bargeId}/table`).send({ rows });

  expect(getRefusal(response)).toBe('400 invalid_request');
});

test.each([
  ['get', '/photos/1'],
  ['get', '/photos/%E0%A4%A'],
  ['post', '/photos?surveyId=1&photoId=2'],
  ['delete', '/clients/%00'],
  ['get', '/sync?since=yesterday'],
  ['get', '/sync?since=1&since=2'],
])('refuses the address of %s %s', async (method, path) => {
  const response = await firm.admin.api[method](path);

  expect(getRefusal(response)).toBe('400 invalid_request');
});

test.each([
  ['identity', (body) => body, '413 payload_too_large'],
  ['gzip', gzipSync, '413 payload_too_large'],
  ['deflate', () => 'corrupt', '400 invalid_request'],
])('refuses an oversized or corrupt %s body', async (encoding, encodeBody, expected) => {
  const request = firm.surveyor.api.post('/outbox').set('Content-Encoding', encoding);

  const response = await request
    .serialize((body) => encodeBody(JSON.stringify(body)))
    .send({ padding: 'a'.repeat(LIMITS.jsonBodyBytes) });

  expect(getRefusal(response)).toBe(expected);
});

test('answers an unknown route in the error format', async () => {
  const response = await firm.admin.api.get('/unknown');

  expect(getRefusal(response)).toBe('404 not_found');
});

import { launchChromium } from '../../dev/chromium/launchChromium';
import { buildBarge } from '../../domain/__tests__/builders';

import { createFirm, createLightSurvey, createSurvey } from './support/firm';
import { setUpServer } from './support/testServer';

const server = setUpServer();

let firm;
beforeEach(async () => {
  firm = await createFirm(server);
});

function getPage({ verificationUrl }) {
  return server.api.get(new URL(verificationUrl).pathname).expect('Content-Type', /html/);
}

function renameBarge(name) {
  return firm.admin.api.put(`/barges/${firm.bargeId}`).send(buildBarge({ name })).expect(200);
}

test('assigns an unguessable address at approval and not before', async () => {
  const forwarded = await createSurvey(firm, 'forwarded');
  const approved = await createSurvey(firm, 'approved');

  expect(forwarded.verificationUrl).toBeNull();
  expect(approved.verificationUrl).toMatch(/^https:\/\/surveys\.example\.com\/verify\/[\w-]{32}$/);
});

test('shows the issuer, number, barge, date, cargo and approval time without a sign-in', async () => {
  const survey = await createSurvey(firm, 'approved', { surveyDate: '2027-01-05' });

  const { text } = await getPage(survey).expect(200);

  for (const expected of [
    'Rhine Marine Surveys',
    '2027-0001',
    'RB 204',
    '5 Jan 2027',
    '1,000.00 t',
    'No light survey was deducted',
    '8 Jan 2027, 09:00 UTC',
  ]) {
    expect(text).toContain(expected);
  }
});

test('shows no client, person or remark', async () => {
  const survey = await createSurvey(firm, 'approved', { remarks: 'Confidential' });

  const { text } = await getPage(survey).expect(200);

  expect(text).not.toMatch(/Delta Grain|Test (surveyor|broker|client)|Confidential/);
});

test('omits the note when a light survey was deducted', async () => {
  const { id } = await createLightSurvey(firm);

  const { text } = await getPage(await createSurvey(firm, 'approved', { linkedSurveyId: id }));

  expect(text).toContain('400.00 t');
  expect(text).not.toContain('No light survey');
});

test('shows no cargo figure for a light survey', async () => {
  const { text } = await getPage(await createLightSurvey(firm, 'approved'));

  expect(text).toContain('It has no cargo figure');
});

test('keeps markup in a name as text, and forbids scripts', async () => {
  await renameBarge('<script>alert(1)</script> 驳船');

  const { text, headers } = await getPage(await createSurvey(firm, 'approved'));

  expect(text).toContain('&lt;script&gt;alert(1)&lt;/script&gt; 驳船');
  expect(text).not.toContain('<script');
  expect(headers['content-security-policy']).toContain("default-src 'none'");
});

test('keeps the signed barge name after the barge is renamed', async () => {
  const survey = await createSurvey(firm, 'approved');

  await renameBarge('Renamed');

  expect((await getPage(survey)).text).toContain('RB 204');
});

describe('in Chromium', () => {
  let browser;
  beforeAll(async () => {
    browser = await launchChromium();
  });
  afterAll(() => browser.close());

  test('shows the cargo and fits a phone, even with a name of 200 characters', async () => {
    await renameBarge('W'.repeat(200));
    const { verificationUrl } = await createSurvey(firm, 'approved');
    const page = await browser.newPage({ viewport: { width: 320, height: 640 } });

    await page.goto(server.url + new URL(verificationUrl).pathname);

    expect(await page.getByText('1,000.00 t').isVisible()).toBe(true);
    expect(await page.evaluate('document.documentElement.scrollWidth')).toBe(320);
  });
});

test.each(['unknown', '%00'])('answers the token %s with a page that says so', async (token) => {
  const { text } = await server.api.get(`/verify/${token}`).expect(404);

  expect(text).toContain('Report not found');
});

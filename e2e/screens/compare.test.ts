import { buildDrafts } from '@bargemark/domain/__tests__/builders';
import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { openTab } from '../support/accountActions';
import { launchAppAs } from '../support/app';
import { createFirm, createServerSurvey, TABLE_ROWS } from '../support/firm';
import { pressButton } from '../support/userActions';

test.each([
  { waterDensity: 0.995, percent: '−0.5%', heading: 'Difference within 0.5%' },
  { waterDensity: 0.99496, percent: '−0.504%', heading: 'Difference above 0.5%' },
])('shows $percent as "$heading"', async ({ waterDensity, percent, heading }) => {
  const firm = await createFirm();
  await createServerSurvey(firm, 'submitted');
  await createServerSurvey(firm, 'submitted', { type: 'discharge', waterDensity });
  await launchAppAs(firm.broker);

  await openTab('Compare');

  expect(await screen.findByText(percent)).toBeOnTheScreen();
  expect(screen.getByText(heading)).toBeOnTheScreen();
});

test('warns of an unsigned figure and of one without a light survey', async () => {
  const firm = await createFirm();
  const lightSurvey = await createServerSurvey(firm, 'submitted', {
    loadCondition: 'light',
    ...buildDrafts(1.1),
  });
  await createServerSurvey(firm, 'submitted', { linkedSurveyId: lightSurvey.id });
  await createServerSurvey(firm, 'draft', { type: 'discharge' });
  await launchAppAs(firm.surveyor);

  await openTab('Compare');

  expect(await screen.findByText(/^The discharge survey is a draft/)).toBeOnTheScreen();
  expect(screen.getByText('No light survey was deducted at discharge.')).toBeOnTheScreen();
});

test('from a review, keeps that survey and warns when another voyage is chosen', async () => {
  const firm = await createFirm();
  await createServerSurvey(firm, 'submitted', { surveyDate: '2027-01-04' });
  await createServerSurvey(firm, 'submitted', { surveyDate: '2027-01-07', type: 'discharge' });
  await createServerSurvey(firm, 'submitted', { surveyDate: '2027-01-08', ...buildDrafts(1.75) });
  await launchAppAs(firm.broker);
  await pressButton(/Discharge/);
  await pressButton('Compare with loading');

  await pressButton(/^Loading survey: 4 Jan/);
  await pressButton('8 Jan 2027');

  expect(await screen.findByText('−250.00 t')).toBeOnTheScreen();
  expect(screen.getByText(/from different voyages/)).toBeOnTheScreen();
});

test('says which survey the chosen barge still lacks', async () => {
  const firm = await createFirm();
  const bargeId = randomUUID();
  await firm.adminApi.put(`/barges/${bargeId}`, { name: 'Mosa', length: 60, breadth: 9, depth: 3 });
  await firm.adminApi.put(`/barges/${bargeId}/table`, { rows: TABLE_ROWS });
  await createServerSurvey(firm, 'submitted', { type: 'discharge' });
  await createServerSurvey(firm, 'submitted', { bargeId });
  await launchAppAs(firm.broker);
  await openTab('Compare');

  await pressButton('Barge');
  await pressButton('Mosa');

  expect(await screen.findByText('No discharge survey for this voyage')).toBeOnTheScreen();
});

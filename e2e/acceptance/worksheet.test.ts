import { screen, waitFor } from '@testing-library/react-native';

import { getMemberContext, launchAppAs } from '../support/app';
import { enterDrafts, readLocalSurveys, startSurvey } from '../support/editorActions';
import { createFirm, fetchServerSurveys, type Firm } from '../support/firm';
import type { TestDevice } from '../support/testDevice';
import { pressButton, signWithButton } from '../support/userActions';

async function syncAndFetchSurveys(device: TestDevice, firm: Firm) {
  device.connectivity.setOnline(true);
  await getMemberContext().sync.syncAllItems();
  const surveys = await fetchServerSurveys(firm);
  return {
    light: surveys.find(({ loadCondition }) => loadCondition === 'light')!,
    loaded: surveys.find(({ loadCondition }) => loadCondition === 'loaded')!,
  };
}

test('check 2: six drafts of 1.5 m show a cargo of 1,000.00 t', async () => {
  await launchAppAs((await createFirm()).surveyor);
  await startSurvey();

  await enterDrafts(['1.5', '1,5', '1.50', '1,50', '1.5', '1.5']);

  expect(await screen.findByText('1,000.00 t')).toBeOnTheScreen();
});

test('check 3: a draft outside the table is named, and Submit is disabled', async () => {
  await launchAppAs((await createFirm()).surveyor);
  await startSurvey();
  await enterDrafts('2.5');

  await pressButton('Calculate');

  await screen.findByRole('header', { name: 'Calculation' });
  expect(screen.getByText(/^Draft outside table range/)).toBeOnTheScreen();
  await pressButton('Back');
  expect(await screen.findByRole('button', { name: 'Sign and Submit' })).toBeDisabled();
});

test('check 12: without location permission, "Location off" shows and saving works', async () => {
  const firm = await createFirm();
  const device = await launchAppAs(firm.surveyor);
  device.location.setResult({ status: 'denied' });
  await pressButton('New survey');
  await enterDrafts('1.5');

  await pressButton('Save');

  expect(await screen.findByText('Location off')).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await fetchServerSurveys(firm)).toMatchObject([{ aftS: 1.5, lat: null }]),
  );
});

test('a loading, light survey first, is done offline and then syncs', async () => {
  const firm = await createFirm();
  const device = await launchAppAs(firm.surveyor);
  device.connectivity.setOnline(false);

  await startSurvey({ loadCondition: 'Light' });
  await enterDrafts('1.1');
  await signWithButton('Sign and Submit');
  await screen.findByText('Pending');
  await pressButton(/^Start loaded survey/);
  await enterDrafts('1.9');
  await signWithButton('Sign and Submit');
  const { light, loaded } = await syncAndFetchSurveys(device, firm);

  expect(light).toMatchObject({ status: 'submitted', cargoTonnes: null });
  expect(loaded).toMatchObject({
    status: 'submitted',
    linkedSurveyId: light.id,
    cargoTonnes: 800,
    placeName: 'Duisburg, Germany',
  });
  expect(await readLocalSurveys()).toMatchObject([
    { syncState: 'synced' },
    { syncState: 'synced' },
  ]);
});

test('a discharge, light survey last, is done offline and then syncs', async () => {
  const firm = await createFirm();
  const device = await launchAppAs(firm.surveyor);
  device.connectivity.setOnline(false);

  await startSurvey({ type: 'Discharge' });
  await enterDrafts('1.9');
  await pressButton('Start light survey');
  await screen.findByText(/^Discharge · Light/);
  await enterDrafts('1.2');
  await signWithButton('Sign and Submit');
  await screen.findByText('Pending');
  await pressButton(/^Open loaded survey/);
  await signWithButton('Sign and Submit');
  const { light, loaded } = await syncAndFetchSurveys(device, firm);

  expect(light).toMatchObject({ status: 'submitted', type: 'discharge' });
  expect(loaded).toMatchObject({ status: 'submitted', linkedSurveyId: light.id, cargoTonnes: 700 });
  expect(await readLocalSurveys()).toMatchObject([
    { syncState: 'synced' },
    { syncState: 'synced' },
  ]);
});

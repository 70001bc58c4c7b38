import { buildJpeg } from '@bargemark/dev/fakes/buildJpeg';
import { screen, waitFor } from '@testing-library/react-native';

import { openTab } from '../support/accountActions';
import { getMemberContext, launchAppAs } from '../support/app';
import { enterDrafts, readLocalSurveys, startSurvey } from '../support/editorActions';
import { createFirm, createServerSurvey, fetchServerSurveys, type Firm } from '../support/firm';
import { waitForMail } from '../support/server/testControl';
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

test('check 4: a survey with 10 photos refuses another with "Limit 10 photos"', async () => {
  const firm = await createFirm();
  await createServerSurvey(firm, 'draft');
  const device = await launchAppAs(firm.surveyor);
  device.connectivity.setOnline(false);
  const images = Array.from({ length: 10 }, (_, index) => buildJpeg(index));
  device.photoPicker.setNextResult({ status: 'picked', images });

  await pressButton(/RB 204/);
  await pressButton(/^Photos/);
  await pressButton('Gallery');

  expect(await screen.findByText('Limit 10 photos')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByLabelText('Adding photos')).not.toBeOnTheScreen());
  expect(screen.getByRole('button', { name: 'Camera' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Gallery' })).toBeDisabled();
});

test('check 5: a survey submitted in airplane mode syncs later and notifies the broker', async () => {
  const firm = await createFirm();
  const device = await launchAppAs(firm.surveyor);
  device.connectivity.setOnline(false);

  await startSurvey();
  await enterDrafts('1.5');
  await signWithButton('Sign and Submit');

  expect(await screen.findAllByText('Submitted')).not.toHaveLength(0);
  expect(await screen.findByText('Pending')).toBeOnTheScreen();
  expect(await fetchServerSurveys(firm)).toEqual([]);

  device.connectivity.setOnline(true);

  expect(await screen.findByText('Synced')).toBeOnTheScreen();
  const mail = await waitForMail(firm.broker.email, /submitted for your review/);
  expect(mail.text).toContain('1,000.00 t');
  await launchAppAs(firm.broker);
  await openTab('Notifications');
  expect(
    await screen.findByLabelText(/Unread · Submitted by Sam Surveyor · RB 204/),
  ).toBeOnTheScreen();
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

import { buildDrafts, buildTank } from '@bargemark/domain/__tests__/builders';
import { screen } from '@testing-library/react-native';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';

import { launchAppAs } from '../support/app';
import {
  enterDrafts,
  openServerSurvey,
  startSurvey,
  waitForLocalSurveys,
} from '../support/editorActions';
import { createFirm, createServerSurvey } from '../support/firm';
import { enterText, pressButton } from '../support/userActions';

afterEach(() => jest.mocked(useKeyboardState).mockReset());

test('"1.5.2" is a field error that disables Submit', async () => {
  await openServerSurvey();

  await enterText('Declared tonnes', '1.5.2');

  expect(await screen.findByText('This is not a number')).toBeOnTheScreen();
  expect(screen.getByText('Correct first: Declared tonnes.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign and Submit' })).toBeDisabled();
});

test('leaving with "1.5.2" asks first, and stores the other fields but not 1.5', async () => {
  await openServerSurvey();
  await enterText('Forward port', '1.5.2');
  await enterText('Aft port', '1.6');

  await pressButton('Back');
  await pressButton('Leave');

  await screen.findByRole('header', { name: 'Surveys' });
  await waitForLocalSurveys([{ fwdP: null, aftP: 1.6, cargoTonnes: null }]);
});

test('marks a draft above the depth at its field', async () => {
  await openServerSurvey();

  await enterText('Midship port', '152');

  expect(await screen.findByText('Above the depth of 4.00 m')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign and Submit' })).toBeDisabled();
});

test('names a probable misreading without blocking Submit', async () => {
  await openServerSurvey();

  await enterText('Midship port', '1.6');

  await screen.findByText(/^Midship drafts may be misread/);
  expect(screen.getByRole('button', { name: 'Sign and Submit' })).toBeEnabled();
});

test('vibrates for a new warning after a pause in typing', async () => {
  const { device } = await openServerSurvey();

  await enterText('Midship port', '1.6');
  await screen.findByText(/^Midship drafts may be misread/);
  device.clock.advanceTime(2_000);

  expect(device.haptics.playedKinds).toEqual(['warning']);
});

test('Next on the keyboard toolbar moves to the next field', async () => {
  jest.mocked(useKeyboardState).mockReturnValue(true);
  await openServerSurvey();

  await pressButton('Next');

  expect(KeyboardController.setFocusTo).toHaveBeenCalledWith('next');
});

test('deducts a tank that is entered by volume and density', async () => {
  await openServerSurvey();

  await pressButton('Add tank');
  await enterText('Name of tank 1', 'Fuel');
  await pressButton('By volume');
  await enterText('Volume of Fuel', '8');
  await enterText('Density of Fuel', '0,85');

  expect(await screen.findByText('993.20 t')).toBeOnTheScreen();
});

test('asks before it removes a tank that has a reading', async () => {
  await openServerSurvey('draft', { tanks: [buildTank({ tankName: 'Fuel', tonnes: 10 })] });
  await pressButton(/^Fuel/);

  await pressButton('Remove Fuel');
  await pressButton('Remove tank');

  expect(await screen.findByText('1,000.00 t')).toBeOnTheScreen();
});

test('a new survey reaches its cargo from what choosing the barge suggests', async () => {
  const firm = await createFirm();
  const tanks = [buildTank({ tankName: 'Fore peak', tonnes: 10 })];
  await createServerSurvey(firm, 'submitted', {
    loadCondition: 'light',
    ...buildDrafts(1.1),
    tanks,
  });
  await launchAppAs(firm.surveyor);

  await startSurvey();
  await pressButton('Link suggested');
  await enterDrafts('1.9');
  await enterText('Weight of Fore peak', '4');

  expect(await screen.findByText('806.00 t')).toBeOnTheScreen();
});

test('shows the broker’s comment on a returned survey', async () => {
  await openServerSurvey('returned');

  expect(screen.getByText('Read the aft marks again.')).toBeOnTheScreen();
});

test('reopening a survey does not request a position', async () => {
  const { device } = await openServerSurvey('draft', { lat: 30.02, lng: -90.83 });

  expect(screen.getByText(/^Convent/)).toBeOnTheScreen();
  expect(device.location.requestCount).toBe(0);
});

test('copies the readings of a rejected survey to a new draft', async () => {
  const firm = await createFirm();
  await createServerSurvey(firm, 'rejected');
  await launchAppAs(firm.surveyor);
  await pressButton(/RB 204/);

  await pressButton('Copy to new draft');

  expect(await screen.findByLabelText('Forward port')).toHaveDisplayValue('1.50');
  await waitForLocalSurveys([{ status: 'draft', cargoTonnes: 1000 }, { status: 'rejected' }]);
});

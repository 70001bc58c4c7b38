import { listConflictCopies } from '@bargemark/mobile/core/database/conflictCopies';
import type { LocationResult } from '@bargemark/mobile/core/device/location';
import { AUTOSAVE_DELAY_MS } from '@bargemark/mobile/services/editor/surveyAutosave';
import { screen, waitFor } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { getMemberContext, launchAppAs } from '../support/app';
import {
  enterDrafts,
  openServerSurvey,
  readLocalSurveys,
  startSurvey,
  waitForLocalSurveys,
} from '../support/editorActions';
import { createFirm } from '../support/firm';
import { drawSignature, enterText, pressButton } from '../support/userActions';
import { editServerSurvey } from '../sync/support/serverActions';

afterEach(() => jest.mocked(useKeyboardState).mockReset());

function readConflictCopies() {
  return getMemberContext().database.read(listConflictCopies);
}

function failSurveyWrites() {
  return getMemberContext().database.write((transaction) =>
    transaction.runStatement(
      `CREATE TRIGGER disk_full BEFORE INSERT ON survey BEGIN SELECT RAISE(ABORT, 'disk is full'); END`,
    ),
  );
}

/** Delays the reads after the next write, as a phone's SQLite does, until the result is called. */
function holdReadsAfterWrite() {
  const { database } = getMemberContext();
  const { read, write } = database;
  let releaseReads!: () => void;
  const release = new Promise<void>((resolve) => (releaseReads = resolve));
  database.write = (writeOperation) => {
    database.read = (operation) => release.then(() => read(operation));
    return write(writeOperation);
  };
  return releaseReads;
}

test('saves after a pause, without reformatting the typed text', async () => {
  const { device } = await openServerSurvey();
  await enterText('Forward port', '1,6');

  device.clock.advanceTime(AUTOSAVE_DELAY_MS);

  await waitForLocalSurveys([{ fwdP: 1.6, syncState: 'synced' }]);
  expect(screen.getByLabelText('Forward port')).toHaveDisplayValue('1,6');
});

test('saves when the app goes to the background', async () => {
  const { device } = await openServerSurvey();
  await enterText('Remarks', 'Swell from passing traffic.');

  device.lifecycle.setForeground(false);

  await waitForLocalSurveys([{ remarks: 'Swell from passing traffic.' }]);
});

test('saves before the editor closes', async () => {
  await openServerSurvey();
  await enterDrafts('1.6');

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /1,100.00 t/ })).toBeOnTheScreen();
});

test('leaves no record of an untouched new survey that has its position', async () => {
  await launchAppAs((await createFirm()).surveyor);
  await pressButton('New survey');
  await screen.findByText('Duisburg, Germany · ±8 m');

  await pressButton('Back');

  await screen.findByText('No surveys yet');
  await getMemberContext().sync.syncAllItems();
  expect(await readLocalSurveys()).toEqual([]);
});

test('shows a failed save, keeps the input and asks before leaving', async () => {
  await openServerSurvey();
  await failSurveyWrites();
  await enterText('Forward port', '1.6');

  await pressButton('Back');
  await screen.findByText('Leave without saving?');
  await pressButton('Keep editing');

  expect(await screen.findByText('Not saved')).toBeOnTheScreen();
  expect(screen.getByLabelText('Forward port')).toHaveDisplayValue('1.6');
});

test('the error boundary offers a restart and loses no draft', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  await openServerSurvey();
  await enterDrafts('1.6');
  jest.mocked(useKeyboardState).mockImplementation(() => {
    throw new Error('injected render failure');
  });
  await enterText('Aft starboard', '1.60');
  await screen.findByText('Bargemark ran into a problem');
  consoleError.mockRestore();

  await pressButton('Restart');

  expect(await screen.findByRole('button', { name: /1,100.00 t/ })).toBeOnTheScreen();
});

test('a clean form adopts a change from another phone', async () => {
  const { firm, survey } = await openServerSurvey();
  await editServerSurvey(firm, survey, { fwdP: 1.7 });

  await getMemberContext().sync.syncAllItems();

  expect(await screen.findByDisplayValue('1.70')).toBeOnTheScreen();
  expect(await readConflictCopies()).toEqual([]);
});

test('unsaved input becomes one conflict copy when another phone changes the survey', async () => {
  const { firm, survey } = await openServerSurvey();
  await enterText('Forward port', '1.6');
  await editServerSurvey(firm, survey, { fwdP: 1.7 });

  await getMemberContext().sync.syncAllItems();

  expect(await screen.findByDisplayValue('1.70')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'See what happened' })).toBeOnTheScreen();
  expect(await readConflictCopies()).toMatchObject([{ fields: { fwdP: 1.6 } }]);
});

test('the signature screen shows a change that was saved just before it opened', async () => {
  await openServerSurvey();
  await enterDrafts('1.6');
  await getMemberContext().sync.syncAllItems();
  const releaseReads = holdReadsAfterWrite();

  await pressButton('Sign and Submit');
  await waitFor(() => expect(screen.queryByLabelText('Forward port')).not.toBeOnTheScreen());
  releaseReads();

  await screen.findByText('You are signing for');
  expect(screen.getByText('1,100.00 t')).toBeOnTheScreen();
});

test('a position that arrives during signing does not invalidate the signature', async () => {
  const device = await launchAppAs((await createFirm()).surveyor);
  let resolvePosition!: (result: LocationResult) => void;
  device.location.getPosition = () => new Promise((resolve) => (resolvePosition = resolve));
  await startSurvey();
  await enterDrafts('1.5');
  await pressButton('Sign and Submit');
  await drawSignature();

  resolvePosition({ status: 'located', lat: 51.45, lng: 6.74, accuracyM: 8 });
  await screen.findByText(/^Duisburg/, { includeHiddenElements: true });
  await pressButton('Accept');

  await waitForLocalSurveys([{ status: 'submitted', syncState: 'synced' }]);
  expect(await readConflictCopies()).toEqual([]);
});

test('a deleted draft does not come back through its unsaved input', async () => {
  const { device } = await openServerSurvey();
  await enterText('Forward port', '1.5.2');

  await pressButton('Delete draft');
  await pressButton('Delete');
  await screen.findByText('No surveys yet');
  device.clock.advanceTime(AUTOSAVE_DELAY_MS);
  await getMemberContext().sync.syncAllItems();

  expect([await readLocalSurveys(), await readConflictCopies()]).toEqual([[], []]);
});

import type { Survey } from '@bargemark/domain';
import { buildDrafts, SVG_PATH } from '@bargemark/domain/__tests__/builders';
import { fireEvent, screen } from '@testing-library/react-native';

import { getMemberContext, launchAppAs } from '../support/app';
import {
  createFirm,
  createServerSurvey,
  fetchServerSurveys,
  postCommand,
  type Firm,
} from '../support/firm';
import { drawSignature, enterText, pressButton } from '../support/userActions';

let firm: Firm;

beforeEach(async () => {
  firm = await createFirm();
});

async function openAsBroker(cardText: RegExp) {
  await launchAppAs(firm.broker);
  await pressButton(cardText);
}

async function openSubmittedSurvey() {
  const survey = await createServerSurvey(firm, 'submitted');
  await openAsBroker(/RB 204/);
  return survey;
}

async function pullResubmission(survey: Survey) {
  const returned = await postCommand(firm.broker, survey, 'survey.return', { comment: 'Again.' });
  await postCommand(firm.surveyor, returned, 'survey.submit', {
    svgPath: SVG_PATH,
    signedCargoTonnes: 1000,
  });
  await getMemberContext().sync.syncAllItems();
}

/** Creates a submitted light survey, and a submitted loaded one of 400.00 t that deducts it. */
async function createLinkedSurveys() {
  const light = await createServerSurvey(firm, 'submitted', {
    ...buildDrafts(1.1),
    loadCondition: 'light',
  });
  const loaded = await createServerSurvey(firm, 'submitted', { linkedSurveyId: light.id });
  return { light, loaded };
}

test('an empty signature cannot be accepted', async () => {
  await openSubmittedSurvey();

  await pressButton('Forward');

  expect(await screen.findByRole('button', { name: 'Accept' })).toBeDisabled();
});

test('a double tap on Accept signs once, without an error', async () => {
  await openSubmittedSurvey();
  await pressButton('Forward');
  await drawSignature();

  const acceptButton = screen.getByRole('button', { name: 'Accept' });
  fireEvent.press(acceptButton);
  fireEvent.press(acceptButton);

  await screen.findByText('Waiting for Delta Grain');
  expect(screen.queryByText(/changed while you had it open/)).not.toBeOnTheScreen();
});

test('a signature is refused if a pull changed the survey while the pad was open', async () => {
  const survey = await openSubmittedSurvey();
  await pressButton('Forward');
  await drawSignature();
  await pullResubmission(survey);

  await pressButton('Accept');

  await screen.findByText(/changed while you had it open/);
  expect(await fetchServerSurveys(firm)).toMatchObject([{ status: 'submitted' }]);
});

test('a blank comment is refused', async () => {
  await openSubmittedSurvey();
  await pressButton('Return to Surveyor');

  await enterText('Comment', '   ');
  await pressButton('Return to Surveyor');

  expect(await screen.findByText('Required')).toBeOnTheScreen();
});

test('leaving with a typed comment asks first', async () => {
  await openSubmittedSurvey();
  await pressButton('Return to Surveyor');
  await enterText('Comment', 'Check the aft marks.');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a comment on a survey that a pull changed is offered again', async () => {
  const survey = await openSubmittedSurvey();
  await pressButton('Return to Surveyor');
  await enterText('Comment', 'Check the aft marks.');
  await pullResubmission(survey);
  await pressButton('Return to Surveyor');
  await screen.findByText('See what happened');

  await pressButton('Return to Surveyor');

  expect(await screen.findByLabelText('Comment')).toHaveDisplayValue('Check the aft marks.');
});

test('a dialog hides the screen behind it from screen readers', async () => {
  await openSubmittedSurvey();
  await pressButton('Return to Surveyor');
  await enterText('Comment', 'Check the aft marks.');

  await pressButton('Back');

  await screen.findByText('Discard your changes?');
  expect(screen.queryByLabelText('Comment')).not.toBeOnTheScreen();
});

test('sending back a light survey first names the survey that depends on it', async () => {
  const { loaded } = await createLinkedSurveys();
  await openAsBroker(/Light/);

  await pressButton('Return to Surveyor');

  expect(
    await screen.findByText(`Survey ${loaded.surveyNumber} depends on`, { exact: false }),
  ).toBeOnTheScreen();
});

test('Forward is disabled once the light survey was returned', async () => {
  const { light } = await createLinkedSurveys();
  await postCommand(firm.broker, light, 'survey.return', { comment: 'Again.' });

  await openAsBroker(/400.00 t/);

  expect(await screen.findByRole('button', { name: 'Forward' })).toBeDisabled();
});

test('the calculation shows the signed steps of both surveys after the table changed', async () => {
  await createLinkedSurveys();
  await firm.adminApi.put(`/barges/${firm.bargeId}/table`, {
    rows: [
      { draftM: 1, tonnes: 700 },
      { draftM: 2, tonnes: 1900 },
    ],
  });
  await openAsBroker(/400.00 t/);

  await pressButton(/Readings and calculation/);

  expect(
    await screen.findByLabelText('Displacement, t: Light 600.000, Loaded 1,000.000'),
  ).toBeOnTheScreen();
});

test('the signature screen says that no light survey was deducted', async () => {
  await openSubmittedSurvey();

  await pressButton('Forward');

  await screen.findByText('You are signing for');
  expect(screen.getByText(/No light survey was deducted/)).toBeOnTheScreen();
});

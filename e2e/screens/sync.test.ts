import { createId, SVG_PATH } from '@bargemark/domain/__tests__/builders';
import { saveMember } from '@bargemark/mobile/services/organization/memberCommands';
import { changeSurveyStatus, saveSurvey } from '@bargemark/mobile/services/surveys/surveyCommands';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { signIn } from '../support/accountActions';
import { getMemberContext, launchApp, launchAppAs } from '../support/app';
import {
  createFirm,
  createServerSurvey,
  fetchServerSurveys,
  postCommand,
  type Firm,
} from '../support/firm';
import { createEmailAddress } from '../support/mailedCodes';
import { createAccount, type Account } from '../support/server/testControl';
import { createTestDevice } from '../support/testDevice';
import { drawSignature, enterText, pressButton } from '../support/userActions';
import { editServerSurvey, revokeSessions, scaleTable } from '../sync/support/serverActions';

let firm: Firm;
beforeEach(async () => {
  firm = await createFirm();
});

/** Starts the app, runs `actOffline` in airplane mode, and reconnects. */
async function workOffline(account: Account, actOffline: () => Promise<unknown>) {
  const { connectivity } = await launchAppAs(account);
  connectivity.setOnline(false);
  await screen.findByText('Offline. Your work is saved on this phone.');
  await actOffline();
  connectivity.setOnline(true);
}

async function waitForServerSurveys(expectedSurveys: object[]) {
  await waitFor(async () => expect(await fetchServerSurveys(firm)).toMatchObject(expectedSurveys));
}

describe('a conflict copy', () => {
  beforeEach(async () => {
    const displayedSurvey = await createServerSurvey(firm, 'draft');
    await workOffline(firm.surveyor, async () => {
      const fields = { ...displayedSurvey, fwdP: 1.52 };
      await saveSurvey(getMemberContext(), { surveyId: fields.id, displayedSurvey, fields });
      await editServerSurvey(firm, displayedSurvey, { fwdP: 1.48 });
    });
    await pressButton('Resolve');
    await pressButton(/another phone/);
  });

  test('shows only the fields that differ, and can be applied', async () => {
    await screen.findByText('Forward port');
    expect(screen.getByText('1.52 m')).toBeOnTheScreen();
    expect(screen.getByText('1.48 m')).toBeOnTheScreen();
    expect(screen.queryByText('Aft port')).not.toBeOnTheScreen();

    await pressButton('Apply my changes');

    expect(await screen.findByDisplayValue('1.52')).toBeOnTheScreen();
    await waitForServerSurveys([{ fwdP: 1.52 }]);
  });

  test('can be kept as a new draft', async () => {
    await pressButton('Keep as new draft');

    await waitForServerSurveys([{ fwdP: 1.48 }, { fwdP: 1.52, status: 'draft' }]);
  });

  test('is discarded after a question', async () => {
    await pressButton('Discard');
    await pressButton('Discard copy');

    expect(await screen.findByText('Everything is uploaded')).toBeOnTheScreen();
    await waitForServerSurveys([{ fwdP: 1.48 }]);
  });
});

describe('a submission whose figure changed', () => {
  beforeEach(async () => {
    const survey = await createServerSurvey(firm, 'draft');
    await workOffline(firm.surveyor, async () => {
      const payload = { svgPath: SVG_PATH, signedCargoTonnes: 1000 };
      await changeSurveyStatus(getMemberContext(), survey, { kind: 'survey.submit', payload });
      await scaleTable(firm, 1.1);
    });
    await screen.findByText('Error');
    await pressButton(/RB 204/);
    await screen.findByText('Not uploaded');
    await pressButton('Resolve');
  });

  test('shows the old and the new figure, and is signed again', async () => {
    await screen.findByText(/You signed 1,000.00 t; it is now 1,100.00 t/);

    await pressButton('Correct');
    await screen.findByText(/You signed 1,000.00 t before/);
    await drawSignature();
    await pressButton('Accept');

    await waitForServerSurveys([{ status: 'submitted', cargoTonnes: 1100 }]);
  });

  test('is accepted on Retry once the table is put right', async () => {
    await scaleTable(firm, 1);

    await pressButton('Retry');

    expect(await screen.findByText('Everything is uploaded')).toBeOnTheScreen();
    await waitForServerSurveys([{ status: 'submitted', cargoTonnes: 1000 }]);
  });

  test('becomes a draft again on Discard', async () => {
    await pressButton('Discard');
    await pressButton('Discard change');

    await screen.findByText('Everything is uploaded');
    await pressButton('Back');
    expect(await screen.findByRole('button', { name: 'Sign and Submit' })).toBeOnTheScreen();
  });
});

describe('a return made offline', () => {
  const RETURN_ACTION = { kind: 'survey.return', payload: { comment: 'Wrong barge.' } } as const;

  test('that lost a race names the colleague, and shows the comment', async () => {
    const survey = await createServerSurvey(firm, 'submitted');
    const colleague = await createAccount({ orgId: firm.orgId, role: 'broker', name: 'Bea Baker' });
    await workOffline(firm.broker, async () => {
      await changeSurveyStatus(getMemberContext(), survey, RETURN_ACTION);
      await postCommand(colleague, survey, 'survey.forward', { svgPath: SVG_PATH });
    });

    await pressButton('Resolve');
    await pressButton(/Bea Baker forwarded it.*Your return was not applied/);
    await screen.findByText('Wrong barge.');
    await pressButton('Dismiss');

    expect(await screen.findByText('Everything is uploaded')).toBeOnTheScreen();
  });

  test('offers Reject with the comment kept after the mode changed', async () => {
    const survey = await createServerSurvey(firm, 'submitted');
    await workOffline(firm.broker, async () => {
      await changeSurveyStatus(getMemberContext(), survey, RETURN_ACTION);
      await firm.adminApi.put('/organization', { sendBackMode: 'reject' });
    });

    await pressButton('Resolve');
    await screen.findByText(/the survey is still Submitted/);
    await pressButton('Correct');
    await screen.findByDisplayValue('Wrong barge.');
    await pressButton('Reject');
    await pressButton('Reject survey');

    await waitForServerSurveys([{ events: [{}, { to: 'rejected', comment: 'Wrong barge.' }] }]);
  });
});

test('lets an admin correct a refused invitation in its form', async () => {
  const fields = { email: createEmailAddress(), role: 'broker', clientId: null } as const;
  await workOffline(firm.admin, async () => {
    await saveMember(getMemberContext(), null, fields);
    await firm.adminApi.put(`/members/${createId()}`, fields);
  });

  await pressButton('Resolve');
  await pressButton('Correct');
  await enterText('E-mail', createEmailAddress());
  await pressButton('Save');

  expect(await screen.findByText('Everything is uploaded')).toBeOnTheScreen();
});

test('returns to Sign in on a revoked token, and uploads the pending change afterwards', async () => {
  const displayedSurvey = await createServerSurvey(firm, 'draft');
  await workOffline(firm.surveyor, async () => {
    const fields = { ...displayedSurvey, remarks: 'Pending' };
    await saveSurvey(getMemberContext(), { surveyId: fields.id, displayedSurvey, fields });
    await revokeSessions(firm, firm.surveyor);
  });

  await screen.findByText(/signed out/);
  await signIn(firm.surveyor);

  await waitForServerSurveys([{ remarks: 'Pending' }]);
});

test('pulls new surveys when the list is pulled down', async () => {
  const { lifecycle } = await launchAppAs(firm.broker);
  // In the background, no poll can fetch the survey instead.
  lifecycle.setForeground(false);
  await getMemberContext().sync.syncAllItems();
  await createServerSurvey(firm, 'submitted');

  fireEvent(await screen.findByText('No surveys yet'), 'refresh');

  expect(await screen.findByRole('button', { name: /RB 204/ })).toBeOnTheScreen();
});

test('shows progress and the first surveys during a first sync of several pages', async () => {
  await createServerSurvey(firm, 'submitted');
  const device = createTestDevice();
  let releaseLastPage!: () => void;
  const lastPageRelease = new Promise<void>((resolve) => (releaseLastPage = resolve));
  device.axios.interceptors.response.use(async (response) => {
    if (response.config.url !== '/sync') return response;
    if (response.config.params.since === null) response.data.hasMore = true;
    else await lastPageRelease;
    return response;
  });
  await launchApp(device);

  await signIn(firm.broker);

  await screen.findByText('Downloading: 1 survey so far');
  await screen.findByRole('button', { name: /RB 204/ });
  releaseLastPage();
  await waitFor(() => expect(screen.queryByText(/Downloading/)).not.toBeOnTheScreen());
});

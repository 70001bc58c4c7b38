import { createFakeClock } from '@bargemark/dev/fakes/fakeClock';
import { DRAFT_FIELDS, type SurveyFields } from '@bargemark/domain';
import { DRAFT_LABELS } from '@bargemark/mobile/constants/labels';
import { selectSurveys } from '@bargemark/mobile/services/surveys/surveyQueries';
import { screen, waitFor } from '@testing-library/react-native';

import { getMemberContext, launchApp } from './app';
import { createFirm, createServerSurvey } from './firm';
import { createTestDevice } from './testDevice';
import { chooseOption, enterText, pressButton } from './userActions';

/** From the survey list, opens a new survey and fills in its header. */
export async function startSurvey({
  type = 'Loading',
  loadCondition = 'Loaded',
  clientName = 'Delta Grain',
  bargeName = 'RB 204',
} = {}) {
  await pressButton('New survey');
  if (type !== 'Loading') await pressButton(type);
  if (loadCondition !== 'Loaded') await pressButton(loadCondition);
  await chooseOption('Client', clientName);
  await pressButton('Barge');
  await pressButton(bargeName);
  await screen.findByRole('header', { name: bargeName });
}

/** Opens the editor on a new firm's synced survey. The clock stands still, so no pause saves. */
export async function openServerSurvey(
  status: 'draft' | 'returned' = 'draft',
  overrides?: Partial<SurveyFields>,
) {
  const firm = await createFirm();
  const survey = await createServerSurvey(firm, status, overrides);
  const device = createTestDevice({ clock: createFakeClock() });
  await launchApp(device, firm.surveyor);
  await pressButton(/RB 204/);
  await screen.findByLabelText(DRAFT_LABELS.fwdP);
  return { firm, survey, device };
}

/** Enters one text for all six drafts, or six texts from forward port to aft starboard. */
export async function enterDrafts(drafts: string | string[]) {
  for (const [index, field] of DRAFT_FIELDS.entries()) {
    await enterText(DRAFT_LABELS[field], typeof drafts === 'string' ? drafts : drafts[index]!);
  }
}

/** Returns every survey in the running app's device database. */
export function readLocalSurveys() {
  return getMemberContext().database.read((reader) => selectSurveys(reader, 'TRUE', []));
}

export async function waitForLocalSurveys(expectedSurveys: object[]) {
  await waitFor(async () => expect(await readLocalSurveys()).toMatchObject(expectedSurveys));
}

import { buildDrafts } from '@bargemark/domain/__tests__/builders';
import { screen, waitFor } from '@testing-library/react-native';

import { launchAppAs } from '../support/app';
import { createFirm, createServerSurvey } from '../support/firm';
import { chooseOption, enterText, pressButton } from '../support/userActions';

const DRAFT_TONNES = '1,000.00 t';
const RETURNED_TONNES = '1,100.00 t';

beforeEach(async () => {
  const firm = await createFirm();
  await createServerSurvey(firm, 'draft');
  await createServerSurvey(firm, 'returned', buildDrafts(1.6));
  await launchAppAs(firm.surveyor);
  await screen.findByText(DRAFT_TONNES);
});

test('a count card filters the list to what it counts', async () => {
  await pressButton('Returned: 1');

  await waitFor(() => expect(screen.queryByText(DRAFT_TONNES)).not.toBeOnTheScreen());
  expect(screen.getByText(RETURNED_TONNES)).toBeOnTheScreen();
});

test('the status picker filters the list', async () => {
  await chooseOption('Status', 'Draft', /Status filter/);

  await waitFor(() => expect(screen.queryByText(RETURNED_TONNES)).not.toBeOnTheScreen());
  expect(screen.getByText(DRAFT_TONNES)).toBeOnTheScreen();
});

test('Clear filters brings the surveys back without calling the list empty', async () => {
  await enterText('Barge, client or number', 'no such barge');

  await pressButton('Clear filters');

  expect(screen.queryByText('No surveys yet')).not.toBeOnTheScreen();
  expect(await screen.findByText(DRAFT_TONNES)).toBeOnTheScreen();
});

import { buildDrafts } from '@bargemark/domain/__tests__/builders';
import { COLORS } from '@bargemark/mobile/constants/colors';
import { screen } from '@testing-library/react-native';

import { openTab } from '../support/accountActions';
import { launchAppAs } from '../support/app';
import { createFirm, createServerSurvey } from '../support/firm';

test('check 10: 1,000 t loaded and 990 t discharged show −10 t and −1.0%, highlighted', async () => {
  const firm = await createFirm();
  await createServerSurvey(firm, 'approved', { type: 'loading', ...buildDrafts(1.5) });
  await createServerSurvey(firm, 'forwarded', { type: 'discharge', ...buildDrafts(1.49) });
  await launchAppAs(firm.approver);

  await openTab('Compare');

  expect(await screen.findByText('Difference above 0.5%')).toBeOnTheScreen();
  expect(screen.getByText('−10.00 t')).toHaveStyle({ color: COLORS.danger });
  expect(screen.getByText('−1.0%')).toHaveStyle({ color: COLORS.danger });
  expect(screen.getByLabelText('Cargo, t: Loading 1,000.00, Discharge 990.00')).toBeOnTheScreen();
});

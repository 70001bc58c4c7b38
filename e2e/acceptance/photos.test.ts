import { buildJpeg } from '@bargemark/dev/fakes/buildJpeg';
import { screen, waitFor } from '@testing-library/react-native';

import { launchAppAs } from '../support/app';
import { createFirm, createServerSurvey } from '../support/firm';
import { pressButton } from '../support/userActions';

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

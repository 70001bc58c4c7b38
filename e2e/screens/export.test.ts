import { buildPhoto } from '@bargemark/domain/__tests__/builders';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { launchAppAs } from '../support/app';
import { createFirm, createServerSurvey, type Firm } from '../support/firm';
import { pressButton } from '../support/userActions';

let firm: Firm;

beforeAll(async () => {
  firm = await createFirm();
  await createServerSurvey(firm, 'submitted', { photos: [buildPhoto()] });
});

async function openExportScreen() {
  const device = await launchAppAs(firm.broker);
  await pressButton(/RB 204/);
  await pressButton('Export');
  return device;
}

test('says before the export that the report is provisional and lacks a photo', async () => {
  await openExportScreen();

  expect(await screen.findByText(/Every page is marked Provisional/)).toBeOnTheScreen();
  expect(await screen.findByText('1 photo not on this phone')).toBeOnTheScreen();
});

test('a double tap shows the progress, then shares one PDF', async () => {
  const { pdfPrinter, shareSheet } = await openExportScreen();
  let finishPrinting = (_bytes: Uint8Array) => {};
  const printResult = new Promise<Uint8Array>((resolve) => (finishPrinting = resolve));
  jest.spyOn(pdfPrinter, 'printHtml').mockReturnValue(printResult);
  const button = await screen.findByRole('button', { name: 'Export PDF' });

  fireEvent.press(button);
  fireEvent.press(button);
  await screen.findByText('Laying out the pages…');
  finishPrinting(new Uint8Array());

  await waitFor(() => expect(screen.queryByText('Laying out the pages…')).not.toBeOnTheScreen());
  expect(shareSheet.sharedFiles).toMatchObject([{ fileName: '2027-0001 RB 204 loading.pdf' }]);
});

test('shows a failed export, and succeeds at the next attempt', async () => {
  const { pdfPrinter, shareSheet } = await openExportScreen();
  jest.spyOn(pdfPrinter, 'printHtml').mockRejectedValueOnce(new Error('The web view ended'));
  await pressButton('Export PDF');
  await screen.findByText(/The PDF could not be exported/);

  await pressButton('Export PDF');

  await waitFor(() => expect(shareSheet.sharedFiles).toHaveLength(1));
  await waitFor(() => expect(screen.queryByText(/could not be exported/)).not.toBeOnTheScreen());
});

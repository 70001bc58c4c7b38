import { buildTank } from '@bargemark/domain/__tests__/builders';
import { waitFor } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

import { PNG_BASE64, readWorkbook } from '../documents/support/readWorkbook';
import { launchAppAs } from '../support/app';
import { createFirm, createServerSurvey } from '../support/firm';
import { pressButton } from '../support/userActions';

// jest-expo's mock of this native module never calls back.
beforeAll(() => {
  NativeModules.RNSVGSvgViewModule.toDataURL.mockImplementation(
    (_tag: number, _options: unknown, callback: (base64: string) => void) => callback(PNG_BASE64),
  );
});

test('check 11: Export Excel shares the drafts, tanks, cargo and signatures, even offline', async () => {
  const firm = await createFirm();
  const survey = await createServerSurvey(firm, 'approved', { tanks: [buildTank({ tonnes: 10 })] });
  const { shareSheet, connectivity } = await launchAppAs(firm.broker);
  connectivity.setOnline(false);

  await pressButton(/RB 204/);
  await pressButton('Export');
  await pressButton('Export Excel');

  await waitFor(() => expect(shareSheet.sharedFiles).toHaveLength(1));
  const [file] = shareSheet.sharedFiles;
  const { sheet, rows } = await readWorkbook(file.bytes);
  expect(file.fileName).toBe(`${survey.surveyNumber} RB 204 loading.xlsx`);
  expect(rows).toContainEqual(['Forward port', 'm', 1.5]);
  expect(rows).toContainEqual(['Fore peak', 10]);
  expect(rows).toContainEqual(['Cargo', 't', 990]);
  expect(sheet.getImages()).toHaveLength(3);
});

import { screen } from '@testing-library/react-native';

import { chooseRadio, openAdminScreen, waitForUpload } from '../support/adminActions';
import { createFirm, TABLE_ROWS, type Firm } from '../support/firm';
import { chooseOption, enterText, pressButton } from '../support/userActions';

let firm: Firm;

beforeEach(async () => {
  firm = await createFirm();
});

async function openTableScreen(buttonName: 'Import table' | 'Edit rows') {
  const device = await openAdminScreen(firm, /^Barges/);
  await pressButton(/RB 204/);
  await pressButton(buttonName);
  return device;
}

async function pasteLines(...lines: string[]) {
  const device = await openTableScreen('Import table');
  device.clipboard.setText(lines.join('\n'));
  await pressButton('Paste from a spreadsheet');
}

/** Saves, confirms the replacement, and returns the table as the server has it. */
async function replaceTable() {
  await pressButton('Save table');
  await pressButton('Replace table');
  await waitForUpload('Table saved');
  return (await firm.adminApi.get(`/barges/${firm.bargeId}/table`)).data;
}

describe('the import', () => {
  test('asks what “1,250” means, and saves that reading with the entered density', async () => {
    await pasteLines('Draft (cm)\tTonnes', '150\t1,250', '200\t1,670');

    await chooseRadio(/^1250/);
    await enterText('Water density of the table', '1,025');

    expect(await replaceTable()).toMatchObject({
      rows: [{ draftM: 1.5, tonnes: 1250 }, { tonnes: 1670 }],
      tableDensity: 1.025,
    });
  });

  test('saves a density of 1 after the unit is changed to m³', async () => {
    await pasteLines('Draft\tDisplacement SW', '1.0\t800', '2.0\t1600');
    await screen.findByDisplayValue('1.025');

    await chooseOption('Displacement', /^Column B, m³/);

    expect(await replaceTable()).toMatchObject({ rows: [{ tonnes: 800 }, {}], tableDensity: 1 });
  });

  test('shows the row count, a slope warning and the skipped title', async () => {
    await pasteLines(
      'Certificate',
      '1.0;800',
      '1.1;880',
      '1.2;960',
      '1.3;1004',
      '1.4;1120',
      '1.5;1200',
    );

    expect(await screen.findByText('6 rows · 1.00 to 1.50 m')).toBeOnTheScreen();
    expect(screen.getByText('Check row 5 (1.30 m)')).toBeOnTheScreen();
    expect(screen.getByText('Row 1: Certificate')).toBeOnTheScreen();
  });

  test('refuses an unreadable cell by its row number', async () => {
    await pasteLines('Draft;Tonnes', '1.0;800', '1.1;88O', '1.2;960');

    expect(await screen.findByRole('alert', { name: /Row 3/ })).toHaveTextContent(
      /“88O” is not a number/,
    );
    expect(screen.getByRole('button', { name: 'Save table' })).toBeDisabled();
  });
});

describe('the editor', () => {
  test('saves a row that was typed but not added', async () => {
    await openTableScreen('Edit rows');

    await enterText('Draft', '3');
    await enterText('Displacement', '2500');

    expect(await replaceTable()).toMatchObject({
      rows: [...TABLE_ROWS, { draftM: 3, tonnes: 2500 }],
    });
  });

  test('corrects a mistyped row near the end of 5,000 without rendering them all', async () => {
    const rows = Array.from({ length: 5000 }, (_, index) => ({
      draftM: index / 1000,
      tonnes: index,
    }));
    const mistypedRows = rows.with(4900, { draftM: 4.9, tonnes: 4900.6 });
    await firm.adminApi.put(`/barges/${firm.bargeId}/table`, { rows: mistypedRows });
    await openTableScreen('Edit rows');

    await pressButton('Check 1 row');
    await enterText('Displacement', '4900');
    await pressButton('Update row 4901');

    expect(screen.getAllByLabelText(/^Row \d+:/).length).toBeLessThan(100);
    expect((await replaceTable()).rows).toEqual(rows);
  });
});

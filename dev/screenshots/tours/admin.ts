import type { Page } from 'playwright-core';

import { buildCentimetreTable } from '../../seed/fleet';
import { TEST_LOGINS } from '../../seed/testLogins';
import { enterText, openTab, pressButton, signIn, type TourContext } from '../tour';

const BARGE = { name: 'RB 305', length: 76.5, breadth: 11.4, depth: 4 };
const MISTYPED_DRAFT_M = 2.2;

/** Returns a table in centimetres and cubic metres, with a title and one typing error. */
function buildTableCsv(): string {
  const lines = buildCentimetreTable(BARGE).rows.map(({ draftM, tonnes }) => {
    const volume = draftM === MISTYPED_DRAFT_M ? tonnes - 6 : tonnes;
    return `${Math.round(draftM * 100)};${volume.toFixed(1)}`;
  });
  return ['Measurement certificate', 'Draft (cm);Volume (m³)', ...lines].join('\n');
}

async function chooseFile(page: Page, buttonName: string, text: string): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await chooser.setFiles({ name: 'rb204.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
}

async function waitForToastEnd(page: Page, message: string): Promise<void> {
  await page.getByText(message).waitFor();
  await page.getByText(message).waitFor({ state: 'hidden' });
}

async function captureMembers({ page, captureScreen }: TourContext): Promise<void> {
  await pressButton(page, /^Members/);
  await captureScreen('members');
  await pressButton(page, new RegExp(TEST_LOGINS.client.name));
  await captureScreen('member');
  await pressButton(page, 'Back');
  await pressButton(page, 'Invite member');
  await captureScreen('invitation');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
}

async function captureNewBarge({ page, captureScreen }: TourContext): Promise<void> {
  await pressButton(page, 'Add barge');
  await enterText(page, 'Barge name', BARGE.name);
  await enterText(page, 'Length', String(BARGE.length));
  await enterText(page, 'Breadth', String(BARGE.breadth));
  await enterText(page, 'Depth', String(BARGE.depth));
  await captureScreen('barge-form');
  await page.context().setOffline(true);
  await pressButton(page, 'Save');
  await waitForToastEnd(page, 'Barge saved');
  await captureScreen('barge-without-table');
  await pressButton(page, 'Back');
  await captureScreen('barges');
}

async function captureTable({ page, captureScreen }: TourContext): Promise<void> {
  await pressButton(page, /^RB 204/);
  await captureScreen('barge');
  await pressButton(page, 'Edit rows');
  await pressButton(page, /^Row 3:/);
  await captureScreen('table-editor');
  await pressButton(page, 'Back');

  await pressButton(page, 'Import table');
  await captureScreen('import-source');
  await chooseFile(page, 'Choose a file', buildTableCsv());
  await captureScreen('import-preview');
  await chooseFile(page, 'Choose another file', 'Draft (cm);Tonnes\n150;1,250\n200;1,670');
  await captureScreen('import-question');
  await chooseFile(page, 'Choose another file', 'Draft;Tonnes\n1.00;800\n1.00;808\n1.02;716');
  await captureScreen('import-problems');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
}

export async function runTour(context: TourContext): Promise<void> {
  const { page, captureScreen } = context;
  await signIn(page, TEST_LOGINS.admin);
  await openTab(page, 'Admin');
  await page.getByText('Barges and tables').waitFor();
  await captureScreen('hub');
  await captureMembers(context);

  for (const title of ['Clients', 'Settings']) {
    await pressButton(page, new RegExp(`^${title}`));
    await captureScreen(title.toLowerCase());
    await pressButton(page, 'Back');
  }

  await pressButton(page, /^Barges and tables/);
  await captureTable(context);
  await captureNewBarge(context);
}

import { fireEvent, screen } from '@testing-library/react-native';

import { openTab } from './accountActions';
import { getMemberContext, launchAppAs } from './app';
import type { Firm } from './firm';
import { pressButton } from './userActions';

/** Starts the app as the firm's admin, opens a row of the Admin hub, and returns the device. */
export async function openAdminScreen(firm: Firm, name: RegExp) {
  const device = await launchAppAs(firm.admin);
  await openTab('Admin');
  await pressButton(name);
  return device;
}

export async function chooseRadio(name: RegExp) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

/** Waits for the toast that follows a write, and then until the server has that write. */
export async function waitForUpload(toastText: string | RegExp) {
  await screen.findByText(toastText);
  await getMemberContext().sync.syncAllItems();
}

import { App } from '@bargemark/mobile/App';
import { createAppServices, type AppServices } from '@bargemark/mobile/services/appServices';
import { cleanupAsync, render, screen } from '@testing-library/react-native';

import type { Account } from './server/testControl';
import { createTestDevice, type TestDevice } from './testDevice';

let runningServices: AppServices | null = null;

/** Returns the services of the member who is signed in to the running app. */
export function getMemberContext() {
  const state = runningServices?.session.store.getState();
  if (state?.status !== 'signedIn') throw new Error(`The session is ${state?.status}`);
  return state.context;
}

/** Ends the running app's process. What it stored on its device stays. */
export async function closeApp() {
  if (!runningServices) return;
  const state = runningServices.session.store.getState();
  runningServices = null;
  await cleanupAsync();
  if (state.status === 'signedIn') await state.context.sync.stop();
}

/** Starts the app on `device`, in place of any running one, and returns the device. */
export async function launchApp(device: TestDevice = createTestDevice(), account?: Account) {
  await closeApp();
  runningServices = createAppServices(device);
  if (account) {
    await runningServices.session.startSession(account);
    await getMemberContext().sync.syncAllItems();
  }
  render(<App services={runningServices} />);
  return device;
}

/** Starts the app on a new phone, signed in as `account`, synced, and on the survey list. */
export async function launchAppAs(account: Account) {
  const device = await launchApp(createTestDevice(), account);
  await screen.findByRole('header', { name: 'Surveys' });
  return device;
}

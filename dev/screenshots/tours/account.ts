import { TEST_LOGINS } from '../../seed/testLogins';
import { enterText, openTab, pressButton, signIn, type TourContext } from '../tour';

async function captureSignedOutScreens({ page, captureScreen }: TourContext): Promise<void> {
  await page.getByRole('button', { name: 'Sign in' }).waitFor();
  await captureScreen('sign-in');
  await pressButton(page, 'Create account');
  await captureScreen('create-account');
  await pressButton(page, 'I was invited');
  await captureScreen('join');
  await pressButton(page, 'I already have an account');
  await captureScreen('join-with-account');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await pressButton(page, 'Forgot password?');
  await enterText(page, 'E-mail', 'nobody@example.com');
  await captureScreen('forgot-password');
  await pressButton(page, 'Send code');
  await page.getByText('Check your e-mail').waitFor();
  await captureScreen('reset-password');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
}

export async function runTour({ page, captureScreen }: TourContext): Promise<void> {
  await captureSignedOutScreens({ page, captureScreen });

  await signIn(page, TEST_LOGINS.surveyor);
  await openTab(page, 'Notifications');
  await captureScreen('notifications');
  await openTab(page, 'Profile');
  await captureScreen('profile');
  for (const title of ['Change name', 'Change password', 'Delete account']) {
    await pressButton(page, title);
    await captureScreen(title.toLowerCase().replace(' ', '-'));
    await pressButton(page, 'Back');
  }
  await pressButton(page, /Memberships/);
  await page.getByText('Current', { exact: true }).waitFor();
  await captureScreen('memberships');
  await pressButton(page, 'Add membership');
  await captureScreen('add-membership');
}

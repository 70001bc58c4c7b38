import { TEST_PASSWORD } from '@bargemark/dev/seed/testLogins';
import { fireEvent, screen } from '@testing-library/react-native';

import { createEmailAddress, waitForInvitation } from './mailedCodes';
import { enterText, pressButton } from './userActions';

async function submitNewAccount(name: string, email: string) {
  await enterText('Your name', name);
  await enterText('E-mail', email);
  await enterText('Password', TEST_PASSWORD);
  await pressButton('Create account');
  await screen.findByRole('header', { name: 'Surveys' });
  return { email, password: TEST_PASSWORD };
}

/** From Sign in, creates an account with a new organization. Ends on the survey list. */
export async function signUp({
  organizationName = 'Rhine Surveys',
  name = 'Ada Admin',
  email = createEmailAddress(),
} = {}) {
  await pressButton('Create account');
  await enterText('Organization name', organizationName);
  return submitNewAccount(name, email);
}

/** From Sign in, creates an account with the code that was mailed to `email`. Ends on the list. */
export async function joinOrganization({ name, email }: { name: string; email: string }) {
  const { code } = await waitForInvitation(email);
  await pressButton('Join with a code');
  await enterText('Invitation code', code);
  return submitNewAccount(name, email);
}

/** Submits the Sign in form, without waiting for the outcome. */
export async function signIn({ email, password }: { email: string; password: string }) {
  await enterText('E-mail', email);
  await enterText('Password', password);
  await pressButton('Sign in');
}

export async function openTab(name: string) {
  fireEvent.press((await screen.findAllByText(name)).at(-1)!);
}

/** From any tab, signs out. Ends on Sign in. */
export async function signOut() {
  await openTab('Profile');
  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  await pressButton('Sign out');
  await screen.findByRole('button', { name: 'Sign in' });
}

import type { Mail } from '@bargemark/server/src/mail/mailQueue';

import { FAULT_MODES, FAULT_SWITCH_PATH } from '../faults/faultInjection';
import { TEST_LOGINS, TEST_PASSWORD } from '../seed/testLogins';

export function printInstructions(apiUrl: string): void {
  const logins = Object.values(TEST_LOGINS).map(
    ({ role, email, name }) => `  ${role.padEnd(10)}${email.padEnd(24)}${name}`,
  );
  console.log(`
The Bargemark API is at ${apiUrl}

Test logins, with the password ${TEST_PASSWORD}
${logins.join('\n')}

On a phone in the same network
  Install a development build once: npm run android --workspace mobile -- --device
  (npm run ios for an iPhone). Then scan the QR code below.

In a browser
  npm run preview

Inject a fault (${FAULT_MODES.join(', ')})
  curl -X PUT ${apiUrl}${FAULT_SWITCH_PATH} -d '{"mode":"offline"}'
`);
}

export function printMail({ to, subject, text }: Mail): void {
  console.log(`\nE-mail to ${to}: ${subject}\n\n${text.replace(/^(?=.)/gm, '  ')}`);
}

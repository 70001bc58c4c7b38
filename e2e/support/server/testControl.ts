import type { Account, AccountOptions } from '@bargemark/dev/seed/createAccount';
import { request } from 'node:http';

export type { Account };

// jest-expo replaces `fetch`, and resolves axios to its React Native build.
function sendControlRequest<Result>(route: string, body: object): Promise<Result> {
  const url = `${process.env.E2E_API_URL}/test-control/${route}`;
  const options = { method: 'POST', headers: { 'Content-Type': 'application/json' }, agent: false };

  return new Promise((resolve, reject) => {
    request(url, options, (response) => {
      let text = '';
      response.setEncoding('utf8');
      response.on('data', (chunk) => (text += chunk));
      response.on('end', () => {
        if (response.statusCode === 200) resolve(JSON.parse(text));
        else reject(new Error(`Control route ${route} failed: ${text}`));
      });
    })
      .on('error', reject)
      .end(JSON.stringify(body));
  });
}

/** Creates a signed-in member of `orgId`, or of a new organization. No rate limit applies. */
export function createAccount(options: AccountOptions): Promise<Account> {
  return sendControlRequest('accounts', options);
}

/** Returns an authentic access token for the session of `refreshToken` that has expired. */
export function createExpiredAccessToken(refreshToken: string): Promise<string> {
  return sendControlRequest('expired-access-tokens', { refreshToken });
}

/** Returns the oldest matching message that no earlier call returned, as soon as SMTP has it. */
export function waitForMail(
  address: string,
  { source, flags }: RegExp = /^/,
): Promise<{ subject: string; text: string }> {
  return sendControlRequest('mail', { address, source, flags });
}

/**
 * Backs up an organization's surveys and sessions. The returned function does to them what the
 * restore procedure does to a whole database (sync rule 16).
 */
export async function backUpFirm(orgId: string): Promise<() => Promise<null>> {
  const backup = await sendControlRequest('backups', { orgId });
  return () => sendControlRequest('restores', { orgId, backup });
}

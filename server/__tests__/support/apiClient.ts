import supertest from 'supertest';

/** Returns a supertest agent for `apiUrl`, signed in as `session` if there is one. */
export function createApiClient(apiUrl, session = null) {
  const agent = supertest.agent(apiUrl);
  return session ? agent.auth(session.accessToken, { type: 'bearer' }) : agent;
}

/** Returns the status and error code of `response`, as in `404 not_found`. */
export function getRefusal(response) {
  return `${response.status} ${response.body.error?.code}`;
}

/** Returns the invitation or reset code in `mail`. */
export function getCode(mail) {
  return /^(?:Invitation|Reset) code: (\S+)$/m.exec(mail.text)[1];
}

export function getIds(records) {
  return records.map((record) => record.id);
}

export async function pullPage(account, since = undefined) {
  const { body } = await account.api.get('/sync').query({ since }).expect(200);
  return body;
}

export async function pullAllPages(account, since = undefined) {
  const pages = [await pullPage(account, since)];
  while (pages.at(-1).hasMore) pages.push(await pullPage(account, pages.at(-1).cursor));
  return pages;
}

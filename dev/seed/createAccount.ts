import type { Role, SessionResponse } from '@bargemark/domain';
import { insertUser } from '@bargemark/server/src/account/queries';
import { startSession } from '@bargemark/server/src/auth/sessions';
import { enrollUser } from '@bargemark/server/src/auth/signUp';
import { withChange } from '@bargemark/server/src/database/transactions';
import type { Dependencies } from '@bargemark/server/src/dependencies';
import { insertOrganization } from '@bargemark/server/src/organization/queries';
import { randomUUID } from 'node:crypto';

import { TEST_ORGANIZATION_NAME, TEST_PASSWORD } from './testLogins';

export interface AccountOptions {
  /** Without it, the account gets a new organization. */
  orgId?: string;
  role: Role;
  name: string;
  clientId?: string | null;
  /** The default is a unique address. */
  email?: string;
}

export interface Account extends SessionResponse {
  email: string;
  password: string;
}

/** Creates a signed-in account with one active membership, without an invitation. */
export async function createAccount(
  dependencies: Dependencies,
  { role, name, clientId = null, ...options }: AccountOptions,
): Promise<Account> {
  const { passwordHasher, pool } = dependencies;
  const email = options.email ?? `${role}-${randomUUID()}@example.com`;
  const passwordHash = await passwordHasher.hash(TEST_PASSWORD);
  const user = await insertUser(pool, { email, name, passwordHash });
  if (!user) throw new Error(`email ${email} already has an account`);

  const orgId = options.orgId ?? (await insertOrganization(pool, TEST_ORGANIZATION_NAME)).id;
  const member = await withChange(pool, orgId, (change) =>
    enrollUser(change, user, { role, clientId }),
  );
  return { email, password: TEST_PASSWORD, ...(await startSession(dependencies, user, member)) };
}

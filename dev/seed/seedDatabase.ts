import { updateBargeTable, upsertBarge } from '@bargemark/server/src/barges/queries';
import { upsertClient } from '@bargemark/server/src/clients/queries';
import { withChange } from '@bargemark/server/src/database/transactions';
import type { Dependencies } from '@bargemark/server/src/dependencies';
import { insertOrganization, updateOrganization } from '@bargemark/server/src/organization/queries';
import { executeCommand } from '@bargemark/server/src/surveys/executeCommand';

import { createAccount } from './createAccount';
import { seedFirm, UNREAD_PERIOD_DAYS } from './seedFirm';

/** Creates the sample firm, unless the database has an organization. */
export async function seedEmptyDatabase(dependencies: Dependencies): Promise<void> {
  const { pool } = dependencies;
  const { rowCount } = await pool.query('SELECT FROM organizations LIMIT 1');
  if (rowCount) return;

  // The history is in the past, so it sends no e-mail.
  const mailQueue = { ...dependencies.mailQueue, enqueue: () => Promise.resolve() };
  await seedFirm({
    async createOrganization(name, address) {
      const { id } = await insertOrganization(pool, name);
      await withChange(pool, id, (change) => updateOrganization(change, { address }));
      return id;
    },
    createMember: async (login) => (await createAccount(dependencies, login)).member,
    saveClient: (client) =>
      withChange(pool, client.orgId, (change) => upsertClient(change, client.id, client)),
    saveBarge: (barge) =>
      withChange(pool, barge.orgId, async (change) => {
        await upsertBarge(change, barge.id, barge);
        await updateBargeTable(change, barge.id, barge.displacementTable);
      }),
    executeCommand: (actor, command) =>
      executeCommand({ ...dependencies, mailQueue }, actor, command),
  });
  await pool.query(`
    UPDATE notifications SET
      created_at = (status_event ->> 'at')::timestamptz,
      is_read = survey_date < current_date - ${UNREAD_PERIOD_DAYS}
    FROM surveys, json_array_elements(document -> 'events') AS status_event
    WHERE surveys.id = survey_id AND status_event ->> 'to' = event`);
}

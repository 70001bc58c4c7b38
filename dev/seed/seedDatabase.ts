import type { Member, SurveyCommand } from '@bargemark/domain';
import { updateBargeTable, upsertBarge } from '@bargemark/server/src/barges/queries';
import { upsertClient } from '@bargemark/server/src/clients/queries';
import { withChange } from '@bargemark/server/src/database/transactions';
import type { Dependencies } from '@bargemark/server/src/dependencies';
import { updateOrganization } from '@bargemark/server/src/organization/queries';
import { executeCommand } from '@bargemark/server/src/surveys/executeCommand';
import { randomUUID } from 'node:crypto';

import { createAccount, type AccountOptions } from './createAccount';
import { buildCentimetreTable, TRADES } from './fleet';
import { seedVoyages, type Charter } from './seedVoyages';
import { TEST_LOGINS } from './testLogins';

const ORGANIZATION_ADDRESS = 'Maaskade 118\n3071 NK Rotterdam\nNetherlands';

async function seedFirm(dependencies: Dependencies): Promise<void> {
  const { pool } = dependencies;
  const { orgId } = (await createAccount(dependencies, TEST_LOGINS.admin)).member;
  await withChange(pool, orgId, (change) =>
    updateOrganization(change, { address: ORGANIZATION_ADDRESS }),
  );

  async function createMember(options: AccountOptions): Promise<Member> {
    return (await createAccount(dependencies, { ...options, orgId })).member;
  }

  const dischargeSurveyor = await createMember(TEST_LOGINS.surveyor);
  const loadingSurveyor = await createMember(TEST_LOGINS.secondSurveyor);
  const broker = await createMember(TEST_LOGINS.broker);

  const charters: Charter[] = [];
  for (const trade of TRADES) {
    const client = await withChange(pool, orgId, (change) =>
      upsertClient(change, randomUUID(), { name: trade.clientName }),
    );
    const reviewers = {
      broker,
      approver: await createMember({ ...trade.approver, clientId: client.id }),
      executeCommand: (actor: Member, command: SurveyCommand) =>
        executeCommand(dependencies, actor, command),
    };
    const loadingTeam = { ...reviewers, surveyor: loadingSurveyor };
    const dischargeTeam = { ...reviewers, surveyor: dischargeSurveyor };

    for (const fields of trade.barges) {
      const barge = await withChange(pool, orgId, async (change) => {
        const displacementTable = buildCentimetreTable(fields);
        const record = await upsertBarge(change, randomUUID(), fields);
        await updateBargeTable(change, record.id, displacementTable);
        return { ...record, displacementTable };
      });
      charters.push({
        trade,
        client,
        barge,
        bargeIndex: charters.length,
        loadingTeam,
        dischargeTeam,
      });
    }
  }
  await seedVoyages(charters);
}

/** Creates a firm with three months of surveys, unless the database has an organization. */
export async function seedEmptyDatabase(dependencies: Dependencies): Promise<void> {
  const { mailQueue, pool } = dependencies;
  const { rowCount } = await pool.query('SELECT FROM organizations LIMIT 1');
  if (rowCount) return;

  // The history is in the past: it sends no e-mail, and only last week's notifications are unread.
  await seedFirm({
    ...dependencies,
    mailQueue: { ...mailQueue, enqueue: () => Promise.resolve() },
  });
  await pool.query(`
    UPDATE notifications
    SET created_at = (status_event ->> 'at')::timestamptz, is_read = survey_date < current_date - 7
    FROM surveys, json_array_elements(document -> 'events') AS status_event
    WHERE surveys.id = survey_id AND status_event ->> 'to' = event`);
}

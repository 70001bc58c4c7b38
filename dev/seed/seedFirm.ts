import type { Barge, Client, DisplacementTable, Member } from '@bargemark/domain';
import { randomUUID } from 'node:crypto';

import { buildCentimetreTable, TRADES } from './fleet';
import type { SurveyTeam } from './seedSurvey';
import { seedVoyages, type Charter } from './seedVoyages';
import { TEST_LOGINS, TEST_ORGANIZATION_NAME, type TestLogin } from './testLogins';

const ORGANIZATION_ADDRESS = 'Maaskade 118\n3071 NK Rotterdam\nNetherlands';

/** Seeded notifications that are older than this are marked as read. */
export const UNREAD_PERIOD_DAYS = 7;

/** The writes that the seed needs from a server. */
interface SeedTarget extends Pick<SurveyTeam, 'executeCommand'> {
  /** Returns the organization's id. */
  createOrganization(name: string, address: string): Promise<string> | string;
  createMember(login: TestLogin & Pick<Member, 'orgId' | 'clientId'>): Promise<Member> | Member;
  saveClient(client: Client): unknown;
  saveBarge(barge: Barge & { displacementTable: DisplacementTable }): unknown;
}

/** Creates a firm with the test logins and three months of surveys. */
export async function seedFirm(target: SeedTarget): Promise<void> {
  const orgId = await target.createOrganization(TEST_ORGANIZATION_NAME, ORGANIZATION_ADDRESS);

  async function createMember(login: TestLogin, clientId: string | null = null): Promise<Member> {
    return target.createMember({ ...login, orgId, clientId });
  }

  await createMember(TEST_LOGINS.admin);
  const dischargeSurveyor = await createMember(TEST_LOGINS.surveyor);
  const loadingSurveyor = await createMember(TEST_LOGINS.secondSurveyor);
  const broker = await createMember(TEST_LOGINS.broker);

  const charters: Charter[] = [];
  for (const trade of TRADES) {
    const client = { id: randomUUID(), orgId, name: trade.clientName };
    await target.saveClient(client);
    const approver = await createMember(trade.approver, client.id);
    const reviewers = { broker, approver, executeCommand: target.executeCommand };
    const loadingTeam = { ...reviewers, surveyor: loadingSurveyor };
    const dischargeTeam = { ...reviewers, surveyor: dischargeSurveyor };

    for (const fields of trade.barges) {
      const displacementTable = buildCentimetreTable(fields);
      const barge = { id: randomUUID(), orgId, ...fields, displacementTable };
      const bargeIndex = charters.length;
      await target.saveBarge(barge);
      charters.push({ trade, client, barge, bargeIndex, loadingTeam, dischargeTeam });
    }
  }
  await seedVoyages(charters);
}

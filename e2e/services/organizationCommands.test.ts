import {
  deleteBarge,
  saveBarge,
  saveBargeTable,
} from '@bargemark/mobile/services/organization/bargeCommands';
import { deleteClient, saveClient } from '@bargemark/mobile/services/organization/clientCommands';
import { removeMember, saveMember } from '@bargemark/mobile/services/organization/memberCommands';
import { saveOrganization } from '@bargemark/mobile/services/organization/saveOrganization';

import { createFirm, createServerSurvey, TABLE_ROWS, type Firm } from '../support/firm';
import { createEmailAddress } from '../support/mailedCodes';
import { respondWithError } from '../sync/support/network';
import { closePhones, startOfflinePhone, type Phone } from '../sync/support/phone';
import { createSpareClient } from '../sync/support/serverActions';

const BARGE_FIELDS = { name: 'Mosa 7', length: 70, breadth: 9.5, depth: 3.2 };
const TABLE = { rows: TABLE_ROWS, tableDensity: 1.025 };

let firm: Firm;
let phone: Phone;

beforeEach(async () => {
  firm = await createFirm();
  phone = await startOfflinePhone(firm.admin);
});

afterEach(closePhones);

async function fetchServerData(path: string) {
  return (await firm.adminApi.get(path)).data;
}

/** Syncs once with a refusal of `route`, and goes offline again. */
async function syncWithRefusal(route: string) {
  phone.network.interceptNext(route, respondWithError(400, 'invalid_request'));
  await phone.syncNow();
  phone.setOnline(false);
  expect(await phone.listRefusals()).toHaveLength(1);
}

function buildApproverFields(clientId: string) {
  return { email: createEmailAddress(), role: 'client', clientId } as const;
}

describe('deletion', () => {
  test('refuses a client in use, and counts its surveys and approvers', async () => {
    await createServerSurvey(firm, 'draft');
    await phone.syncNow();

    const deletion = deleteClient(phone.context, firm.clientId);

    await expect(deletion).rejects.toMatchObject({
      code: 'record_in_use',
      details: { usage: { surveyCount: 1, memberCount: 1 } },
    });
  });

  test('refuses a barge that a survey uses', async () => {
    await createServerSurvey(firm, 'draft');
    await phone.syncNow();

    const deletion = deleteBarge(phone.context, firm.bargeId);

    await expect(deletion).rejects.toMatchObject({ code: 'record_in_use' });
  });

  test('deletes a barge that no survey uses', async () => {
    await deleteBarge(phone.context, firm.bargeId);

    await phone.syncNow();

    expect(await fetchServerData('/barges')).toEqual([]);
  });

  test('deletes a client only after the removal of its approver is accepted', async () => {
    const memberId = firm.approver.member.id;
    await removeMember(phone.context, memberId);
    await deleteClient(phone.context, firm.clientId);
    phone.network.interceptNext(
      `DELETE /members/${memberId}`,
      respondWithError(500, 'internal_error'),
    );

    await phone.syncNow();
    await phone.syncNow();

    expect(await fetchServerData('/clients')).toEqual([]);
  });
});

describe('saving', () => {
  test('keeps the table of a renamed barge', async () => {
    await saveBarge(phone.context, firm.bargeId, BARGE_FIELDS);

    expect(await phone.listRecords('barge')).toMatchObject([
      { name: 'Mosa 7', displacementTable: { rows: TABLE_ROWS } },
    ]);
  });

  test('refuses a table whose drafts fall', async () => {
    const table = { ...TABLE, rows: [...TABLE_ROWS].reverse() };

    const saving = saveBargeTable(phone.context, firm.bargeId, table);

    await expect(saving).rejects.toMatchObject({ code: 'invalid_request' });
  });

  test('keeps a setting that another admin changed meanwhile', async () => {
    await saveOrganization(phone.context, { address: 'Hafenstraße 1' });
    await firm.adminApi.put('/organization', { sendBackMode: 'reject' });

    await phone.syncNow();

    expect(await phone.listRecords('organization')).toMatchObject([
      { name: 'Rhine Surveys', address: 'Hafenstraße 1', sendBackMode: 'reject' },
    ]);
  });
});

describe('a corrected save', () => {
  test('replaces the refused details of a new barge, and keeps its queued table', async () => {
    const bargeId = await saveBarge(phone.context, null, BARGE_FIELDS);
    await saveBargeTable(phone.context, bargeId, TABLE);
    await syncWithRefusal(`PUT /barges/${bargeId}`);

    await saveBarge(phone.context, bargeId, { ...BARGE_FIELDS, name: 'Mosa 8' });
    await phone.syncNow();

    expect(await fetchServerData('/barges')).toContainEqual(
      expect.objectContaining({ name: 'Mosa 8', displacementTable: TABLE }),
    );
  });

  test('sends a barge’s details ahead of its refused table, and then that table again', async () => {
    await saveBargeTable(phone.context, firm.bargeId, TABLE);
    await syncWithRefusal(`PUT /barges/${firm.bargeId}/table`);

    await saveBarge(phone.context, firm.bargeId, BARGE_FIELDS);
    await phone.syncNow();

    expect(await fetchServerData('/barges')).toMatchObject([
      { name: 'Mosa 7', displacementTable: TABLE },
    ]);
  });

  test('releases the approver who waited for a refused client', async () => {
    const clientId = await saveClient(phone.context, null, { name: 'Quary Line' });
    await saveMember(phone.context, null, buildApproverFields(clientId));
    await syncWithRefusal(`PUT /clients/${clientId}`);

    await saveClient(phone.context, clientId, { name: 'Quarry Line' });
    await phone.syncNow();

    expect(await fetchServerData('/members')).toContainEqual(expect.objectContaining({ clientId }));
  });

  test('moves a refused approver to a client that was created after the refusal', async () => {
    const deletedClientId = await createSpareClient(firm);
    await phone.syncNow();
    await firm.adminApi.delete(`/clients/${deletedClientId}`);
    const memberId = await saveMember(phone.context, null, buildApproverFields(deletedClientId));
    await phone.syncNow();
    phone.setOnline(false);

    const clientId = await saveClient(phone.context, null, { name: 'Quarry Line' });
    await saveMember(phone.context, memberId, buildApproverFields(clientId));
    await phone.syncNow();

    expect(await fetchServerData('/members')).toContainEqual(expect.objectContaining({ clientId }));
  });

  test('carries the other fields of refused settings', async () => {
    await saveOrganization(phone.context, { name: 'Rine', sendBackMode: 'reject' });
    await syncWithRefusal('PUT /organization');

    await saveOrganization(phone.context, { name: 'Rhine' });
    await phone.syncNow();

    const { organization } = await fetchServerData('/sync');
    expect(organization).toMatchObject({ name: 'Rhine', sendBackMode: 'reject' });
  });
});

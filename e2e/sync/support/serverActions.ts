import type { MemberFields, Survey, SurveyFields } from '@bargemark/domain';
import { randomUUID } from 'node:crypto';

import { postCommand, TABLE_ROWS, type Firm } from '../../support/firm';
import type { Account } from '../../support/server/testControl';

/** Saves `changes` over HTTP, as the surveyor's other phone would. */
export function editServerSurvey(firm: Firm, survey: Survey, changes: Partial<SurveyFields>) {
  return postCommand(firm.surveyor, survey, 'survey.save', { ...survey, ...changes });
}

export async function deleteServerSurvey(firm: Firm, survey: Survey) {
  await postCommand(firm.surveyor, survey, 'survey.delete', {});
}

/** Creates a client that nothing uses, and returns its id. */
export async function createSpareClient(firm: Firm, name = 'Spare Cargo') {
  const clientId = randomUUID();
  await firm.adminApi.put(`/clients/${clientId}`, { name });
  return clientId;
}

/** Multiplies the tonnes of the barge's original table by `factor`. */
export async function scaleTable(firm: Firm, factor: number) {
  const rows = TABLE_ROWS.map((row) => ({ ...row, tonnes: Math.round(row.tonnes * factor) }));
  await firm.adminApi.put(`/barges/${firm.bargeId}/table`, { rows });
}

export async function changeMember(
  firm: Firm,
  { member }: Account,
  changes: Partial<MemberFields>,
) {
  await firm.adminApi.put(`/members/${member.id}`, { ...member, ...changes });
}

/** Ends every session of `account`, which can then sign in again. */
export async function revokeSessions(firm: Firm, { member }: Account) {
  await firm.adminApi.delete(`/members/${member.id}`);
  await firm.adminApi.post(`/members/${member.id}/restore`);
}

/** Matches a photo whose file the server has. */
export const UPLOADED_PHOTO = { remoteKey: expect.any(String) };

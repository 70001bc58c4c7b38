import type { Deletion, SyncPage } from '@bargemark/domain';

import type { Transaction } from '../../core/database/database';
import { listOutboxEntries } from '../../core/database/outbox';
import { getPullState, setPullState } from '../../core/database/pullState';
import {
  setRecord,
  upsertRecords,
  type Entity,
  type EntityRecords,
} from '../../core/database/records';
import { listChangedRecordIds, updateServerCopy } from '../../core/database/serverCopies';
import type { SyncContext } from '../memberContext';
import { getMembership } from '../organization/membership';

import { reconcilePhotoUploads } from './photoUploads';
import { deleteSyncedRecords, releaseHeldSurveys } from './reset';

async function storeRecords<E extends Entity>(
  transaction: Transaction,
  entity: E,
  records: EntityRecords[E][],
): Promise<void> {
  if (records.length === 0) return;

  const changedIds = await listChangedRecordIds(transaction, entity);
  await upsertRecords(
    transaction,
    entity,
    records.filter(({ id }) => !changedIds.has(id)),
  );
  for (const record of records.filter(({ id }) => changedIds.has(id))) {
    await updateServerCopy(transaction, entity, record.id, record);
  }
}

async function storeDeletion(transaction: Transaction, { entity, id }: Deletion): Promise<void> {
  const changedIds = await listChangedRecordIds(transaction, entity);
  if (changedIds.has(id)) await updateServerCopy(transaction, entity, id, null);
  else await setRecord(transaction, entity, id, null);
}

async function resetSyncedRecords(
  transaction: Transaction,
  { memberId }: SyncContext,
  { isRestored }: SyncPage,
): Promise<void> {
  // The screens need the member and the organization until a later page replaces them.
  const { member } = await getMembership(transaction, memberId);
  await deleteSyncedRecords(transaction, {
    memberId,
    isRestored,
    keptIds: [member.id, member.orgId],
  });
}

/** Reconciles the surveys that have queued uploads, and own surveys whose files the server lacks. */
async function reconcilePagePhotos(
  transaction: Transaction,
  context: SyncContext,
  page: SyncPage,
): Promise<void> {
  const uploads = (await listOutboxEntries(transaction)).filter(
    (entry) => entry.kind === 'photo.upload',
  );
  const incompleteSurveys = page.surveys.filter(
    ({ surveyorId, photos }) =>
      surveyorId === context.memberId && photos.some((photo) => photo.remoteKey === null),
  );
  const surveyIds = new Set([
    ...uploads.map(({ recordId }) => recordId),
    ...incompleteSurveys.map(({ id }) => id),
  ]);
  for (const surveyId of surveyIds) await reconcilePhotoUploads(transaction, context, surveyId);
}

/** Stores `page` together with its cursor. */
export async function storePage(
  transaction: Transaction,
  context: SyncContext,
  page: SyncPage,
): Promise<void> {
  if (page.requiresReset) await resetSyncedRecords(transaction, context, page);

  await storeRecords(transaction, 'organization', page.organization ? [page.organization] : []);
  await storeRecords(transaction, 'member', page.members);
  await storeRecords(transaction, 'client', page.clients);
  await storeRecords(transaction, 'barge', page.barges);
  await storeRecords(transaction, 'survey', page.surveys);
  await storeRecords(transaction, 'notification', page.notifications);
  for (const deletion of page.deletions) await storeDeletion(transaction, deletion);
  await reconcilePagePhotos(transaction, context, page);

  if (!page.hasMore) await releaseHeldSurveys(transaction, context);
  const completedAt = page.hasMore
    ? (await getPullState(transaction)).completedAt
    : context.device.clock.getCurrentTime().toISOString();
  await setPullState(transaction, { cursor: page.cursor, completedAt });
}

import { DomainError, type SurveyFields } from '@bargemark/domain';

import type { Transaction } from '../../core/database/database';
import { filterStoredPhotos } from '../../core/database/photoFiles';
import { getPullState } from '../../core/database/pullState';
import { findRecord } from '../../core/database/records';
import type { SyncContext } from '../memberContext';

import { dropMissingReferences } from './dropMissingReferences';
import { queueSurveyCommand } from './queueSurveyCommand';
import { getSurveyReferences } from './surveyQueries';

/**
 * Queues one save of `fields` that were refused or lost a conflict. It leaves out what can never
 * be accepted: references to deleted records, and photos whose file no longer exists anywhere.
 */
export async function recoverFields(
  transaction: Transaction,
  context: SyncContext,
  surveyId: string,
  fields: SurveyFields,
): Promise<void> {
  // Until a full pull ends, a record that is missing here may still exist on the server.
  if ((await getPullState(transaction)).completedAt === null) {
    throw new DomainError('service_unavailable', `survey ${surveyId} needs a finished full pull`);
  }

  const references = await getSurveyReferences(transaction, surveyId, fields);
  const storedSurvey = await findRecord(transaction, 'survey', surveyId);
  const availablePhotos = [
    ...(storedSurvey?.photos ?? []),
    ...(await filterStoredPhotos(transaction, fields.photos)),
  ];

  await queueSurveyCommand(transaction, context, surveyId, {
    kind: 'survey.save',
    payload: {
      ...dropMissingReferences(fields, references),
      photos: fields.photos.filter((photo) => availablePhotos.some(({ id }) => id === photo.id)),
    },
  });
}

/** Recovers `fields` into a new draft, and returns its id. */
export async function recoverFieldsAsNewDraft(
  transaction: Transaction,
  context: SyncContext,
  fields: SurveyFields,
): Promise<string> {
  const { createId } = context.device.cryptography;
  const surveyId = createId();
  // A photo id belongs to one survey. The file is addressed by its hash and needs no copy.
  const photos = fields.photos.map((photo) => ({ ...photo, id: createId() }));
  await recoverFields(transaction, context, surveyId, { ...fields, photos });
  return surveyId;
}

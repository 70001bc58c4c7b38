import type { PhotoFields, Survey } from '@bargemark/domain';

import type { Transaction } from '../../core/database/database';
import { deleteOutboxItems, insertOutboxItem, listPhotoUploads } from '../../core/database/outbox';
import type { PhotoUpload } from '../../core/database/outboxTypes';
import { filterStoredPhotos } from '../../core/database/photoFiles';
import { findRecord, setRecord } from '../../core/database/records';
import { findServerCopy, updateServerCopy } from '../../core/database/serverCopies';
import type { SyncContext } from '../memberContext';

import { createEnvelope } from './queueChange';

/**
 * Makes the queued uploads of `surveyId` match its stored state: one for each listed photo whose
 * file is on this device and not on the server. Call it whenever that state changes.
 */
export async function reconcilePhotoUploads(
  transaction: Transaction,
  context: SyncContext,
  surveyId: string,
): Promise<void> {
  const survey = await findRecord(transaction, 'survey', surveyId);
  const ownPhotos = survey?.surveyorId === context.memberId ? survey.photos : [];
  const unsentPhotos = await filterStoredPhotos<PhotoFields>(
    transaction,
    ownPhotos.filter((photo) => photo.remoteKey === null),
  );

  const uploads = await listPhotoUploads(transaction, surveyId);
  const obsoleteUploads = uploads.filter(
    (upload) => !unsentPhotos.some((photo) => photo.id === upload.payload.id),
  );
  await deleteOutboxItems(transaction, obsoleteUploads);

  for (const photo of unsentPhotos) {
    if (uploads.some((upload) => upload.payload.id === photo.id)) continue;
    await insertOutboxItem(transaction, {
      ...createEnvelope(context),
      entity: 'survey',
      recordId: surveyId,
      kind: 'photo.upload',
      payload: photo,
    });
  }
}

/** Stores the `remoteKey` of `upload` in the local survey and in its server copy. */
export async function storeRemoteKey(
  transaction: Transaction,
  upload: PhotoUpload,
  remoteKey: string,
): Promise<void> {
  const addRemoteKey = (survey: Survey | null): Survey | null =>
    survey && {
      ...survey,
      photos: survey.photos.map((photo) =>
        photo.id === upload.payload.id ? { ...photo, remoteKey } : photo,
      ),
    };

  const localSurvey = await findRecord(transaction, 'survey', upload.recordId);
  await setRecord(transaction, 'survey', upload.recordId, addRemoteKey(localSurvey));
  const serverCopy = await findServerCopy(transaction, 'survey', upload.recordId);
  await updateServerCopy(transaction, 'survey', upload.recordId, addRemoteKey(serverCopy));
}

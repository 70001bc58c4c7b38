import type { Photo, Survey } from '@bargemark/domain';

import type { SqlReader } from '../../core/database/database';
import { listPhotoUploads } from '../../core/database/outbox';
import type { SyncState } from '../../core/database/outboxTypes';
import { filterStoredPhotos } from '../../core/database/photoFiles';
import { findRecord } from '../../core/database/records';

export interface LocalPhoto extends Photo {
  /** Whether the file is on this device. */
  isStored: boolean;
  /** `pending` also while another device has yet to upload the file. */
  syncState: SyncState;
}

export interface SurveyPhotos {
  survey: Survey;
  photos: LocalPhoto[];
}

export async function findSurveyPhotos(
  reader: SqlReader,
  surveyId: string,
): Promise<SurveyPhotos | null> {
  const survey = await findRecord(reader, 'survey', surveyId);
  if (!survey) return null;

  const storedPhotos = await filterStoredPhotos(reader, survey.photos);
  const uploads = await listPhotoUploads(reader, surveyId);
  function getSyncState({ id, remoteKey }: Photo): SyncState {
    if (remoteKey !== null) return 'synced';
    return uploads.find(({ payload }) => payload.id === id)?.lastError ? 'error' : 'pending';
  }

  const photos = survey.photos.map((photo) => ({
    ...photo,
    isStored: storedPhotos.includes(photo),
    syncState: getSyncState(photo),
  }));
  return { survey, photos };
}

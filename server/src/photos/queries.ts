import type { Actor, PhotoFields, Survey } from '@bargemark/domain';
import sql, { join } from 'sql-template-tag';

import { matchesRow, queryOptionalRow, type Database } from '../database/pool';
import type { Change } from '../database/transactions';
import { isSurveyVisible } from '../surveys/visibility';

export function findPhotoFile(
  database: Database,
  actor: Actor,
  id: string,
): Promise<{ content: Buffer } | null> {
  return queryOptionalRow(
    database,
    sql`
      SELECT content FROM photo_files JOIN surveys ON surveys.id = survey_id
      WHERE photo_files.id = ${id} AND ${isSurveyVisible(actor)} LIMIT 1`,
  );
}

/** Returns whether the organization stores other bytes under the id of `photo`. */
export function hasConflictingPhotoFile(change: Change, photo: PhotoFields): Promise<boolean> {
  return matchesRow(
    change.transaction,
    sql`
      SELECT FROM photo_files JOIN surveys ON surveys.id = survey_id
      WHERE photo_files.id = ${photo.id} AND org_id = ${change.orgId} AND sha256 <> ${photo.sha256}`,
  );
}

export async function insertPhotoFile(
  database: Database,
  surveyId: string,
  photo: PhotoFields,
  content: Buffer,
): Promise<void> {
  await database.query(
    'INSERT INTO photo_files (survey_id, id, sha256, content) VALUES ($1, $2, $3, $4)',
    [surveyId, photo.id, photo.sha256, content],
  );
}

function getUploadedPhotoIds(survey: Survey): string[] {
  return survey.photos.filter((photo) => photo.remoteKey !== null).map((photo) => photo.id);
}

/** Deletes the files that `storedSurvey` has and its next state, `survey`, no longer lists. */
export async function deleteUnlistedPhotoFiles(
  database: Database,
  storedSurvey: Survey,
  survey: Survey | null,
): Promise<void> {
  const listedIds = survey ? getUploadedPhotoIds(survey) : [];
  const unlistedIds = getUploadedPhotoIds(storedSurvey).filter((id) => !listedIds.includes(id));
  if (unlistedIds.length === 0) return;
  await database.query(
    sql`DELETE FROM photo_files WHERE survey_id = ${storedSurvey.id} AND id IN (${join(unlistedIds)})`,
  );
}

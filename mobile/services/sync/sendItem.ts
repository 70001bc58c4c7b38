import { DomainError, type SurveyCommand } from '@bargemark/domain';

import { putBargeTable } from '../../api/barges';
import { postPhoto } from '../../api/photos';
import { deleteRecord, sendRecord } from '../../api/records';
import { postSurveyCommand } from '../../api/surveys';
import type {
  OutboxItem,
  PhotoUpload,
  RecordChange,
  SurveyChange,
} from '../../core/database/outboxTypes';
import type { Entity, EntityRecords } from '../../core/database/records';
import { findServerCopy } from '../../core/database/serverCopies';
import type { SyncContext } from '../memberContext';

function toSurveyCommand({
  id,
  kind,
  recordId,
  version,
  createdAt,
  payload,
}: OutboxItem<SurveyChange>): SurveyCommand {
  return { id, kind, surveyId: recordId, version, createdAt, payload } as SurveyCommand;
}

/** Sends `item`, and resolves to its record as the server now has it: null if it has none. */
export async function sendChange(
  { http, database }: SyncContext,
  item: OutboxItem<RecordChange>,
): Promise<EntityRecords[Entity] | null> {
  if (item.entity === 'survey')
    return (await postSurveyCommand(http, toSurveyCommand(item))).survey;

  const path = `/${item.entity}s/${item.recordId}`;
  switch (item.kind) {
    case 'organization.save':
      return sendRecord(http, 'PUT', '/organization', item.payload);
    case 'client.save':
    case 'barge.save':
    case 'member.save':
      return sendRecord(http, 'PUT', path, item.payload);
    case 'client.delete':
    case 'barge.delete':
      await deleteRecord(http, path);
      return null;
    case 'barge.saveTable': {
      const displacementTable = await putBargeTable(http, item.recordId, item.payload);
      const barge = await database.read((reader) => findServerCopy(reader, 'barge', item.recordId));
      return barge && { ...barge, displacementTable };
    }
    case 'member.remove': {
      await deleteRecord(http, path);
      const member = await database.read((reader) =>
        findServerCopy(reader, 'member', item.recordId),
      );
      return member && { ...member, status: 'removed' };
    }
    case 'member.restore':
      return sendRecord(http, 'POST', `${path}/restore`);
    case 'member.resendInvitation':
      return sendRecord(http, 'POST', `${path}/resend`, { invitationId: item.id });
    case 'notification.read':
      return sendRecord(http, 'PUT', path, { read: true });
  }
}

/** Uploads the file of `upload`, and resolves to its `remoteKey`. */
export async function sendPhoto(
  { http, device, memberId }: SyncContext,
  { recordId, payload }: PhotoUpload,
): Promise<string> {
  const bytes = await device.photoStorage.openDirectory(memberId).readPhoto(payload.sha256);
  if (!bytes) throw new DomainError('invalid_photo', `the file of photo ${payload.id} is missing`);
  const { remoteKey } = await postPhoto(http, { surveyId: recordId, photoId: payload.id }, bytes);
  return remoteKey;
}

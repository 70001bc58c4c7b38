import type { SurveyCommandKind } from '@bargemark/domain';

import type { OutboxEntry } from '../../core/database/outboxTypes';
import type { ConflictDetails } from '../../services/sync/conflictDetails';
import { formatDateTime } from '../../utils/formatDate';

export const OPERATION_LABELS: Record<OutboxEntry['kind'], string> = {
  'survey.save': 'Survey changes',
  'survey.delete': 'Deleted draft',
  'survey.submit': 'Signed submission',
  'survey.forward': 'Forward to client',
  'survey.approve': 'Approval',
  'survey.return': 'Return to surveyor',
  'survey.reject': 'Rejection',
  'photo.upload': 'Photo',
  'organization.save': 'Settings',
  'member.save': 'Member details',
  'member.remove': 'Removed member',
  'member.restore': 'Restored member',
  'member.resendInvitation': 'Invitation',
  'client.save': 'Client details',
  'client.delete': 'Deleted client',
  'barge.save': 'Barge details',
  'barge.saveTable': 'Displacement table',
  'barge.delete': 'Deleted barge',
  'notification.read': 'Notification marked as read',
};

const UNAPPLIED_TEXTS: Record<SurveyCommandKind, string> = {
  'survey.save': 'Your changes were not applied, and are kept as a copy.',
  'survey.submit': 'Your submission was not applied, and is kept as a copy.',
  'survey.delete': 'It was not deleted.',
  'survey.forward': 'Your signature was not applied.',
  'survey.approve': 'Your signature was not applied.',
  'survey.return': 'Your return was not applied.',
  'survey.reject': 'Your rejection was not applied.',
};

function describeWinningChange({ survey }: ConflictDetails): string {
  if (!survey) return 'This survey is no longer on this phone.';
  const lastEvent = survey.events.at(-1);
  if (!lastEvent) return 'This survey was changed on another phone.';
  return `This survey changed first: ${lastEvent.actorName} ${lastEvent.to} it on ${formatDateTime(lastEvent.at)}.`;
}

/** Tells the user what happened to the survey, and to their own change. */
export function describeConflict(details: ConflictDetails): string {
  const { commandKind } = details.copy;
  if (commandKind === null) {
    return 'The server was restored from a backup that lacks your latest version, which is kept as a copy.';
  }
  return `${describeWinningChange(details)} ${UNAPPLIED_TEXTS[commandKind]}`;
}

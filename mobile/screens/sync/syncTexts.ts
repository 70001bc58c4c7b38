import type { SurveyCommandKind } from '@bargemark/domain';

import type { OutboxEntry } from '../../core/database/outboxTypes';
import type { ConflictDetails } from '../../services/sync/conflictDetails';
import type { RefusedEntry, WaitingEntry } from '../../services/sync/syncOverview';
import { formatDateTime } from '../../utils/formatDate';
import { formatCount } from '../../utils/formatText';

export const FULL_PULL_HINT = 'You can resolve this once everything has downloaded.';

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

export function getWaitingLabel({ kind, itemCount }: WaitingEntry): string {
  if (kind === 'photo.upload') return formatCount(itemCount, 'photo');
  if (kind === 'notification.read')
    return `${formatCount(itemCount, 'notification')} marked as read`;
  return OPERATION_LABELS[kind];
}

export function describeWait({ isBehindRefusal, createdAt }: WaitingEntry): string {
  return isBehindRefusal
    ? 'Held up by an error above'
    : `Waiting since ${formatDateTime(createdAt)}`;
}

export function describeDiscard({ kind, hasServerRecord }: RefusedEntry): string {
  if (kind === 'photo.upload') return 'This photo will not be uploaded, so nobody else can see it.';
  const isOnlyCopy = !hasServerRecord && (kind === 'survey.save' || kind === 'survey.submit');
  return isOnlyCopy
    ? 'This survey exists only on this phone. It will be deleted, with its readings and photos.'
    : 'This phone goes back to what the server has. Changes that you made to it afterwards are discarded too.';
}

const UNAPPLIED_TEXTS: Record<SurveyCommandKind, string> = {
  'survey.save': 'Your changes were not applied, and are kept as a copy.',
  'survey.submit': 'Your submission was not applied, and is kept as a copy.',
  'survey.delete': 'It was not deleted.',
  'survey.forward': 'Your signature was not applied.',
  'survey.approve': 'Your signature was not applied.',
  'survey.return': 'Your return was not applied.',
  'survey.reject': 'Your rejection was not applied.',
};

function describeWinningChange({ survey, isOwnSurvey }: ConflictDetails): string {
  if (!survey) return 'This survey is no longer available.';
  const lastEvent = survey.events.at(-1);
  // A save leaves no event, so the last event of a returned survey may be an old one.
  if (!lastEvent || (isOwnSurvey && survey.status === 'returned')) {
    return 'The server has another version of this survey, probably from another phone.';
  }
  return `This survey changed first: ${lastEvent.actorName} ${lastEvent.to} it on ${formatDateTime(lastEvent.at)}.`;
}

/** Tells the user what happened to the survey, and to their own change. */
export function describeConflict(details: ConflictDetails): string {
  const { commandKind } = details.copy;
  if (commandKind === null) {
    return 'Your latest version of this survey is no longer available from the server, for example after a restore from a backup. It is kept as a copy.';
  }
  return `${describeWinningChange(details)} ${UNAPPLIED_TEXTS[commandKind]}`;
}

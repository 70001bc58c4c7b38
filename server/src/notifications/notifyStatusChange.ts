import {
  formatTonnes,
  getNotificationAudience,
  isNotificationRecipient,
  type Actor,
  type NotificationEvent,
  type Survey,
} from '@bargemark/domain';

import type { Change } from '../database/transactions';
import { composeMail } from '../mail/composeMail';
import type { Mail, MailQueue } from '../mail/mailQueue';
import { listAudienceMembers } from '../members/queries';

import { insertNotifications } from './queries';

const SUBJECT_PHRASES: Record<NotificationEvent, string> = {
  submitted: 'was submitted for your review',
  forwarded: 'was forwarded for your approval',
  returned: 'was returned to you',
  approved: 'was approved',
  rejected: 'was rejected',
};

function describeCargo({ cargoTonnes, calculation }: Survey): string {
  if (cargoTonnes === null) return 'This is a light survey, without a cargo figure.';
  const note = calculation?.light ? '' : ' (no light survey was deducted)';
  return `Cargo: ${formatTonnes(cargoTonnes)}${note}`;
}

function composeNotification(
  to: string,
  event: NotificationEvent,
  actor: Actor,
  survey: Survey,
): Mail {
  const { id, surveyNumber, bargeName, clientName, type } = survey;
  const comment = survey.events.at(-1)?.comment;
  return composeMail(to, `Survey ${surveyNumber} (${bargeName}) ${SUBJECT_PHRASES[event]}`, [
    `The ${type} survey of ${bargeName} for ${clientName} was ${event} by ${actor.name}.`,
    describeCargo(survey),
    ...(comment ? [`Comment: ${comment}`] : []),
    `Open it in the Bargemark app: bargemark://surveys/${id}`,
    'You can turn these e-mails off under Profile in the app.',
  ]);
}

/** Notifies the audience of the status that `actor` has just moved `survey` to. */
export async function notifyStatusChange(
  change: Change,
  mailQueue: MailQueue,
  actor: Actor,
  survey: Survey,
): Promise<void> {
  const event = survey.status;
  if (event === 'draft') return;

  const audience = await listAudienceMembers(change, getNotificationAudience(survey));
  const recipients = audience.filter((member) => isNotificationRecipient(member, actor, survey));
  if (recipients.length === 0) return;

  const memberIds = recipients.map((member) => member.id);
  const mails = recipients
    .filter((member) => member.emailNotifications)
    .map((member) => composeNotification(member.email, event, actor, survey));
  await insertNotifications(change, memberIds, survey.id, event);
  await mailQueue.enqueue(change.transaction, mails);
}

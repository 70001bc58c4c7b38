import type { Role } from '../types/organization';
import type { Survey } from '../types/survey';

import { canViewSurvey, type Actor } from './permissions';

/** The members in `memberIds`, and every member whose `role` and `clientId` both match. */
export interface NotificationAudience {
  role: Role | null;
  clientId: string | null;
  memberIds: string[];
}

/** Returns who is notified that `survey` reached its status. */
export function getNotificationAudience(survey: Survey): NotificationAudience {
  const emptyAudience: NotificationAudience = { role: null, clientId: null, memberIds: [] };
  switch (survey.status) {
    case 'draft':
      return emptyAudience;
    case 'submitted':
      return { ...emptyAudience, role: 'broker' };
    case 'forwarded':
      return { ...emptyAudience, role: 'client', clientId: survey.clientId };
    case 'returned':
    case 'approved':
    case 'rejected':
      return {
        ...emptyAudience,
        memberIds: [survey.surveyorId, survey.brokerId].filter((id) => id !== null),
      };
  }
}

/** Returns whether the active `member` is notified that `actor` changed the status of `survey`. */
export function isNotificationRecipient(member: Actor, actor: Actor, survey: Survey): boolean {
  const { role, clientId, memberIds } = getNotificationAudience(survey);
  const isInAudience =
    memberIds.includes(member.id) || (member.role === role && member.clientId === clientId);
  return isInAudience && member.id !== actor.id && canViewSurvey(member, survey);
}

import type { Barge, Client, Member, Organization } from './organization';
import type { Survey, SurveyStatus } from './survey';

export type NotificationEvent = Exclude<SurveyStatus, 'draft'>;

export interface Notification {
  id: string;
  memberId: string;
  surveyId: string;
  event: NotificationEvent;
  read: boolean;
  at: string;
}

export interface Deletion {
  entity: 'survey' | 'client' | 'barge';
  id: string;
}

/** The response of `GET /sync`. */
export interface SyncPage {
  cursor: string;
  hasMore: boolean;
  requiresReset: boolean;
  /** True when `requiresReset` is caused by a database restore, not by a new role or client. */
  isRestored: boolean;
  organization: Organization | null;
  members: Member[];
  clients: Client[];
  barges: Barge[];
  surveys: Survey[];
  notifications: Notification[];
  deletions: Deletion[];
}

/** The response of `POST /outbox`. */
export interface OutboxResponse {
  itemId: string;
  /** Null if the survey is deleted or no longer visible. */
  survey: Survey | null;
}

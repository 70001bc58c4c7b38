import { SURVEY_STATUSES, type Role, type SurveyStatus } from '@bargemark/domain';

import { STATUS_LABELS } from '../../constants/labels';
import { STATUS_STYLES } from '../../constants/statusStyles';

/** One status, or the two in which a survey waits for a reviewer. */
export type StatusFilter = SurveyStatus | 'inReview';

export interface CountCardDefinition {
  label: string;
  statusFilter: StatusFilter;
}

export const STATUS_FILTER_LABELS: Record<StatusFilter, string> = {
  ...STATUS_LABELS,
  inReview: 'In review',
};

export const STATUS_FILTER_STYLES = {
  ...STATUS_STYLES,
  inReview: { tone: 'primary', icon: 'timer-sand' },
} as const;

const ALL_STATUS_FILTERS: StatusFilter[] = [...SURVEY_STATUSES, 'inReview'];

/** The filters that can match a survey which the role sees. */
export const ROLE_STATUS_FILTERS: Record<Role, StatusFilter[]> = {
  surveyor: ALL_STATUS_FILTERS,
  admin: ALL_STATUS_FILTERS,
  broker: SURVEY_STATUSES.filter((status) => status !== 'draft'),
  client: ['forwarded', 'approved', 'rejected'],
};

const OPEN_WORK_CARDS: CountCardDefinition[] = [
  { label: 'Drafts', statusFilter: 'draft' },
  { label: 'Returned', statusFilter: 'returned' },
  { label: 'In review', statusFilter: 'inReview' },
];

export const ROLE_COUNT_CARDS: Record<Role, CountCardDefinition[]> = {
  surveyor: OPEN_WORK_CARDS,
  admin: OPEN_WORK_CARDS,
  broker: [
    { label: 'To review', statusFilter: 'submitted' },
    { label: 'Returned', statusFilter: 'returned' },
    { label: 'With client', statusFilter: 'forwarded' },
  ],
  client: [
    { label: 'To approve', statusFilter: 'forwarded' },
    { label: 'Approved', statusFilter: 'approved' },
    { label: 'Rejected', statusFilter: 'rejected' },
  ],
};

export function getFilteredStatuses(statusFilter: StatusFilter): SurveyStatus[] {
  return statusFilter === 'inReview' ? ['submitted', 'forwarded'] : [statusFilter];
}

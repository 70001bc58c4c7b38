import type { SurveyStatus } from './survey';

export const ACTIVITY_GROUPINGS = ['status', 'client', 'surveyor', 'month'] as const;
export type ActivityGrouping = (typeof ACTIVITY_GROUPINGS)[number];

/** Surveys in these statuses add tonnes only to their own row of the status grouping. */
export const UNTOTALLED_STATUSES: readonly SurveyStatus[] = ['draft', 'rejected'];

/** The query of `GET /reports`. `from` and `to` are inclusive bounds on `surveyDate`. */
export interface ActivityReportQuery {
  groupBy: ActivityGrouping;
  from?: string;
  to?: string;
}

export interface ActivityReportRow {
  /** The status, the client's or surveyor's id, or YYYY-MM. Null for surveys without a client. */
  groupKey: string | null;
  groupLabel: string;
  surveyCount: number;
  totalTonnes: number;
  loadingTonnes: number;
  dischargeTonnes: number;
  approvedTonnes: number;
}

/** The response of `GET /reports`. */
export interface ActivityReport {
  rows: ActivityReportRow[];
}

import type { Calculation } from './calculation';
import type { Barge, Client, Role } from './organization';
import type { Dimensions, PartialDrafts, TankSounding } from './readings';

export const SURVEY_TYPES = ['loading', 'discharge'] as const;
export type SurveyType = (typeof SURVEY_TYPES)[number];

export const LOAD_CONDITIONS = ['loaded', 'light'] as const;
export type LoadCondition = (typeof LOAD_CONDITIONS)[number];

export const SURVEY_STATUSES = [
  'draft',
  'submitted',
  'forwarded',
  'approved',
  'returned',
  'rejected',
] as const;
export type SurveyStatus = (typeof SURVEY_STATUSES)[number];

export interface PhotoFields {
  id: string;
  takenAt: string;
  /** Lowercase hexadecimal. */
  sha256: string;
}

export interface Photo extends PhotoFields {
  /** Null until the file is uploaded. */
  remoteKey: string | null;
}

export interface Signature {
  id: string;
  role: Role;
  memberId: string;
  memberName: string;
  svgPath: string;
  signedAt: string;
}

export interface StatusEvent {
  id: string;
  from: SurveyStatus;
  to: SurveyStatus;
  actorId: string;
  actorName: string;
  comment: string | null;
  at: string;
}

/** The part of a survey that its surveyor edits. */
export interface SurveyFields extends PartialDrafts, Dimensions {
  type: SurveyType;
  loadCondition: LoadCondition;
  /** A calendar date, YYYY-MM-DD. */
  surveyDate: string;
  clientId: string | null;
  bargeId: string | null;
  linkedSurveyId: string | null;
  waterDensity: number | null;
  lat: number | null;
  lng: number | null;
  cargoName: string | null;
  declaredTonnes: number | null;
  remarks: string | null;
  tanks: TankSounding[];
  photos: PhotoFields[];
}

export interface Survey extends SurveyFields {
  id: string;
  orgId: string;
  /** Assigned by the server at the first submission. */
  surveyNumber: string | null;
  status: SurveyStatus;
  version: number;
  updatedAt: string;
  surveyorId: string;
  /** The broker who forwarded the survey. */
  brokerId: string | null;
  surveyorName: string;
  clientName: string | null;
  bargeName: string | null;
  /** Assigned by the server from `lat` and `lng`. */
  placeName: string | null;
  meanDraft: number | null;
  tankDeductTonnes: number;
  /** Null for a light survey, and while the calculation has an error. */
  cargoTonnes: number | null;
  /** Null while the calculation has an error. */
  calculation: Calculation | null;
  photos: Photo[];
  signatures: Signature[];
  /** Status changes, oldest first. */
  events: StatusEvent[];
  /** Assigned by the server at approval. */
  verificationUrl: string | null;
}

/** The records that a survey's ids refer to; each is null if its id is null or unknown. */
export interface SurveyReferences {
  client: Client | null;
  barge: Barge | null;
  linkedSurvey: Survey | null;
  /** The numbers of the other loaded surveys, rejected ones excluded, that link to `linkedSurvey`. */
  siblingSurveyNumbers: (string | null)[];
}

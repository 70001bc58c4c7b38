import type { DraftField } from './types/readings';

/** The catalogue of error codes, each with its HTTP status. */
export const ERROR_STATUSES = {
  invalid_request: 400,
  invalid_credentials: 401,
  invalid_access_token: 401,
  invalid_refresh_token: 401,
  forbidden: 403,
  not_found: 404,
  version_conflict: 409,
  payload_too_large: 413,
  incomplete_survey: 422,
  draft_exceeds_depth: 422,
  draft_outside_table_range: 422,
  invalid_light_survey: 422,
  negative_cargo: 422,
  calculation_changed: 422,
  invalid_transition: 422,
  send_back_mode_changed: 422,
  light_survey_changed: 422,
  invalid_reference: 422,
  photo_limit_exceeded: 422,
  invalid_photo: 422,
  record_in_use: 422,
  last_admin: 422,
  email_in_use: 422,
  invalid_invitation: 422,
  invalid_reset_code: 422,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export type RequiredField = DraftField | 'clientId' | 'bargeId' | 'displacementTable' | 'tanks';
export type ReferenceField = 'clientId' | 'bargeId' | 'linkedSurveyId';
export type LinkFault = 'missing' | 'not_light' | 'other_barge' | 'not_submitted' | 'sent_back';

/** The values that the app needs to describe an error in the user's words. */
export interface ErrorDetails {
  /** `invalid_credentials`: the password is right, but every membership was removed. */
  hasNoMembership?: boolean;
  /** `invalid_refresh_token`: the database was restored after the request's `cursor` was issued. */
  isRestored?: boolean;
  /** `incomplete_survey` */
  missingFields?: RequiredField[];
  /** `draft_exceeds_depth` */
  exceededDepth?: { field: DraftField; depthM: number };
  /** `draft_outside_table_range` */
  tableRange?: { meanDraft: number; minDraft: number; maxDraft: number; isLinkedSurvey: boolean };
  /** `invalid_light_survey` */
  linkFault?: LinkFault;
  /** `calculation_changed`: cargo tonnes, or displacement tonnes for a light survey. */
  changedFigure?: { signedTonnes: number | null; calculatedTonnes: number | null };
  /** `invalid_reference` */
  referenceField?: ReferenceField;
  /** `record_in_use` */
  usage?: { surveyCount: number; memberCount: number };
}

/** The `error` member of an HTTP error response. */
export interface ErrorBody {
  code: ErrorCode;
  message: string;
  details?: ErrorDetails;
}

/** A refusal by a product rule, on the phone or on the server. */
export class DomainError extends Error implements ErrorBody {
  readonly code: ErrorCode;
  readonly details?: ErrorDetails;

  constructor(code: ErrorCode, message: string, details?: ErrorDetails) {
    super(message);
    this.name = 'DomainError';
    this.code = code;
    this.details = details;
  }

  toJSON(): ErrorBody {
    return { code: this.code, message: this.message, details: this.details };
  }
}

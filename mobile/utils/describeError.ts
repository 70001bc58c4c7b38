import {
  DomainError,
  DRAFT_FIELDS,
  formatExactNumber,
  formatNumber,
  LIMITS,
  type ErrorBody,
  type ErrorCode,
  type ErrorDetails,
  type LinkFault,
  type ReferenceField,
  type RequiredField,
} from '@bargemark/domain';

import { DRAFT_LABELS } from '../constants/labels';

import { formatMetres } from './formatSurvey';
import { formatCount, joinList } from './formatText';

const UNKNOWN_ERROR_TEXT = 'Something went wrong. Try again.';

export const ERROR_TEXTS: Record<ErrorCode, string> = {
  invalid_request: 'One of the values is not valid. Check them and try again.',
  invalid_credentials: 'The e-mail or password is wrong.',
  invalid_access_token: 'Your sign-in could not be checked. Try again.',
  invalid_refresh_token: 'You were signed out. Sign in again.',
  forbidden: 'Your role does not allow this.',
  not_found: 'This was deleted or is no longer available to you.',
  version_conflict: 'This survey changed while you had it open. Check it again.',
  payload_too_large: 'This is too large to upload.',
  incomplete_survey: 'The survey is not complete.',
  draft_exceeds_depth: 'Draft above barge depth.',
  draft_outside_table_range: 'Draft outside table range.',
  invalid_light_survey: 'The linked light survey cannot be used.',
  negative_cargo: 'The cargo is negative. Check the drafts, the tanks and the light survey.',
  calculation_changed: 'The barge’s table or the light survey changed, and so did the figure.',
  invalid_transition: 'This survey has moved on to another step.',
  send_back_mode_changed:
    'Your admin changed what sending back does, so the survey is still Submitted.',
  light_survey_changed:
    'The light survey behind this figure was sent back or changed after signing.',
  invalid_reference: 'It refers to something that was deleted.',
  photo_limit_exceeded: `Limit ${LIMITS.photoCount} photos`,
  invalid_photo: 'The photo file is damaged or missing.',
  record_in_use: 'It cannot be deleted while it is in use.',
  last_admin: 'The organization needs at least one admin. Make someone else an admin first.',
  email_in_use: 'This e-mail address is already in use.',
  invalid_invitation:
    'The invitation code is wrong, expired, already used or for another e-mail address.',
  invalid_reset_code: 'The code is wrong, expired or already used. Ask for a new one.',
  rate_limited: 'Too many attempts. Wait a while and try again.',
  internal_error: 'The server has a problem. Try again in a moment.',
  service_unavailable: 'The server is unavailable. Try again in a moment.',
};

const LINK_FAULT_TEXTS: Record<LinkFault, string> = {
  missing: 'It no longer exists.',
  not_light: 'It is a loaded survey.',
  other_barge: 'It belongs to another barge.',
  not_submitted: 'Sign and submit it first.',
  sent_back: 'It was returned or rejected.',
};

const REFERENCE_NAMES: Record<ReferenceField, string> = {
  clientId: 'client',
  bargeId: 'barge',
  linkedSurveyId: 'light survey',
};

function describeMissingDrafts(missingFields: RequiredField[]): string | false {
  const draftNames = DRAFT_FIELDS.filter((field) => missingFields.includes(field)).map((field) =>
    DRAFT_LABELS[field].toLowerCase(),
  );
  if (draftNames.length === 0) return false;
  return draftNames.length === 1
    ? `the ${draftNames[0]} draft`
    : formatCount(draftNames.length, 'draft');
}

function describeMissingFields(missingFields: RequiredField[]): string {
  const names = [
    missingFields.includes('clientId') && 'a client',
    missingFields.includes('bargeId') && 'a barge',
    missingFields.includes('displacementTable') && 'the barge’s table (ask your admin)',
    describeMissingDrafts(missingFields),
    missingFields.includes('tanks') && 'a weight or volume for each tank',
  ];
  return `Still needed: ${joinList(names.filter((name) => name !== false))}.`;
}

function describeFigure(tonnes: number | null): string {
  return tonnes === null ? 'no cargo' : `${formatExactNumber(tonnes, 2)} t`;
}

function describeDetails({
  exceededDepth,
  tableRange,
  linkFault,
  changedFigure,
  referenceField,
  usage,
}: ErrorDetails): string | null {
  if (exceededDepth) {
    return `${DRAFT_LABELS[exceededDepth.field]} is more than ${formatMetres(exceededDepth.depthM)}.`;
  }
  if (tableRange) {
    const subject = tableRange.isLinkedSurvey ? 'The light survey’s mean' : 'The mean';
    return `${subject} is ${formatNumber(tableRange.meanDraft, 3)} m; the table covers ${formatExactNumber(tableRange.minDraft, 2)} to ${formatMetres(tableRange.maxDraft)}.`;
  }
  if (changedFigure) {
    return `You signed ${describeFigure(changedFigure.signedTonnes)}; it is now ${describeFigure(changedFigure.calculatedTonnes)}.`;
  }
  if (usage) {
    const users = [
      usage.surveyCount > 0 && formatCount(usage.surveyCount, 'survey'),
      usage.memberCount > 0 && formatCount(usage.memberCount, 'client approver'),
    ];
    return `Used by ${joinList(users.filter((user) => user !== false))}.`;
  }
  if (referenceField) return `Choose another ${REFERENCE_NAMES[referenceField]}.`;
  return linkFault ? LINK_FAULT_TEXTS[linkFault] : null;
}

/** Returns a coded error in the user's words. */
export function describeErrorBody({ code, details }: ErrorBody): string {
  if (details?.missingFields) return describeMissingFields(details.missingFields);
  // A newer server may send a code that this version does not know.
  const text = ERROR_TEXTS[code] ?? UNKNOWN_ERROR_TEXT;
  const detailText = details && describeDetails(details);
  return detailText ? `${text} ${detailText}` : text;
}

/** Returns any thrown `error` in the user's words. */
export function describeError(error: unknown): string {
  if (error instanceof DomainError) return describeErrorBody(error);
  if (error instanceof Error && error.name === 'NetworkError') {
    return 'The server cannot be reached. Check your connection and try again.';
  }
  return UNKNOWN_ERROR_TEXT;
}

import type {
  DraftField,
  LoadCondition,
  Role,
  Station,
  SurveyCommandKind,
  SurveyStatus,
  SurveyType,
} from '@bargemark/domain';

export const ROLE_LABELS: Record<Role, string> = {
  surveyor: 'Surveyor',
  broker: 'Broker',
  client: 'Client approver',
  admin: 'Admin',
};

export const STATUS_LABELS: Record<SurveyStatus, string> = {
  draft: 'Draft',
  submitted: 'Submitted',
  forwarded: 'Forwarded',
  approved: 'Approved',
  returned: 'Returned',
  rejected: 'Rejected',
};

export const SURVEY_TYPE_LABELS: Record<SurveyType, string> = {
  loading: 'Loading',
  discharge: 'Discharge',
};

export const LOAD_CONDITION_LABELS: Record<LoadCondition, string> = {
  loaded: 'Loaded',
  light: 'Light',
};

export const STATION_LABELS: Record<Station, string> = {
  forward: 'Forward',
  midship: 'Midship',
  aft: 'Aft',
};

export const DRAFT_LABELS: Record<DraftField, string> = {
  fwdP: 'Forward port',
  fwdS: 'Forward starboard',
  midP: 'Midship port',
  midS: 'Midship starboard',
  aftP: 'Aft port',
  aftS: 'Aft starboard',
};

export const COMMAND_LABELS: Record<SurveyCommandKind, string> = {
  'survey.save': 'Save',
  'survey.delete': 'Delete draft',
  'survey.submit': 'Sign and Submit',
  'survey.forward': 'Forward',
  'survey.approve': 'Approve',
  'survey.return': 'Return to Surveyor',
  'survey.reject': 'Reject',
};

export const NO_LIGHT_SURVEY_NOTE = 'No light survey was deducted';

/** Stands in for a value that was not entered. */
export const BLANK_VALUE = '—';

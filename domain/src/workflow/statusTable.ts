import type { SurveyCommandKind } from '../types/command';
import type { Role, SendBackMode } from '../types/organization';
import type { SurveyStatus } from '../types/survey';

export interface StatusRule {
  kind: SurveyCommandKind;
  role: Role;
  from: SurveyStatus;
  to: SurveyStatus;
  /** If present, the rule applies only while the organization has this mode. */
  sendBackMode?: SendBackMode;
}

/** Every permitted survey command. Buttons, signature pads and the server derive from it. */
// prettier-ignore
export const STATUS_TABLE: readonly StatusRule[] = [
  { kind: 'survey.save',    role: 'surveyor', from: 'draft',     to: 'draft' },
  { kind: 'survey.delete',  role: 'surveyor', from: 'draft',     to: 'draft' },
  { kind: 'survey.submit',  role: 'surveyor', from: 'draft',     to: 'submitted' },
  { kind: 'survey.save',    role: 'surveyor', from: 'returned',  to: 'returned' },
  { kind: 'survey.submit',  role: 'surveyor', from: 'returned',  to: 'submitted' },
  { kind: 'survey.forward', role: 'broker',   from: 'submitted', to: 'forwarded' },
  { kind: 'survey.return',  role: 'broker',   from: 'submitted', to: 'returned', sendBackMode: 'return' },
  { kind: 'survey.reject',  role: 'broker',   from: 'submitted', to: 'rejected', sendBackMode: 'reject' },
  { kind: 'survey.approve', role: 'client',   from: 'forwarded', to: 'approved' },
  { kind: 'survey.reject',  role: 'client',   from: 'forwarded', to: 'rejected' },
];

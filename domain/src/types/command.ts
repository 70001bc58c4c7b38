import type { SurveyFields } from './survey';

/** A signature, with the figures that its signer saw. Each figure that is present is checked. */
export interface SignaturePayload {
  svgPath: string;
  signedCargoTonnes?: number | null;
  /** The figure that is signed on a light survey. */
  signedDisplacementTonnes?: number;
}

export interface SurveyCommandPayloads {
  'survey.save': SurveyFields;
  'survey.delete': Record<string, never>;
  'survey.submit': SignaturePayload & { signedCargoTonnes: number | null };
  'survey.forward': SignaturePayload;
  'survey.approve': SignaturePayload;
  'survey.return': { comment: string };
  'survey.reject': { comment: string };
}

export type SurveyCommandKind = keyof SurveyCommandPayloads;

/** A command as a screen requests it, before it has an id and a time. */
export type SurveyCommandInput<Kind extends SurveyCommandKind = SurveyCommandKind> = {
  [K in Kind]: {
    kind: K;
    surveyId: string;
    /** The version that the screen displayed; 0 for a new survey. */
    version: number;
    payload: SurveyCommandPayloads[K];
  };
}[Kind];

/** The body of `POST /outbox`. */
export type SurveyCommand<Kind extends SurveyCommandKind = SurveyCommandKind> =
  SurveyCommandInput<Kind> & {
    /** The idempotency key, and the id of the command's event and signature. */
    id: string;
    /** The device time of the action. */
    createdAt: string;
  };

import { getAvailableCommands, type Survey } from '@bargemark/domain';

import { getSendBackMode } from '../services/organization/membership';

import { useMembership } from './useServices';

const SIGNED_KINDS = ['survey.submit', 'survey.forward', 'survey.approve'] as const;
const SEND_BACK_KINDS = ['survey.return', 'survey.reject'] as const;

export type SignedKind = (typeof SIGNED_KINDS)[number];
export type SendBackKind = (typeof SEND_BACK_KINDS)[number];

/** Returns how the member can move `survey` on: with a signature, or back with a comment. */
export function useAvailableCommands(survey: Survey): {
  signedKind?: SignedKind;
  sendBackKind?: SendBackKind;
} {
  const membership = useMembership();
  const kinds = getAvailableCommands(membership.member, survey, getSendBackMode(membership));
  return {
    signedKind: SIGNED_KINDS.find((kind) => kinds.includes(kind)),
    sendBackKind: SEND_BACK_KINDS.find((kind) => kinds.includes(kind)),
  };
}

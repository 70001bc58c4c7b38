import type { Calculation } from '@bargemark/domain';

import type { StatusAction } from './surveyCommands';

export type SignedAction = Extract<StatusAction, { payload: { svgPath: string } }>;

/** Returns the action of signing `calculation`, the one that the screen displayed. */
export function buildSignedAction(
  kind: SignedAction['kind'],
  svgPath: string,
  { cargoTonnes, current }: Calculation,
): SignedAction {
  const signedDisplacementTonnes = cargoTonnes === null ? current.displacementTonnes : undefined;
  return { kind, payload: { svgPath, signedCargoTonnes: cargoTonnes, signedDisplacementTonnes } };
}

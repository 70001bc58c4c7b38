import { calculateCargo, type CargoResult } from '../calculation/calculateCargo';
import { createIncompleteSurveyError } from '../calculation/calculationInput';
import { DomainError } from '../errors';
import type { SurveyCommandPayloads } from '../types/command';
import type { Survey, SurveyReferences } from '../types/survey';

import { storeCargoResult } from './surveyContent';

/** Returns what blocks submission: a missing client, which `result` does not need, or its error. */
export function findSubmissionError(
  result: CargoResult,
  references: SurveyReferences,
): DomainError | null {
  if (references.client) return result.error;
  return createIncompleteSurveyError(['clientId', ...(result.error?.details?.missingFields ?? [])]);
}

function assertSignedFigure(
  parameter: string,
  signedTonnes: number | null,
  calculatedTonnes: number | null,
): void {
  if (signedTonnes === calculatedTonnes) return;
  throw new DomainError(
    'calculation_changed',
    `${parameter} ${String(signedTonnes)} differs from the calculated ${String(calculatedTonnes)}`,
    { changedFigure: { signedTonnes, calculatedTonnes } },
  );
}

/** Recalculates `survey` for submission. Throws unless the result is the figure in `payload`. */
export function finalizeCalculation(
  survey: Survey,
  payload: SurveyCommandPayloads['survey.submit'],
  references: SurveyReferences,
): Survey {
  const result = calculateCargo(survey, references);
  const error = findSubmissionError(result, references);
  if (error) throw error;

  assertSignedFigure('signedCargoTonnes', payload.signedCargoTonnes, result.cargoTonnes);
  if (payload.signedDisplacementTonnes !== undefined) {
    const displacementTonnes = result.calculation?.current.displacementTonnes ?? null;
    assertSignedFigure(
      'signedDisplacementTonnes',
      payload.signedDisplacementTonnes,
      displacementTonnes,
    );
  }
  return storeCargoResult(survey, result, references);
}

import { calculateCargo, type CargoResult } from '../calculation/calculateCargo';
import { createIncompleteSurveyError } from '../calculation/calculationInput';
import { DomainError } from '../errors';
import type { SignaturePayload } from '../types/command';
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

/**
 * Throws `calculation_changed` unless `survey` has the figures that were signed. The version does
 * not cover this: a table edit keeps it, and after a database restore version numbers repeat.
 */
export function assertSignedFigures(
  survey: Survey,
  { signedCargoTonnes, signedDisplacementTonnes }: SignaturePayload,
): void {
  if (signedCargoTonnes !== undefined) {
    assertSignedFigure('signedCargoTonnes', signedCargoTonnes, survey.cargoTonnes);
  }
  if (signedDisplacementTonnes !== undefined) {
    const displacementTonnes = survey.calculation?.current.displacementTonnes ?? null;
    assertSignedFigure('signedDisplacementTonnes', signedDisplacementTonnes, displacementTonnes);
  }
}

/** Recalculates `survey` for submission, or throws the error that blocks it. */
export function finalizeCalculation(survey: Survey, references: SurveyReferences): Survey {
  const result = calculateCargo(survey, references);
  const error = findSubmissionError(result, references);
  if (error) throw error;
  return storeCargoResult(survey, result, references);
}

import { DomainError } from '../errors';
import { roundFraction, subtractFractions, toFraction } from '../numbers/decimal';
import type { Calculation, SurveyWarning } from '../types/calculation';
import type { SurveyFields, SurveyReferences } from '../types/survey';

import { resolveCalculationInput } from './calculationInput';
import { calculateDisplacement, INTERMEDIATE_DECIMAL_COUNT } from './displacement';
import { calculateMeanDraft, hasAllDrafts, resolveDimensions } from './drafts';
import { pickReadings } from './lightSurvey';
import { sumTankTonnes } from './tanks';
import { getSurveyWarnings } from './warnings';

const CARGO_DECIMAL_COUNT = 2;

export interface CargoResult {
  /** Present as soon as all six drafts are, even with an `error`. */
  meanDraft: number | null;
  /** Null for a light survey and with an `error`. */
  cargoTonnes: number | null;
  /** Null with an `error`, except `negative_cargo`, whose steps show the cause. */
  calculation: Calculation | null;
  warnings: SurveyWarning[];
  error: DomainError | null;
}

function buildCalculation(fields: SurveyFields, references: SurveyReferences): Calculation {
  const { readings, table, lightSurvey } = resolveCalculationInput(fields, references);
  const current = calculateDisplacement(readings, table, { isLinkedSurvey: false });
  const light = lightSurvey && calculateDisplacement(lightSurvey, table, { isLinkedSurvey: true });

  const difference = light
    ? subtractFractions(current.exactTonnes, light.exactTonnes)
    : current.exactTonnes;
  const tankDeduction = sumTankTonnes(readings.tanks).minus(
    sumTankTonnes(lightSurvey?.tanks ?? []),
  );
  const cargo = subtractFractions(difference, toFraction(tankDeduction));
  const cargoTonnes =
    fields.loadCondition === 'light' ? null : roundFraction(cargo, CARGO_DECIMAL_COUNT);

  return {
    dimensions: resolveDimensions(fields, references.barge),
    tableDensity: table.tableDensity,
    current: current.steps,
    light: light && {
      ...light.steps,
      surveyNumber: lightSurvey.surveyNumber,
      surveyDate: lightSurvey.surveyDate,
      readings: pickReadings(lightSurvey),
    },
    displacementDifferenceTonnes: roundFraction(difference, INTERMEDIATE_DECIMAL_COUNT),
    tankDeductTonnes: tankDeduction.toNumber(),
    cargoTonnes,
    warnings: getSurveyWarnings(fields, references, cargoTonnes),
  };
}

/** Calculates the cargo of `fields`. A rule that blocks the result is returned as `error`. */
export function calculateCargo(fields: SurveyFields, references: SurveyReferences): CargoResult {
  const meanDraft = hasAllDrafts(fields) ? calculateMeanDraft(fields) : null;

  let calculation: Calculation;
  try {
    calculation = buildCalculation(fields, references);
  } catch (error) {
    if (!(error instanceof DomainError)) throw error;
    const warnings = getSurveyWarnings(fields, references, null);
    return { meanDraft, cargoTonnes: null, calculation: null, warnings, error };
  }

  const { cargoTonnes, warnings } = calculation;
  if (cargoTonnes !== null && cargoTonnes < 0) {
    const error = new DomainError('negative_cargo', `cargoTonnes ${cargoTonnes} is negative`);
    return { meanDraft, cargoTonnes: null, calculation, warnings, error };
  }
  return { meanDraft, cargoTonnes, calculation, warnings, error: null };
}

import { DomainError } from '../errors';
import { roundDecimal, roundFraction, toDecimal, type Fraction } from '../numbers/decimal';
import type { DisplacementCalculation } from '../types/calculation';
import type { DisplacementRow, DisplacementTable } from '../types/organization';
import type { Readings } from '../types/readings';

import { calculateMeanDraft, calculateStationMeans } from './drafts';
import { sumTankTonnes } from './tanks';

const FRESH_WATER_DENSITY = 1;
const CENTIMETRES_PER_METRE = 100;

export const INTERMEDIATE_DECIMAL_COUNT = 3;

interface LookupOptions {
  isLinkedSurvey: boolean;
}

interface Displacement {
  exactTonnes: Fraction;
  steps: DisplacementCalculation;
}

/** Returns the two adjacent rows that enclose `meanDraft`, or throws `draft_outside_table_range`. */
export function requireEnclosingRows(
  { rows }: DisplacementTable,
  meanDraft: number,
  { isLinkedSurvey }: LookupOptions,
): [DisplacementRow, DisplacementRow] {
  const upperIndex = rows.findIndex((row, index) => index > 0 && row.draftM >= meanDraft);
  const lowerRow = rows[upperIndex - 1];
  const upperRow = rows[upperIndex];
  if (lowerRow && upperRow && lowerRow.draftM <= meanDraft) return [lowerRow, upperRow];

  const minDraft = rows.at(0)?.draftM ?? 0;
  const maxDraft = rows.at(-1)?.draftM ?? 0;
  const parameter = isLinkedSurvey ? 'linked survey meanDraft' : 'meanDraft';
  throw new DomainError(
    'draft_outside_table_range',
    `${parameter} ${meanDraft} is outside the table range ${minDraft} to ${maxDraft}`,
    { tableRange: { meanDraft, minDraft, maxDraft, isLinkedSurvey } },
  );
}

/** Returns the slope from `lowerRow` to `upperRow`, whose drafts must differ. */
export function calculateTonnesPerCm(lowerRow: DisplacementRow, upperRow: DisplacementRow): number {
  const slope = {
    numerator: toDecimal(upperRow.tonnes).minus(lowerRow.tonnes),
    denominator: toDecimal(upperRow.draftM).minus(lowerRow.draftM).times(CENTIMETRES_PER_METRE),
  };
  return roundFraction(slope, INTERMEDIATE_DECIMAL_COUNT);
}

export function calculateDisplacement(
  readings: Readings,
  table: DisplacementTable,
  options: LookupOptions,
): Displacement {
  const meanDraft = calculateMeanDraft(readings);
  const [lowerRow, upperRow] = requireEnclosingRows(table, meanDraft, options);
  const draftStep = toDecimal(upperRow.draftM).minus(lowerRow.draftM);
  const tonnesStep = toDecimal(upperRow.tonnes).minus(lowerRow.tonnes);
  const draftOffset = toDecimal(meanDraft).minus(lowerRow.draftM);
  const tableTonnes = {
    numerator: draftStep.times(lowerRow.tonnes).plus(tonnesStep.times(draftOffset)),
    denominator: draftStep,
  };

  const waterDensity = readings.waterDensity ?? FRESH_WATER_DENSITY;
  const exactTonnes = {
    numerator: tableTonnes.numerator.times(waterDensity),
    denominator: tableTonnes.denominator.times(table.tableDensity),
  };

  const { forward, midship, aft } = calculateStationMeans(readings);
  return {
    exactTonnes,
    steps: {
      forwardMean: forward.toNumber(),
      midshipMean: midship.toNumber(),
      aftMean: aft.toNumber(),
      meanDraft,
      lowerRow,
      upperRow,
      tonnesPerCm: calculateTonnesPerCm(lowerRow, upperRow),
      tableTonnes: roundFraction(tableTonnes, INTERMEDIATE_DECIMAL_COUNT),
      waterDensity,
      isWaterDensityAssumed: readings.waterDensity === null,
      displacementTonnes: roundFraction(exactTonnes, INTERMEDIATE_DECIMAL_COUNT),
      tankTonnes: roundDecimal(sumTankTonnes(readings.tanks), INTERMEDIATE_DECIMAL_COUNT),
    },
  };
}

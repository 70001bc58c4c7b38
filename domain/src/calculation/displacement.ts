import { roundDecimal, roundFraction, toDecimal, type Fraction } from '../numbers/decimal';
import type { DisplacementCalculation } from '../types/calculation';
import type { DisplacementRow, DisplacementTable } from '../types/organization';
import type { Readings } from '../types/readings';

import { calculateMeanDraft, calculateStationMeans } from './drafts';
import { sumTankTonnes } from './tanks';

const FRESH_WATER_DENSITY = 1;
const CENTIMETRES_PER_METRE = 100;

export const INTERMEDIATE_DECIMAL_COUNT = 3;

export interface Displacement {
  exactTonnes: Fraction;
  steps: DisplacementCalculation;
}

/** Returns the two adjacent `rows` that enclose `draftM`, or null if it is outside their range. */
function findEnclosingRows(
  rows: DisplacementRow[],
  draftM: number,
): [DisplacementRow, DisplacementRow] | null {
  const upperIndex = rows.findIndex((row, index) => index > 0 && row.draftM >= draftM);
  const lowerRow = rows[upperIndex - 1];
  const upperRow = rows[upperIndex];
  return lowerRow && upperRow && lowerRow.draftM <= draftM ? [lowerRow, upperRow] : null;
}

/** Returns the displacement for `readings`, or null if their mean draft is outside `table`. */
export function calculateDisplacement(
  readings: Readings,
  table: DisplacementTable,
): Displacement | null {
  const meanDraft = calculateMeanDraft(readings);
  const enclosingRows = findEnclosingRows(table.rows, meanDraft);
  if (!enclosingRows) return null;

  const [lowerRow, upperRow] = enclosingRows;
  const draftStep = toDecimal(upperRow.draftM).minus(lowerRow.draftM);
  const tonnesStep = toDecimal(upperRow.tonnes).minus(lowerRow.tonnes);
  const draftOffset = toDecimal(meanDraft).minus(lowerRow.draftM);
  const tonnesPerCm = {
    numerator: tonnesStep,
    denominator: draftStep.times(CENTIMETRES_PER_METRE),
  };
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
      tonnesPerCm: roundFraction(tonnesPerCm, INTERMEDIATE_DECIMAL_COUNT),
      tableTonnes: roundFraction(tableTonnes, INTERMEDIATE_DECIMAL_COUNT),
      waterDensity,
      isWaterDensityAssumed: readings.waterDensity === null,
      displacementTonnes: roundFraction(exactTonnes, INTERMEDIATE_DECIMAL_COUNT),
      tankTonnes: roundDecimal(sumTankTonnes(readings.tanks), INTERMEDIATE_DECIMAL_COUNT),
    },
  };
}

import { INTERMEDIATE_DECIMAL_COUNT } from '../calculation/displacement';
import { roundDecimal, toDecimal } from '../numbers/decimal';
import type { DisplacementRow } from '../types/organization';
import type { SlopeWarning } from '../types/tableImport';

import { getQuantile } from './quantile';
import { findRowProblems } from './rowProblems';

// The margin keeps binary rounding from reporting a step of exactly 20%.
const MAX_DEVIATION = 0.2 + 1e-9;
const NEIGHBOUR_COUNT_PER_SIDE = 2;
const WINDOW_LENGTH = 2 * NEIGHBOUR_COUNT_PER_SIDE + 1;

/** The interval between two adjacent rows. Step `i` ends at row `i + 1`. */
interface Step {
  lowerRow: DisplacementRow;
  upperRow: DisplacementRow;
  expectedTonnes: number;
  /** The relative difference from the median slope: 0.2 is 20% steeper. */
  deviation: number;
}

function calculateSteps(rows: DisplacementRow[]): Step[] {
  const intervals = rows.slice(1).map((upperRow, index) => {
    const lowerRow = rows[index] ?? upperRow;
    const heightM = upperRow.draftM - lowerRow.draftM;
    return { lowerRow, upperRow, heightM, slope: (upperRow.tonnes - lowerRow.tonnes) / heightM };
  });
  const slopes = intervals.map(({ slope }) => slope);
  const maxStartIndex = slopes.length - WINDOW_LENGTH;

  return intervals.map(({ lowerRow, upperRow, heightM, slope }, index) => {
    // The window includes the step, so a lasting change of slope at a hull knuckle is no outlier.
    const startIndex = Math.max(0, Math.min(index - NEIGHBOUR_COUNT_PER_SIDE, maxStartIndex));
    const medianSlope = getQuantile(slopes.slice(startIndex, startIndex + WINDOW_LENGTH), 0.5);
    const expectedTonnes = medianSlope * heightM;
    return { lowerRow, upperRow, expectedTonnes, deviation: slope / medianSlope - 1 };
  });
}

/** A mistyped row moves the steps on its two sides in opposite directions. An end row has one. */
function findSuspectRowIndex(steps: Step[], stepIndex: number, deviation: number): number {
  const previousOpposition = -Math.sign(deviation) * (steps[stepIndex - 1]?.deviation ?? 0);
  const nextOpposition = -Math.sign(deviation) * (steps[stepIndex + 1]?.deviation ?? 0);
  if (Math.max(previousOpposition, nextOpposition) > MAX_DEVIATION / 2) {
    return previousOpposition > nextOpposition ? stepIndex : stepIndex + 1;
  }
  return stepIndex === 0 ? 0 : stepIndex + 1;
}

/**
 * Returns the rows whose step is more than 20% from the median slope around it. Slopes are
 * undefined while `findRowProblems` reports anything, so the result is then empty. `rowNumbers`
 * has the number to report for each row; by default rows are counted from 1.
 */
export function findSlopeWarnings(
  rows: DisplacementRow[],
  rowNumbers: number[] = [],
): SlopeWarning[] {
  if (findRowProblems(rows).length > 0) return [];

  const steps = calculateSteps(rows);
  const suspectIndexes = new Set(
    steps.flatMap(({ deviation }, index) =>
      Math.abs(deviation) > MAX_DEVIATION ? [findSuspectRowIndex(steps, index, deviation)] : [],
    ),
  );

  return rows.flatMap(({ draftM }, rowIndex) => {
    const step = steps[Math.max(0, rowIndex - 1)];
    if (!suspectIndexes.has(rowIndex) || !step || !Number.isFinite(step.expectedTonnes)) return [];
    return {
      rowIndex,
      rowNumber: rowNumbers[rowIndex] ?? rowIndex + 1,
      draftM,
      addedTonnes: toDecimal(step.upperRow.tonnes).minus(step.lowerRow.tonnes).toNumber(),
      expectedTonnes: roundDecimal(toDecimal(step.expectedTonnes), INTERMEDIATE_DECIMAL_COUNT),
    };
  });
}

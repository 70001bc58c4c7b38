import { roundDecimal, toDecimal } from '../numbers/decimal';
import { formatSignedNumber } from '../numbers/formatNumber';

export const DIFFERENCE_TOLERANCE_PERCENT = 0.5;

// Enough to tell 0.01 t above the tolerance from the tolerance at the largest allowed cargo.
const MAX_PERCENT_DECIMAL_COUNT = 10;

export interface TonnesDifference {
  differenceTonnes: number;
  /** Relative to the reference; null if the reference is 0 or the quotient overflows. */
  percent: number | null;
  exceedsTolerance: boolean;
}

/** Returns `tonnes` minus `referenceTonnes`. The tolerance applies to the unrounded magnitude. */
export function calculateTonnesDifference(
  tonnes: number,
  referenceTonnes: number,
): TonnesDifference {
  const difference = toDecimal(tonnes).minus(referenceTonnes);
  const scaledDifference = difference.times(100);
  const percent = referenceTonnes === 0 ? null : scaledDifference.div(referenceTonnes).toNumber();
  return {
    differenceTonnes: difference.toNumber(),
    percent: Number.isFinite(percent) ? percent : null,
    exceedsTolerance: scaledDifference
      .abs()
      .gt(toDecimal(referenceTonnes).times(DIFFERENCE_TOLERANCE_PERCENT)),
  };
}

/**
 * Formats `percent` with its sign and `decimalCount` decimals. A value above the tolerance gets
 * more decimals where it would otherwise read as the tolerance itself, as in `−0.504%`.
 */
export function formatDifferencePercent(percent: number, decimalCount: number): string {
  const magnitude = Math.abs(percent);
  const readsAsTolerance =
    magnitude > DIFFERENCE_TOLERANCE_PERCENT &&
    roundDecimal(toDecimal(magnitude), decimalCount) === DIFFERENCE_TOLERANCE_PERCENT;
  return readsAsTolerance && decimalCount < MAX_PERCENT_DECIMAL_COUNT
    ? formatDifferencePercent(percent, decimalCount + 1)
    : `${formatSignedNumber(percent, decimalCount)}%`;
}

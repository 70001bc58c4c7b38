import Big from 'big.js';

// Division truncates, so rounding its result half up equals rounding the exact quotient.
const TruncatingBig = Big();
TruncatingBig.RM = Big.roundDown;
TruncatingBig.DP = 12;

export type Decimal = Big;

/** An exact quotient. Its division is deferred because the decimal expansion may not terminate. */
export interface Fraction {
  numerator: Decimal;
  denominator: Decimal;
}

export function toDecimal(value: number | string | Decimal): Decimal {
  return new TruncatingBig(value);
}

/** Rounds `value` half away from zero to `decimalCount` decimals. The result is never -0. */
export function roundDecimal(value: Decimal, decimalCount: number): number {
  const rounded = value.round(decimalCount, Big.roundHalfUp);
  return rounded.eq(0) ? 0 : rounded.toNumber();
}

export function toFraction(value: Decimal): Fraction {
  return { numerator: value, denominator: toDecimal(1) };
}

export function subtractFractions(left: Fraction, right: Fraction): Fraction {
  return {
    numerator: left.numerator
      .times(right.denominator)
      .minus(right.numerator.times(left.denominator)),
    denominator: left.denominator.times(right.denominator),
  };
}

export function roundFraction(fraction: Fraction, decimalCount: number): number {
  return roundDecimal(fraction.numerator.div(fraction.denominator), decimalCount);
}

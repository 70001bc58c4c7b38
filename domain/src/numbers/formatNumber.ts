import { roundDecimal, toDecimal } from './decimal';

const MINUS_SIGN = '−';

/** Formats `value` with `decimalCount` decimals, rounded half up, as in `−1,234.50`. */
export function formatNumber(value: number, decimalCount: number): string {
  const rounded = roundDecimal(toDecimal(value), decimalCount);
  const digits = toDecimal(Math.abs(rounded))
    .toFixed(decimalCount)
    .replace(/^\d+/, (integerPart) => integerPart.replace(/\B(?=(\d{3})+$)/g, ','));
  return rounded < 0 ? MINUS_SIGN + digits : digits;
}

/** Formats like `formatNumber`, with a plus sign before a positive result. */
export function formatSignedNumber(value: number, decimalCount: number): string {
  const isPositive = roundDecimal(toDecimal(value), decimalCount) > 0;
  return (isPositive ? '+' : '') + formatNumber(value, decimalCount);
}

/** Formats a measured `value` without rounding, padded to `minDecimalCount` decimals. */
export function formatExactNumber(value: number, minDecimalCount: number): string {
  const [, decimals = ''] = toDecimal(value).toFixed().split('.');
  return formatNumber(value, Math.max(minDecimalCount, decimals.length));
}

/** Formats a cargo figure, as in `1,000.00 t`. */
export function formatTonnes(tonnes: number): string {
  return `${formatNumber(tonnes, 2)} t`;
}

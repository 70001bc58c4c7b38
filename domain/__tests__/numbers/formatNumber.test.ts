import { formatExactNumber, formatNumber, formatSignedNumber, formatTonnes } from '../../src';

test.each([
  [1234567.891, 2, '1,234,567.89'],
  [1.005, 2, '1.01'],
  [-1.005, 2, '−1.01'],
  [999.995, 2, '1,000.00'],
  [-0.004, 2, '0.00'],
  [0.12345, 5, '0.12345'],
  [1234.5, 0, '1,235'],
])('formatNumber writes %d with %d decimals as %s', (value, decimalCount, expectedText) => {
  expect(formatNumber(value, decimalCount)).toBe(expectedText);
});

test.each([
  [4.7, '+4.70'],
  [-4.7, '−4.70'],
  [0.004, '0.00'],
])('formatSignedNumber writes %d as %s', (value, expectedText) => {
  expect(formatSignedNumber(value, 2)).toBe(expectedText);
});

test.each([
  [1.5, '1.50'],
  [2534.8712, '2,534.8712'],
  [1e-7, '0.0000001'],
])('formatExactNumber writes %d as %s', (value, expectedText) => {
  expect(formatExactNumber(value, 2)).toBe(expectedText);
});

test('formatTonnes writes two decimals and the unit', () => {
  expect(formatTonnes(1000)).toBe('1,000.00 t');
});

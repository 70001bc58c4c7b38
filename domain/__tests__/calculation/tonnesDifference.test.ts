import { calculateTonnesDifference, formatDifferencePercent } from '../../src';

test.each([
  { tonnes: 990, differenceTonnes: -10, percent: -1, exceedsTolerance: true },
  { tonnes: 995, differenceTonnes: -5, percent: -0.5, exceedsTolerance: false },
  { tonnes: 994.99, differenceTonnes: -5.01, percent: -0.501, exceedsTolerance: true },
  { tonnes: 1005, differenceTonnes: 5, percent: 0.5, exceedsTolerance: false },
])('compares $tonnes t with 1,000 t', ({ tonnes, ...expectedDifference }) => {
  expect(calculateTonnesDifference(tonnes, 1000)).toEqual(expectedDifference);
});

test.each([0, Number.MIN_VALUE])('has no percentage relative to %d t', (referenceTonnes) => {
  expect(calculateTonnesDifference(10, referenceTonnes).percent).toBeNull();
});

test.each([
  [-1, '−1.0%'],
  [0, '0.0%'],
  [0.5, '+0.5%'],
  [0.496, '+0.5%'],
  [-0.504, '−0.504%'],
])('formats %d percent as %s', (percent, expectedText) => {
  expect(formatDifferencePercent(percent, 1)).toBe(expectedText);
});

import fc from 'fast-check';

import { findRowProblems, findSlopeWarnings } from '../../src';
import { PROPERTY_OPTIONS } from '../helpers';

/** Builds rows at every centimetre from 2.18 m. */
function buildRows(tonnesValues: number[]) {
  return tonnesValues.map((tonnes, index) => ({ draftM: (218 + index) / 100, tonnes }));
}

test('reports an unchanged displacement with both rows, counted from 1', () => {
  expect(findRowProblems(buildRows([10, 20, 20, 40]))).toEqual([
    {
      code: 'falling_displacement',
      rowNumber: 3,
      field: 'tonnes',
      value: 20,
      previousRowNumber: 2,
      previousValue: 20,
    },
  ]);
});

test('does not compare the next row with one that is out of range', () => {
  const problems = findRowProblems(buildRows([10, 2_000_000, 30]));

  expect(problems).toMatchObject([{ code: 'out_of_range', rowNumber: 2 }]);
});

test('gives the added and the expected tonnes of a mistyped row', () => {
  const warnings = findSlopeWarnings(buildRows([1738.6, 1747, 1749.4, 1763.8, 1772.2]));

  expect(warnings).toEqual([
    { rowIndex: 2, rowNumber: 3, draftM: 2.2, addedTonnes: 2.4, expectedTonnes: 8.4 },
  ]);
});

test.each([
  [12, 0],
  [12.01, 1],
  [8, 0],
  [7.99, 1],
])('gives a step of %d t among steps of 10 t %d warnings', (step, warningCount) => {
  const rows = buildRows([0, 10, 20, 20 + step, 30 + step, 40 + step]);

  expect(findSlopeWarnings(rows)).toHaveLength(warningCount);
});

test.each([
  ['two rows', buildRows([10, 500])],
  ['a lasting change of slope', buildRows([0, 6, 12, 18, 28, 38, 48])],
  [
    'uneven draft intervals',
    [0.5, 0.51, 0.6, 1, 2].map((draftM) => ({ draftM, tonnes: draftM * 800 })),
  ],
  ['rows that are out of order', buildRows([10, 20, 5, 40, 50])],
])('gives no slope warning for %s', (_, rows) => {
  expect(findSlopeWarnings(rows)).toEqual([]);
});

test('gives one mistyped value one warning, on its own row', () => {
  const property = fc.property(
    fc.integer({ min: 5, max: 60 }),
    fc.nat(),
    fc.integer({ min: 28, max: 95 }),
    fc.constantFrom(-1, 1),
    fc.constantFrom('draftM', 'tonnes'),
    (length, position, errorPercent, sign, field) => {
      const rows = buildRows(
        Array.from({ length }, (_, index) => 1000 + 8 * index + index ** 2 / 200),
      );
      const rowIndex = position % length;
      rows[rowIndex]![field] += ((sign * errorPercent) / 100) * (field === 'tonnes' ? 8 : 0.01);

      expect(findSlopeWarnings(rows)).toMatchObject([{ rowIndex }]);
    },
  );

  fc.assert(property, PROPERTY_OPTIONS);
});

import fc from 'fast-check';

import { buildDrafts } from '../builders';
import { PROPERTY_OPTIONS } from '../helpers';

import { calculateCase, type CalculationCase, type CaseReadings } from './calculationCase';

// The reference calculation uses BigInt fractions and shares no code with the product.
type Ratio = [numerator: bigint, denominator: bigint];

function toRatio(value: number): Ratio {
  const [integerPart, decimals = ''] = String(value).split('.');
  return [BigInt(integerPart + decimals), 10n ** BigInt(decimals.length)];
}

const addRatios = ([a, b]: Ratio, [c, d]: Ratio): Ratio => [a * d + c * b, b * d];
const subtractRatios = (left: Ratio, [c, d]: Ratio) => addRatios(left, [-c, d]);
const multiplyRatios = ([a, b]: Ratio, [c, d]: Ratio): Ratio => [a * c, b * d];
const divideRatios = (left: Ratio, [c, d]: Ratio) => multiplyRatios(left, [d, c]);
const sumValues = (values: number[]) => values.map(toRatio).reduce(addRatios, toRatio(0));

function roundRatio([numerator, denominator]: Ratio, decimalCount: number): number {
  const sign = numerator < 0n ? -1n : 1n;
  const scaled = sign * numerator * 10n ** BigInt(decimalCount);
  return Number(`${sign * ((2n * scaled + denominator) / (2n * denominator))}e-${decimalCount}`);
}

function calculateNetTonnes(
  readings: CaseReadings,
  { rows, tableDensity }: CalculationCase['table'],
) {
  const { fwdP, fwdS, midP, midS, aftP, aftS, waterDensity, tankTonnes } = readings;
  const midshipSum = multiplyRatios(sumValues([midP, midS]), toRatio(6));
  const weightedSum = addRatios(sumValues([fwdP, fwdS, aftP, aftS]), midshipSum);
  const meanDraft = roundRatio(divideRatios(weightedSum, toRatio(16)), 3);
  const lower = rows.findLast((row) => row.draftM <= meanDraft)!;
  const upper = rows.find((row) => row.draftM > meanDraft)!;
  const share = divideRatios(
    sumValues([meanDraft, -lower.draftM]),
    sumValues([upper.draftM, -lower.draftM]),
  );
  const addedTonnes = multiplyRatios(share, sumValues([upper.tonnes, -lower.tonnes]));
  const densityFactor = divideRatios(toRatio(waterDensity ?? 1), toRatio(tableDensity));
  const displacement = multiplyRatios(addRatios(toRatio(lower.tonnes), addedTonnes), densityFactor);
  return subtractRatios(displacement, sumValues(tankTonnes));
}

function calculateExactCargo({ table, loaded, light }: CalculationCase): Ratio {
  const lightTonnes = light ? calculateNetTonnes(light, table) : toRatio(0);
  return subtractRatios(calculateNetTonnes(loaded, table), lightTonnes);
}

function createDecimalArbitrary(min: number, max: number, decimalCount: number) {
  const scale = 10 ** decimalCount;
  return fc
    .integer({ min: Math.round(min * scale), max: Math.round(max * scale) })
    .map((value) => value / scale);
}

const draftArbitrary = fc.oneof(
  createDecimalArbitrary(0, 3.99, 2),
  createDecimalArbitrary(0, 3.99, 3),
);
const densityArbitrary = createDecimalArbitrary(0.95, 1.05, 4);
const readingsArbitrary = fc.record({
  fwdP: draftArbitrary,
  fwdS: draftArbitrary,
  midP: draftArbitrary,
  midS: draftArbitrary,
  aftP: draftArbitrary,
  aftS: draftArbitrary,
  waterDensity: fc.option(densityArbitrary),
  tankTonnes: fc.array(createDecimalArbitrary(0, 50, 3), { maxLength: 4 }),
});
const tableArbitrary = fc.record({
  tableDensity: fc.oneof(fc.constantFrom(1, 1.025), densityArbitrary),
  rows: fc
    .record({
      draftM: createDecimalArbitrary(0.01, 3.99, 2),
      tonnes: createDecimalArbitrary(1, 3000, 4),
    })
    .map((row) => [{ draftM: 0, tonnes: 0 }, row, { draftM: 4, tonnes: 3333.7 }]),
});

test('equals a calculation in exact fractions', () => {
  const caseArbitrary = fc.record({
    table: tableArbitrary,
    loaded: readingsArbitrary,
    light: fc.option(readingsArbitrary),
  });

  const property = fc.property(caseArbitrary, (calculationCase) => {
    const { calculation } = calculateCase(calculationCase);

    expect(calculation?.cargoTonnes).toBe(roundRatio(calculateExactCargo(calculationCase), 2));
  });

  fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 2000 });
});

test('rounds an exact half up after divisions that do not terminate', () => {
  // Each displacement is a multiple of 1/divisor t. Their difference is a whole number of tonnes.
  const property = fc.property(
    fc.constantFrom(3, 7, 9),
    fc.integer({ min: 1, max: 500 }),
    fc.integer({ min: 1, max: 800 }),
    densityArbitrary,
    (divisor, lightDraftMm, wholeTonnes, density) => {
      const loadedDraftMm = lightDraftMm + divisor * wholeTonnes;
      const rows = [
        { draftM: 0, tonnes: 0 },
        { draftM: divisor, tonnes: 1000 },
      ];
      const calculationCase = {
        table: { tableDensity: density, rows },
        loaded: {
          ...buildDrafts(loadedDraftMm / 1000),
          waterDensity: density,
          tankTonnes: [0.005],
        },
        light: { ...buildDrafts(lightDraftMm / 1000), waterDensity: density, tankTonnes: [] },
      };

      const { cargoTonnes } = calculateCase(calculationCase);

      const [numerator, denominator] = calculateExactCargo(calculationCase);
      expect(numerator * 1000n).toBe(BigInt(wholeTonnes * 1000 - 5) * denominator);
      expect(cargoTonnes).toBe(wholeTonnes);
    },
  );

  fc.assert(property, PROPERTY_OPTIONS);
});

test('rounds an exact half up when the density cancels a recurring interpolation', () => {
  // 1,000 t / 3 × 0.999015 is exactly 333.005 t.
  const rows = [
    { draftM: 0, tonnes: 0 },
    { draftM: 3, tonnes: 1000 },
  ];
  const loaded = { ...buildDrafts(1), waterDensity: 0.999015, tankTonnes: [] };

  const { cargoTonnes } = calculateCase({ table: { tableDensity: 1, rows }, loaded, light: null });

  expect(cargoTonnes).toBe(333.01);
});

import { lengthSchema, tonnesSchema, waterDensitySchema } from '@bargemark/domain';

import { formatDecimalText, parseDecimalText } from '../../utils/decimalText';

function parseTonnes(text: string) {
  return parseDecimalText(text, tonnesSchema, { allowsGrouping: true });
}

test.each(['1.52', '1,52', ' 1.520 '])('parses "%s" as 1.52', (text) => {
  expect(parseDecimalText(text, lengthSchema)).toEqual({ value: 1.52 });
});

test('gives an error and no number for "1.5.2"', () => {
  const parsed = parseDecimalText('1.5.2', lengthSchema);

  expect(parsed).toEqual({ value: null, error: 'This is not a number' });
});

test('parses blank text as null for a nullable schema', () => {
  expect(parseDecimalText(' ', lengthSchema.nullable())).toEqual({ value: null });
});

test('requires text for a schema that is not nullable', () => {
  expect(parseDecimalText('', lengthSchema).error).toBe('Required');
});

test('names the range and gives no number for a value outside it', () => {
  const parsed = parseDecimalText('998', waterDensitySchema);

  expect(parsed).toEqual({ value: null, error: 'Enter 0.95 to 1.05' });
});

test('offers two spellings without a decimal point for the ambiguous "2,235"', () => {
  const { error } = parseTonnes('2,235');

  expect(error).toBe('Type 2235 if you mean thousands, or 2,2350 if you mean decimals');
  expect(['2235', '2,2350'].map(parseTonnes)).toEqual([{ value: 2235 }, { value: 2.235 }]);
});

test.each([0, 1e-7, 2.235, 2235, 999999.125])('formats %d as text that parses to it', (value) => {
  expect(parseTonnes(formatDecimalText(value))).toEqual({ value });
});

test('pads to minDecimalCount', () => {
  expect(formatDecimalText(3.3, 2)).toBe('3.30');
});

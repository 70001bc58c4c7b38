import { parseDecimalInput } from '../../src';

test.each([
  ['1.52', 1.52],
  ['1,52', 1.52],
  [' 1,520 ', 1.52],
  [',5', 0.5],
  ['2.', 2],
  ['-3', -3],
  ['', null],
  ['  ', null],
])('reads %p as %p', (text, value) => {
  expect(parseDecimalInput(text)).toEqual({ status: 'valid', value });
});

test.each(['1.5.2', '1,5,2', '1 5', '1,234.5', '1e3', '0x10', '1.5 m', 'NaN', '.', '-'])(
  'refuses %p',
  (text) => {
    expect(parseDecimalInput(text)).toEqual({ status: 'invalid' });
  },
);

test('refuses digits that overflow a number', () => {
  expect(parseDecimalInput('9'.repeat(400))).toEqual({ status: 'invalid' });
});

describe('with allowsGrouping', () => {
  const options = { allowsGrouping: true };

  test.each([
    ['2,235.50', 2235.5],
    ['2.235,50', 2235.5],
    ['2\u202f235,5', 2235.5],
    ['1,000,000', 1_000_000],
    ['0,250', 0.25],
    ['1.250', 1.25],
  ])('reads %p as %p', (text, value) => {
    expect(parseDecimalInput(text, options)).toEqual({ status: 'valid', value });
  });

  test('returns both readings of "1,250"', () => {
    const input = parseDecimalInput('1,250', options);

    expect(input).toEqual({ status: 'ambiguous', decimalValue: 1.25, groupedValue: 1250 });
  });

  test.each(['1.5.2', '12,34.5', '1,234,5'])('refuses %p', (text) => {
    expect(parseDecimalInput(text, options)).toEqual({ status: 'invalid' });
  });
});

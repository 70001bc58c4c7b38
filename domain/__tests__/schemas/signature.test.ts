import { parseSurveyCommand } from '../../src';
import { buildCommand } from '../builders';

const parseSignature = (svgPath: string) =>
  parseSurveyCommand(buildCommand('survey.forward', { payload: { svgPath } }));

describe('svgPath', () => {
  test.each(['M1 2L3 4', 'M 1.5,2 3,4', 'm10 10l5-5 2 3', 'M1 1M5 5L605 9'])(
    'accepts %p',
    (svgPath) => {
      expect(parseSignature(svgPath).payload).toEqual({ svgPath });
    },
  );

  test.each([
    '',
    ' ',
    'M1 2',
    'M1 2L1 2',
    'L1 2',
    'M1 2L3',
    'M1 2C1 2 3 4 5 6',
    'M1 2L3 4"/><script>',
    'M700 10L800 20',
  ])('refuses %p', (svgPath) => {
    expect(() => parseSignature(svgPath)).toThrow('svgPath');
  });

  test('accepts 20,000 characters', () => {
    expect(() => parseSignature('M1 2L3 4'.padEnd(20_000))).not.toThrow();
  });

  test('refuses 20,001 characters', () => {
    expect(() => parseSignature('M1 2L3 4'.padEnd(20_001))).toThrow('svgPath');
  });
});
